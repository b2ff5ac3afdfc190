import { type DecorId, getItem } from '@/content/items'
import {
  DECOR_SLOT_IDS,
  DECOR_SLOTS,
  type DecorSlotId,
  PLANT_SLOT_IDS,
  PLANT_SLOTS,
  type PlantSlotId,
} from '@/content/room-slots'
import type { Room } from '@/domain/game-state'

/** A movable plant or decor item. */
export type RoomItem = { kind: 'plant'; id: string } | { kind: 'decor'; id: DecorId }
export type SlotId = PlantSlotId | DecorSlotId

export const SLOT_IDS: readonly SlotId[] = [...PLANT_SLOT_IDS, ...DECOR_SLOT_IDS]

export function isPlantSlot(slotId: SlotId): slotId is PlantSlotId {
  return slotId in PLANT_SLOTS
}

export function getOccupant(room: Room, slotId: SlotId): RoomItem | null {
  if (isPlantSlot(slotId)) {
    const id = room.plantSlots[slotId]
    return id === undefined ? null : { kind: 'plant', id }
  }
  const id = room.decorSlots[slotId]
  return id === undefined ? null : { kind: 'decor', id }
}

export function isSameItem(first: RoomItem | null, second: RoomItem): boolean {
  return first?.kind === second.kind && first.id === second.id
}

/** The slot that holds `item`, or null when it is in the tray. */
export function findItemSlot(room: Room, item: RoomItem): SlotId | null {
  return SLOT_IDS.find((slotId) => isSameItem(getOccupant(room, slotId), item)) ?? null
}

export function getCompatibleSlotIds(item: RoomItem): readonly SlotId[] {
  if (item.kind === 'plant') return PLANT_SLOT_IDS
  return DECOR_SLOT_IDS.filter((slotId) => DECOR_SLOTS[slotId].zone === getItem(item.id).zone)
}
