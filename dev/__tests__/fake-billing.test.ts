import { createFakeKeyValueStorage } from '@test/fakes/key-value-storage'
import { type BillingMode, createFakeBilling, type FakeBilling } from '../fake-billing'

function createBilling(mode: BillingMode, storage = createFakeKeyValueStorage()): FakeBilling {
  const billing = createFakeBilling({ storage, createId: () => 'transaction-1', delayMs: 0 })
  billing.mode = mode
  return billing
}

test.each([
  ['succeed', 'granted'],
  ['pending', 'pending'],
  ['fail', 'failed'],
] as const)('in mode %s, buy resolves to status %s', async (mode, status) => {
  expect(await createBilling(mode).buy('coins-pouch')).toMatchObject({ status })
})

test('in mode unreachable, buy rejects', async () => {
  await expect(createBilling('unreachable').buy('coins-pouch')).rejects.toThrow('unreachable')
})

test('a pending purchase is granted after a restart in mode succeed', async () => {
  const storage = createFakeKeyValueStorage()
  await createBilling('pending', storage).buy('coins-pouch')

  expect(await createBilling('succeed', storage).restorePending()).toEqual([
    { productId: 'coins-pouch', status: 'granted', storeTxId: 'transaction-1' },
  ])
})

test('a finished purchase is not delivered again', async () => {
  const billing = createBilling('succeed')
  const { storeTxId } = await billing.buy('coins-pouch')

  await billing.finishPurchase(storeTxId)

  expect(await billing.restorePending()).toEqual([])
})
