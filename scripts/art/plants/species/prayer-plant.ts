import { mixColors, RAMPS, type Ramp } from '../../lib/palette'
import { PixelCanvas } from '../../lib/pixel-canvas'
import { drawStalk, drawStalkedLeaves, type PlacedLeaf } from '../arrangements'
import {
  type ByStage,
  CENTER_X,
  drawCentered,
  type Foliage,
  getShade,
  interpolate,
  type Point,
} from '../foliage'
import { createProfile, type LeafStyle } from '../leaf'

const UNDERSIDE_RAMP: Ramp = ['#3a1f3a', '#65305a', '#8c4570', '#b0628a', '#d693ac']

const STYLE: LeafStyle = {
  ramp: RAMPS.deepGreen,
  getHalfWidth: createProfile(0.33, 0.95, 0.55),
  veins: { spacing: 4, angle: 45 },
  getColor: ({ across, ratio, tone, isMidrib, isVein, isEdge }, { shade }) => {
    if (isEdge) return getShade(RAMPS.deepGreen, tone)
    if (isMidrib) return getShade(RAMPS.pink, 2.5 - shade)
    if (isVein) return mixColors(RAMPS.pink[2], RAMPS.deepGreen[1], 0.15 + shade * 0.3)
    if (Math.abs(across) < 1.9 && ratio < 0.85) return getShade(RAMPS.lime, 3 - shade)
    return getShade(RAMPS.deepGreen, tone / 2 + 0.25)
  },
}

const FOLDED_STYLE: LeafStyle = {
  ramp: UNDERSIDE_RAMP,
  getHalfWidth: createProfile(0.22, 0.95, 0.7),
  veins: { spacing: 4, angle: 45 },
  getColor: ({ isEdge, isLit, tone }) =>
    isEdge && isLit ? getShade(RAMPS.deepGreen, tone) : undefined,
}

// biome-ignore format: one row per stage
const LEAVES: ByStage<PlacedLeaf[]> = [
  [[34, 35, 45, 17, 0], [28, 36, -45, 15, 0]],
  [[32, 31, 0, 17, 0.5], [26, 36, -45, 17, 0], [37, 37, 90, 17, 0]],
  [[29, 29, -35, 18, 0.5], [37, 30, 45, 18, 0.5], [24, 36, -90, 18, 0], [40, 38, 110, 18, 0], [32, 40, 0, 14, 0]],
  [[33, 25, 10, 18, 0.5], [25, 28, -45, 19, 0.5], [41, 30, 60, 19, 0.5], [19, 42, -135, 17, 0.5], [22, 35, -90, 19, 0], [43, 38, 120, 19, 0], [33, 39, -15, 18, 0]],
]

const FLOWER = PixelCanvas.fromGrid(
  ['.oo.oo.', 'owwowwo', 'owwpwwo', '.opypo.', '.owpwo.', '..ooo..'],
  { o: RAMPS.purple[1], w: RAMPS.cream[4], p: RAMPS.purple[3], y: RAMPS.gold[3] },
)

// biome-ignore format: coordinate pairs
const FLOWER_POINTS: Point[] = [[21, 8], [43, 6], [49, 10]]

function foldLeaf([x, y, angle, length, shade]: PlacedLeaf): PlacedLeaf {
  return [interpolate(CENTER_X, x, 1.15), Math.min(y, 37) - 1, angle * 0.12, length, shade]
}

export function drawPrayerPlant(foliage: Foliage): void {
  const { canvas, stage, droop, isBlooming, isAsleep } = foliage
  const flowerPoints = isBlooming ? FLOWER_POINTS.map(([x, y]): Point => [x, y + droop * 12]) : []
  for (const point of flowerPoints) drawStalk({ ...foliage, droop: -1 }, point)
  if (isAsleep) drawStalkedLeaves(foliage, LEAVES[stage].map(foldLeaf), FOLDED_STYLE)
  else drawStalkedLeaves(foliage, LEAVES[stage], STYLE)
  for (const point of flowerPoints) drawCentered(canvas, FLOWER, point)
}
