import type { Item, ItemOfKind } from '@/content/items'
import { DECOR_SLOT_IDS, type DecorSlotId } from '@/content/room-slots'
import { findFreeDecorSlot } from '@/domain/shop'
import type { RoomContents } from '@/graphics/room/RoomScene'
import { getDecorFrame, mirrorRect } from '@/graphics/room/room-geometry'
import { HUMIDIFIER_FRAME, PET_SPAN, type Rect, ROOM_WIDTH } from '@/graphics/room/room-layout'
import { PET_HEIGHT } from '@/graphics/sprites/pet-schedule'

const WALL_FRAME: Rect = { x: 0, y: 0, width: ROOM_WIDTH, height: 240 }
const LAMP_FRAME: Rect = { x: 126, y: 150, width: 106, height: 80 }
const PET_FRAME: Rect = {
  x: PET_SPAN.left,
  y: PET_SPAN.floorY - PET_HEIGHT,
  width: PET_SPAN.right - PET_SPAN.left,
  height: PET_HEIGHT,
}

export type RoomPreviewItem = Exclude<Item, { kind: 'pot' | 'species' }>

interface RoomPreview {
  contents: RoomContents
  /** The area to centre on, in art pixels. */
  frame: Rect
}

/** The slot that holds `item` or would receive it. Undefined when its zone is full. */
export function findDecorSlot(
  decorSlots: RoomContents['decor'],
  item: ItemOfKind<'decor'>,
): DecorSlotId | undefined {
  return (
    DECOR_SLOT_IDS.find((slotId) => decorSlots[slotId] === item.id) ??
    findFreeDecorSlot(decorSlots, item.zone)
  )
}

/** `room` as it would look with `item` in it. */
export function getRoomPreview(room: RoomContents, item: RoomPreviewItem): RoomPreview {
  switch (item.kind) {
    case 'wallpaper':
      return { contents: { ...room, wallpaperId: item.id }, frame: WALL_FRAME }
    case 'lamp':
      return { contents: { ...room, lamp: 'on' }, frame: mirrorRect(LAMP_FRAME, room.windowSide) }
    case 'pet':
      return { contents: { ...room, petId: item.id, isPetSad: false }, frame: PET_FRAME }
    case 'humidifier':
      return {
        contents: { ...room, hasHumidifier: true },
        frame: mirrorRect(HUMIDIFIER_FRAME, room.windowSide),
      }
    case 'decor': {
      const slotId = findDecorSlot(room.decor, item) ?? (`decor-${item.zone}-1` as const)
      return {
        contents: { ...room, decor: { ...room.decor, [slotId]: item.id } },
        frame: getDecorFrame(slotId, room.windowSide),
      }
    }
  }
}
