import type { ReactElement } from 'react'
import { ToastHost } from '@/components/ui/toast'

/** What can appear over any screen once first run is complete. Modals queue in this order. */
export function GlobalOverlays(): ReactElement {
  return (
    <>
      <ToastHost />
    </>
  )
}
