import { useEffect, useEffectEvent } from 'react'
import { useTranslation } from 'react-i18next'
import { announceMessage } from '@/components/ui/announce'
import { getNightDate } from '@/domain/calendar'
import { enterNightGarden, findTonightsVisit } from '@/domain/night-garden'
import { useDispatch, useGame } from '@/store/game-context'
import { useFeedback } from '@/store/use-feedback'

/** Rolls for the visitor on mount, and when a night begins while the screen is mounted. */
export function useVisitorRoll(): void {
  const { t } = useTranslation('night')
  const dispatch = useDispatch()
  const playFeedback = useFeedback()
  const nightDate = useGame((game) => getNightDate(game.clock.now))

  const rollForVisitor = useEffectEvent(() => {
    dispatch(enterNightGarden, undefined, ({ state }) => {
      const visit = findTonightsVisit(state)
      if (!visit) return
      playFeedback('visitor')
      announceMessage(t(`visitors.${visit.visitorId}.arrival`))
    })
  })
  useEffect(() => {
    if (nightDate !== null) rollForVisitor()
  }, [nightDate])
}
