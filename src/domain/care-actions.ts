import { type ActionResult, acceptAction, refuseAction, withActivePlant } from './action'
import { getSeason } from './calendar'
import { applyCare, type Care, canRepot } from './care'
import { type CareSuggestion, getCareSuggestions } from './care-suggestions'
import { createEnvironment, getLight } from './environment'
import type { GameEvent } from './events'
import { type GameState, setPlants } from './game-state'
import { isItemOwned } from './inventory'
import type { CareType, Plant } from './plant'
import { assignPlantSlot, setRoom } from './room-layout'
import { applyDeath } from './simulation/health'
import { createDraft } from './simulation/plant-draft'

export const UNDO_WINDOW_MS = 5000

interface CarePlan {
  plant: Plant
  steps: readonly CareSuggestion[]
}

export function careForPlant(
  state: GameState,
  { plantId, care }: { plantId: string; care: Care },
): ActionResult {
  return withActivePlant(state, plantId, (plant) => {
    if (care.type === 'repot' && !canRepot(plant)) return refuseAction('notAvailable')
    if (care.type === 'treat' && !plant.infestations.some(({ pest }) => pest === care.pest)) {
      return refuseAction('alreadyDone')
    }
    if (care.type === 'move' && care.placement === 'lamp' && !isItemOwned(state, 'grow-lamp')) {
      return refuseAction('lampRequired')
    }
    return applyCarePlans(state, [{ plant, steps: [{ care, repeatCount: 1 }] }])
  })
}

function planSuggestedCare(state: GameState): CarePlan[] {
  const environment = createEnvironment(state)
  return [...state.plants.values()]
    .map((plant) => ({ plant, steps: getCareSuggestions(plant, environment) }))
    .filter(({ steps }) => steps.length > 0)
}

/** Applies the suggested care to every plant that has any. */
export function careForAllPlants(state: GameState): ActionResult {
  const plans = planSuggestedCare(state)
  if (plans.length === 0) return refuseAction('alreadyDone')

  // Switching the lamp on changes the light, and so the needs, of the plants already under it.
  const isLampNeeded = plans.some(({ steps }) =>
    steps.some(({ care }) => care.type === 'move' && care.placement === 'lamp'),
  )
  if (!isLampNeeded || state.room.lampOn) return applyCarePlans(state, plans)
  const litState = setRoom(state, { ...state.room, lampOn: true })
  return applyCarePlans(litState, planSuggestedCare(litState))
}

function applyCarePlans(state: GameState, plans: readonly CarePlan[]): ActionResult {
  const at = state.clock.now
  const season = getSeason(at, state.settings.hemisphere)
  const events: GameEvent[] = []
  let room = state.room

  const plants = plans.map(({ plant: previousPlant, steps }) => {
    const plant = createDraft(previousPlant)
    for (const { care, repeatCount } of steps) {
      for (let count = 0; count < repeatCount; count++) applyCare(plant, care)
      const pest = care.type === 'treat' ? care.pest : undefined
      events.push({ type: 'cared', at, plant, careType: care.type, pest })
      if (pest && !plant.infestations.some((infestation) => infestation.pest === pest)) {
        events.push({ type: 'pestRemoved', at, plant, pest })
      }
      if (care.type === 'move') {
        room = assignPlantSlot(room, plant)
        plant.light = getLight(plant.placement, season, room.lampOn)
      }
    }
    if (plant.health <= 0) {
      applyDeath(plant, at)
      events.push({ type: 'died', at, plant })
    }
    return plant
  })
  return acceptAction(setRoom(setPlants(state, plants), room), events)
}

export interface CareUndo {
  /** The plant as it was before the care. */
  previousPlant: Plant
  careType: Extract<CareType, 'water' | 'mist' | 'feed'>
  /** The game time of each application of the care, latest first. */
  careTimes: readonly number[]
}

/** Reverts the meter that an overshooting care raised, and any health that it cost. */
export function undoCare(
  state: GameState,
  { previousPlant, careType, careTimes }: CareUndo,
): ActionResult {
  const currentPlant = state.plants.get(previousPlant.id)
  if (!currentPlant) return refuseAction('plantNotFound')
  const diedOfCare = careType === 'feed' && currentPlant.endedAt === careTimes[0]
  if (currentPlant.status !== 'active' && !diedOfCare) return refuseAction('plantNotActive')

  const { moisture, humidity, nutrients, health, damage, blooming } = previousPlant
  const restoredFields: Record<CareUndo['careType'], Partial<Plant>> = {
    water: { moisture },
    mist: { humidity },
    feed: { nutrients, health, damage, blooming, status: 'active', endedAt: null },
  }
  const plant = { ...currentPlant, ...restoredFields[careType] }
  const events = careTimes.map((at): GameEvent => ({ type: 'careUndone', at, plant, careType }))
  return acceptAction(setPlants(state, [plant]), events)
}
