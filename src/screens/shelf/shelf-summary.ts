import { getCareSuggestions } from '@/domain/care-suggestions'
import type { Environment } from '@/domain/environment'
import type { GameState } from '@/domain/game-state'
import type { Plant } from '@/domain/plant'
import { type DeathForecast, forecastImminentDeath } from '@/domain/simulation/imminent-death'

export const SHELF_FILTERS = ['all', 'needsCare', 'blooming', 'wilted'] as const
export type ShelfFilter = (typeof SHELF_FILTERS)[number]

/** The fields that search and sort read. Care and ticks leave them unchanged. */
export type ShelfEntry = Pick<Plant, 'id' | 'name' | 'speciesId' | 'status'>

export interface ShelfSummary {
  /** Every plant that has not departed, in order of creation. */
  entries: readonly ShelfEntry[]
  plantIds: Readonly<Record<ShelfFilter, readonly string[]>>
  /** The plants that would die before a typical next visit. */
  atRiskCount: number
  firstDeath: { plantId: string; at: number } | null
}

interface PlantRecord {
  plant: Plant
  environment: Environment
  entry: ShelfEntry
  needsCare: boolean
  forecast: DeathForecast
}

type Plants = GameState['plants']

function createRecord(plant: Plant, environment: Environment, previous?: PlantRecord): PlantRecord {
  const { id, name, speciesId, status } = plant
  const isEntryCurrent =
    previous?.entry.name === name &&
    previous.entry.speciesId === speciesId &&
    previous.entry.status === status
  return {
    plant,
    environment,
    entry: isEntryCurrent ? previous.entry : { id, name, speciesId, status },
    needsCare: getCareSuggestions(plant, environment).length > 0,
    forecast: forecastImminentDeath(plant, environment, previous?.forecast),
  }
}

function summarizeRecords(records: readonly PlantRecord[]): ShelfSummary {
  const entries: ShelfEntry[] = []
  const plantIds: Record<ShelfFilter, string[]> = {
    all: [],
    needsCare: [],
    blooming: [],
    wilted: [],
  }
  let atRiskCount = 0
  let firstDeath: ShelfSummary['firstDeath'] = null
  for (const { plant, entry, needsCare, forecast } of records) {
    entries.push(entry)
    plantIds.all.push(plant.id)
    if (needsCare) plantIds.needsCare.push(plant.id)
    if (plant.blooming) plantIds.blooming.push(plant.id)
    if (plant.status === 'dead') plantIds.wilted.push(plant.id)
    if (forecast.deathAt === null) continue
    atRiskCount += 1
    if (!firstDeath || forecast.deathAt < firstDeath.at) {
      firstDeath = { plantId: plant.id, at: forecast.deathAt }
    }
  }
  return { entries, plantIds, atRiskCount, firstDeath }
}

function hasSameSummary(first: PlantRecord, second: PlantRecord | undefined): boolean {
  return (
    first.entry === second?.entry &&
    first.needsCare === second.needsCare &&
    first.plant.blooming === second.plant.blooming &&
    first.forecast.deathAt === second.forecast.deathAt
  )
}

function reuseIfEqual<Item>(next: readonly Item[], previous: readonly Item[]): readonly Item[] {
  const isEqual =
    next.length === previous.length && next.every((item, index) => item === previous[index])
  return isEqual ? previous : next
}

/**
 * Returns a memoised selector. It evaluates only the plants whose identity has changed, and the
 * summary and each of its arrays keep their identity while their contents are equal.
 */
export function createShelfSelector(): (plants: Plants, environment: Environment) => ShelfSummary {
  let inputs: { plants: Plants; environment: Environment } | undefined
  let records: PlantRecord[] = []
  let summary = summarizeRecords(records)

  return (plants, environment) => {
    if (inputs?.plants === plants && inputs.environment === environment) return summary
    inputs = { plants, environment }

    const previousRecords = records
    let recordsById: Map<string, PlantRecord> | undefined
    // The index is the same except after a deletion, a departure or an import.
    const findPreviousRecord = (plantId: string, index: number): PlantRecord | undefined => {
      if (previousRecords[index]?.plant.id === plantId) return previousRecords[index]
      recordsById ??= new Map(previousRecords.map((record) => [record.plant.id, record]))
      return recordsById.get(plantId)
    }

    records = []
    let isChanged = false
    for (const plant of plants.values()) {
      if (plant.status === 'departed') continue
      const index = records.length
      const previous = findPreviousRecord(plant.id, index)
      const isCurrent = previous?.plant === plant && previous.environment === environment
      const record = isCurrent ? previous : createRecord(plant, environment, previous)
      isChanged ||= !hasSameSummary(record, previousRecords[index])
      records.push(record)
    }
    if (!isChanged && records.length === previousRecords.length) return summary

    const next = summarizeRecords(records)
    const plantIds = { ...next.plantIds }
    for (const filter of SHELF_FILTERS) {
      plantIds[filter] = reuseIfEqual(plantIds[filter], summary.plantIds[filter])
    }
    summary = { ...next, plantIds, entries: reuseIfEqual(next.entries, summary.entries) }
    return summary
  }
}
