import { router } from 'expo-router'
import { useRef } from 'react'
import type { ItemId } from '@/content/items'

interface ShopLink {
  openShop(): void
  /** Pass as the modal's `onClosed`. */
  onClosed(): void
}

/**
 * Lets a modal lead to the Shop, with `itemId` open if given. `openShop` calls `onClose`, and
 * navigation follows the exit.
 */
export function useShopLink(onClose: () => void, itemId?: ItemId): ShopLink {
  const isRequested = useRef(false)
  return {
    openShop(): void {
      isRequested.current = true
      onClose()
    },
    onClosed(): void {
      if (!isRequested.current) return
      isRequested.current = false
      const href = itemId ? (`/shop?item=${itemId}` as const) : '/shop'
      if (router.canDismiss()) router.dismissTo(href)
      else router.navigate(href)
    },
  }
}
