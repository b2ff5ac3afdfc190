import { COINS_BY_PACK, type CoinPackId } from '@/content/coin-packs'
import { type ActionResult, acceptAction, refuseAction } from './action'
import type { GameState, Purchase, PurchaseStatus } from './game-state'
import type { RandomSource } from './random'

interface StoreAnswer {
  productId: CoinPackId
  storeTxId: string
  status: PurchaseStatus
}

function createPurchase(state: GameState, productId: CoinPackId, random: RandomSource): Purchase {
  return {
    id: random.createId(),
    productId,
    coins: COINS_BY_PACK[productId],
    storeTxId: null,
    status: 'pending',
    at: state.clock.now,
  }
}

/** The row of `storeTxId`, or else the latest pending row of `productId` without a `storeTxId`. */
function findPurchase(
  purchases: readonly Purchase[],
  { productId, storeTxId }: StoreAnswer,
): Purchase | undefined {
  return (
    purchases.find((purchase) => purchase.storeTxId === storeTxId) ??
    getPendingPurchases(purchases)
      .filter((purchase) => purchase.storeTxId === null && purchase.productId === productId)
      .pop()
  )
}

export function getPendingPurchases(purchases: readonly Purchase[]): Purchase[] {
  return purchases.filter(({ status }) => status === 'pending')
}

/** Adds the pending row that must be committed before the store is called. */
export function startPurchase(
  state: GameState,
  { productId }: { productId: CoinPackId },
  random: RandomSource,
): ActionResult {
  const purchase = createPurchase(state, productId, random)
  return acceptAction({ ...state, purchases: [...state.purchases, purchase] })
}

/**
 * Records `answer`, and credits the coins if its status is `granted`. A granted row is final, so a
 * `storeTxId` credits once. An answer without a row, as after a reinstall, gets a new one.
 */
export function settlePurchase(
  state: GameState,
  answer: StoreAnswer,
  random: RandomSource,
): ActionResult {
  const { productId, storeTxId, status } = answer
  const saved = findPurchase(state.purchases, answer)
  const isUnchanged = saved?.storeTxId === storeTxId && saved.status === status
  if (isUnchanged || saved?.status === 'granted') return refuseAction('alreadyDone')

  const settled = { ...(saved ?? createPurchase(state, productId, random)), storeTxId, status }
  return acceptAction({
    ...state,
    coins: state.coins + (status === 'granted' ? settled.coins : 0),
    purchases: saved
      ? state.purchases.map((purchase) => (purchase === saved ? settled : purchase))
      : [...state.purchases, settled],
  })
}

/** Fails each row of `purchaseIds` that is still pending and has no entry in `storeTxIds`. */
export function failUnknownPurchases(
  state: GameState,
  { purchaseIds, storeTxIds }: { purchaseIds: readonly string[]; storeTxIds: readonly string[] },
): ActionResult {
  const unknownPurchases = getPendingPurchases(state.purchases).filter(
    ({ id, storeTxId }) =>
      purchaseIds.includes(id) && (storeTxId === null || !storeTxIds.includes(storeTxId)),
  )
  if (unknownPurchases.length === 0) return refuseAction('alreadyDone')
  const purchases = state.purchases.map(
    (purchase): Purchase =>
      unknownPurchases.includes(purchase) ? { ...purchase, status: 'failed' } : purchase,
  )
  return acceptAction({ ...state, purchases })
}
