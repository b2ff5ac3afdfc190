import { RAMPS } from '../../lib/palette'
import { PixelCanvas } from '../../lib/pixel-canvas'
import type { PlacedLeaf } from '../arrangements'
import {
  type ByStage,
  drawCentered,
  type Foliage,
  getDroopedAngle,
  getShade,
  movePoint,
  type Point,
} from '../foliage'
import { createProfile, drawLeaf, fitLeaf, type LeafStyle } from '../leaf'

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
  hoopRadius: number
  /** The fraction of the hoop that the vine has climbed. */
  vineRatio: number
  leaves: PlacedLeaf[]
}

// biome-ignore format: one row per list
const LAYOUTS: ByStage<Layout> = [
  {
    hoopRadius: 10,
    vineRatio: 0.45,
    leaves: [[28, 22, 35, 10, -0.5], [23, 28, -55, 12, 0], [27, 40, -80, 13, 0], [32, 42, 55, 13, 0]],
  },
  {
    hoopRadius: 13,
    vineRatio: 0.55,
    leaves: [[32, 15, 40, 9, -0.5], [23, 20, -35, 11, 0], [21, 29, -75, 11, 0], [22, 28, 65, 10, 0.5], [25, 39, -85, 12, 0], [28, 41, 60, 12, 0]],
  },
  {
    hoopRadius: 15,
    vineRatio: 0.8,
    leaves: [[45, 23, 80, 9, -0.5], [38, 12, 55, 11, 0], [29, 10, -40, 10, 0], [31, 11, 150, 10, 0.5], [19, 19, -55, 11, 0], [18, 29, -90, 11, 0], [19, 27, 70, 10, 0.5], [24, 39, -90, 12, 0], [35, 42, 60, 12, 0.5], [28, 42, 10, 11, 0]],
  },
  {
    hoopRadius: 16,
    vineRatio: 1,
    leaves: [[33, 10, 50, 10, -0.5], [27, 10, -50, 11, 0], [29, 11, 160, 10, 0.5], [43, 14, 65, 12, 0], [18, 17, -55, 12, 0], [47, 23, 85, 12, 0], [46, 22, -115, 10, 0.5], [16, 26, -85, 12, 0], [17, 25, 100, 10, 0.5], [45, 33, 105, 12, 0], [19, 35, -110, 12, 0], [43, 42, 135, 12, 0.5], [21, 42, -135, 11, -0.5], [33, 42, 45, 12, 0], [30, 42, -35, 12, 0]],
  },
]

const UMBEL = PixelCanvas.fromGrid(
  [
    '.....ooooo.....',
    '...oodpwpdoo...',
    '..owdwwrwwdwo..',
    '.owwwdwpwdwwpo.',
    '.owrwdddddwrpo.',
    'odwpwdpwpdwppdo',
    'odddDwwrwwDdDDo',
    'odwpddwpwddpdDo',
    '.owrwdDDDdprpo.',
    '.owpwdpwpDpdpo.',
    '..odDpwrppDDo..',
    '...ooDpdpDoo...',
    '.....ooooo.....',
  ],
  {
    o: RAMPS.pink[0],
    D: RAMPS.pink[1],
    d: RAMPS.pink[2],
    p: RAMPS.pink[3],
    w: '#fff4f7',
    r: RAMPS.red[1],
  },
)

// biome-ignore format: coordinate pairs
const UMBEL_POINTS: Point[] = [[36, 18], [14, 31], [51, 31]]

export function drawHoya({ canvas, stage, droop, isBlooming }: Foliage): void {
  const { hoopRadius, vineRatio, leaves } = LAYOUTS[stage]
  const center: Point = [31.5, 42 - hoopRadius]
  const hoop = new PixelCanvas(canvas.width, canvas.height)
    .fillEllipse(...center, hoopRadius + 0.9, hoopRadius + 0.9, RAMPS.wood[2])
    .fillEllipse(...center, hoopRadius, hoopRadius, RAMPS.wood[4])
    .fillEllipse(...center, hoopRadius - 1, hoopRadius - 1, null)
  canvas.drawCanvas(hoop)
  for (let angle = 0; angle < 360 * vineRatio; angle += 2) {
    const offset = Math.sin((angle * hoopRadius) / 75) * 1.4
    canvas.setPixel(...movePoint(center, 180 + angle, hoopRadius + offset), RAMPS.green[1])
  }
  for (const [x, y, angle, length, shade] of leaves) {
    const leaf = { angle: getDroopedAngle(angle, droop * (y > 36 ? 0.4 : 0.75)), length, shade }
    drawLeaf(canvas, fitLeaf({ ...leaf, base: [x, y], bend: 0 }, STYLE), STYLE)
  }
  if (!isBlooming) return
  for (const [x, y] of UMBEL_POINTS) drawCentered(canvas, UMBEL, [x, y + droop * 6])
}
