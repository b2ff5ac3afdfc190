import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, useWindowDimensions, View } from 'react-native'
import { updateSettings } from '@/domain/settings'
import { useDispatch, useGame } from '@/store/game-context'
import { findSwatchId, SWATCH_IDS, SWATCHES } from '@/theme/swatches'
import { Card } from './ui/Card'
import { Icon } from './ui/Icon'
import { Text } from './ui/Text'

const THREE_COLUMN_FONT_SCALE = 1.2

/** Applies a choice at once, so the whole screen is the preview. */
export function BackgroundPicker(): ReactElement {
  const { t } = useTranslation('settings')
  const dispatch = useDispatch()
  const isThreeColumn = useWindowDimensions().fontScale > THREE_COLUMN_FONT_SCALE
  const selectedId = useGame((state) => findSwatchId(state.settings.backgroundColor))

  return (
    <Card isPadded={false}>
      <View role="radiogroup" className="flex-row flex-wrap gap-y-2 px-2 py-4">
        {SWATCH_IDS.map((swatchId) => {
          const isSelected = swatchId === selectedId
          const backgroundColor = SWATCHES[swatchId]
          return (
            <Pressable
              key={swatchId}
              role="radio"
              aria-label={t(`swatches.${swatchId}`)}
              aria-checked={isSelected}
              onPress={() => dispatch(updateSettings, { backgroundColor })}
              className={`grow items-center gap-0.5 active:opacity-70 ${isThreeColumn ? 'min-w-[33%]' : 'min-w-[25%]'}`}
            >
              <View
                className={`rounded-full border-2 p-[3px] ${isSelected ? 'border-primary' : 'border-transparent'}`}
              >
                <View
                  className="h-12 w-12 items-center justify-center rounded-full border border-outline"
                  style={{ backgroundColor }}
                >
                  {isSelected && <Icon name="check" color="primary" />}
                </View>
              </View>
              <Text variant="caption" color={isSelected ? 'primary' : 'muted'}>
                {t(`swatches.${swatchId}`)}
              </Text>
            </Pressable>
          )
        })}
      </View>
    </Card>
  )
}
