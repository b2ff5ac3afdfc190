import { MOODS, PERSONALITIES, PESTS, type Personality } from '@/domain/plant'
import { FACE_RECT, OVERLAY_SIZE } from './geometry'

/** In art pixels. */
export interface Rect {
  x: number
  y: number
  width: number
  height: number
}

/** Keeps a smoothed cell from showing its neighbours' edges. */
const FACE_GUTTER = 1

export const FACE_ROWS = [...MOODS, 'asleep'] as const
export const FACE_SHEET = {
  width: (FACE_RECT.width + FACE_GUTTER) * PERSONALITIES.length * 2,
  height: (FACE_RECT.height + FACE_GUTTER) * FACE_ROWS.length,
}

export function getFaceCell(
  personality: Personality,
  row: (typeof FACE_ROWS)[number],
  isBlinking: boolean,
): Rect {
  const column = PERSONALITIES.indexOf(personality) * 2 + Number(isBlinking)
  return {
    ...FACE_RECT,
    x: column * (FACE_RECT.width + FACE_GUTTER),
    y: FACE_ROWS.indexOf(row) * (FACE_RECT.height + FACE_GUTTER),
  }
}

export const OVERLAY_KINDS = [...PESTS, 'dust'] as const
export type OverlayKind = (typeof OVERLAY_KINDS)[number]
export const OVERLAY_SHEET = {
  width: OVERLAY_SIZE * 2,
  height: OVERLAY_SIZE * OVERLAY_KINDS.length,
}

/** `frameIndex` is 0 or 1. */
export function getOverlayCell(kind: OverlayKind, frameIndex: number): Rect {
  return {
    x: frameIndex * OVERLAY_SIZE,
    y: OVERLAY_KINDS.indexOf(kind) * OVERLAY_SIZE,
    width: OVERLAY_SIZE,
    height: OVERLAY_SIZE,
  }
}
