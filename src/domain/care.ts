import type { Placement } from '@/content/room-slots'
import { getComfortBands, isAbove } from './comfort'
import type { Pest, Plant } from './plant'
import { applyDamage } from './simulation/health'
import type { PlantDraft } from './simulation/plant-draft'

export type Care =
  | { type: 'water' | 'mist' | 'feed' | 'wipe' | 'repot' }
  | { type: 'treat'; pest: Pest }
  | { type: 'move'; placement: Placement }

export const WATER_AMOUNT = 40
export const MIST_AMOUNT = 30
export const FEED_AMOUNT = 50
export const TREATMENT_STRENGTH = 2
export const REPOT_MOISTURE = 35

const REPOT_MAX_NUTRIENTS = 50
const OVERFEED_DAMAGE = 5

export function isOverwatered(plant: Plant): boolean {
  return isAbove(plant.moisture, getComfortBands(plant.speciesId).moisture.max)
}

export function isOverfed(plant: Plant): boolean {
  return isAbove(plant.nutrients, getComfortBands(plant.speciesId).nutrients.max)
}

export function canRepot(plant: Plant): boolean {
  return plant.rootRot || isOverwatered(plant) || isOverfed(plant)
}

/** Applies `care` to the plant alone. A move leaves the light and the slot to the caller. */
export function applyCare(plant: PlantDraft, care: Care): void {
  switch (care.type) {
    case 'water':
      plant.moisture = Math.min(100, plant.moisture + WATER_AMOUNT)
      return
    case 'mist':
      plant.humidity = Math.min(100, plant.humidity + MIST_AMOUNT)
      return
    case 'feed':
      if (isOverfed(plant)) applyDamage(plant, 'overfed', OVERFEED_DAMAGE)
      plant.nutrients = Math.min(100, plant.nutrients + FEED_AMOUNT)
      return
    case 'wipe':
      plant.dust = 0
      return
    case 'repot':
      plant.moisture = REPOT_MOISTURE
      plant.nutrients = Math.min(plant.nutrients, REPOT_MAX_NUTRIENTS)
      return
    case 'treat':
      plant.infestations = plant.infestations
        .map((infestation) =>
          infestation.pest === care.pest
            ? { ...infestation, severity: infestation.severity - TREATMENT_STRENGTH }
            : infestation,
        )
        .filter((infestation) => infestation.severity > 0)
      return
    case 'move':
      plant.placement = care.placement
      return
  }
}
