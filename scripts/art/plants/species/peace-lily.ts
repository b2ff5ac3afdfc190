import { RAMPS } from '../../lib/palette'
import { PixelCanvas } from '../../lib/pixel-canvas'
import { drawStalk, drawStalkedLeaves, type PlacedLeaf } from '../arrangements'
import { type ByStage, drawCentered, type Foliage, getDroopedPoint, type Point } from '../foliage'
import { createProfile, type LeafStyle } from '../leaf'

const STYLE: LeafStyle = {
  ramp: RAMPS.deepGreen,
  getHalfWidth: createProfile(0.23, 0.85, 0.95),
  veins: { spacing: 4, angle: 35 },
}

// biome-ignore format: one row per stage
const LEAVES: ByStage<PlacedLeaf[]> = [
  [[29, 36, -42, 17, 0], [34, 37, 50, 16, 0]],
  [[30, 32, -15, 18, 0.5], [36, 35, 50, 18, 0.5], [27, 37, -65, 17, 0], [35, 40, 85, 13, 0]],
  [[32, 30, 5, 19, 1], [27, 32, -40, 20, 0.5], [38, 33, 48, 20, 0.5], [25, 38, -85, 18, 0], [38, 39, 92, 18, 0], [31, 40, -10, 14, 0]],
  [[29, 29, -15, 19, 1], [36, 30, 25, 19, 1], [24, 32, -55, 21, 0.5], [40, 33, 62, 21, 0.5], [23, 38, -100, 20, 0.5], [41, 39, 105, 20, 0.5], [30, 39, -32, 17, 0], [34, 40, 35, 16, 0]],
]

const FLOWER_PALETTE = {
  o: RAMPS.deepGreen[2],
  w: RAMPS.cream[4],
  s: '#dfe8cf',
  y: RAMPS.gold[3],
  d: RAMPS.gold[2],
  g: RAMPS.green[4],
}

const SPATHE = PixelCanvas.fromGrid(
  [
    '......o....',
    '.....owo...',
    '....owwo...',
    '...owwwso..',
    '..owwwwwso.',
    '.owwwwwwso.',
    '.owwwydwwso',
    'owwwwdyswso',
    'owwwwydswso',
    'owwwwdyswso',
    'owwwwydswso',
    '.owwwdysso.',
    '..owwggso..',
    '...ooggo...',
  ],
  FLOWER_PALETTE,
)

const BUD = PixelCanvas.fromGrid(
  ['..o..', '.owo.', '.owo.', 'owwso', 'owwso', 'owsgo', 'owggo', '.ogo.'],
  FLOWER_PALETTE,
)

// biome-ignore format: one row per stage
const BUD_POINTS: ByStage<Point[]> = [[[32, 23]], [[38, 18]], [[41, 13]], [[33, 8], [17, 13]]]
// biome-ignore format: coordinate pairs
const SPATHE_POINTS: Point[] = [[33, 9], [16, 14], [49, 15]]

export function drawPeaceLily(foliage: Foliage): void {
  const { canvas, stage, droop, isBlooming } = foliage
  const flowerPoints = (isBlooming ? SPATHE_POINTS : BUD_POINTS[stage]).map(([x, y]) =>
    getDroopedPoint([x, y + droop * 5], droop * 0.6),
  )
  for (const [x, y] of flowerPoints) drawStalk({ ...foliage, droop: -1 }, [x, y + 3])
  drawStalkedLeaves(foliage, LEAVES[stage], STYLE)
  for (const point of flowerPoints) {
    const flower = isBlooming ? SPATHE : BUD
    drawCentered(canvas, point[0] < 30 ? flower.createMirrored() : flower, point)
  }
}
