import type { DecorZone, PetId } from './items'

export const PLACEMENTS = ['shelf', 'window', 'lamp'] as const
export type Placement = (typeof PLACEMENTS)[number]

interface PlantSlot {
  placement: Placement
  reachableBy: readonly PetId[]
}

/** Display slots in the order in which new plants fill them. */
export const PLANT_SLOTS = {
  'shelf-1': { placement: 'shelf', reachableBy: [] },
  'shelf-2': { placement: 'shelf', reachableBy: [] },
  'shelf-3': { placement: 'shelf', reachableBy: [] },
  'sill-1': { placement: 'window', reachableBy: ['cat'] },
  'sill-2': { placement: 'window', reachableBy: ['cat'] },
  'hook-1': { placement: 'window', reachableBy: [] },
  'hook-2': { placement: 'window', reachableBy: [] },
  'lamp-1': { placement: 'lamp', reachableBy: [] },
  'lamp-2': { placement: 'lamp', reachableBy: [] },
  'floor-1': { placement: 'window', reachableBy: ['cat', 'dog'] },
  'floor-2': { placement: 'shelf', reachableBy: ['cat', 'dog'] },
  'floor-3': { placement: 'shelf', reachableBy: ['cat', 'dog'] },
} satisfies Record<string, PlantSlot>
export type PlantSlotId = keyof typeof PLANT_SLOTS
export const PLANT_SLOT_IDS = Object.keys(PLANT_SLOTS) as PlantSlotId[]

export const DECOR_SLOTS = {
  'decor-wall-1': { zone: 'wall' },
  'decor-wall-2': { zone: 'wall' },
  'decor-surface-1': { zone: 'surface' },
  'decor-surface-2': { zone: 'surface' },
  'decor-floor-1': { zone: 'floor' },
  'decor-floor-2': { zone: 'floor' },
} satisfies Record<string, { zone: DecorZone }>
export type DecorSlotId = keyof typeof DECOR_SLOTS
export const DECOR_SLOT_IDS = Object.keys(DECOR_SLOTS) as DecorSlotId[]
