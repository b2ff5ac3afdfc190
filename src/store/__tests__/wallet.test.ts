import { createTestPlant, createTestState, TEST_NOW } from '@test/factories'
import type { TestServices } from '@test/test-services'
import { createTestStore } from '@test/test-store'
import fc from 'fast-check'
import { ACHIEVEMENTS } from '@/content/achievements'
import { COIN_PACK_IDS, COINS_BY_PACK } from '@/content/coin-packs'
import { getItem, ITEMS } from '@/content/items'
import { claimAchievement } from '@/domain/achievements'
import { HOUR_MS } from '@/domain/calendar'
import type { GameState } from '@/domain/game-state'
import { collectGift, enterNightGarden } from '@/domain/night-garden'
import { answerQuiz, getTodaysQuestion } from '@/domain/quiz'
import { RESCUE_REWARD_COINS } from '@/domain/rescue'
import { buyItem } from '@/domain/shop'
import type { StoreTransaction } from '@/services/billing'
import { BILLING_MODES } from '../../../dev/fake-billing'
import type { GameStore } from '../game-store'
import { createPurchaseStore, type PurchaseStore } from '../purchases'

const INITIAL_COINS = 40
const NIGHT_TIME = TEST_NOW + 11 * HOUR_MS
const TIMEOUT_MS = 120_000

interface RunningApp {
  services: TestServices
  store: GameStore
  purchases: PurchaseStore
  restart(): Promise<void>
}

type Command = (app: RunningApp) => unknown

/** Commands that print their name and value in a counterexample. */
function createCommands<Value>(
  name: string,
  values: readonly Value[],
  run: (app: RunningApp, value: Value) => unknown,
): fc.Arbitrary<Command> {
  return fc
    .constantFrom(...values)
    .map((value) =>
      Object.assign((app: RunningApp) => run(app, value), { toString: () => `${name}(${value})` }),
    )
}

const itemIds = ITEMS.map(({ id }) => id)
const achievementIds = ['first-plant', 'first-quiz', 'first-purchase', 'first-rescue'] as const

const commandArbitrary = fc.oneof(
  createCommands('buyItem', itemIds, ({ store }, itemId) => {
    store.dispatch(buyItem, { itemId })
    store.dispatch(buyItem, { itemId })
  }),
  createCommands('buyCoinPack', COIN_PACK_IDS, ({ purchases }, id) => purchases.buyCoinPack(id)),
  createCommands('stopDuringBuy', COIN_PACK_IDS, async (app, productId) => {
    const { billing } = app.services
    const { buy } = billing
    await new Promise((resolve) => {
      billing.buy = (id) => new Promise(() => buy(id).then(resolve, resolve))
      app.purchases.buyCoinPack(productId).then(resolve)
    })
    billing.buy = buy
    await app.restart()
  }),
  createCommands('setBillingMode', BILLING_MODES, ({ services }, mode) => {
    services.billing.mode = mode
  }),
  createCommands('answerQuiz', [0, 1, 2, 3], ({ store }, chosenIndex) => {
    const questionId = getTodaysQuestion(store.getState().game).id
    store.dispatch(answerQuiz, { questionId, chosenIndex })
  }),
  createCommands('collectGifts', [0], ({ store, services }, visitorRoll) => {
    services.random.enqueue(visitorRoll)
    store.dispatch(enterNightGarden, undefined)
    for (const { id } of store.getState().game.visits) store.dispatch(collectGift, { visitId: id })
  }),
  createCommands('claimAchievement', achievementIds, ({ store }, achievementId) =>
    store.dispatch(claimAchievement, { achievementId }),
  ),
  createCommands('advanceHours', [-24, 1, 2, 24], ({ services, store }, hours) => {
    services.clock.advance(hours * HOUR_MS)
    store.tick()
  }),
  createCommands('failWrite', [1, 2, 3], ({ services }, writeNumber) =>
    services.database.failWrite(writeNumber),
  ),
  createCommands('retryWrite', [''], ({ store }) => store.getState().writeFailure?.retry()),
  createCommands('restorePurchases', [''], ({ purchases }) => purchases.restorePurchases()),
  createCommands('restart', [''], (app) => app.restart()),
)

/** Starts at night, with a rescue plant that is one hour from its reward. */
async function launchApp(): Promise<RunningApp> {
  const rescue = createTestPlant(
    { isRescue: true, rescueHealedDays: 2, healedHours: 71, moisture: 60 },
    NIGHT_TIME,
  )
  const state = createTestState({ coins: INITIAL_COINS, plants: [rescue] }, NIGHT_TIME)
  const { store, services, restart } = await createTestStore({ state })
  const app: RunningApp = {
    services,
    store,
    purchases: createPurchaseStore(services, store),
    async restart(): Promise<void> {
      app.store = await restart()
      app.purchases = createPurchaseStore(services, app.store)
      await app.purchases.restorePurchases()
    },
  }
  return app
}

