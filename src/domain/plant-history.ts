import { DAY_MS, getLocalDate, type LocalDate } from './calendar'
import type { GameState } from './game-state'
import type { JournalEntry, JournalEntryType } from './journal'
import type { CareType, Pest, Plant } from './plant'

export interface TimelineEntry extends JournalEntry {
  type: Exclude<JournalEntryType, 'cared'>
  /** The position in the plant's journal, which identifies the entry. */
  index: number
}

interface CareRecord {
  index: number
  at: number
  careType: CareType
  pest: Pest | null
}

export interface CareDay {
  date: LocalDate
  records: CareRecord[]
}

/** Both lists are newest first. */
export interface PlantHistory {
  timeline: TimelineEntry[]
  careDays: CareDay[]
}

/** Splits `entries`, which are oldest first. A corrected clock's future times become `now`. */
export function createPlantHistory(entries: readonly JournalEntry[], now: number): PlantHistory {
  const timeline: TimelineEntry[] = []
  const recordsByDate = new Map<LocalDate, CareRecord[]>()
  const sortedEntries = entries
    .map((entry, index) => ({ ...entry, index, at: Math.min(entry.at, now) }))
    .sort((first, second) => second.at - first.at || second.index - first.index)

  for (const entry of sortedEntries) {
    const { type, index, at, careType, pest } = entry
    if (type !== 'cared') {
      timeline.push({ ...entry, type })
    } else if (careType) {
      const date = getLocalDate(at)
      recordsByDate.set(date, [...(recordsByDate.get(date) ?? []), { index, at, careType, pest }])
    }
  }
  return { timeline, careDays: [...recordsByDate].map(([date, records]) => ({ date, records })) }
}

/** Whole days from the plant's creation to its end, or to `now` while it is active. At least 1. */
export function countDaysTogether({ createdAt, endedAt }: Plant, now: number): number {
  return Math.max(1, Math.floor(((endedAt ?? now) - createdAt) / DAY_MS))
}

/** The cuttings taken from `plantId`, newest first. */
export function getCuttings({ plants }: GameState, plantId: string): Plant[] {
  return [...plants.values()].filter(({ parentId }) => parentId === plantId).reverse()
}

/** Dead and departed plants, most recently ended first. */
export function getEndedPlants({ plants }: Pick<GameState, 'plants'>): Plant[] {
  return [...plants.values()]
    .filter(({ status }) => status !== 'active')
    .sort((first, second) => (second.endedAt ?? 0) - (first.endedAt ?? 0))
}
