import { and, desc, eq, getTableColumns, gte, lte, max, sql } from 'drizzle-orm'
import type { GameEvent } from '@/domain/events'
import {
  CATEGORY_BY_ENTRY_TYPE,
  createJournalEntry,
  JOURNAL_LIMITS,
  type JournalEntry,
} from '@/domain/journal'
import type { Database } from './database'
import { journalEntries } from './schema'
import { prepareRowWriter } from './statements'

export interface JournalQueries {
  /** The entries of one plant, or of every plant without `plantId`, oldest first. */
  readJournal(plantId?: string): JournalEntry[]
  writeEntry(entry: JournalEntry): void
  /** Records `event`, and drops the plant's oldest entries of that category past its limit. */
  writeEvent(event: GameEvent): void
}

export function createJournalQueries(database: Database): JournalQueries {
  const { id, category, ...entryColumns } = getTableColumns(journalEntries)
  const writeRow = prepareRowWriter(database, journalEntries)
  const isSameGroup = and(
    eq(journalEntries.plantId, sql.placeholder('plantId')),
    eq(category, sql.placeholder('category')),
  )
  const newestDroppedId = database
    .select({ id })
    .from(journalEntries)
    .where(isSameGroup)
    .orderBy(desc(id))
    .limit(1)
    .offset(sql.placeholder('limit'))
  const pruneGroup = database
    .delete(journalEntries)
    .where(and(isSameGroup, lte(id, newestDroppedId)))
    .prepare()

  function writeEntry(entry: JournalEntry): void {
    // SQLite assigns the next id to a null integer primary key.
    writeRow({ ...entry, id: undefined, category: CATEGORY_BY_ENTRY_TYPE[entry.type] })
  }

  function writeBoundedEntry(entry: JournalEntry): void {
    writeEntry(entry)
    const entryCategory = CATEGORY_BY_ENTRY_TYPE[entry.type]
    const limit = JOURNAL_LIMITS[entryCategory]
    pruneGroup.run({ plantId: entry.plantId, category: entryCategory, limit })
  }

  /** Deletes the latest care entry and what it caused in the same instant. */
  function deleteUndoneCare({ plant, at }: GameEvent): void {
    const isSameInstant = and(eq(journalEntries.plantId, plant.id), eq(journalEntries.at, at))
    const careId = database
      .select({ id: max(id) })
      .from(journalEntries)
      .where(and(isSameInstant, eq(category, 'care')))
    database
      .delete(journalEntries)
      .where(and(isSameInstant, gte(id, careId)))
      .run()
  }

  return {
    readJournal(plantId?: string): JournalEntry[] {
      const filter = plantId === undefined ? undefined : eq(journalEntries.plantId, plantId)
      return database.select(entryColumns).from(journalEntries).where(filter).orderBy(id).all()
    },
    writeEntry,
    writeEvent(event: GameEvent): void {
      if (event.type === 'careUndone') deleteUndoneCare(event)
      else writeBoundedEntry(createJournalEntry(event.type, event))
    },
  }
}
