import type { TestServices } from '@test/test-services'
import { createTestStore } from '@test/test-store'
import type { GameStore } from '../game-store'
import { createPurchaseStore, type PurchaseStore } from '../purchases'

interface PurchaseFixture {
  services: TestServices
  store: GameStore
  purchases: PurchaseStore
  /** Reopens the save and restores purchases, as a launch does. */
  relaunch(): Promise<void>
  readLedger(): { coins: unknown; statuses: unknown[] }
}

async function createFixture(): Promise<PurchaseFixture> {
  const { store, services, restart } = await createTestStore()
  const { query } = services.database
  return {
    services,
    store,
    purchases: createPurchaseStore(services, store),
    relaunch: async () => createPurchaseStore(services, await restart()).restorePurchases(),
    readLedger: () => ({
      coins: query('select coins from wallet')[0]?.coins,
      statuses: query('select status from purchases order by rowid').map(({ status }) => status),
    }),
  }
}

/** Runs `callback` after the store has recorded the next purchase and before the app sees it. */
function interceptNextBuy({ billing }: TestServices, callback: () => unknown): void {
  const { buy } = billing
  jest.spyOn(billing, 'buy').mockImplementationOnce(async (productId) => {
    const result = await buy(productId)
    await callback()
    return result
  })
}

beforeEach(() => void jest.spyOn(console, 'warn').mockImplementation(() => {}))
afterEach(() => jest.restoreAllMocks())

test('the row is pending during buy, and granted before finishPurchase', async () => {
  const { services, purchases, readLedger } = await createFixture()
  const ledgers: unknown[] = []
  interceptNextBuy(services, () => ledgers.push(readLedger()))
  services.billing.finishPurchase = async () => void ledgers.push(readLedger())

  await purchases.buyCoinPack('coins-pouch')

  expect(ledgers).toEqual([
    { coins: 0, statuses: ['pending'] },
    { coins: 350, statuses: ['granted'] },
  ])
})

test('two concurrent calls of buyCoinPack buy once', async () => {
  const { purchases, readLedger } = await createFixture()
  await Promise.all([purchases.buyCoinPack('coins-pouch'), purchases.buyCoinPack('coins-pouch')])
  expect(readLedger()).toEqual({ coins: 350, statuses: ['granted'] })
})

test('one storeTxId from buy and twice from restorePending credits once', async () => {
  const { services, purchases, relaunch, readLedger } = await createFixture()
  const finishPurchase = jest.spyOn(services.billing, 'finishPurchase')
  finishPurchase.mockRejectedValueOnce(new Error()).mockRejectedValueOnce(new Error())

  await purchases.buyCoinPack('coins-handful')
  await purchases.restorePurchases()
  await relaunch()

  expect(finishPurchase).toHaveBeenCalledTimes(3)
  expect(readLedger()).toEqual({ coins: 100, statuses: ['granted'] })
  expect(await services.billing.restorePending()).toEqual([])
})

test('a stop between the store’s answer and the commit credits once on the next launch', async () => {
  const { services, store, purchases, relaunch, readLedger } = await createFixture()
  await new Promise((resolve) => {
    interceptNextBuy(services, () => new Promise(() => resolve(undefined)))
    purchases.buyCoinPack('coins-handful')
  })
  expect(store.getState().game.purchases).toMatchObject([{ status: 'pending', storeTxId: null }])

  await relaunch()
  await relaunch()

  expect(readLedger()).toEqual({ coins: 100, statuses: ['granted'] })
})

test.each([
  ['succeed', 100, 'granted'],
  ['pending', 0, 'pending'],
  ['fail', 0, 'failed'],
  ['unreachable', 0, 'pending'],
] as const)(
  'a pending purchase restored in mode %s gives %i coins',
  async (mode, coins, status) => {
    const { services, purchases, relaunch, readLedger } = await createFixture()
    services.billing.mode = 'pending'
    await purchases.buyCoinPack('coins-handful')
    services.billing.mode = mode
    await relaunch()
    expect(readLedger()).toEqual({ coins, statuses: [status] })
  },
)

test('a pending row with no store transaction ends as failed', async () => {
  const { services, purchases, relaunch, readLedger } = await createFixture()
  services.billing.mode = 'unreachable'
  await purchases.buyCoinPack('coins-handful')
  services.billing.mode = 'succeed'
  await relaunch()
  expect(readLedger()).toEqual({ coins: 0, statuses: ['failed'] })
})

test('a granted transaction without a row is credited once', async () => {
  const { services, relaunch, readLedger } = await createFixture()
  await services.billing.buy('coins-chest')
  await relaunch()
  await relaunch()
  expect(readLedger()).toEqual({ coins: 1000, statuses: ['granted'] })
})

test.each(['before', 'during'])('a restore %s a checkout does not fail its row', async (timing) => {
  const { services, purchases, readLedger } = await createFixture()
  if (timing === 'before') purchases.restorePurchases()
  else interceptNextBuy(services, () => void purchases.restorePurchases())
  await purchases.buyCoinPack('coins-handful')
  expect(readLedger()).toEqual({ coins: 100, statuses: ['granted'] })
})

test('a failed write of the pending row never calls the store', async () => {
  const { services, purchases, readLedger } = await createFixture()
  services.database.failWrite()
  await purchases.buyCoinPack('coins-handful')
  expect(await services.billing.restorePending()).toEqual([])
  expect(readLedger()).toEqual({ coins: 0, statuses: [] })
  expect(purchases.getState().activeProductId).toBeNull()
})

test.each([1, 2])(
  'a grant whose write %i fails stays unfinished until a launch',
  async (writeNumber) => {
    const { services, purchases, relaunch, readLedger } = await createFixture()
    interceptNextBuy(services, () => services.database.failWrite(writeNumber))
    await purchases.buyCoinPack('coins-handful')
    expect(readLedger()).toEqual({ coins: 0, statuses: ['pending'] })
    expect(await services.billing.restorePending()).toHaveLength(1)

    await relaunch()
    expect(readLedger()).toEqual({ coins: 100, statuses: ['granted'] })
  },
)

test('a Retry that follows a successful restore does not credit again', async () => {
  const { services, store, purchases, readLedger } = await createFixture()
  interceptNextBuy(services, () => services.database.failWrite())
  await purchases.buyCoinPack('coins-handful')
  const { writeFailure } = store.getState()
  expect(writeFailure).not.toBeNull()

  await purchases.restorePurchases()
  writeFailure?.retry()
  expect(readLedger()).toEqual({ coins: 100, statuses: ['granted'] })
})
