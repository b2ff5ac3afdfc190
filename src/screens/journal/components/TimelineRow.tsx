import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import { EVENT_STYLES } from '@/components/event-styles'
import { IconCircle } from '@/components/ui/IconCircle'
import { Text } from '@/components/ui/Text'
import { useSpriteDescription } from '@/components/use-sprite-description'
import { getLocalDate } from '@/domain/calendar'
import type { TimelineEntry } from '@/domain/plant-history'
import { PlantSprite } from '@/graphics/plant/PlantSprite'
import { useDayLabel } from '../use-day-label'

/** With less width than this, times the font scale, the picture wraps below the text. */
const MIN_TEXT_WIDTH = 112

interface TimelineRowProps {
  entry: TimelineEntry
  isFirst: boolean
  isLast: boolean
}

export function TimelineRow({ entry, isFirst, isLast }: TimelineRowProps): ReactElement {
  const { t } = useTranslation(['journal', 'common'])
  const formatDay = useDayLabel()
  const { fontScale, width } = useWindowDimensions()
  const isNarrow = width < 360
  const describeSprite = useSpriteDescription()
  const { type, at, pest, appearance } = entry
  const { icon, accent } = EVENT_STYLES[type]
  return (
    <View testID="timeline-entry" className="min-h-20 flex-row items-center gap-3">
      <View className="items-center self-stretch">
        <View className={`w-0.5 flex-1 ${isFirst ? '' : 'bg-outline'}`} />
        <IconCircle name={icon} accent={accent} size={36} />
        <View className={`w-0.5 flex-1 ${isLast ? '' : 'bg-outline'}`} />
      </View>
      <View className="flex-1 flex-row flex-wrap items-center gap-2 py-1.5">
        <View accessible className="shrink grow" style={{ flexBasis: MIN_TEXT_WIDTH * fontScale }}>
          <Text variant={isNarrow ? 'label' : 'body'} weight="bold">
            {t(`entries.${type}`, { stage: t(`common:stages.${appearance?.stage ?? 0}`) })}
          </Text>
          {pest && <Text variant="label">{t(`common:pests.${pest}`)}</Text>}
          <Text variant="label" color="muted">
            {formatDay(getLocalDate(at))}
          </Text>
        </View>
        {appearance && (
          <View className="rounded-md bg-inset p-1">
            <PlantSprite
              appearance={appearance}
              size={isNarrow ? 48 : 64}
              accessibilityLabel={describeSprite(appearance)}
            />
          </View>
        )}
      </View>
    </View>
  )
}
