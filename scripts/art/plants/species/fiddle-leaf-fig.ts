import { SOIL_Y } from '../../../../src/graphics/plant/geometry'
import { RAMPS } from '../../lib/palette'
import type { PlacedLeaf } from '../arrangements'
import { type ByStage, type Foliage, getDroopedAngle, getShade } from '../foliage'
import { createProfile, drawLeaf, fitLeaf, type LeafStyle } from '../leaf'

const getObovateHalfWidth = createProfile(0.37, 1.4, 0.5)

const STYLE: LeafStyle = {
  ramp: RAMPS.green,
  getHalfWidth: (ratio, length) => {
    const waist = 0.26 * Math.exp(-(((ratio - 0.38) / 0.13) ** 2))
    return getObovateHalfWidth(ratio, length) * (1 - waist)
  },
  veins: { spacing: 4, angle: 50 },
  getColor: ({ tone, isMidrib, isVein, isEdge }, { shade }) => {
    if (isMidrib && !isEdge) return getShade(RAMPS.lime, 4 - shade)
    return getShade(RAMPS.green, tone + (isVein && !isEdge ? 0.5 : -0.5))
  },
}

// biome-ignore format: one row per stage
const LEAVES: ByStage<PlacedLeaf[]> = [
  [[32, 34, 40, 16, 0], [31, 36, -50, 14, 0]],
  [[32, 28, 0, 16, 0.5], [33, 32, 65, 16, 0], [30, 34, -65, 16, 0]],
  [[32, 21, 0, 16, 0.5], [30, 24, -50, 17, 0.5], [33, 25, 55, 17, 0], [30, 32, -90, 16, 0], [33, 33, 95, 16, 0]],
  [[31, 17, -20, 16, 1], [33, 18, 35, 17, 0.5], [29, 21, -62, 19, 0.5], [34, 24, 72, 20, 0.5], [29, 29, -98, 19, 0], [34, 31, 112, 17, 0], [32, 27, 0, 16, 0]],
]

export function drawFiddleLeafFig({ canvas, stage, droop }: Foliage): void {
  const topY = Math.min(...LEAVES[stage].map(([, y]) => y))
  const trunkTones = stage < 2 ? ([3, 1] as const) : ([0, 3, 2, 0] as const)
  trunkTones.forEach((tone, index) => {
    const x = 32 - trunkTones.length / 2 + index
    canvas.drawLine(x, topY, x, SOIL_Y, RAMPS.wood[tone])
  })
  const leaves = droop === 0 ? LEAVES[stage] : LEAVES[stage].slice(0, 6).reverse()
  for (const [x, y, angle, length, shade] of leaves) {
    const leaf = {
      angle: getDroopedAngle(angle, droop * 0.6),
      length: length * (1 - 0.12 * droop),
      bend: (angle < 0 ? -45 : 45) * droop,
      shade,
    }
    drawLeaf(canvas, fitLeaf({ ...leaf, base: [x, y] }, STYLE), STYLE)
  }
}
