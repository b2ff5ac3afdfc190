/** The Shop catalogue. An item with `priceCoins` 0 is owned from the start. */
export const ITEMS = [
  { id: 'terracotta', kind: 'pot', priceCoins: 0 },
  { id: 'cream-stripe', kind: 'pot', priceCoins: 15 },
  { id: 'blue-glaze', kind: 'pot', priceCoins: 20 },
  { id: 'tin-can', kind: 'pot', priceCoins: 20 },
  { id: 'blush-bowl', kind: 'pot', priceCoins: 25 },
  { id: 'sunny-dots', kind: 'pot', priceCoins: 30 },
  { id: 'concrete', kind: 'pot', priceCoins: 35 },
  { id: 'basket', kind: 'pot', priceCoins: 40 },
  { id: 'teacup', kind: 'pot', priceCoins: 50 },
  { id: 'toadstool', kind: 'pot', priceCoins: 55 },
  { id: 'kitten', kind: 'pot', priceCoins: 60 },
  { id: 'night-sky', kind: 'pot', priceCoins: 70 },
  { id: 'gold-urn', kind: 'pot', priceCoins: 100 },

  { id: 'sprig', kind: 'wallpaper', priceCoins: 0 },
  { id: 'peach-stripes', kind: 'wallpaper', priceCoins: 25 },
  { id: 'gingham', kind: 'wallpaper', priceCoins: 30 },
  { id: 'polka-dots', kind: 'wallpaper', priceCoins: 30 },
  { id: 'brick', kind: 'wallpaper', priceCoins: 40 },
  { id: 'wood-panel', kind: 'wallpaper', priceCoins: 45 },
  { id: 'ocean-tiles', kind: 'wallpaper', priceCoins: 55 },
  { id: 'jungle', kind: 'wallpaper', priceCoins: 70 },
  { id: 'starry', kind: 'wallpaper', priceCoins: 80 },

  { id: 'botanical-print', kind: 'decor', zone: 'wall', priceCoins: 20 },
  { id: 'wall-clock', kind: 'decor', zone: 'wall', priceCoins: 30 },
  { id: 'macrame', kind: 'decor', zone: 'wall', priceCoins: 35 },
  { id: 'round-mirror', kind: 'decor', zone: 'wall', priceCoins: 45 },
  { id: 'book-stack', kind: 'decor', zone: 'surface', priceCoins: 15 },
  { id: 'candle', kind: 'decor', zone: 'surface', priceCoins: 20 },
  { id: 'teapot', kind: 'decor', zone: 'surface', priceCoins: 30 },
  { id: 'radio', kind: 'decor', zone: 'surface', priceCoins: 45 },
  { id: 'watering-can', kind: 'decor', zone: 'floor', priceCoins: 20 },
  { id: 'yarn-basket', kind: 'decor', zone: 'floor', priceCoins: 30 },
  { id: 'pouffe', kind: 'decor', zone: 'floor', priceCoins: 40 },
  { id: 'gnome', kind: 'decor', zone: 'floor', priceCoins: 60 },

  { id: 'humidifier', kind: 'humidifier', priceCoins: 40 },
  { id: 'grow-lamp', kind: 'lamp', priceCoins: 60 },

  { id: 'cat', kind: 'pet', priceCoins: 100 },
  { id: 'dog', kind: 'pet', priceCoins: 100 },

  { id: 'hoya', kind: 'species', priceCoins: 80 },
  { id: 'string-of-pearls', kind: 'species', priceCoins: 100 },
  { id: 'fiddle-leaf-fig', kind: 'species', priceCoins: 120 },
  { id: 'moth-orchid', kind: 'species', priceCoins: 150 },
] as const

export type Item = (typeof ITEMS)[number]
export type ItemId = Item['id']
export type ItemKind = Item['kind']
export type ItemOfKind<Kind extends ItemKind> = Extract<Item, { kind: Kind }>
export type PotId = ItemOfKind<'pot'>['id']
export type WallpaperId = ItemOfKind<'wallpaper'>['id']
export type DecorId = ItemOfKind<'decor'>['id']
export type DecorZone = ItemOfKind<'decor'>['zone']
export type PetId = ItemOfKind<'pet'>['id']

export const DEFAULT_POT_ID: PotId = 'terracotta'
export const DEFAULT_WALLPAPER_ID: WallpaperId = 'sprig'

const itemsById = new Map<ItemId, Item>(ITEMS.map((item) => [item.id, item]))

export function getItem<Id extends ItemId>(itemId: Id): Extract<Item, { id: Id }> {
  return itemsById.get(itemId) as Extract<Item, { id: Id }>
}

export function getItemsOfKind<Kind extends ItemKind>(kind: Kind): ItemOfKind<Kind>[] {
  return ITEMS.filter((item): item is ItemOfKind<Kind> => item.kind === kind)
}
