import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { InfoCard } from '@/components/InfoCard'
import { IconCircle } from '@/components/ui/IconCircle'
import { useGame } from '@/store/game-context'

const GUIDED_PLAY_DAYS = 2

/** Explains the button marks and the comfort bands to a new player. */
export function GuideCard(): ReactElement | null {
  const { t } = useTranslation('plant')
  const isNewPlayer = useGame((game) => game.progress.playDayCount <= GUIDED_PLAY_DAYS)
  if (!isNewPlayer) return null
  return (
    <InfoCard
      title={t('guide.title')}
      message={t('guide.message')}
      picture={<IconCircle name="star" accent="gold" />}
    />
  )
}
