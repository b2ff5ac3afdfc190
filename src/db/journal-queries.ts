import { and, eq, getTableColumns, gte, max, sql } from 'drizzle-orm'
import type { GameEvent } from '@/domain/events'
import {
  CATEGORY_BY_ENTRY_TYPE,
  createJournalEntry,
  JOURNAL_LIMITS,
  type JournalEntry,
} from '@/domain/journal'
import type { Database } from './database'
import { journalEntries } from './schema'
import { prepareRowsWriter } from './statements'

export interface JournalQueries {
  /** The entries of one plant, or of every plant without `plantId`, oldest first. */
  readJournal(plantId?: string): JournalEntry[]
  writeEntries(entries: readonly JournalEntry[]): void
  /** Records `events`, and drops each plant's oldest entries past the limit of their category. */
  writeEvents(events: readonly GameEvent[]): void
}

export function createJournalQueries(database: Database): JournalQueries {
  const { id, category, ...entryColumns } = getTableColumns(journalEntries)
  const writeRows = prepareRowsWriter(database, journalEntries)
  const categoryName = sql.placeholder('category')
  const deleteOldestRows = database
    .delete(journalEntries)
    .where(sql`id in (
      select entry.id from json_each(${sql.placeholder('plantIds')}) plant
      cross join ${journalEntries} entry
      where entry.plant_id = plant.value and entry.category = ${categoryName} and entry.id <= (
        select id from ${journalEntries} where plant_id = plant.value and category = ${categoryName}
        order by id desc limit 1 offset ${sql.placeholder('limit')}
      )
    )`)
    .prepare()

  function writeEntries(entries: readonly JournalEntry[]): void {
    writeRows(entries.map((entry) => ({ ...entry, category: CATEGORY_BY_ENTRY_TYPE[entry.type] })))
  }

  function pruneJournals(addedEntries: readonly JournalEntry[]): void {
    for (const [name, limit] of Object.entries(JOURNAL_LIMITS)) {
      const entries = addedEntries.filter(({ type }) => CATEGORY_BY_ENTRY_TYPE[type] === name)
      if (entries.length === 0) continue
      const plantIds = JSON.stringify([...new Set(entries.map(({ plantId }) => plantId))])
      deleteOldestRows.run({ plantIds, category: name, limit })
    }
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
    writeEntries,
    writeEvents(events: readonly GameEvent[]): void {
      const entries: JournalEntry[] = []
      for (const event of events) {
        if (event.type === 'careUndone') deleteUndoneCare(event)
        else entries.push(createJournalEntry(event.type, event))
      }
      writeEntries(entries)
      pruneJournals(entries)
    },
  }
}
