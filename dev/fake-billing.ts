import type { CoinPackId } from '@/content/coin-packs'
import type { PurchaseStatus } from '@/domain/game-state'
import type { Billing, BuyResult, Product, StoreTransaction } from '@/services/billing'
import type { KeyValueStorage } from '@/services/services'

export const BILLING_MODES = ['succeed', 'pending', 'fail', 'unreachable'] as const
export type BillingMode = (typeof BILLING_MODES)[number]

const TRANSACTIONS_KEY = 'dev.billing.transactions'

const PRODUCTS: Product[] = [
  { productId: 'coins-handful', displayPrice: '£0.99' },
  { productId: 'coins-pouch', displayPrice: '£2.99' },
  { productId: 'coins-chest', displayPrice: '£6.99' },
]

const STATUS_BY_MODE: Record<Exclude<BillingMode, 'unreachable'>, PurchaseStatus> = {
  succeed: 'granted',
  pending: 'pending',
  fail: 'failed',
}

export interface FakeBilling extends Billing {
  /** Decides the outcome of new purchases, and of pending ones at the next `restorePending`. */
  mode: BillingMode
}

interface FakeBillingOptions {
  /** Holds unfinished transactions, which outlive the app process as they do in a real store. */
  storage: KeyValueStorage
  createId(): string
  delayMs: number
}

export function createFakeBilling({ storage, createId, delayMs }: FakeBillingOptions): FakeBilling {
  async function waitForStatus(): Promise<PurchaseStatus> {
    if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs))
    if (billing.mode === 'unreachable') throw new Error("Store unreachable: mode is 'unreachable'")
    return STATUS_BY_MODE[billing.mode]
  }

  async function updateTransactions(
    update: (transactions: StoreTransaction[]) => StoreTransaction[],
  ): Promise<StoreTransaction[]> {
    const transactions = update(JSON.parse((await storage.getItem(TRANSACTIONS_KEY)) ?? '[]'))
    await storage.setItem(TRANSACTIONS_KEY, JSON.stringify(transactions))
    return transactions
  }

  const billing: FakeBilling = {
    mode: 'succeed',

    async listProducts(): Promise<Product[]> {
      await waitForStatus()
      return PRODUCTS
    },

    async buy(productId: CoinPackId): Promise<BuyResult> {
      const result = { status: await waitForStatus(), storeTxId: createId() }
      await updateTransactions((transactions) => [...transactions, { ...result, productId }])
      return result
    },

    async restorePending(): Promise<StoreTransaction[]> {
      const status = await waitForStatus()
      return updateTransactions((transactions) =>
        transactions.map((transaction) =>
          transaction.status === 'pending' ? { ...transaction, status } : transaction,
        ),
      )
    },

    async finishPurchase(storeTxId: string): Promise<void> {
      await waitForStatus()
      await updateTransactions((transactions) =>
        transactions.filter((transaction) => transaction.storeTxId !== storeTxId),
      )
    },
  }
  return billing
}
