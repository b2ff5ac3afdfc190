import { RAMPS } from '../../lib/palette'
import { drawStalkedLeaves, type PlacedLeaf } from '../arrangements'
import type { ByStage, Foliage } from '../foliage'
import { createProfile, isInNotch, type Leaf, type LeafCoordinate, type LeafStyle } from '../leaf'
import { drawStem, traceCurve } from '../stem'

/** Shorter blades are juvenile and have no slits. */
const MIN_SLIT_LENGTH = 17
const SLIT_SPACING = 6.4

function isInSlit({ along, across }: LeafCoordinate, { length }: Leaf): boolean {
  if (length < MIN_SLIT_LENGTH) return false
  const distance = Math.abs(across)
  const position = along - distance * (along / length - 0.25) * 1.1 - length * 0.2
  if (position < 0 || position > length * 0.6) return false
  return position % SLIT_SPACING < 2.5 && distance > 3.4
}

const STYLE: LeafStyle = {
  ramp: RAMPS.deepGreen,
  getHalfWidth: createProfile(0.47, 0.62, 0.62),
  isCutOut: (coordinate, leaf) => isInNotch(coordinate, leaf) || isInSlit(coordinate, leaf),
}

// biome-ignore format: one row per stage
const LEAVES: ByStage<PlacedLeaf[]> = [
  [[35, 31, 40, 15, 0], [27, 35, -60, 12, 0]],
  [[34, 29, 25, 20, 0], [25, 32, -65, 14, 0], [39, 38, 90, 11, 0]],
  [[36, 24, 45, 23, 0.5], [26, 26, -55, 21, 0], [39, 36, 100, 14, 0], [27, 38, -90, 11, 0]],
  [[32, 22, 0, 22, 0.5], [24, 28, -90, 23, 0], [40, 29, 90, 23, 0], [31, 33, 170, 12, 0]],
]

export function drawMonstera(foliage: Foliage): void {
  if (foliage.stage === 3) {
    const aerialRoot = traceCurve([
      [35, 40],
      [54, 38],
      [44, 54],
      [52, 61],
    ])
    drawStem(foliage.canvas, aerialRoot, RAMPS.wood[3], RAMPS.wood[1])
  }
  drawStalkedLeaves(foliage, LEAVES[foliage.stage], STYLE)
}
