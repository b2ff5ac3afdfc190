import type { Transition } from '@/domain/action'
import type { GameState } from '@/domain/game-state'
import type { JournalEntry, Save } from '@/domain/journal'
import type { Plant } from '@/domain/plant'
import type { Tick } from '@/domain/tick'
import type { Database } from './database'
import { createJournalQueries } from './journal-queries'
import { createPlantQueries } from './plant-queries'
import * as schema from './schema'
import { createPartWriters, readTableState, type TableState } from './state-tables'

/** Each write is one transaction. It throws, and changes nothing, if any statement fails. */
export interface SaveRepository {
  /** Returns null on a fresh install. */
  readState(): Omit<GameState, 'clock'> | null
  /** The entries of one plant, or of every plant without `plantId`, oldest first. */
  readJournal(plantId?: string): JournalEntry[]
  /** Writes what differs by identity between `previous` and the action's result. */
  commitAction(previous: GameState, transition: Transition): void
  /** Like `commitAction`, with only the stepped plants. Returns whether anything was written. */
  commitTick(previous: GameState, tick: Tick): boolean
  replaceSave(save: Save): void
}

export function createSaveRepository(database: Database): SaveRepository {
  const { readPlants, writePlants, deletePlant } = createPlantQueries(database)
  const { readJournal, writeEntries, writeEvents } = createJournalQueries(database)
  const partWriters = createPartWriters(database)
  const partNames = Object.keys(partWriters) as (keyof TableState)[]

  function commitChanges(
    previous: GameState,
    { state, events }: Transition,
    changedPlants: readonly Plant[],
    deletedPlantIds: readonly string[],
  ): boolean {
    const changedParts = partNames.filter((name) => state[name] !== previous[name])
    if (changedParts.length + changedPlants.length + deletedPlantIds.length === 0) return false

    // The callback must stay synchronous: drizzle's Expo driver would not roll back a promise.
    database.transaction(() => {
      for (const plantId of deletedPlantIds) deletePlant(plantId)
      writePlants(changedPlants)
      for (const name of changedParts) partWriters[name](state, previous)
      writeEvents(events)
    })
    return true
  }

  return {
    readState(): Omit<GameState, 'clock'> | null {
      const tableState = readTableState(database)
      return tableState && { ...tableState, plants: readPlants() }
    },

    readJournal,

    commitAction(previous: GameState, transition: Transition): void {
      const { plants } = transition.state
      const changedPlants: Plant[] = []
      if (plants !== previous.plants) {
        plants.forEach((plant, plantId) => {
          if (plant !== previous.plants.get(plantId)) changedPlants.push(plant)
        })
      }
      const addedCount = changedPlants.filter(({ id }) => !previous.plants.has(id)).length
      const hasDeletions = previous.plants.size + addedCount > plants.size
      const deletedIds = hasDeletions
        ? [...previous.plants.keys()].filter((id) => !plants.has(id))
        : []
      commitChanges(previous, transition, changedPlants, deletedIds)
    },

    commitTick(previous: GameState, tick: Tick): boolean {
      return commitChanges(previous, tick, tick.steppedPlants, [])
    },

    replaceSave({ state, journal }: Save): void {
      const { plants, ownedItems, purchases, quizAttempts, visits } = schema
      database.transaction(() => {
        for (const table of [plants, ownedItems, purchases, quizAttempts, visits]) {
          database.delete(table).run()
        }
        writePlants([...state.plants.values()])
        for (const name of partNames) partWriters[name](state, null)
        writeEntries(journal)
      })
    },
  }
}
