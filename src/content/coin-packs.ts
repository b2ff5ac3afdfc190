export const COIN_PACK_IDS = ['coins-handful', 'coins-pouch', 'coins-chest'] as const
export type CoinPackId = (typeof COIN_PACK_IDS)[number]

export const COINS_BY_PACK: Record<CoinPackId, number> = {
  'coins-handful': 100,
  'coins-pouch': 350,
  'coins-chest': 1000,
}
