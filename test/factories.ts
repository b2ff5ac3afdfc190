import { getItem, type ItemId } from '@/content/items'
import { getSpecies } from '@/content/species'
import { createPlant } from '@/domain/adoption'
import {
  createGameState,
  type GameState,
  type Progress,
  type Room,
  type Settings,
  setPlants,
} from '@/domain/game-state'
import type { Infestation, Pest, Plant } from '@/domain/plant'

/** 10:00 local time on Wednesday 14 April 2027: spring in the north, outside quiet hours. */
export const TEST_NOW = new Date(2027, 3, 14, 10).getTime()

/** Returns a newly adopted pothos with id `plant-1`, placed inside its light band. */
export function createTestPlant(overrides: Partial<Plant> = {}, now = TEST_NOW): Plant {
  const speciesId = overrides.speciesId ?? 'pothos'
  const placement =
    overrides.placement ?? (getSpecies(speciesId).lightNeed === 'low' ? 'shelf' : 'window')
  const plant = createPlant({
    id: 'plant-1',
    speciesId,
    name: 'Fern',
    personality: 'cheerful',
    placement,
    light: { shelf: 40, window: 80, lamp: 90 }[placement],
    now,
  })
  return { ...plant, ...overrides }
}

export function createTestInfestation(pest: Pest, severity: number, now = TEST_NOW): Infestation {
  return { id: `${pest}-${severity}`, pest, severity, startedAt: now, ageHours: 0 }
}

export interface TestStateOverrides
  extends Partial<Omit<GameState, 'plants' | 'room' | 'settings' | 'progress'>> {
  plants?: readonly Plant[]
  room?: Partial<Room>
  settings?: Partial<Settings>
  progress?: Partial<Progress>
  /** Shorthand for `ownedItems`. */
  ownedItemIds?: readonly ItemId[]
}

/** Returns an English, northern game whose first run and alert primer are complete. */
export function createTestState(overrides: TestStateOverrides = {}, now = TEST_NOW): GameState {
  const { plants = [], room, settings, progress, ownedItemIds = [], ...fields } = overrides
  if (new Set(plants.map((plant) => plant.id)).size < plants.length) {
    throw new Error('overrides.plants has duplicate ids: give each plant its own id')
  }
  const state = createGameState({ now, seed: 'test-seed', language: 'en', hemisphere: 'north' })
  return {
    ...setPlants(state, plants),
    room: { ...state.room, ...room },
    settings: {
      ...state.settings,
      isFirstRunComplete: true,
      isAlertPrimerAnswered: true,
      ...settings,
    },
    progress: {
      ...state.progress,
      counters: { ...state.progress.counters, adoptions: plants.length },
      ...progress,
    },
    ownedItems: ownedItemIds.map((itemId) => ({
      itemId,
      kind: getItem(itemId).kind,
      acquiredAt: now,
    })),
    ...fields,
  }
}