/** Records the coins of each payment that the store takes, and drops every other finishPurchase. */
function recordPayments({ billing }: TestServices): Map<string, number> {
  const payments = new Map<string, number>()
  const { buy, restorePending, finishPurchase } = billing
  let finishCount = 0
  function recordPayment(transaction: StoreTransaction): StoreTransaction {
    const { status, storeTxId, productId } = transaction
    if (status === 'granted') payments.set(storeTxId, COINS_BY_PACK[productId])
    return transaction
  }
  billing.buy = async (productId) => recordPayment({ ...(await buy(productId)), productId })
  billing.restorePending = async () => (await restorePending()).map(recordPayment)
  billing.finishPurchase = async (id) => (finishCount++ % 2 === 0 ? undefined : finishPurchase(id))
  return payments
}

/** Sums `amounts` once for each distinct key, so that a repeated payout breaks the balance. */
function sumByKey(amounts: Iterable<readonly [string, number]>): number {
  return [...new Map(amounts).values()].reduce((total, amount) => total + amount, 0)
}

function getExpectedCoins(game: GameState, payments: ReadonlyMap<string, number>): number {
  const { purchases, quizAttempts, visits, ownedItems, progress, plants } = game
  const paidTxIds = purchases.flatMap(({ status, storeTxId }) =>
    status === 'granted' && storeTxId ? [storeTxId] : [],
  )
  const claimed = ACHIEVEMENTS.filter(({ id }) => progress.claimedAchievementIds.includes(id))
  return (
    INITIAL_COINS +
    sumByKey(paidTxIds.map((id) => [id, payments.get(id) ?? Number.NaN])) +
    sumByKey(quizAttempts.map(({ date, coinsAwarded }) => [date, coinsAwarded])) +
    sumByKey(visits.map((visit) => [visit.nightDate, visit.isCollected ? visit.coins : 0])) +
    sumByKey(claimed.map(({ id, coins }) => [id, coins])) +
    (plants.get('plant-1')?.status === 'departed' ? RESCUE_REWARD_COINS : 0) -
    sumByKey(ownedItems.map(({ itemId }) => [itemId, getItem(itemId).priceCoins]))
  )
}

afterEach(() => jest.restoreAllMocks())

test(
  'no sequence of purchases, rewards, failed writes and restarts overdraws or pays twice',
  async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {})
    const finalGames: GameState[] = []
    const commandsArbitrary = fc.array(commandArbitrary, { maxLength: 50, size: 'max' })

    const property = fc.asyncProperty(commandsArbitrary, async (commands) => {
      const app = await launchApp()
      const { database, billing } = app.services
      const payments = recordPayments(app.services)
      const settleAllPurchases: Command = () => {
        database.failWrite(Number.POSITIVE_INFINITY)
        billing.mode = 'succeed'
        return app.restart()
      }

      for (const runCommand of [...commands, settleAllPurchases]) {
        await runCommand(app)
        // Lets the checkout that a Retry starts run to its end.
        await new Promise((resolve) => setImmediate(resolve))
        const { game } = app.store.getState()
        expect(game.coins).toBeGreaterThanOrEqual(0)
        expect(game.coins).toBe(getExpectedCoins(game, payments))
        expect(database.query('select coins from wallet')).toEqual([{ coins: game.coins }])
      }

      const { game } = app.store.getState()
      const creditedRows = game.purchases.filter(({ status }) => status !== 'failed')
      expect(creditedRows.map(({ storeTxId }) => storeTxId).sort()).toEqual(
        [...payments.keys()].sort(),
      )
      finalGames.push(game)
    })
    await fc.assert(property, { seed: 2027, numRuns: 30 })

    // Guards against commands that are always refused, which would satisfy the property trivially.
    const coverageChecks: ((game: GameState) => boolean)[] = [
      (game) => game.progress.counters.rescues > 0,
      (game) => game.progress.claimedAchievementIds.length > 0,
      (game) => game.visits.some(({ isCollected }) => isCollected),
      (game) => game.quizAttempts.length > 0,
      (game) => game.ownedItems.length > 0,
      (game) => game.purchases.some(({ status }) => status === 'granted'),
    ]
    expect(coverageChecks.map((check) => finalGames.some(check))).not.toContain(false)
  },
  TIMEOUT_MS,
)
