import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { InfoCard } from '@/components/InfoCard'
import { PixelIcon } from '@/graphics/sprites/PixelIcon'

export function PauseCard(): ReactElement {
  const { t } = useTranslation('plant')
  return (
    <InfoCard
      accent="water"
      picture={<PixelIcon name="suitcase" size={48} />}
      title={t('outlook.pausedTitle')}
      message={t('outlook.pausedMessage')}
    />
  )
}
