import { RAMPS } from '../../lib/palette'
import { PixelCanvas } from '../../lib/pixel-canvas'
import {
  type ByStage,
  CENTER_X,
  drawCentered,
  type Foliage,
  getShade,
  interpolate,
  movePoint,
  type Point,
} from '../foliage'
import { drawStem, traceCurve } from '../stem'

const BEAD_ROWS = {
  large: ['..ooo..', '.ohllo.', 'ohwllmo', 'ollllmo', 'olllmdo', '.ommdo.', '..ooo..'],
  medium: ['..oo..', '.ohlo.', 'ohwlmo', 'ollmdo', '.omdo.', '..oo..'],
  small: ['.ooo.', 'owllo', 'ollmo', 'ommdo', '.ooo.'],
  shriveled: ['.oo.', 'olmo', 'omdo', '.oo.'],
}

/** Beads in each concentric arc of the mound, innermost first. */
const MOUND_ARCS: ByStage<number[]> = [
  [1, 4],
  [1, 4, 6],
  [1, 4, 6, 5],
  [1, 4, 6, 8],
]

// biome-ignore format: one row per strand
const STRANDS: ByStage<Point[][]> = [
  [
    [[31, 38], [29, 22], [39, 24]],
    [[26, 42], [17, 38], [17, 49]],
    [[38, 42], [47, 38], [47, 55]],
  ],
  [
    [[31, 34], [30, 19], [40, 21]],
    [[24, 39], [14, 36], [15, 55]],
    [[40, 39], [50, 36], [48, 59]],
  ],
  [
    [[24, 33], [8, 31], [10, 53]],
    [[40, 33], [55, 31], [53, 59]],
    [[24, 40], [16, 39], [17, 59]],
    [[40, 40], [47, 39], [47, 54]],
  ],
  [
    [[30, 30], [27, 10], [40, 15]],
    [[26, 30], [3, 22], [5, 52]],
    [[38, 30], [61, 22], [58, 59]],
    [[22, 34], [9, 32], [11, 59]],
    [[42, 34], [54, 32], [52, 54]],
    [[24, 40], [17, 39], [17, 55]],
    [[40, 40], [46, 39], [46, 59]],
  ],
]

const POMPOM = PixelCanvas.fromGrid(
  [
    '..y.y.y..',
    '..ororo..',
    '.owrwrwo.',
    'owwwywwso',
    'owswwwsso',
    'owwwswsso',
    '.owsssso.',
    '..ooooo..',
  ],
  { o: RAMPS.cream[1], w: RAMPS.cream[4], s: RAMPS.pink[4], r: RAMPS.pink[1], y: RAMPS.gold[2] },
)

// biome-ignore format: coordinate pairs
const POMPOM_POINTS: Point[] = [[11, 18], [21, 11], [47, 11], [54, 20]]

function createBead(rows: string[], shade: number): PixelCanvas {
  const getColor = (tone: number): string => getShade(RAMPS.green, tone - shade)
  return PixelCanvas.fromGrid(rows, {
    o: RAMPS.green[0],
    d: getColor(2),
    m: getColor(2.5),
    l: getColor(3),
    h: getColor(4),
    w: shade > 0 ? getColor(4.5) : '#f1f9d0',
  })
}

export function drawStringOfPearls({ canvas, stage, droop, isBlooming }: Foliage): void {
  // Beads shrivel instead of hanging lower.
  const moundRows = droop === 0 ? BEAD_ROWS.large : BEAD_ROWS.medium
  const strandRows = droop === 0 ? BEAD_ROWS.medium : BEAD_ROWS[droop < 1 ? 'small' : 'shriveled']
  const flattenPoint = ([x, y]: Point): Point => [x, y < 42 ? interpolate(y, 42, droop * 0.5) : y]
  for (const curve of STRANDS[stage]) {
    const strand = traceCurve(curve.map(flattenPoint)).reverse()
    for (const [x, y] of strand) canvas.setPixel(x, y, RAMPS.green[2])
    strand.forEach(([x, y], index) => {
      if (index % 6 !== 0) return
      drawCentered(canvas, createBead(strandRows, index % 12 ? 0.5 : 0), [x, y])
    })
  }
  const pompomPoints = isBlooming ? POMPOM_POINTS.map(flattenPoint) : []
  for (const [x, y] of pompomPoints) {
    drawStem(
      canvas,
      traceCurve([
        [32, 38],
        [x, y + 14],
        [x, y],
      ]),
      RAMPS.lime[3],
      RAMPS.lime[1],
    )
  }
  for (const [arc, beadCount] of [...MOUND_ARCS[stage].entries()].reverse()) {
    for (let index = 0; index < beadCount; index++) {
      const angle = ((index + 0.5) / beadCount - 0.5) * (200 - arc * 14)
      const [offsetX, offsetY] = movePoint([0, 0], angle, arc * 4.2 + (arc > 0 ? 1.8 : 0))
      const bead = createBead(moundRows, (index + arc) % 3 === 2 ? 0.5 : 0)
      drawCentered(canvas, bead, flattenPoint([CENTER_X + offsetX, 42 + offsetY]))
    }
  }
  for (const point of pompomPoints) drawCentered(canvas, POMPOM, point)
}
