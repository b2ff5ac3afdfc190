import { getItem } from '@/content/items'
import { DECOR_SLOT_IDS, DECOR_SLOTS } from '@/content/room-slots'
import type { Plant } from '../plant'
import type { Backup } from './backup-schema'

/** Returns the dot path of the first reference that has no valid target, or null. */
export function findBrokenReference(backup: Backup): string | null {
  // The foreign key on `parentId` requires each parent to be inserted before its cuttings.
  const plantsById = new Map<string, Plant>()
  for (const [index, plant] of backup.plants.entries()) {
    if (plant.parentId !== null && !plantsById.has(plant.parentId)) {
      return `plants.${index}.parentId`
    }
    plantsById.set(plant.id, plant)
  }

  for (const listName of ['journal', 'celebrations'] as const) {
    const index = backup[listName].findIndex(({ plantId }) => !plantsById.has(plantId))
    if (index >= 0) return `${listName}.${index}.plantId`
  }
  return findBrokenSlot(backup, plantsById)
}

function findBrokenSlot({ room }: Backup, plantsById: ReadonlyMap<string, Plant>): string | null {
  const placedPlantIds = new Set<string>()
  for (const [slotId, plantId] of Object.entries(room.plantSlots)) {
    const plant = plantsById.get(plantId)
    if (!plant || plant.status === 'departed' || placedPlantIds.has(plantId)) {
      return `room.plantSlots.${slotId}`
    }
    placedPlantIds.add(plantId)
  }

  const placedDecorIds = new Set<string>()
  for (const slotId of DECOR_SLOT_IDS) {
    const decorId = room.decorSlots[slotId]
    if (!decorId) continue
    if (getItem(decorId).zone !== DECOR_SLOTS[slotId].zone || placedDecorIds.has(decorId)) {
      return `room.decorSlots.${slotId}`
    }
    placedDecorIds.add(decorId)
  }
  return null
}
