import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { PixelIcon } from '@/graphics/sprites/PixelIcon'
import { useFormatters } from '@/i18n/formatters'
import { useGame } from '@/store/game-context'
import { Notice } from './Notice'

interface RiskWarningProps {
  /** The plant that would die first. */
  plantId: string
  deathAt: number
  needsCare: boolean
  /** The number of further plants at risk. */
  otherCount: number
}

export function RiskWarning({
  plantId,
  deathAt,
  needsCare,
  otherCount,
}: RiskWarningProps): ReactElement {
  const { t } = useTranslation('shelf')
  const { formatTimeUntil } = useFormatters()
  const name = useGame((game) => game.plants.get(plantId)?.name ?? '')
  const timeUntil = useGame((game) => formatTimeUntil(deathAt - game.clock.now))
  const sentences = [
    t(needsCare ? 'risk.careMessage' : 'risk.returnMessage'),
    ...(otherCount > 0 ? [t('risk.others', { count: otherCount })] : []),
  ]
  return (
    <Notice
      title={t('risk.title', { name, timeUntil })}
      message={sentences.join(' ')}
      picture={<PixelIcon name="hourglass" size={48} />}
      accent="warning"
      href={`/plant/${plantId}`}
    />
  )
}
