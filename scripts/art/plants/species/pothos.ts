import { mixColors, RAMPS } from '../../lib/palette'
import { drawStalkedLeaves, type PlacedLeaf } from '../arrangements'
import { type ByStage, type Foliage, getDroopedAngle, getShade, type Point } from '../foliage'
import { createProfile, drawLeaf, fitLeaf, isInNotch, type LeafStyle } from '../leaf'
import { drawStem, traceCurve } from '../stem'

const STYLE: LeafStyle = {
  ramp: RAMPS.green,
  getHalfWidth: createProfile(0.44, 0.56, 0.85),
  isCutOut: isInNotch,
  getColor: ({ along, across, tone, isMidrib, ratio }, { base, shade }) => {
    if (isMidrib && ratio < 0.8) return getShade(RAMPS.green, 2 - shade)
    const streak = Math.sin((along - Math.abs(across)) * 0.95 + base[0] + Math.sign(across) * 1.3)
    const green = getShade(RAMPS.green, tone + 0.25)
    if (streak < 0.45 || Math.abs(across) < 1.2) return green
    return mixColors(green, '#fbee86', (streak > 0.75 ? 0.9 : 0.45) - shade * 0.3)
  },
}

// biome-ignore format: one row per stage
const CROWN_LEAVES: ByStage<PlacedLeaf[]> = [
  [[33, 29, 10, 11, 0.5], [37, 35, 70, 14, 0], [27, 34, -55, 15, 0]],
  [[32, 28, 0, 13, 0.5], [38, 32, 55, 13, 0.5], [25, 33, -65, 14, 0], [31, 33, 180, 12, 0]],
  [[29, 26, -35, 13, 0.5], [37, 27, 45, 13, 0.5], [21, 32, -100, 13, 0.5], [43, 33, 100, 13, 0.5], [35, 31, 145, 13, 0], [27, 33, -150, 13, 0]],
  [[29, 20, -30, 13, 1], [38, 21, 45, 13, 0.5], [20, 25, -75, 13, 0.5], [45, 27, 95, 14, 0.5], [16, 33, -115, 13, 0.5], [30, 21, 180, 14, 0], [39, 31, 135, 14, 0], [24, 31, -145, 14, 0], [32, 35, 180, 11, 0]],
]

interface Vine {
  curve: Point[]
  leaves: PlacedLeaf[]
}

// biome-ignore format: one row per vine
const VINES: ByStage<Vine[]> = [
  [],
  [{ curve: [[36, 43], [49, 35], [50, 48]], leaves: [[50, 46, 170, 11, 0]] }],
  [
    { curve: [[27, 43], [12, 36], [13, 50]], leaves: [[13, 47, -170, 11, 0]] },
    { curve: [[36, 43], [53, 36], [48, 54]], leaves: [[49, 53, 180, 9, 0], [52, 43, 125, 10, 0]] },
  ],
  [
    { curve: [[27, 43], [10, 36], [15, 52], [14, 55]], leaves: [[15, 53, 180, 9, 0], [11, 45, -135, 11, 0]] },
    { curve: [[36, 43], [56, 32], [54, 48], [54, 55]], leaves: [[55, 53, 160, 9, 0], [55, 39, 135, 10, 0.5], [47, 44, 180, 11, 0]] },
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
