import type { ReactElement } from 'react'
import { ToastHost } from '@/components/ui/toast'
import { AlertPrimer } from '@/screens/alerts/AlertPrimer'
import { AlertTapHandler } from '@/screens/alerts/AlertTapHandler'
import { AwaySummarySheet } from '@/screens/away/AwaySummarySheet'
import { CelebrationQueue } from '@/screens/celebrations/CelebrationQueue'
import { CoinGrantToast } from '@/screens/shop/components/CoinGrantToast'

/** What can appear over any screen once first run is complete. Modals queue in this order. */
export function GlobalOverlays(): ReactElement {
  return (
    <>
      <AwaySummarySheet />
      <CelebrationQueue />
      <AlertPrimer />
      <AlertTapHandler />
      <ToastHost />
      <CoinGrantToast />
    </>
  )
}
