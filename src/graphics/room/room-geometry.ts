import { DECOR_SLOTS, type DecorSlotId, type PlantSlotId } from '@/content/room-slots'
import type { WindowSide } from '@/domain/game-state'
import { getPixelScale } from '../pixel-scale'
import { PLANT_SIZE, POT_BASE_Y } from '../plant/geometry'
import { DECOR_ANCHORS, PLANT_ANCHORS, type Rect, ROOM_HEIGHT, ROOM_WIDTH } from './room-layout'

const DECOR_SIZES = { wall: 32, surface: 24, floor: 32 }

export interface RoomViewport {
  /** Canvas size in points. */
  width: number
  height: number
  /** Points per art pixel. */
  scale: number
  /** Art pixels of extended wall between the left edge of the canvas and the room. */
  marginX: number
}

/** Fits the room into `width` by at most `maxHeight` points. Spare width becomes wall and floor. */
export function getRoomViewport(width: number, maxHeight: number): RoomViewport {
  const scale = getPixelScale(
    { width: ROOM_WIDTH, height: ROOM_HEIGHT },
    { width, height: maxHeight },
  )
  return {
    width,
    height: ROOM_HEIGHT * scale,
    scale,
    marginX: Math.floor((width / scale - ROOM_WIDTH) / 2),
  }
}

/** Converts `rect` from art pixels of the room to points of the canvas. */
export function getViewportRect(rect: Rect, { scale, marginX }: RoomViewport): Rect {
  return {
    x: (rect.x + marginX) * scale,
    y: rect.y * scale,
    width: rect.width * scale,
    height: rect.height * scale,
  }
}

/** Returns `rect` as positioned in a room whose window is on `windowSide`. */
export function mirrorRect(rect: Rect, windowSide: WindowSide): Rect {
  return windowSide === 'left' ? rect : { ...rect, x: ROOM_WIDTH - rect.x - rect.width }
}

/** The sprite frame of the plant in `slotId`, in art pixels. */
export function getPlantFrame(slotId: PlantSlotId, windowSide: WindowSide): Rect {
  const { x, y } = PLANT_ANCHORS[slotId]
  return mirrorRect(
    { x: x - PLANT_SIZE / 2, y: y - POT_BASE_Y, width: PLANT_SIZE, height: PLANT_SIZE },
    windowSide,
  )
}

/** The sprite frame of the decor item in `slotId`, in art pixels. */
export function getDecorFrame(slotId: DecorSlotId, windowSide: WindowSide): Rect {
  const { x, y } = DECOR_ANCHORS[slotId]
  const size = DECOR_SIZES[DECOR_SLOTS[slotId].zone]
  return mirrorRect({ x: x - size / 2, y: y - size, width: size, height: size }, windowSide)
}
