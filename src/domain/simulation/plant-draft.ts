import type { DamageCause, Plant } from '../plant'

/** A private copy of a plant that rules mutate in place, so that an hour allocates no plant. */
export interface PlantDraft extends Plant {
  damage: Partial<Record<DamageCause, number>>
}

export function createDraft(plant: Plant): PlantDraft {
  return { ...plant, damage: { ...plant.damage } }
}
