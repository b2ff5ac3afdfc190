import { RAMPS } from '../../lib/palette'
import { PixelCanvas } from '../../lib/pixel-canvas'
import { createRosette, type RosetteLeaf } from '../arrangements'
import { type ByStage, drawCentered, type Foliage, type Point } from '../foliage'
import { createProfile, drawLeaf, type LeafStyle } from '../leaf'
import { drawStem, traceCurve } from '../stem'

const getOvalHalfWidth = createProfile(0.2, 1.2, 0.5)

const STYLE: LeafStyle = {
  ramp: RAMPS.deepGreen,
  getHalfWidth: (ratio, length) => Math.min(3.9, getOvalHalfWidth(ratio, length + 3)),
}

// biome-ignore format: one row per stage
const LEAVES: ByStage<RosetteLeaf[]> = [
  [[-1, -35, 16, -40, 0], [0, 40, 15, 40, 0]],
  [[-1, -52, 19, -45, 0.5], [0, 50, 20, 45, 0], [0, -15, 14, -25, 0]],
  [[-1, -62, 22, -45, 0.5], [0, 62, 23, 45, 0.5], [-1, -25, 17, -45, 0], [0, 26, 16, 40, 0]],
  [[-2, -68, 26, -50, 0.5], [1, 68, 26, 50, 0.5], [-1, -34, 22, -55, 0], [0, 34, 22, 55, 0], [0, -5, 12, -15, 0]],
]

// biome-ignore format: one row per root
const AERIAL_ROOTS: Point[][] = [
  [[35, 43], [50, 39], [45, 49], [50, 52]],
  [[28, 43], [10, 41], [18, 52], [12, 57]],
  [[37, 42], [60, 41], [51, 54], [57, 59]],
]

// biome-ignore format: one row per stage
const SPIKES: ByStage<Point[]> = [
  [[31, 42], [29, 22], [38, 23]],
  [[31, 42], [27, 14], [41, 18]],
  [[30, 42], [24, 8], [36, 7], [47, 15]],
  [[29, 42], [12, 2], [44, -5], [58, 19]],
]

const FLOWER_PALETTE = {
  o: RAMPS.pink[0],
  d: RAMPS.pink[1],
  m: RAMPS.pink[2],
  p: RAMPS.pink[3],
  w: RAMPS.pink[4],
  y: RAMPS.gold[3],
  g: RAMPS.lime[3],
}

const FLOWER = PixelCanvas.fromGrid(
  [
    '.....ooo.....',
    '..ooowwpooo..',
    '.owwwmwmwwpo.',
    'owwwwpmpwwwpo',
    'owwwpmwmpwppo',
    'opwppdydpppmo',
    '.oppmdddmpmo.',
    '..oopmdmpoo..',
    '..owppoppmo..',
    '...ooo.ooo...',
  ],
  FLOWER_PALETTE,
)

const BUD = PixelCanvas.fromGrid(['.ogo.', 'owppo', 'owpmo', 'opmmo', '.ooo.'], FLOWER_PALETTE)

// biome-ignore format: coordinate pairs
const FLOWER_POINTS: Point[] = [[51, 14], [41, 7], [29, 7], [20, 14], [29, 20]]

export function drawMothOrchid({ canvas, stage, droop, isBlooming }: Foliage): void {
  const spike = traceCurve(
    SPIKES[stage].map(([x, y], index, curve): Point => {
      const sag = (index / (curve.length - 1)) ** 1.5 * droop
      return [x, y + sag * (8 + stage * 3)]
    }),
  )
  drawStem(canvas, spike, RAMPS.lime[2], RAMPS.lime[0])
  for (const root of AERIAL_ROOTS.slice(0, Math.max(1, stage))) {
    const pixels = traceCurve(root)
    const rootCanvas = new PixelCanvas(canvas.width, canvas.height)
    pixels.forEach(([x, y], index) => {
      rootCanvas.setPixel(x, y, index < pixels.length - 2 ? '#d3dfcc' : RAMPS.lime[3])
    })
    canvas.drawCanvas(rootCanvas.drawOutline('#587563'))
  }
  for (const leaf of createRosette(LEAVES[stage], droop * 0.7, STYLE)) drawLeaf(canvas, leaf, STYLE)
  const budCount = isBlooming ? 1 : stage + 1 + Math.floor(stage / 2)
  for (let index = 0; index < budCount; index++) {
    const [x, y] = spike.at(-1 - index * 6) ?? [0, 0]
    drawCentered(canvas, BUD, [x, y + (index % 2 ? -2 : 2)])
  }
  if (!isBlooming) return
  for (const [x, y] of FLOWER_POINTS)
    drawCentered(canvas, FLOWER, [x, y + (droop * (x - 14)) / 2.6])
}
