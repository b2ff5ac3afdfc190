import { createTestState } from '@test/factories'
import type { ActionResult, Transition } from '../action'
import { HOUR_MS } from '../calendar'
import type { GameState } from '../game-state'
import type { Plant } from '../plant'
import { advanceGame, type Tick } from '../tick'

export const WINTER = new Date(2027, 0, 10, 10).getTime()
export const SUMMER = new Date(2027, 6, 10, 10).getTime()

export function advanceHours(state: GameState, hourCount: number): Tick {
  return advanceGame(state, state.clock.now + hourCount * HOUR_MS)
}

export function getPlant(state: GameState, plantId = 'plant-1'): Plant {
  const plant = state.plants.get(plantId)
  if (!plant) throw new Error(`state has no plant with id ${plantId}`)
  return plant
}

/** Simulates `plant` alone. The humidifier keeps an easy species inside its humidity band. */
export function simulatePlant(
  plant: Plant,
  hourCount: number,
  { hasHumidifier = true } = {},
): Plant {
  const ownedItemIds = hasHumidifier ? (['humidifier'] as const) : []
  const state = createTestState({ plants: [plant], ownedItemIds }, plant.lastTickAt)
  return getPlant(advanceHours(state, hourCount).state, plant.id)
}

export function expectAccepted(result: ActionResult): Transition {
  if (!result.ok) throw new Error(`Expected an accepted action, received ${result.reason}`)
  return result
}
