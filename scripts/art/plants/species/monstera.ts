import { RAMPS } from '../../lib/palette'
import { drawStalkedLeaves, type PlacedLeaf } from '../arrangements'
import type { ByStage, Foliage } from '../foliage'
import { createProfile, isInNotch, type LeafStyle } from '../leaf'
import { drawSplitLeaf, type SplitLeaf } from '../split-leaf'
import { drawStem, traceCurve } from '../stem'

const JUVENILE_STYLE: LeafStyle = {
  ramp: RAMPS.deepGreen,
  getHalfWidth: createProfile(0.46, 0.62, 0.72),
  isCutOut: isInNotch,
  veins: { spacing: 4, angle: 45 },
}

// biome-ignore format: one row per stage
const JUVENILE_LEAVES: ByStage<PlacedLeaf[]> = [
  [[35, 31, 45, 16, -0.25], [27, 34, -45, 14, -0.25]],
  [[25, 31, -45, 15, 0], [39, 38, 90, 12, 0]],
  [[41, 36, 135, 14, 0], [24, 37, -90, 13, 0]],
  [[32, 29, 180, 13, 0]],
]

// biome-ignore format: one row per stage
const SPLIT_LEAVES: ByStage<SplitLeaf[]> = [
  [],
  [[38, 26, 'medium', -1, 0]],
  [[24, 23, 'medium', -1, 0.5], [40, 22, 'large', -1, 0]],
  [[23, 17, 'medium', -1, 0.5], [39, 19, 'large', -1, 0], [16, 32, 'medium', 1, 0], [48, 34, 'medium', 1, 0.5]],
]

export function drawMonstera(foliage: Foliage): void {
  if (foliage.stage === 3) {
    const aerialRoot = traceCurve([
      [36, 42],
      [50, 42],
      [44, 56],
      [52, 61],
    ])
    drawStem(foliage.canvas, aerialRoot, RAMPS.wood[3], RAMPS.wood[1])
  }
  for (const leaf of SPLIT_LEAVES[foliage.stage]) drawSplitLeaf(foliage, leaf)
  drawStalkedLeaves(foliage, JUVENILE_LEAVES[foliage.stage], JUVENILE_STYLE)
}
