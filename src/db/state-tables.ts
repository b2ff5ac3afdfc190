import { getTableName, type InferInsertModel, sql } from 'drizzle-orm'
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core'
import type { PlantSlotId } from '@/content/room-slots'
import type { GameState } from '@/domain/game-state'
import type { Database } from './database'
import * as schema from './schema'
import { prepareRowsWriter } from './statements'

/** The parts of the state that have a table each. Plants have their own queries. */
export type TableState = Omit<GameState, 'plants' | 'clock'>

/** Writes one part of `state`. `previous` is what the table holds, or null if it is empty. */
type PartWriter = (state: TableState, previous: TableState | null) => void

const id = schema.SINGLETON_ID

export function createPartWriters(database: Database): Record<keyof TableState, PartWriter> {
  function createSingletonWriter<Table extends SQLiteTable & { id: SQLiteColumn }>(
    table: Table,
    getRow: (state: TableState) => InferInsertModel<Table>,
  ): PartWriter {
    const writeRows = prepareRowsWriter(database, table, table.id)
    return (state) => writeRows([getRow(state)])
  }

  /** For a list whose rows are added or updated, and never removed. */
  function createLedgerWriter<Table extends SQLiteTable>(
    table: Table,
    key: SQLiteColumn,
    getRows: (state: TableState) => readonly InferInsertModel<Table>[],
  ): PartWriter {
    const writeRows = prepareRowsWriter(database, table, key)
    return (state, previous) => {
      const savedRows = new Set(previous ? getRows(previous) : [])
      writeRows(getRows(state).filter((row) => !savedRows.has(row)))
    }
  }

  /** For a short list that is rewritten whole. */
  function createListWriter<Table extends SQLiteTable>(
    table: Table,
    getRows: (state: TableState) => readonly InferInsertModel<Table>[],
  ): PartWriter {
    const writeRows = prepareRowsWriter(database, table)
    const deleteRows = database.delete(table).prepare()
    return (state) => {
      deleteRows.run()
      writeRows(getRows(state))
    }
  }

  const writeRoom = createSingletonWriter(schema.room, ({ room }) => ({ id, ...room }))
  const writePlantSlots = createListWriter(schema.plantSlots, ({ room }) =>
    Object.entries(room.plantSlots).map(([slotId, plantId]) => ({
      slotId: slotId as PlantSlotId,
      plantId,
    })),
  )

  return {
    room: (state, previous) => {
      writeRoom(state, previous)
      writePlantSlots(state, previous)
    },
    coins: createSingletonWriter(schema.wallet, ({ coins }) => ({ id, coins })),
    settings: createSingletonWriter(schema.settings, ({ settings }) => ({ id, ...settings })),
    progress: createSingletonWriter(schema.progress, ({ progress }) => ({ id, ...progress })),
    pausedUntil: createSingletonWriter(schema.pause, ({ pausedUntil }) => ({ id, pausedUntil })),
    ownedItems: createLedgerWriter(
      schema.ownedItems,
      schema.ownedItems.itemId,
      (state) => state.ownedItems,
    ),
    purchases: createLedgerWriter(
      schema.purchases,
      schema.purchases.id,
      (state) => state.purchases,
    ),
    quizAttempts: createLedgerWriter(
      schema.quizAttempts,
      schema.quizAttempts.date,
      (state) => state.quizAttempts,
    ),
    visits: createLedgerWriter(schema.visits, schema.visits.id, (state) => state.visits),
    celebrations: createListWriter(schema.celebrations, (state) => state.celebrations),
  }
}

/** Returns null for a database that has never been written. */
export function readTableState(database: Database): TableState | null {
  const readRows = <Table extends SQLiteTable>(table: Table): Table['$inferSelect'][] =>
    database.select().from(table).orderBy(sql`rowid`).all()

  function readSingleton<Table extends SQLiteTable>(
    table: Table,
  ): Omit<Table['$inferSelect'], 'id'> {
    const [row] = readRows(table)
    if (!row) throw new Error(`Save is incomplete: table ${getTableName(table)} has no row`)
    const { id: _id, ...fields } = row
    return fields
  }

  if (readRows(schema.settings).length === 0) return null
  const slotEntries = readRows(schema.plantSlots).map(({ slotId, plantId }) => [slotId, plantId])
  return {
    room: { ...readSingleton(schema.room), plantSlots: Object.fromEntries(slotEntries) },
    coins: readSingleton(schema.wallet).coins,
    settings: readSingleton(schema.settings),
    progress: readSingleton(schema.progress),
    pausedUntil: readSingleton(schema.pause).pausedUntil,
    ownedItems: readRows(schema.ownedItems),
    purchases: readRows(schema.purchases),
    quizAttempts: readRows(schema.quizAttempts),
    visits: readRows(schema.visits),
    celebrations: readRows(schema.celebrations),
  }
}
