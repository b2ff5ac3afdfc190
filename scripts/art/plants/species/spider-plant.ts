import { RAMPS } from '../../lib/palette'
import { PixelCanvas } from '../../lib/pixel-canvas'
import { createRosette, type RosetteLeaf } from '../arrangements'
import { type ByStage, drawCentered, type Foliage, getShade, type Point } from '../foliage'
import { drawLeaf, type LeafStyle } from '../leaf'
import { drawStem, traceCurve } from '../stem'

const STYLE: LeafStyle = {
  ramp: RAMPS.lime,
  getHalfWidth: (ratio) => 0.45 + 1.45 * Math.sin(Math.PI * (0.12 + 0.88 * ratio)) ** 0.7,
  getColor: ({ isMidrib, isLit, ratio }, { shade }) => {
    if (isMidrib && ratio < 0.88) return shade < 1 ? '#f6f9d8' : RAMPS.lime[4]
    return getShade(RAMPS.green, (isLit ? 3 : 2) - shade / 2)
  },
}

// biome-ignore format: one row per stage
const LEAVES: ByStage<RosetteLeaf[]> = [
  [[0, 2, 23, 20, 0.5], [-1, -16, 22, -65, 0], [1, 22, 22, 75, 0], [-2, -46, 17, -75, 0], [2, 55, 15, 70, 0]],
  [[0, -4, 27, -30, 1], [1, 12, 26, 55, 0.5], [-1, -22, 26, -85, 0], [2, 32, 24, 90, 0], [-3, -46, 20, -85, 0], [0, 5, 13, 15, 0]],
  [[0, 3, 33, 30, 1], [-1, -10, 33, -60, 1], [1, 18, 33, 80, 0.5], [-2, -25, 31, -95, 0.5], [3, 38, 27, 95, 0], [-3, -45, 24, -90, 0], [0, -6, 19, -30, 0], [1, 16, 15, 50, 0]],
  [[0, -3, 40, -25, 1], [1, 7, 40, 55, 1], [-1, -12, 40, -85, 1], [2, 18, 38, 100, 0.5], [-2, -26, 35, -105, 0.5], [3, 36, 30, 100, 0.5], [-4, -44, 26, -95, 0], [0, 4, 26, 35, 0], [-1, -12, 22, -60, 0], [2, 26, 18, 85, 0]],
]

// biome-ignore format: one row per stage
const RUNNERS: ByStage<Point[][]> = [
  [],
  [],
  [[[34, 42], [52, 30], [53, 54]]],
  [[[34, 42], [54, 28], [54, 57]], [[29, 42], [9, 30], [9, 55]]],
]

const PLANTLET = PixelCanvas.fromGrid(
  [
    '......o......',
    '..oo.oWo.oo..',
    '.oWgooWoogWo.',
    '.ooWgoWogWoo.',
    'oWgoWgWgWogWo',
    '.oWWgWWWgWWo.',
    '..oogggggoo..',
    '....ororo....',
    '.....o.o.....',
  ],
  { o: RAMPS.lime[0], g: RAMPS.green[3], W: '#f6f9d8', r: RAMPS.cream[2] },
)

const FLOWER = PixelCanvas.fromGrid(
  ['...o...', '.oowoo.', 'owwwwwo', '.owywo.', 'owwwwwo', '.oowoo.', '...o...'],
  { o: RAMPS.lime[1], w: RAMPS.cream[4], y: RAMPS.gold[2] },
)

// biome-ignore format: coordinate pairs
const FLOWER_POINTS: Point[] = [[54, 46], [10, 46], [56, 13], [9, 11], [37, 6]]

export function drawSpiderPlant({ canvas, stage, droop, isBlooming }: Foliage): void {
  const runners = RUNNERS[stage].map(traceCurve)
  const flowerPoints = isBlooming
    ? FLOWER_POINTS.map(([x, y]): Point => [x, y < 30 ? y + droop * 16 : y])
    : []
  const flowerStalks = flowerPoints
    .filter(([, y]) => y < 40)
    .map(([x, y]) =>
      traceCurve([
        [32, 42],
        [32, y + 4],
        [x, y],
      ]),
    )
  for (const stalk of [...runners, ...flowerStalks]) {
    drawStem(canvas, stalk, RAMPS.lime[4], RAMPS.lime[1])
  }
  for (const leaf of createRosette(LEAVES[stage], droop, STYLE)) drawLeaf(canvas, leaf, STYLE)
  for (const tip of runners.flatMap((runner) => runner.slice(-1))) {
    drawCentered(canvas, PLANTLET, tip)
  }
  for (const point of flowerPoints) drawCentered(canvas, FLOWER, point)
}
