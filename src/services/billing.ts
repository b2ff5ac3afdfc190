import type { CoinPackId } from '@/content/coin-packs'
import type { PurchaseStatus } from '@/domain/game-state'

export interface Product {
  productId: CoinPackId
  /** The price as the store formats it for the player's country. */
  displayPrice: string
}

export interface BuyResult {
  status: PurchaseStatus
  /** Unique for each store transaction, and stable across deliveries. */
  storeTxId: string
}

export interface StoreTransaction extends BuyResult {
  productId: CoinPackId
}

/** The app store's billing. Every method rejects when the store is unreachable. */
export interface Billing {
  listProducts(): Promise<Product[]>
  buy(productId: CoinPackId): Promise<BuyResult>
  /** Resolves to every transaction that `finishPurchase` has not yet been called for. */
  restorePending(): Promise<StoreTransaction[]>
  /** Called after the outcome of `storeTxId` is committed to the save. */
  finishPurchase(storeTxId: string): Promise<void>
}
