import { createTestInfestation, createTestPlant, createTestState } from '@test/factories'
import { createTestDatabase } from '@test/test-database'
import { createTestStore } from '@test/test-store'
import { acceptAction } from '@/domain/action'
import { careForPlant, undoCare } from '@/domain/care-actions'
import type { GameState } from '@/domain/game-state'
import { JOURNAL_LIMITS } from '@/domain/journal'
import { deletePlant } from '@/domain/plant-edits'
import { openDatabase } from '../database'
import migrations from '../migrations/migrations'

const plant = createTestPlant({
  infestations: [createTestInfestation('spiderMite', 2), createTestInfestation('mealybug', 1)],
})
const state = createTestState({ plants: [plant], room: { plantSlots: { 'shelf-1': plant.id } } })
const water = { plantId: plant.id, care: { type: 'water' } } as const

test('deleting an infested plant after a reopen leaves no orphan rows', async () => {
  const { services, restart } = await createTestStore({ state })
  const store = await restart()
  store.dispatch(careForPlant, water)

  store.dispatch(deletePlant, { plantId: plant.id })

  const tables = ['plants', 'infestations', 'journal_entries', 'plant_slots']
  expect(tables.flatMap((table) => services.database.query(`select * from ${table}`))).toEqual([])
})

test('a migration that rebuilds plants keeps their infestations', async () => {
  const { services } = await createTestStore({ state })
  const database = createTestDatabase(services.database.exportBytes())
  const [table] = services.database.query("select sql from sqlite_schema where name = 'plants'")
  const rebuild = [
    String(table?.sql)
      .replace(/`plants`/, '`new_plants`')
      .replaceAll('"plants".', ''),
    'INSERT INTO new_plants SELECT * FROM plants',
    'DROP TABLE plants',
    'ALTER TABLE new_plants RENAME TO plants',
  ].join(';--> statement-breakpoint\n')
  const entry = { idx: 9999, when: Number.MAX_SAFE_INTEGER, tag: 'rebuild', breakpoints: true }

  await openDatabase(await database.open(), {
    journal: { entries: [...migrations.journal.entries, entry] },
    migrations: { ...migrations.migrations, m9999: rebuild },
  })

  expect(database.query('select * from infestations')).toHaveLength(2)
})

test('the wallet constraint rejects negative coins', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {})
  const { store } = await createTestStore()
  const overdraw = (game: GameState) => acceptAction({ ...game, coins: -1 })

  expect(store.dispatch(overdraw, undefined)).toEqual({ ok: false, reason: 'writeFailed' })
})

test('the journal keeps a bounded number of care entries', async () => {
  const { store } = await createTestStore({ state })

  for (let count = 0; count < JOURNAL_LIMITS.care + 10; count++) store.dispatch(careForPlant, water)

  expect(store.readJournal(plant.id)).toHaveLength(JOURNAL_LIMITS.care)
})

test('an undo removes only its own care entry from the journal', async () => {
  const { store } = await createTestStore({ state })
  store.dispatch(careForPlant, { plantId: plant.id, care: { type: 'wipe' } })
  store.dispatch(careForPlant, water)

  store.dispatch(undoCare, {
    previousPlant: plant,
    careType: 'water',
    careTimes: [state.clock.now],
  })

  expect(store.readJournal(plant.id)).toMatchObject([{ careType: 'wipe' }])
})
