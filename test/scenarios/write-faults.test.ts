import { createTestPlant, createTestState, TEST_NOW } from '@test/factories'
import { createTestStore, type TestStore } from '@test/test-store'
import { adoptPlant } from '@/domain/adoption'
import { parseBackup } from '@/domain/backup/parse-backup'
import { serializeBackup } from '@/domain/backup/serialize-backup'
import { HOUR_MS } from '@/domain/calendar'
import { takeCutting } from '@/domain/cutting'
import { answerQuiz, getTodaysQuestion } from '@/domain/quiz'
import { buyItem } from '@/domain/shop'
import { importBackup } from '@/store/backup'
import type { GameStore } from '@/store/game-store'

const INITIAL_COINS = 100

const state = createTestState({
  coins: INITIAL_COINS,
  plants: [
    createTestPlant({ id: 'grown', stage: 3 }),
    createTestPlant({ id: 'rescue', isRescue: true, healedHours: 71 }),
  ],
  room: { plantSlots: { 'shelf-1': 'grown', 'shelf-2': 'rescue' } },
})
const question = getTodaysQuestion(state)

function createBackup() {
  const backupState = createTestState({
    coins: 7,
    plants: [createTestPlant()],
    ownedItemIds: ['cat'],
  })
  const result = parseBackup(
    serializeBackup({ state: backupState, journal: [] })?.bytes ?? new Uint8Array(),
  )
  if (!result.ok) throw new Error(`Expected a valid backup, received ${result.reason}`)
  return result.backup
}

interface Operation {
  name: string
  expectedCoins: number
  run(testStore: TestStore): void
}

const OPERATIONS: Operation[] = [
  {
    name: 'an adoption',
    expectedCoins: INITIAL_COINS - 45,
    run: ({ store }) =>
      store.dispatch(adoptPlant, { plantId: 'new', speciesId: 'monstera', name: 'Monty' }),
  },
  {
    name: 'a purchase',
    expectedCoins: INITIAL_COINS - 40,
    run: ({ store }) => store.dispatch(buyItem, { itemId: 'humidifier' }),
  },
  {
    name: 'a quiz answer',
    expectedCoins: INITIAL_COINS + 10,
    run: ({ store }) =>
      store.dispatch(answerQuiz, { questionId: question.id, chosenIndex: question.correctIndex }),
  },
  {
    name: 'a cutting',
    expectedCoins: INITIAL_COINS,
    run: ({ store }) => store.dispatch(takeCutting, { plantId: 'grown', name: 'Fern Jr.' }),
  },
  {
    name: 'a rescue payout',
    expectedCoins: INITIAL_COINS + 50,
    run: ({ store, services }) => {
      services.clock.setTime(TEST_NOW + HOUR_MS)
      store.tick()
    },
  },
  {
    name: 'an import',
    expectedCoins: 7,
    run: ({ store, services }) => importBackup(store, services, createBackup()),
  },
]

const readSave = (store: GameStore) => ({
  state: store.getState().game,
  journal: store.readJournal(),
})

/** One store for each write of the operation, restarted after that write has failed. */
async function restartAfterEachFailure({ run }: Operation): Promise<TestStore[]> {
  const reference = await createTestStore({ state })
  run(reference)
  const writeCount = reference.services.database.writeStatements.length
  expect(writeCount).toBeGreaterThan(1)

  const testStores = []
  for (let writeNumber = 1; writeNumber <= writeCount; writeNumber++) {
    const testStore = await createTestStore({ state })
    testStore.services.database.failWrite(writeNumber)
    run(testStore)
    // At the initial time the launch has no hour to catch up, so it shows what was stored.
    testStore.services.clock.setTime(TEST_NOW)
    testStores.push({ ...testStore, store: await testStore.restart() })
  }
  return testStores
}

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation(() => {})
})

describe.each(OPERATIONS)('when any write of $name fails', (operation) => {
  test('a restart finds the save as it was', async () => {
    for (const { store } of await restartAfterEachFailure(operation)) {
      expect(readSave(store)).toEqual({ state, journal: [] })
    }
  })

  test('repeating it after the restart moves its coins exactly once', async () => {
    for (const testStore of await restartAfterEachFailure(operation)) {
      operation.run(testStore)
      operation.run(testStore)
      expect((await testStore.restart()).getState().game.coins).toBe(operation.expectedCoins)
    }
  })
})
