import { type ActionResult, acceptAction, refuseAction, withActivePlant } from './action'
import { addPlant, createPlacedPlant } from './adoption'
import { DAY_MS } from './calendar'
import { type GameState, setPlants } from './game-state'
import { LAST_STAGE, PERSONALITIES, type Plant } from './plant'
import { parsePlantName } from './plant-name'
import { pickOption, type RandomSource } from './random'

export const CUTTING_MIN_HEALTH = 80
const CUTTING_COOLDOWN_MS = 7 * DAY_MS

export type CuttingStatus =
  { status: 'ready' | 'tooYoung' | 'tooWeak' } | { status: 'coolingDown'; readyAt: number }

export function getCuttingStatus(plant: Plant, now: number): CuttingStatus {
  if (plant.stage !== LAST_STAGE) return { status: 'tooYoung' }
  const readyAt = plant.lastCuttingAt === null ? now : plant.lastCuttingAt + CUTTING_COOLDOWN_MS
  if (now < readyAt) return { status: 'coolingDown', readyAt }
  return { status: plant.health >= CUTTING_MIN_HEALTH ? 'ready' : 'tooWeak' }
}

/** The new plant is the `plant` of the `propagated` event. */
export function takeCutting(
  state: GameState,
  { plantId, name }: { plantId: string; name: string },
  random: RandomSource,
): ActionResult {
  return withActivePlant(state, plantId, (plant) => {
    const at = state.clock.now
    if (getCuttingStatus(plant, at).status !== 'ready') return refuseAction('notAvailable')
    const parsedName = parsePlantName(name)
    if (!parsedName.ok) return parsedName

    const parent = { ...plant, lastCuttingAt: at }
    const seedling = createPlacedPlant(state, {
      id: random.createId(),
      speciesId: parent.speciesId,
      name: parsedName.name,
      personality: pickOption(PERSONALITIES, random.getRandom()),
    })
    const cutting = { ...seedling, parentId: parent.id }
    return acceptAction(addPlant(setPlants(state, [parent]), cutting), [
      { type: 'cuttingTaken', at, plant: parent },
      { type: 'propagated', at, plant: cutting },
    ])
  })
}
