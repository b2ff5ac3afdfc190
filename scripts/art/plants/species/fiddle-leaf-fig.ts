import { SOIL_Y } from '../../../../src/graphics/plant/geometry'
import { RAMPS } from '../../lib/palette'
import type { PlacedLeaf } from '../arrangements'
import { type ByStage, type Foliage, getDroopedAngle, getShade } from '../foliage'
import { createProfile, drawLeaf, fitLeaf, type LeafStyle } from '../leaf'

const getObovateHalfWidth = createProfile(0.36, 1.3, 0.42)

const STYLE: LeafStyle = {
  ramp: RAMPS.green,
  getHalfWidth: (ratio, length) => {
    const waist = 0.36 * Math.exp(-(((ratio - 0.4) / 0.12) ** 2))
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
  [[32, 33, 45, 17, 0], [30, 36, -45, 15, 0]],
  [[32, 28, 0, 16, 0.5], [33, 32, 65, 16, 0], [30, 34, -65, 16, 0]],
  [[32, 21, 0, 16, 0.5], [30, 24, -50, 17, 0.5], [33, 25, 55, 17, 0], [30, 32, -90, 16, 0], [33, 33, 95, 16, 0]],
  [[31, 17, 0, 16, 0.5], [34, 19, 50, 19, 0.5], [29, 20, -52, 19, 0.5], [34, 27, 88, 21, 0], [29, 29, -92, 21, 0], [32, 29, 12, 15, 0]],
]

export function drawFiddleLeafFig({ canvas, stage, droop }: Foliage): void {
  const topY = Math.min(...LEAVES[stage].map(([, y]) => y))
  const trunkTones = stage < 2 ? ([3, 1] as const) : ([0, 3, 2, 0] as const)
  trunkTones.forEach((tone, index) => {
    const x = 32 - trunkTones.length / 2 + index
    canvas.drawLine(x, topY, x, SOIL_Y, RAMPS.wood[tone])
  })
  // A stressed fig drops its lower leaves.
  const leaves = droop === 0 ? LEAVES[stage] : LEAVES[stage].slice(0, droop < 1 ? 6 : 5).reverse()
  for (const [x, y, angle, length, shade] of leaves) {
    const leaf = {
      angle: getDroopedAngle(angle, droop * 0.45),
      length: length * (1 - 0.12 * droop),
      bend: (angle < 0 ? -45 : 45) * droop,
      shade,
    }
    drawLeaf(canvas, fitLeaf({ ...leaf, base: [x, y] }, STYLE), STYLE)
  }
}
