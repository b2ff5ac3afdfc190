import { readFixture, SAMPLE_BYTES, SAMPLE_TIME } from '@test/backup-samples'
import { createTestState } from '@test/factories'
import { createTestDatabase } from '@test/test-database'
import { createTestStore } from '@test/test-store'
import { parseBackup } from '@/domain/backup/parse-backup'
import { importBackup } from '@/store/backup'
import type { GameStore } from '@/store/game-store'

// The fixtures are what released versions wrote. Change the migration, never the fixture.

function openDatabaseFixture() {
  const database = createTestDatabase(readFixture('database-v1.sqlite'))
  return createTestStore({ state: null, now: SAMPLE_TIME, services: { database } })
}

async function importBackupFixture() {
  const device = await createTestStore({ state: createTestState({}, SAMPLE_TIME) })
  const result = parseBackup(SAMPLE_BYTES)
  if (!result.ok) throw new Error(`backup-v1.json was refused: ${JSON.stringify(result)}`)
  importBackup(device.store, device.services, result.backup)
  return { store: await device.restart() }
}

function readSave(store: GameStore) {
  const { game } = store.getState()
  return { ...game, plants: [...game.plants.values()], journal: store.readJournal() }
}

test.each([
  ['database', openDatabaseFixture],
  ['backup', importBackupFixture],
])('a version 1 %s opens with all its content', async (_format, openFixture) => {
  const save = readSave((await openFixture()).store)
  const [parentId, grownId, , departedId, cuttingId] = save.plants.map(({ id }) => id)

  expect(save).toMatchObject({
    coins: 240,
    pausedUntil: SAMPLE_TIME,
    plants: [
      { name: "O'Leaf & Co", speciesId: 'monstera', stage: 3, potId: 'blue-glaze', health: 91 },
      { name: 'Fern 👩🏽‍🌾', moisture: 54.841269841269906, healthHistory: [100] },
      { name: 'Zoë', status: 'dead', damage: { thirsty: 1, spiderMite: 1.5 } },
      { name: 'もも', status: 'departed', isRescue: true, rescueHealedDays: 3 },
      { name: 'Sprout', parentId, infestations: [{ pest: 'spiderMite', ageHours: 10 }] },
    ],
    room: {
      wallpaperId: 'gingham',
      petId: 'dog',
      plantSlots: { 'hook-1': parentId, 'shelf-1': grownId, 'hook-2': cuttingId },
      decorSlots: { 'decor-surface-1': 'teapot' },
    },
    ownedItems: ['blue-glaze', 'gingham', 'teapot', 'dog'].map((itemId) => ({ itemId })),
    purchases: [
      { storeTxId: 'tx-1', status: 'granted', coins: 350 },
      { storeTxId: null, status: 'pending', coins: 100 },
    ],
    quizAttempts: [{ date: '2027-04-14', questionId: 'stickyTraps', correct: true }],
    visits: [{ visitorId: 'hedgehog', coins: 14, isCollected: false }],
    celebrations: [
      { type: 'departed', plantId: departedId },
      { type: 'grew', plantId: grownId },
    ],
    settings: { language: 'en', quietStart: '23:00', notify: { thirst: true } },
    progress: { playDayCount: 2, counters: { rescues: 1 }, claimedAchievementIds: ['first-plant'] },
    journal: [
      { type: 'cuttingTaken', plantId: parentId },
      { type: 'propagated', plantId: cuttingId },
      { careType: 'wipe', appearance: null },
      { careType: 'treat', pest: 'spiderMite' },
      { type: 'died', appearance: { pose: 'wilted' } },
      { type: 'grew', appearance: { stage: 2 } },
      { type: 'departed' },
      { type: 'pestAppeared' },
      { careType: 'mist', at: SAMPLE_TIME },
    ],
  })
})

test('the version 1 database and backup give the same save', async () => {
  const expectedSave = readSave((await openDatabaseFixture()).store)
  expect(readSave((await importBackupFixture()).store)).toEqual(expectedSave)
})
