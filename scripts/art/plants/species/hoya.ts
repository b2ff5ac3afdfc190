import { RAMPS } from '../../lib/palette'
import { PixelCanvas } from '../../lib/pixel-canvas'
import type { PlacedLeaf } from '../arrangements'
import {
  type ByStage,
  drawCentered,
  type Foliage,
  getDroopedAngle,
  getShade,
  type Point,
} from '../foliage'
import { createProfile, drawLeaf, fitLeaf, type LeafStyle } from '../leaf'
import { drawStem, traceCurve } from '../stem'

const STYLE: LeafStyle = {
  ramp: RAMPS.green,
  getHalfWidth: createProfile(0.3, 0.9, 0.75),
  getColor: ({ isEdge, isLit, isMidrib }, { shade }) => {
    // A negative shade marks new growth, whose margin is pink.
    if (isEdge && shade < 0) return RAMPS.pink[isLit ? 4 : 3]
    if (isEdge && isLit) return '#f1f3c6'
    return getShade(RAMPS.green, (isLit || isMidrib ? 2.5 : 1.5) - shade)
  },
}

interface Layout {
  hoop: Point[]
  /** The fraction of the hoop that the vine has climbed. */
  vineRatio: number
  leaves: PlacedLeaf[]
}

// biome-ignore format: one row per list
const LAYOUTS: ByStage<Layout> = [
  {
    hoop: [[27, 43], [15, 25], [20, 16], [43, 16], [48, 25], [36, 43]],
    vineRatio: 0.35,
    leaves: [[24, 28, -40, 10, -0.5], [26, 39, -70, 13, 0], [28, 40, 55, 13, 0]],
  },
  {
    hoop: [[26, 43], [9, 22], [16, 6], [47, 6], [54, 22], [37, 43]],
    vineRatio: 0.55,
    leaves: [[32, 15, 40, 9, -0.5], [23, 20, -35, 11, 0], [21, 29, -75, 11, 0], [22, 28, 65, 10, 0.5], [25, 39, -85, 12, 0], [28, 41, 60, 12, 0]],
  },
  {
    hoop: [[25, 43], [1, 20], [10, -1], [53, -1], [62, 20], [38, 43]],
    vineRatio: 0.8,
    leaves: [[45, 23, 80, 9, -0.5], [38, 12, 55, 11, 0], [29, 10, -40, 10, 0], [31, 11, 150, 10, 0.5], [19, 19, -55, 11, 0], [18, 29, -90, 11, 0], [19, 27, 70, 10, 0.5], [24, 39, -90, 12, 0], [35, 42, 60, 12, 0.5], [28, 42, 10, 11, 0]],
  },
  {
    hoop: [[25, 43], [-4, 20], [7, -2], [56, -2], [67, 20], [38, 43]],
    vineRatio: 1,
    leaves: [[33, 10, 50, 10, -0.5], [27, 10, -50, 11, 0], [29, 11, 160, 10, 0.5], [43, 14, 65, 12, 0], [18, 17, -55, 12, 0], [47, 23, 85, 12, 0], [46, 22, -115, 10, 0.5], [16, 26, -85, 12, 0], [17, 25, 100, 10, 0.5], [45, 33, 105, 12, 0], [19, 35, -110, 12, 0], [43, 42, 135, 12, 0.5], [21, 42, -135, 11, -0.5], [33, 42, 45, 12, 0], [30, 42, -35, 12, 0]],
  },
]

const UMBEL = PixelCanvas.fromGrid(
  [
    '....ooooo....',
    '..oopwpwpoo..',
    '.opwpwrwpwpo.',
    '.owrwpwpwrwo.',
    'oppwpdpdpwpdo',
    'opwpdpwpdpwdo',
    'owrwpwrwpwrpo',
    'opwpdpwpddpdo',
    '.odpwpdppdpo.',
    '.opwrpdpwrpo.',
    '..oopdddpoo..',
    '....ooooo....',
  ],
  { o: RAMPS.pink[0], d: RAMPS.pink[2], p: RAMPS.pink[3], w: '#fff4f7', r: RAMPS.red[1] },
)

// biome-ignore format: coordinate pairs
const UMBEL_POINTS: Point[] = [[36, 18], [14, 31], [51, 31]]

export function drawHoya({ canvas, stage, droop, isBlooming }: Foliage): void {
  const { hoop, vineRatio, leaves } = LAYOUTS[stage]
  const hoopPixels = traceCurve(hoop)
  drawStem(canvas, hoopPixels, RAMPS.wood[4], RAMPS.wood[2])
  hoopPixels.slice(0, hoopPixels.length * vineRatio).forEach(([x, y], index) => {
    if (index % 5 < 3) canvas.fillRect(x, y, 2, 1, RAMPS.green[index % 5 === 1 ? 2 : 1])
  })
  for (const [x, y, angle, length, shade] of leaves) {
    const leaf = { angle: getDroopedAngle(angle, droop * (y > 36 ? 0.5 : 1)), length, shade }
    drawLeaf(canvas, fitLeaf({ ...leaf, base: [x, y], bend: 0 }, STYLE), STYLE)
  }
  if (!isBlooming) return
  for (const [x, y] of UMBEL_POINTS) drawCentered(canvas, UMBEL, [x, y + droop * 6])
}
