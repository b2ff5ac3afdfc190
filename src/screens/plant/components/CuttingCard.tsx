import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { InfoCard } from '@/components/InfoCard'
import { Button } from '@/components/ui/Button'
import { CUTTING_MIN_HEALTH, getCuttingStatus } from '@/domain/cutting'
import type { Plant } from '@/domain/plant'
import { getSpeciesAppearance } from '@/domain/species-appearance'
import { PlantSprite } from '@/graphics/plant/PlantSprite'
import { useFormatters } from '@/i18n/formatters'

interface CuttingCardProps {
  plant: Plant
  now: number
  onPress(): void
}

export function CuttingCard({ plant, now, onPress }: CuttingCardProps): ReactElement {
  const { t } = useTranslation('plant')
  const { formatTimeUntil } = useFormatters()
  const cutting = getCuttingStatus(plant, now)
  return (
    <InfoCard
      picture={<PlantSprite appearance={getSpeciesAppearance(plant.speciesId, 0)} size={64} />}
      title={t('cutting.title')}
      message={
        cutting.status === 'coolingDown'
          ? t('cutting.coolingDown', { timeUntil: formatTimeUntil(cutting.readyAt - now) })
          : t(`cutting.${cutting.status}`, { health: CUTTING_MIN_HEALTH })
      }
    >
      <Button
        label={t('cutting.action')}
        icon="content-cut"
        size="small"
        isDisabled={cutting.status !== 'ready'}
        onPress={onPress}
        testID="take-cutting"
      />
    </InfoCard>
  )
}
