import type { PetId } from '@/content/items'
import { PLANT_SLOTS, type PlantSlotId } from '@/content/room-slots'
import type { SpeciesId } from '@/content/species'
import { getComfortBands, isAbove, isBelow } from './comfort'
import { type Environment, getAvailablePlacements, getLight } from './environment'
import { canPetReach, isToxicTo } from './pet-reach'

export type LightFit = 'good' | 'low' | 'harsh' | 'locked'
export type PetReach = 'none' | 'safe' | 'toxic'

/** How the present light of `slotId` compares with the band of `speciesId`. */
export function getLightFit(
  speciesId: SpeciesId,
  slotId: PlantSlotId,
  environment: Pick<Environment, 'season' | 'hasLamp' | 'isLampOn'>,
): LightFit {
  const { placement } = PLANT_SLOTS[slotId]
  if (!getAvailablePlacements(environment).includes(placement)) return 'locked'
  const light = getLight(placement, environment.season, environment.isLampOn)
  const { min, max } = getComfortBands(speciesId).light
  if (isBelow(light, min)) return 'low'
  return isAbove(light, max) ? 'harsh' : 'good'
}

export function getPetReach(speciesId: SpeciesId, slotId: PlantSlotId, petId: PetId): PetReach {
  if (!canPetReach(petId, slotId)) return 'none'
  return isToxicTo(speciesId, petId) ? 'toxic' : 'safe'
}
