import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import { getAppearance } from '@/domain/appearance'
import type { Plant } from '@/domain/plant'
import { countDaysTogether } from '@/domain/plant-history'
import { useFormatters } from '@/i18n/formatters'
import { useGame } from '@/store/game-context'
import { PlantStand } from './PlantStand'
import { Badge } from './ui/Badge'
import { Text } from './ui/Text'
import { useSpriteDescription } from './use-sprite-description'

/** With less width than this, times the font scale, the text wraps below the picture. */
const MIN_TEXT_WIDTH = 136

/** A plant's picture, name, species, days with the player and end date. */
export function PlantProfile({ plant }: { plant: Plant }): ReactElement {
  const { t } = useTranslation(['journal', 'memorial', 'species'])
  const { formatLongDate } = useFormatters()
  const { fontScale } = useWindowDimensions()
  const describeSprite = useSpriteDescription()
  const dayCount = useGame((game) => countDaysTogether(plant, game.clock.now))
  const appearance = getAppearance(plant)
  const { status, endedAt } = plant
  return (
    <View className="flex-row flex-wrap items-center gap-3">
      <View className="w-24">
        <PlantStand
          appearance={appearance}
          spriteSize={96}
          isMuted={status === 'dead'}
          accessibilityLabel={describeSprite(appearance)}
        />
      </View>
      <View
        accessible
        className="shrink grow items-start gap-0.5"
        style={{ flexBasis: MIN_TEXT_WIDTH * fontScale }}
      >
        <Text variant="heading" className="max-w-full">
          {plant.name}
        </Text>
        <Text variant="label" color="muted">
          {t(`species:${plant.speciesId}.name`)}
        </Text>
        {status !== 'active' && endedAt !== null && (
          <Text variant="caption" color="muted">
            {t(`memorial:endedOn.${status}`, { date: formatLongDate(endedAt) })}
          </Text>
        )}
        <Badge
          label={t('daysTogether', { count: dayCount })}
          icon="favorite"
          accent="health"
          className="mt-1"
        />
      </View>
    </View>
  )
}
