import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ProgressBar } from '@/components/ui/ProgressBar'
import { Text } from '@/components/ui/Text'
import { getSpecies } from '@/content/species'
import { HOUR_MS } from '@/domain/calendar'
import { HEALTH_BAND } from '@/domain/comfort'
import { LAST_STAGE, type Plant } from '@/domain/plant'
import { BLOOM_MIN_HEALTH, BLOOM_ONSET_HOURS } from '@/domain/simulation/step-hour'
import { useFormatters } from '@/i18n/formatters'

interface GrowthProgressProps {
  plant: Plant
  nextStageInMs: number | null
  isPaused: boolean
}

/** The stage and the progress to the next one or, for a grown plant that can bloom, to blooming. */
export function GrowthProgress({
  plant,
  nextStageInMs,
  isPaused,
}: GrowthProgressProps): ReactElement {
  const { t } = useTranslation(['plant', 'common'])
  const { formatTimeUntil } = useFormatters()
  const isGrown = plant.stage === LAST_STAGE
  const isBloomShown = isGrown && getSpecies(plant.speciesId).canBloom

  function getStatusText(): string {
    if (isGrown && !isBloomShown) return t('growth.complete')
    if (plant.blooming) return t('growth.blooming')
    if (isPaused) return t('growth.paused')
    if (isGrown) {
      const remainingMs = (BLOOM_ONSET_HOURS - plant.bloomHours) * HOUR_MS - plant.hourRemainderMs
      return plant.health < BLOOM_MIN_HEALTH
        ? t('growth.bloomLowHealth', { health: BLOOM_MIN_HEALTH })
        : t('growth.budding', { timeUntil: formatTimeUntil(remainingMs) })
    }
    if (plant.health < HEALTH_BAND.min || nextStageInMs === null) {
      return t('growth.lowHealth', { health: HEALTH_BAND.min })
    }
    const nextStage = (plant.stage + 1) as 1 | 2 | 3
    return t(`growth.nextStage.${nextStage}`, { timeUntil: formatTimeUntil(nextStageInMs) })
  }

  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="label" weight="bold">
          {t(`common:stages.${plant.stage}`)}
        </Text>
        <Text variant="label" color="muted">
          {getStatusText()}
        </Text>
      </View>
      {isBloomShown ? (
        <ProgressBar
          label={t('growth.bloomLabel')}
          progress={plant.blooming ? 1 : plant.bloomHours / BLOOM_ONSET_HOURS}
          color="health"
        />
      ) : (
        <ProgressBar
          label={t('growth.label')}
          progress={(plant.stage + plant.stageProgress) / LAST_STAGE}
          segmentCount={LAST_STAGE}
        />
      )}
    </View>
  )
}
