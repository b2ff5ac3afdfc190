import { mixColors, RAMPS } from '../../lib/palette'
import { drawStalkedLeaves, type PlacedLeaf } from '../arrangements'
import { type ByStage, type Foliage, getDroopedAngle, getShade, type Point } from '../foliage'
import { createProfile, drawLeaf, fitLeaf, isInNotch, type LeafStyle } from '../leaf'
import { drawStem, traceCurve } from '../stem'

const STYLE: LeafStyle = {
  ramp: RAMPS.green,
  getHalfWidth: createProfile(0.42, 0.55, 0.8),
  isCutOut: isInNotch,
  getColor: ({ along, across, tone, isMidrib, ratio }, { base, shade }) => {
    if (isMidrib && ratio < 0.8) return getShade(RAMPS.green, 1.5 - shade / 2)
    const streak = Math.sin((along - Math.abs(across)) * 1.15 + base[0] + Math.sign(across) * 1.3)
    if (streak < 0.55 || Math.abs(across) < 1.2) return undefined
    return mixColors(getShade(RAMPS.green, tone), RAMPS.gold[4], 0.8 - shade * 0.4)
  },
}

// biome-ignore format: one row per stage
const CROWN_LEAVES: ByStage<PlacedLeaf[]> = [
  [[36, 33, 50, 14, 0], [28, 34, -55, 13, 0]],
  [[31, 27, -10, 13, 0.5], [38, 32, 60, 13, 0.5], [26, 34, -70, 13, 0], [33, 37, 30, 9, 0]],
  [[29, 23, -25, 13, 1], [38, 26, 45, 13, 0.5], [23, 30, -70, 13, 0.5], [42, 34, 95, 12, 0.5], [31, 28, 165, 12, 0], [25, 37, -110, 11, 0]],
  [[31, 18, -10, 13, 1], [40, 22, 45, 13, 1], [22, 23, -55, 13, 0.5], [44, 30, 90, 13, 0.5], [19, 32, -95, 13, 0.5], [32, 22, 130, 13, 0], [29, 27, -135, 13, 0], [37, 34, 135, 12, 0], [27, 36, -130, 11, 0]],
]

interface Vine {
  curve: Point[]
  leaves: PlacedLeaf[]
}

// biome-ignore format: one row per vine
const VINES: ByStage<Vine[]> = [
  [],
  [{ curve: [[36, 43], [47, 34], [48, 48]], leaves: [[48, 45, 155, 10, 0]] }],
  [
    { curve: [[27, 43], [14, 35], [15, 50]], leaves: [[16, 45, -150, 10, 0]] },
    { curve: [[36, 43], [50, 33], [48, 54]], leaves: [[48, 53, 170, 8, 0.5], [48, 43, 125, 11, 0]] },
  ],
  [
    { curve: [[27, 43], [12, 33], [16, 52], [13, 57]], leaves: [[13, 55, -110, 9, 0.5], [15, 49, 165, 9, 0], [15, 43, -115, 11, 0]] },
    { curve: [[36, 43], [52, 33], [47, 52], [52, 58]], leaves: [[52, 57, 95, 9, 0], [48, 50, -175, 9, 0.5], [49, 43, 120, 11, 0]] },
  ],
]

export function drawPothos(foliage: Foliage): void {
  const { canvas, stage, droop } = foliage
  for (const { curve } of VINES[stage]) {
    drawStem(canvas, traceCurve(curve), RAMPS.green[3], RAMPS.green[1])
  }
  drawStalkedLeaves(foliage, CROWN_LEAVES[stage], STYLE)
  for (const [x, y, angle, length, shade] of VINES[stage].flatMap((vine) => vine.leaves)) {
    const leaf = { angle: getDroopedAngle(angle, droop), length, bend: 0, shade }
    drawLeaf(canvas, fitLeaf({ ...leaf, base: [x, y] }, STYLE), STYLE)
  }
}
