import type { WindowSide } from '@/domain/game-state'
import {
  getDecorFrame,
  getPlantFrame,
  getViewportRect,
  type RoomViewport,
} from '@/graphics/room/room-geometry'
import type { Point, Rect } from '@/graphics/room/room-layout'
import { isPlantSlot, type SlotId } from './room-item'

const MIN_TARGET_SIZE = 44
/** Plant frames overlap their neighbours, so a target covers only the middle, in art pixels. */
const PLANT_INSET = { x: 9, top: 8 }
/** How far outside a target, in points, a drop still counts. */
const DROP_TOLERANCE = 24

export interface DropZone extends Rect {
  target: SlotId | 'tray'
}

/** Enlarges `rect` about its centre to the minimum touch target. */
export function expandToTargetSize({ x, y, width, height }: Rect): Rect {
  const extraWidth = Math.max(0, MIN_TARGET_SIZE - width)
  const extraHeight = Math.max(0, MIN_TARGET_SIZE - height)
  return {
    x: x - extraWidth / 2,
    y: y - extraHeight / 2,
    width: width + extraWidth,
    height: height + extraHeight,
  }
}

/** The touch target of `slotId`, in points from the top left of the scene. */
export function getSlotRect(slotId: SlotId, windowSide: WindowSide, viewport: RoomViewport): Rect {
  if (!isPlantSlot(slotId)) {
    return expandToTargetSize(getViewportRect(getDecorFrame(slotId, windowSide), viewport))
  }
  const { x, y, width, height } = getPlantFrame(slotId, windowSide)
  const insetFrame = {
    x: x + PLANT_INSET.x,
    y: y + PLANT_INSET.top,
    width: width - 2 * PLANT_INSET.x,
    height: height - PLANT_INSET.top,
  }
  return expandToTargetSize(getViewportRect(insetFrame, viewport))
}

/** The target of the zone nearest to `point` within `DROP_TOLERANCE`. A tie returns the first. */
export function findDropTarget(
  zones: readonly DropZone[],
  point: Point,
): DropZone['target'] | null {
  'worklet'
  let nearestTarget: DropZone['target'] | null = null
  let nearestDistance = DROP_TOLERANCE
  for (const { x, y, width, height, target } of zones) {
    const distance = Math.hypot(
      Math.max(x - point.x, 0, point.x - x - width),
      Math.max(y - point.y, 0, point.y - y - height),
    )
    if (distance < nearestDistance) {
      nearestTarget = target
      nearestDistance = distance
    }
  }
  return nearestTarget
}
