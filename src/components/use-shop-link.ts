import { router } from 'expo-router'
import { useRef } from 'react'
import type { ItemId, ItemKind } from '@/content/items'

/** An item to open, or a kind of item to list. */
type ShopTarget = ItemId | { kind: ItemKind }

interface ShopLink {
  openShop(): void
  /** Pass as the modal's `onClosed`. */
  onClosed(): void
}

/**
 * Navigates from a modal to the Shop, at `target` if given. `openShop` calls `onClose`, and
 * navigation follows the exit.
 */
export function useShopLink(onClose: () => void, target?: ShopTarget): ShopLink {
  const isRequested = useRef(false)
  return {
    openShop(): void {
      isRequested.current = true
      onClose()
    },
    onClosed(): void {
      if (!isRequested.current) return
      isRequested.current = false
      const href = {
        pathname: '/shop',
        params: typeof target === 'string' ? { item: target } : target,
      }
      if (router.canDismiss()) router.dismissTo(href)
      else router.navigate(href)
    },
  }
}
