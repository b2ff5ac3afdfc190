import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { EVENT_STYLES } from '@/components/event-styles'
import { IconCircle } from '@/components/ui/IconCircle'
import { Text } from '@/components/ui/Text'
import { useSpriteDescription } from '@/components/use-sprite-description'
import { getLocalDate } from '@/domain/calendar'
import type { TimelineEntry } from '@/domain/plant-history'
import { PlantSprite } from '@/graphics/plant/PlantSprite'
import { useDayLabel } from '../use-day-label'

interface TimelineRowProps {
  entry: TimelineEntry
  isFirst: boolean
  isLast: boolean
}

export function TimelineRow({ entry, isFirst, isLast }: TimelineRowProps): ReactElement {
  const { t } = useTranslation(['journal', 'common'])
  const formatDay = useDayLabel()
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
      <View accessible className="flex-1 py-2">
        <Text weight="bold">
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
            size={64}
            accessibilityLabel={describeSprite(appearance)}
          />
        </View>
      )}
    </View>
  )
}
