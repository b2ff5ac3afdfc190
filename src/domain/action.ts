import type { GameEvent } from './events'
import type { GameState } from './game-state'
import type { Plant } from './plant'
import type { NameRefusalReason } from './plant-name'
import { recordEvents } from './progress'
import type { RandomSource } from './random'

export interface Transition {
  state: GameState
  events: readonly GameEvent[]
}

export type RefusalReason =
  | NameRefusalReason
  | 'insufficientCoins'
  | 'alreadyDone'
  | 'notAvailable'
  | 'itemNotOwned'
  | 'speciesLocked'
  | 'lampRequired'
  | 'plantNotFound'
  | 'plantNotActive'

export type Refusal =
  | { ok: false; reason: RefusalReason }
  | { ok: false; reason: 'toxicPlantInReach'; plants: readonly Plant[] }

export type ActionResult = ({ ok: true } & Transition) | Refusal

/** A player's action. The current time is `state.clock.now`. A refusal changes nothing. */
export type Action<Params> = (
  state: GameState,
  params: Params,
  random: RandomSource,
) => ActionResult

export function acceptAction(state: GameState, events: readonly GameEvent[] = []): ActionResult {
  return { ok: true, state: recordEvents(state, events), events }
}

export function refuseAction(reason: RefusalReason): Refusal {
  return { ok: false, reason }
}

/** Runs `action` on the plant `plantId`, or refuses if that plant is missing or inactive. */
export function withActivePlant(
  state: GameState,
  plantId: string,
  action: (plant: Plant) => ActionResult,
): ActionResult {
  const plant = state.plants.get(plantId)
  if (!plant) return refuseAction('plantNotFound')
  if (plant.status !== 'active') return refuseAction('plantNotActive')
  return action(plant)
}
