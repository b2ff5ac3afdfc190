import { createStore, type StoreApi } from 'zustand/vanilla'
import type { CoinPackId } from '@/content/coin-packs'
import type { PurchaseStatus } from '@/domain/game-state'
import {
  failUnknownPurchases,
  getPendingPurchases,
  settlePurchase,
  startPurchase,
} from '@/domain/purchases'
import type { Product, StoreTransaction } from '@/services/billing'
import type { Services } from '@/services/services'
import type { GameStore } from './game-store'

type Catalog =
  | { status: 'loading' | 'offline' | 'unreachable' }
  | { status: 'ready'; products: readonly Product[] }

interface PurchaseOutcome {
  /** `interrupted` is a rejection of `Billing.buy`: the result is unknown until the next restore. */
  status: PurchaseStatus | 'offline' | 'interrupted'
  productId: CoinPackId
}

interface PurchaseSnapshot {
  catalog: Catalog
  /** The product whose checkout is in progress. */
  activeProductId: CoinPackId | null
  /** The result of the latest checkout or restored transaction. */
  outcome: PurchaseOutcome | null
}

/** The asynchronous side of coin packs. No method rejects. */
export interface PurchaseStore
  extends Pick<StoreApi<PurchaseSnapshot>, 'getState' | 'getInitialState' | 'subscribe'> {
  loadCatalog(): Promise<void>
  /** Does nothing while another checkout is in progress. */
  buyCoinPack(productId: CoinPackId): Promise<void>
  /** Settles every unfinished transaction, and fails the pending rows that have none. */
  restorePurchases(): Promise<void>
  clearOutcome(): void
}

export function createPurchaseStore(
  { billing, network }: Pick<Services, 'billing' | 'network'>,
  gameStore: GameStore,
): PurchaseStore {
  const { getState, getInitialState, setState, subscribe } = createStore<PurchaseSnapshot>(() => ({
    catalog: { status: 'loading' },
    activeProductId: null,
    outcome: null,
  }))
  // Tasks run one at a time: closing the store's payment screen resumes the app, and the restore
  // that follows must not fail the row of the checkout in progress.
  let lastTask = Promise.resolve()

  /** A task that `billing` rejects is dropped, because the next restore repeats its work. */
  function enqueueTask(task: () => Promise<void>): void {
    lastTask = lastTask.then(task).catch(() => {})
  }

  async function waitForTasks(): Promise<void> {
    const awaitedTask = lastTask
    await awaitedTask
    if (awaitedTask !== lastTask) await waitForTasks()
  }

  function checkIsOnline(): Promise<boolean> {
    return network.isOnline().catch(() => false)
  }

  /** Returns false if the write failed, which leaves `transaction` unfinished. */
  function commitTransaction(transaction: StoreTransaction): boolean {
    const { productId, storeTxId, status } = transaction
    function finishTransaction(): void {
      if (status !== 'pending') enqueueTask(() => billing.finishPurchase(storeTxId))
    }
    const result = gameStore.dispatch(settlePurchase, transaction, () => {
      finishTransaction()
      setState({ outcome: { status, productId } })
    })
    if (!result.ok && result.reason === 'alreadyDone') finishTransaction()
    return result.ok || result.reason === 'alreadyDone'
  }

  async function runCheckout(productId: CoinPackId): Promise<void> {
    try {
      commitTransaction({ ...(await billing.buy(productId)), productId })
    } catch {
      setState({ outcome: { status: 'interrupted', productId } })
    }
    setState({ activeProductId: null })
  }

  async function fetchCatalog(): Promise<Catalog> {
    if (!(await checkIsOnline())) return { status: 'offline' }
    const products = await billing.listProducts().catch(() => [])
    return products.length > 0 ? { status: 'ready', products } : { status: 'unreachable' }
  }

  return {
    getState,
    getInitialState,
    subscribe,
    clearOutcome: () => setState({ outcome: null }),

    async loadCatalog(): Promise<void> {
      if (getState().catalog.status !== 'ready') setState({ catalog: { status: 'loading' } })
      setState({ catalog: await fetchCatalog() })
    },

    async buyCoinPack(productId: CoinPackId): Promise<void> {
      if (getState().activeProductId !== null) return
      setState({ activeProductId: productId, outcome: null })
      if (!(await checkIsOnline())) {
        setState({ activeProductId: null, outcome: { status: 'offline', productId } })
        return
      }
      const result = gameStore.dispatch(startPurchase, { productId }, () => {
        // After a failed write, Retry resumes here with `activeProductId` cleared.
        setState({ activeProductId: productId })
        enqueueTask(() => runCheckout(productId))
      })
      if (!result.ok) setState({ activeProductId: null })
      await waitForTasks()
    },

    async restorePurchases(): Promise<void> {
      // Read before queueing, to exclude the row of a checkout that is queued after this task.
      const { purchases } = gameStore.getState().game
      const purchaseIds = getPendingPurchases(purchases).map(({ id }) => id)
      enqueueTask(async () => {
        const transactions = await billing.restorePending()
        if (!transactions.every(commitTransaction) || purchaseIds.length === 0) return
        const storeTxIds = transactions.map(({ storeTxId }) => storeTxId)
        gameStore.dispatch(failUnknownPurchases, { purchaseIds, storeTxIds })
      })
      await waitForTasks()
    },
  }
}
