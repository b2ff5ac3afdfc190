import { type ReactElement, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { InfoCard } from '@/components/InfoCard'
import type { Plant } from '@/domain/plant'
import { forecastImminentDeath } from '@/domain/simulation/imminent-death'
import { PixelIcon } from '@/graphics/sprites/PixelIcon'
import { useFormatters } from '@/i18n/formatters'
import { useEnvironment } from '@/store/use-environment'

interface StatusNoticeProps {
  plant: Plant
  now: number
  isPaused: boolean
}

/** Reports that the game is paused, or that the plant will soon die without care. */
export function StatusNotice({ plant, now, isPaused }: StatusNoticeProps): ReactElement | null {
  const { t } = useTranslation('plant')
  const { formatTimeUntil } = useFormatters()
  const environment = useEnvironment()
  const { deathAt } = useMemo(() => forecastImminentDeath(plant, environment), [plant, environment])

  if (isPaused) {
    return (
      <InfoCard
        accent="water"
        picture={<PixelIcon name="suitcase" size={48} />}
        title={t('outlook.pausedTitle')}
        message={t('outlook.pausedMessage')}
      />
    )
  }
  if (deathAt === null) return null
  return (
    <InfoCard
      accent="danger"
      picture={<PixelIcon name="hourglass" size={48} />}
      title={t('outlook.dangerTitle', { name: plant.name })}
      message={t('outlook.dangerMessage', { timeUntil: formatTimeUntil(deathAt - now) })}
    />
  )
}
