import type { PetId } from '@/content/items'
import { PLANT_SLOT_IDS, PLANT_SLOTS, type PlantSlotId } from '@/content/room-slots'
import { getSpecies, type SpeciesId } from '@/content/species'
import type { GameState } from './game-state'
import type { Plant } from './plant'

export function isToxicTo(speciesId: SpeciesId, petId: PetId): boolean {
  const species = getSpecies(speciesId)
  return petId === 'cat' ? species.toxicToCat : species.toxicToDog
}

export function canPetReach(petId: PetId, slotId: PlantSlotId): boolean {
  const reachableBy: readonly PetId[] = PLANT_SLOTS[slotId].reachableBy
  return reachableBy.includes(petId)
}

/** The plants that the room's pet can reach and that are toxic to it, wilted ones included. */
export function getToxicPlantsInReach({
  room,
  plants,
}: Pick<GameState, 'room' | 'plants'>): Plant[] {
  const { petId } = room
  if (petId === null) return []
  return PLANT_SLOT_IDS.flatMap((slotId) => {
    const plantId = room.plantSlots[slotId]
    const plant = plantId === undefined ? undefined : plants.get(plantId)
    return plant && canPetReach(petId, slotId) && isToxicTo(plant.speciesId, petId) ? [plant] : []
  })
}
