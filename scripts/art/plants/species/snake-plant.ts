import { mixColors, RAMPS } from '../../lib/palette'
import { PixelCanvas } from '../../lib/pixel-canvas'
import { createRosette, type RosetteLeaf } from '../arrangements'
import { type ByStage, drawCentered, type Foliage, getShade } from '../foliage'
import { drawLeaf, type LeafStyle } from '../leaf'
import { drawStem, traceCurve } from '../stem'

const STYLE: LeafStyle = {
  ramp: RAMPS.deepGreen,
  getHalfWidth: (ratio, length) =>
    (3 + length * 0.025) * Math.sin(Math.PI * (0.17 + 0.83 * ratio ** 1.25)) ** 0.75,
  getColor: ({ x, along, isEdge, isLit }, { shade, length }) => {
    if (isEdge && along > 1)
      return mixColors(RAMPS.gold[isLit ? 4 : 3], RAMPS.lime[2], 0.1 + shade * 0.25)
    const isBand = (along + (x % 2) + length) % 5 < 2
    return getShade(RAMPS.deepGreen, (isBand ? 3.5 : 2) - (isLit ? 0 : 0.5) - shade / 2)
  },
}

// biome-ignore format: one row per stage
const LEAVES: ByStage<RosetteLeaf[]> = [
  [[0, 2, 22, 0, 0.5], [-3, -20, 16, -12, 0], [3, 22, 14, 12, 0]],
  [[-2, -5, 28, 0, 0.5], [3, 10, 24, 4, 0.5], [-5, -20, 19, -8, 0], [4, 24, 15, 10, 0]],
  [[0, 1, 35, -4, 1], [-4, -12, 29, 4, 0.5], [4, 13, 28, 0, 0.5], [-6, -24, 19, -6, 0], [6, 26, 18, 6, 0], [0, -1, 17, 0, 0]],
  [[-2, -4, 42, 6, 1], [3, 9, 38, -4, 1], [-6, -15, 33, 4, 0.5], [6, 20, 29, 0, 0.5], [-7, -28, 21, -6, 0], [1, 3, 27, -6, 0], [6, 30, 17, 8, 0], [-3, -8, 16, 0, 0]],
]

const FLORET = PixelCanvas.fromGrid(['..o..', '.owo.', 'owywo', 'owwwo', '.ooo.'], {
  o: RAMPS.lime[1],
  w: RAMPS.cream[4],
  y: RAMPS.gold[3],
})

export function drawSnakePlant({ canvas, stage, droop, isBlooming }: Foliage): void {
  const stalk = isBlooming
    ? traceCurve([
        [38, 43],
        [52, 28],
        [53 + droop * 5, 6 + droop * 8],
      ])
    : []
  drawStem(canvas, stalk, RAMPS.lime[3], RAMPS.lime[1])
  for (const rosetteLeaf of LEAVES[stage]) {
    // The blades are stiff: only the outer ones fold over.
    const leafDroop = droop * (Math.abs(rosetteLeaf[1]) > 12 ? 0.75 : 0.12)
    for (const leaf of createRosette([rosetteLeaf], leafDroop, STYLE)) drawLeaf(canvas, leaf, STYLE)
  }
  stalk.slice(-18).forEach(([x, y], index) => {
    if (index % 3 === 2) drawCentered(canvas, FLORET, [x + (index % 2 ? -2 : 3), y])
  })
}
