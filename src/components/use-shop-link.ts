import { router } from 'expo-router'
import { useRef } from 'react'

interface ShopLink {
  openShop(): void
  /** Pass as the modal's `onClosed`. */
  onClosed(): void
}

/** Lets a modal lead to the Shop: `openShop` calls `onClose`, and navigation follows the exit. */
export function useShopLink(onClose: () => void): ShopLink {
  const isRequested = useRef(false)
  return {
    openShop(): void {
      isRequested.current = true
      onClose()
    },
    onClosed(): void {
      if (!isRequested.current) return
      isRequested.current = false
      if (router.canDismiss()) router.dismissTo('/shop')
      else router.navigate('/shop')
    },
  }
}
