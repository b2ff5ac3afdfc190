import { createTestInfestation, createTestState } from '@test/factories'
import { DAY_MS } from '@/domain/calendar'
import type { GameState } from '@/domain/game-state'
import { createEstablishedPlant, type PlantOverrides } from './established-plant'

/** The states of the Plant screen that the showcase and the trouble scenarios lack. */
export function createPlantStates(now: number): GameState {
  const plantOverrides: PlantOverrides[] = [
    { id: 'budding', speciesId: 'peace-lily', name: 'Dove', bloomHours: 30 },
    { id: 'regrowing', speciesId: 'pothos', name: 'Goldie', lastCuttingAt: now - 2 * DAY_MS },
    { id: 'dry-air', speciesId: 'boston-fern', name: 'Fern', stage: 2, humidity: 30 },
    {
      id: 'one-pest',
      speciesId: 'monstera',
      name: 'Monty',
      health: 82,
      infestations: [createTestInfestation('mealybug', 3, now)],
    },
    {
      id: 'curing',
      speciesId: 'pilea',
      name: 'Penny',
      rootRot: true,
      rootRotHours: 20,
      moisture: 30,
      health: 70,
    },
    {
      id: 'healing',
      speciesId: 'spider-plant',
      name: 'Scruff',
      stage: 1,
      isRescue: true,
      healedHours: 34,
      rescueHealedDays: 1,
    },
    {
      id: 'departed',
      speciesId: 'prayer-plant',
      name: 'Vesper',
      stage: 2,
      isRescue: true,
      status: 'departed',
      endedAt: now - DAY_MS,
    },
  ]
  const plants = plantOverrides.map((overrides) => createEstablishedPlant(overrides, now))
  return createTestState({ plants }, now)
}

export function createPausedPlantStates(now: number): GameState {
  return { ...createPlantStates(now), pausedUntil: now + 7 * DAY_MS }
}
