import { useTranslation } from 'react-i18next'
import { showToast } from '@/components/ui/toast'
import type { Visit } from '@/domain/game-state'
import { collectGift } from '@/domain/night-garden'
import { useDispatch } from '@/store/game-context'
import { useFeedback } from '@/store/use-feedback'

/** Returns a function that collects the gift of `visit` and reports the result. */
export function useGiftCollection(): (visit: Visit) => void {
  const { t } = useTranslation('night')
  const dispatch = useDispatch()
  const playFeedback = useFeedback()
  return (visit) => {
    dispatch(collectGift, { visitId: visit.id }, () => {
      playFeedback('coins')
      showToast(t('gift.result', { count: visit.coins }), { icon: 'redeem' })
    })
  }
}
