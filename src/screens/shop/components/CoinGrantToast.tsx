import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { showToast } from '@/components/ui/toast'
import { COINS_BY_PACK } from '@/content/coin-packs'
import { usePurchaseStore } from '@/store/purchases-context'
import { useFeedback } from '@/store/use-feedback'

/** Reports each granted coin pack. A restored one can arrive on any screen. */
export function CoinGrantToast(): null {
  const { t } = useTranslation('shop')
  const store = usePurchaseStore()
  const playFeedback = useFeedback()

  useEffect(
    () =>
      store.subscribe(({ outcome }, previous) => {
        if (outcome === previous.outcome || outcome?.status !== 'granted') return
        playFeedback('coins')
        showToast(t('packs.granted', { count: COINS_BY_PACK[outcome.productId] }))
      }),
    [store, playFeedback, t],
  )
  return null
}
