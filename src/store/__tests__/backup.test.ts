import { SAMPLE_BYTES } from '@test/backup-samples'
import { createTestPlant, createTestState, TEST_NOW } from '@test/factories'
import { createTestStore, type TestStore } from '@test/test-store'
import { MAX_BACKUP_BYTES } from '@/domain/backup/backup-schema'
import { DAY_MS, HOUR_MS } from '@/domain/calendar'
import type { GameState, Purchase } from '@/domain/game-state'
import { collectGift, enterNightGarden } from '@/domain/night-garden'
import { settlePurchase } from '@/domain/purchases'
import { answerQuiz, getTodaysQuestion } from '@/domain/quiz'
import { exportBackup, importBackup, pickBackup } from '../backup'

const plant = createTestPlant()
const state = createTestState({ plants: [plant], coins: 30 })
const pending: Purchase = {
  id: 'purchase-1',
  productId: 'coins-handful',
  coins: 100,
  storeTxId: null,
  status: 'pending',
  at: TEST_NOW,
}
const granted: Purchase = { ...pending, storeTxId: 'tx-1', status: 'granted' }
const failed: Purchase = { ...granted, status: 'failed' }
const delivery = { productId: 'coins-handful', storeTxId: 'tx-1', status: 'granted' } as const

const getGame = ({ store }: TestStore) => store.getState().game

async function exportState(source: GameState): Promise<Uint8Array> {
  const { store, services } = await createTestStore({ state: source })
  await exportBackup(store, services)
  return services.backupFiles.sharedFiles[0]?.bytes as Uint8Array
}

async function importBytes({ store, services }: TestStore, bytes: Uint8Array): Promise<boolean> {
  services.backupFiles.pickedBytes = bytes
  const result = await pickBackup(services)
  if (!result?.ok) throw new Error(`The file was refused: ${JSON.stringify(result)}`)
  return importBackup(store, services, result.backup)
}

async function importState(source: GameState, deviceState = createTestState()): Promise<TestStore> {
  const device = await createTestStore({ state: deviceState })
  expect(await importBytes(device, await exportState(source))).toBe(true)
  return { ...device, store: await device.restart() }
}

function answerCorrectly(device: TestStore) {
  const { id, correctIndex } = getTodaysQuestion(getGame(device))
  return device.store.dispatch(answerQuiz, { questionId: id, chosenIndex: correctIndex })
}

describe('files', () => {
  test.each([
    [MAX_BACKUP_BYTES + 1, 0],
    [MAX_BACKUP_BYTES, 1],
  ])('a file of %d bytes is read %d times, and its copy is deleted', async (size, readCount) => {
    const { services } = await createTestStore()
    services.backupFiles.pickedBytes = new Uint8Array(size).fill(0xff)
    const result = await pickBackup(services)
    expect(result).toEqual({ ok: false, reason: readCount === 0 ? 'tooLarge' : 'notUtf8' })
    expect(services.backupFiles).toMatchObject({ readCount, temporaryCopyCount: 0 })
  })

  test.each(["O'Leaf & Co", '👨‍👩‍👧‍👦🌱', '"\\{{name}}<b>'])(
    'the name %s is restored',
    async (name) => {
      const device = await importState(createTestState({ plants: [{ ...plant, name }] }))
      expect(getGame(device).plants.get(plant.id)?.name).toBe(name)
    },
  )

  test('a failure of any write leaves the save unchanged', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {})
    const reference = await createTestStore({ state })
    await importBytes(reference, SAMPLE_BYTES)
    const writeCount = reference.services.database.writeStatements.length
    expect(writeCount).toBeGreaterThan(20)

    let device = await createTestStore({ state })
    for (let writeNumber = 1; writeNumber <= writeCount; writeNumber++) {
      device.services.database.failWrite(writeNumber)
      expect(await importBytes(device, SAMPLE_BYTES)).toBe(false)
      expect(getGame(device)).toEqual(state)
      device = { ...device, store: await device.restart() }
      expect(getGame(device)).toEqual(state)
    }
  })

  test('a new phone still asks for alert permission', async () => {
    const deviceState = createTestState({ settings: { isAlertPrimerAnswered: false } })
    const device = await importState(state, deviceState)
    expect(getGame(device).settings.isAlertPrimerAnswered).toBe(false)
  })
})

