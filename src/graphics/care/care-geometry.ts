import type { Plant, Stage } from '@/domain/plant'
import { getPixelScale } from '../pixel-scale'
import { POT_BASE_Y } from '../plant/geometry'

const ROWS_BELOW_POT = 10
/** The art pixels that always show: the plant, the space for a tool beside it, and its surface. */
const SUBJECT_SIZE = { width: 104, height: POT_BASE_Y + ROWS_BELOW_POT }
/** The highest row of the plant's frame that foliage typically reaches. */
const FOLIAGE_TOP_BY_STAGE: Record<Stage, number> = { 0: 16, 1: 10, 2: 4, 3: 0 }

export interface CareViewport {
  /** The size of the canvas, in points. */
  width: number
  height: number
  /** Points per art pixel. */
  scale: number
  /** The first row below the pot, in art pixels. */
  baselineY: number
}

/** Fits the plant between `insets`, the points at each edge that other views cover. */
export function getCareViewport(
  width: number,
  height: number,
  insets: { top: number; bottom: number },
): CareViewport {
  const scale = getPixelScale(SUBJECT_SIZE, { width, height: height - insets.top - insets.bottom })
  const baselineY = Math.round((height - insets.bottom) / scale) - ROWS_BELOW_POT
  return { width, height, scale, baselineY }
}

/** The distance in points from the top of the canvas to where the speech bubble should end. */
export function getSpeechBottom(
  { scale, baselineY }: CareViewport,
  { stage, placement }: Pick<Plant, 'stage' | 'placement'>,
): number {
  // Only a seedling leaves space for the bubble under the lamp.
  if (placement === 'lamp' && stage > 0) return 0
  return (baselineY - POT_BASE_Y + FOLIAGE_TOP_BY_STAGE[stage]) * scale
}
