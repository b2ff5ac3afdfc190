import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ProgressBar } from '@/components/ui/ProgressBar'
import { Text } from '@/components/ui/Text'
import { HOUR_MS } from '@/domain/calendar'
import type { Plant } from '@/domain/plant'
import { RESCUE_REWARD_COINS } from '@/domain/rescue'
import { HEALED_DAYS_TO_DEPART, HEALED_MIN_HEALTH } from '@/domain/simulation/step-hour'
import { PixelIcon } from '@/graphics/sprites/PixelIcon'
import { useFormatters } from '@/i18n/formatters'
import { InfoCard } from './InfoCard'

const HEALED_HOURS_TO_DEPART = HEALED_DAYS_TO_DEPART * 24

export function RescueProgressCard({ plant }: { plant: Plant }): ReactElement {
  const { t } = useTranslation('plant')
  const { formatTimeUntil } = useFormatters()
  const health = HEALED_MIN_HEALTH
  const timeUntil = formatTimeUntil((HEALED_HOURS_TO_DEPART - plant.healedHours) * HOUR_MS)
  const progressText = t('rescue.progress', {
    days: plant.rescueHealedDays,
    totalDays: HEALED_DAYS_TO_DEPART,
  })
  return (
    <InfoCard
      picture={<PixelIcon name="rescue-box" size={48} />}
      title={t('rescue.title')}
      message={
        plant.health < health
          ? t('rescue.weak', { health })
          : t('rescue.healing', { health, timeUntil })
      }
    >
      <View className="gap-1.5">
        <ProgressBar
          label={t('rescue.progressLabel')}
          valueText={progressText}
          progress={plant.healedHours / HEALED_HOURS_TO_DEPART}
          segmentCount={HEALED_DAYS_TO_DEPART}
          color="health"
        />
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="caption">{progressText}</Text>
          <View className="max-w-full flex-row items-center gap-1">
            <PixelIcon name="coin" size={16} />
            <Text variant="caption" className="shrink">
              {t('rescue.reward', { count: RESCUE_REWARD_COINS })}
            </Text>
          </View>
        </View>
      </View>
    </InfoCard>
  )
}
