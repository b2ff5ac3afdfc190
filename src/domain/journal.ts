import { getAppearance, type PlantAppearance } from './appearance'
import type { EventType, GameEvent } from './events'
import type { GameState } from './game-state'
import type { CareType, Pest } from './plant'

export type JournalEntryType = Exclude<EventType, 'careUndone'>

export type JournalCategory = 'milestone' | 'bloom' | 'incident' | 'care'

/** Entries kept for each plant. A life has at most five milestones, so none is ever dropped. */
export const JOURNAL_LIMITS: Record<JournalCategory, number> = {
  milestone: 5,
  bloom: 10,
  incident: 40,
  care: 60,
}

export const CATEGORY_BY_ENTRY_TYPE: Record<JournalEntryType, JournalCategory> = {
  adopted: 'milestone',
  rescued: 'milestone',
  propagated: 'milestone',
  grew: 'milestone',
  died: 'milestone',
  departed: 'milestone',
  bloomed: 'bloom',
  cuttingTaken: 'incident',
  pestAppeared: 'incident',
  pestRemoved: 'incident',
  rootRotStarted: 'incident',
  rootRotCured: 'incident',
  nibbled: 'incident',
  cared: 'care',
}

export interface JournalEntry {
  plantId: string
  at: number
  type: JournalEntryType
  careType: CareType | null
  pest: Pest | null
  /** The sprite as it looked. Null on care entries. */
  appearance: PlantAppearance | null
}

/** Everything that a player has stored. `journal` is oldest first. */
export interface Save {
  state: GameState
  journal: readonly JournalEntry[]
}

export function createJournalEntry(
  type: JournalEntryType,
  { plant, at, careType, pest }: GameEvent,
): JournalEntry {
  const appearance = type === 'cared' ? null : getAppearance(plant)
  return { plantId: plant.id, at, type, careType: careType ?? null, pest: pest ?? null, appearance }
}