describe('time', () => {
  test('plants from a week-old backup resume as they were exported', async () => {
    const now = TEST_NOW + 7 * DAY_MS
    const device = await importState(state, createTestState({}, now))
    expect(getGame(device).plants.get(plant.id)).toEqual({ ...plant, lastTickAt: now })
  })

  test('a backup from a future clock neither moves nor freezes game time', async () => {
    const future = TEST_NOW + 400 * DAY_MS
    const source = createTestState(
      { plants: [createTestPlant({}, future)], pausedUntil: future - HOUR_MS },
      future,
    )
    const device = await importState(source)
    device.services.clock.advance(DAY_MS)
    device.store.tick()

    const { clock, plants, progress } = getGame(device)
    expect(clock.now).toBe(TEST_NOW + DAY_MS)
    expect(plants.get(plant.id)).toMatchObject({ ageHours: 24, createdAt: TEST_NOW })
    expect(progress.playDayCount).toBe(2)
  })

  test('a pause from a future clock keeps its remaining duration', async () => {
    const future = TEST_NOW + 400 * DAY_MS
    const device = await importState(createTestState({ pausedUntil: future + DAY_MS }, future))
    expect(getGame(device).pausedUntil).toBe(TEST_NOW + DAY_MS)
  })
})

describe('daily rewards', () => {
  test("today's quiz stays answered and pays once over two imports", async () => {
    const device = await createTestStore({ state })
    answerCorrectly(device)
    await importBytes(device, await exportState(state))
    await importBytes(device, await exportState(state))
    expect(answerCorrectly(device)).toEqual({ ok: false, reason: 'alreadyDone' })
    expect(getGame(device).coins).toBe(40)
  })

  test('setting the clock back and importing does not open an earlier quiz', async () => {
    const yesterday = TEST_NOW - DAY_MS
    const device = await createTestStore({ state })
    answerCorrectly(device)
    device.services.clock.setTime(yesterday)
    await importBytes(device, await exportState(createTestState({}, yesterday)))
    const store = await device.restart()
    expect(answerCorrectly({ ...device, store })).toEqual({ ok: false, reason: 'alreadyDone' })
  })

  test.each([
    ['before the visitor came', false],
    ['before the gift was collected', true],
  ])("a backup made %s does not repeat tonight's gift", async (_description, hasVisit) => {
    const nightState = createTestState({}, TEST_NOW + 12 * HOUR_MS)
    const device = await createTestStore({ state: nightState })
    device.services.random.enqueue(0, 0, 0)
    device.store.dispatch(enterNightGarden, undefined)
    const bytes = await exportState(hasVisit ? getGame(device) : nightState)
    device.store.dispatch(collectGift, { visitId: getGame(device).visits[0]?.id as string })

    await importBytes(device, bytes)

    expect(getGame(device)).toMatchObject({ coins: 5, visits: [{ isCollected: true }] })
  })
})

describe('purchases', () => {
  const otherRow = { ...granted, id: 'purchase-2' }

  test.each<[string, Purchase[], Purchase[], Purchase[], number]>([
    ['bought after the backup is credited', [], [granted], [granted], 130],
    ['granted in both is not credited again', [granted], [granted], [granted], 30],
    ['with one storeTxId and two ids is merged', [otherRow], [granted], [granted], 30],
    ['pending in the file and since granted is credited', [pending], [granted], [granted], 130],
    ['pending in the file and since failed stays failed', [pending], [failed], [failed], 30],
    ['pending on the device survives', [], [pending], [pending], 30],
    ['granted only in the file stays granted', [granted], [pending], [granted], 30],
    [
      'settled differently on two devices counts as two',
      [{ ...granted, storeTxId: 'tx-2' }],
      [granted],
      [granted, { ...granted, id: 'tx-2', storeTxId: 'tx-2' }],
      130,
    ],
  ])('a purchase %s', async (_description, fileRows, deviceRows, purchases, coins) => {
    const source = { ...state, purchases: fileRows }
    const device = await importState(source, createTestState({ purchases: deviceRows }))
    expect(getGame(device)).toMatchObject({ purchases, coins })

    await importBytes(device, await exportState(source))
    expect(getGame(device)).toMatchObject({ purchases, coins })
  })

  test('a transaction delivered again after an import is not granted again', async () => {
    const device = await importState(
      { ...state, purchases: [pending] },
      createTestState({ purchases: [granted] }),
    )
    const result = device.store.dispatch(settlePurchase, delivery)
    expect(result).toEqual({ ok: false, reason: 'alreadyDone' })
  })
})
