import type { IconName } from '@/components/ui/Icon'
import { ITEMS, type Item, type ItemKind } from '@/content/items'
import type { Accent } from '@/theme/color-names'

export const CATEGORY_STYLES = {
  pots: { icon: 'local-florist', accent: 'mist' },
  wallpapers: { icon: 'wallpaper', accent: 'wipe' },
  decor: { icon: 'chair', accent: 'water' },
  equipment: { icon: 'lightbulb', accent: 'light' },
  pets: { icon: 'pets', accent: 'health' },
  species: { icon: 'auto-awesome', accent: 'primary' },
  coins: { icon: 'savings', accent: 'gold' },
} satisfies Record<string, { icon: IconName; accent: Accent }>
export type Category = keyof typeof CATEGORY_STYLES
export const CATEGORIES = Object.keys(CATEGORY_STYLES) as Category[]

export const CATEGORY_BY_KIND: Record<ItemKind, Category> = {
  pot: 'pots',
  wallpaper: 'wallpapers',
  decor: 'decor',
  lamp: 'equipment',
  humidifier: 'equipment',
  pet: 'pets',
  species: 'species',
}

/** The items of `category` that are for sale. Those that every player starts with are not. */
export function getCategoryItems(category: Category): Item[] {
  return ITEMS.filter((item) => item.priceCoins > 0 && CATEGORY_BY_KIND[item.kind] === category)
}
