import { getItemsOfKind } from '@/content/items'
import { PLANT_SLOT_IDS, PLANT_SLOTS, type PlantSlotId } from '@/content/room-slots'
import { getSeason } from './calendar'
import { getLight } from './environment'
import { type GameState, type Room, setPlants } from './game-state'
import { canPetReach, getToxicPlantsInReach, isToxicTo } from './pet-reach'
import type { Plant } from './plant'

const PET_IDS = getItemsOfKind('pet').map((pet) => pet.id)

export function findPlantSlot(room: Room, plantId: string): PlantSlotId | undefined {
  return PLANT_SLOT_IDS.find((slotId) => room.plantSlots[slotId] === plantId)
}

export function removePlantFromSlot(room: Room, plantId: string): Room {
  const slotId = findPlantSlot(room, plantId)
  if (!slotId) return room
  const { [slotId]: _removed, ...plantSlots } = room.plantSlots
  return { ...room, plantSlots }
}

/**
 * Gives `plant` a free slot of its placement, or none if there is no safe one. A toxic plant
 * prefers slots that no pet reaches, and never gets one in reach of the current pet.
 * The lamp placement switches the lamp on.
 */
export function assignPlantSlot(currentRoom: Room, plant: Plant): Room {
  const litRoom =
    plant.placement === 'lamp' && !currentRoom.lampOn
      ? { ...currentRoom, lampOn: true }
      : currentRoom
  const currentSlotId = findPlantSlot(litRoom, plant.id)
  if (currentSlotId && PLANT_SLOTS[currentSlotId].placement === plant.placement) return litRoom

  const room = removePlantFromSlot(litRoom, plant.id)
  const freeSlotIds = PLANT_SLOT_IDS.filter(
    (slotId) => !room.plantSlots[slotId] && PLANT_SLOTS[slotId].placement === plant.placement,
  )
  const findSafeSlot = (petIds: typeof PET_IDS): PlantSlotId | undefined =>
    freeSlotIds.find((slotId) =>
      petIds.every((petId) => !isToxicTo(plant.speciesId, petId) || !canPetReach(petId, slotId)),
    )
  const slotId = findSafeSlot(PET_IDS) ?? findSafeSlot(room.petId ? [room.petId] : [])
  return slotId ? { ...room, plantSlots: { ...room.plantSlots, [slotId]: plant.id } } : room
}

/** Returns `plant` with the light that its placement gives in `state`. */
export function refreshLight(state: GameState, plant: Plant): Plant {
  const season = getSeason(state.clock.now, state.settings.hemisphere)
  return { ...plant, light: getLight(plant.placement, season, state.room.lampOn) }
}

/**
 * Replaces the room and applies what follows from it: the light under the lamp, the end of a stay
 * in the pet's reach, and the pet's recovery. Every change to the room goes through here.
 */
export function setRoom(state: GameState, room: Room): GameState {
  if (room === state.room) return state

  const plantsInReach = getToxicPlantsInReach({ room, plants: state.plants })
  const isSamePet = room.petId === state.room.petId
  const isPetSad = room.isPetSad && isSamePet && plantsInReach.length > 0
  let nextState: GameState = { ...state, room: { ...room, isPetSad } }

  const releasedPlants = getToxicPlantsInReach(state)
    .filter((plant) => !isSamePet || !plantsInReach.includes(plant))
    .map((plant) => ({ ...plant, petReachHours: 0 }))
  if (releasedPlants.length > 0) nextState = setPlants(nextState, releasedPlants)

  if (room.lampOn === state.room.lampOn) return nextState
  const lampPlants = [...nextState.plants.values()]
    .filter((plant) => plant.status === 'active' && plant.placement === 'lamp')
    .map((plant) => refreshLight(nextState, plant))
  return setPlants(nextState, lampPlants)
}
