import type { DecorSlotId, PlantSlotId } from '@/content/room-slots'

// Every value is in art pixels, with the window on the left. The art generator reads them too.

export interface Point {
  x: number
  y: number
}

export interface Rect extends Point {
  width: number
  height: number
}

export const ROOM_WIDTH = 232
export const ROOM_HEIGHT = 320
export const STRING_LIGHTS_HEIGHT = 26
export const ROOM_GLASS: Rect = { x: 18, y: 54, width: 92, height: 134 }

/** An anchor is the horizontal centre of an item and the first row below it. */
export const PLANT_ANCHORS: Record<PlantSlotId, Point> = {
  'shelf-1': { x: 202, y: 145 },
  'shelf-2': { x: 154, y: 76 },
  'shelf-3': { x: 204, y: 76 },
  'sill-1': { x: 39, y: 192 },
  'sill-2': { x: 89, y: 192 },
  'hook-1': { x: 36, y: 110 },
  'hook-2': { x: 92, y: 110 },
  'lamp-1': { x: 155, y: 229 },
  'lamp-2': { x: 203, y: 229 },
  'floor-1': { x: 68, y: 270 },
  'floor-2': { x: 30, y: 316 },
  'floor-3': { x: 202, y: 316 },
}

export const DECOR_ANCHORS: Record<DecorSlotId, Point> = {
  'decor-wall-1': { x: 64, y: 43 },
  'decor-wall-2': { x: 154, y: 117 },
  'decor-surface-1': { x: 152, y: 145 },
  'decor-surface-2': { x: 151, y: 261 },
  'decor-floor-1': { x: 22, y: 262 },
  'decor-floor-2': { x: 112, y: 268 },
}

export const HUMIDIFIER_FRAME: Rect = { x: 166, y: 221, width: 24, height: 40 }
export const PET_SPAN = { left: 56, right: 176, floorY: 303 }

/** The close-up sprites share one frame, in which the plant stands at `CLOSE_UP_ANCHOR`. */
export const CLOSE_UP_WIDTH = 128
export const CLOSE_UP_HEIGHT = 208
export const CLOSE_UP_ANCHOR: Point = { x: 64, y: 160 }
export const CLOSE_UP_GLASS: Rect = { x: 26, y: 88, width: 76, height: 68 }

export const LANDSCAPE_WIDTH = 92
export const LANDSCAPE_HEIGHT = 52
