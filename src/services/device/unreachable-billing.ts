import type { Billing } from '../billing'

function rejectAsUnreachable(): Promise<never> {
  return Promise.reject(new Error('Store unreachable: this build has no billing adapter'))
}

export const unreachableBilling: Billing = {
  listProducts: rejectAsUnreachable,
  buy: rejectAsUnreachable,
  restorePending: rejectAsUnreachable,
  finishPurchase: rejectAsUnreachable,
}
