import type { PotId } from '@/content/items'
import { type ActionResult, acceptAction, refuseAction } from './action'
import { type GameState, setPlants } from './game-state'
import { isItemOwned } from './inventory'
import type { Plant } from './plant'
import { parsePlantName } from './plant-name'
import { removePlantFromSlot, setRoom } from './room-layout'

function updatePlant(state: GameState, plantId: string, changes: Partial<Plant>): ActionResult {
  const plant = state.plants.get(plantId)
  if (!plant) return refuseAction('plantNotFound')
  return acceptAction(setPlants(state, [{ ...plant, ...changes }]))
}

export function renamePlant(
  state: GameState,
  { plantId, name }: { plantId: string; name: string },
): ActionResult {
  const parsedName = parsePlantName(name)
  return parsedName.ok ? updatePlant(state, plantId, { name: parsedName.name }) : parsedName
}

/** An owned pot fits any number of plants. */
export function choosePot(
  state: GameState,
  { plantId, potId }: { plantId: string; potId: PotId },
): ActionResult {
  if (!isItemOwned(state, potId)) return refuseAction('itemNotOwned')
  return updatePlant(state, plantId, { potId })
}

/** Removes a plant and every reference to it. Its cuttings stay. */
export function deletePlant(state: GameState, { plantId }: { plantId: string }): ActionResult {
  if (!state.plants.has(plantId)) return refuseAction('plantNotFound')

  const clearedState = setRoom(state, removePlantFromSlot(state.room, plantId))
  const plants = new Map(clearedState.plants)
  plants.delete(plantId)
  plants.forEach((plant) => {
    if (plant.parentId === plantId) plants.set(plant.id, { ...plant, parentId: null })
  })
  const celebrations = state.celebrations.filter((celebration) => celebration.plantId !== plantId)
  return acceptAction({ ...clearedState, plants, celebrations })
}
