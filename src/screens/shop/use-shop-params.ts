import { router, useIsFocused, useLocalSearchParams } from 'expo-router'
import { useEffect, useEffectEvent } from 'react'
import { ITEMS, type Item } from '@/content/items'
import { CATEGORY_BY_KIND, type Category } from './categories'

interface ShopParamHandlers {
  openItem(item: Item): void
  openCategory(category: Category): void
}

/** Handles `?item=<ItemId>` and `?kind=<ItemKind>`, then clears them so that a link can repeat. */
export function useShopParams({ openItem, openCategory }: ShopParamHandlers): void {
  const { item: itemId, kind } = useLocalSearchParams<{ item?: string; kind?: string }>()
  const isFocused = useIsFocused()

  const consumeParams = useEffectEvent(() => {
    const linkedItem = ITEMS.find((item) => item.id === itemId)
    const itemOfKind = ITEMS.find((item) => item.kind === kind)
    if (linkedItem) openItem(linkedItem)
    else if (itemOfKind) openCategory(CATEGORY_BY_KIND[itemOfKind.kind])
    router.setParams({ item: undefined, kind: undefined })
  })
  useEffect(() => {
    if (isFocused && (itemId || kind)) consumeParams()
  }, [isFocused, itemId, kind])
}
