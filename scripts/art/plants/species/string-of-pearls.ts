import { RAMPS } from '../../lib/palette'
import { PixelCanvas } from '../../lib/pixel-canvas'
import {
  type ByStage,
  CENTER_X,
  drawCentered,
  type Foliage,
  getShade,
  interpolate,
  type Point,
} from '../foliage'
import { drawStem, traceCurve } from '../stem'

const BEAD_ROWS = ['..oo..', '.ohlo.', 'ohwlmo', 'ollmmo', '.ommo.', '..oo..']
const ROUND_BEAD_ROWS = ['.oooo.', 'olhllo', 'ohwlmo', 'ollmmo', 'ommmdo', '.oooo.']
const SMALL_BEAD_ROWS = ['.ooo.', 'owllo', 'ollmo', 'ommdo', '.ooo.']

/** Beads per row of the mound, bottom row first. */
const MOUND_ROWS: ByStage<number[]> = [
  [4, 3],
  [5, 4, 1],
  [5, 6, 5, 2],
  [5, 6, 7, 6, 3],
]

// biome-ignore format: one row per strand
const STRANDS: ByStage<Point[][]> = [
  [
    [[30, 38], [30, 22], [21, 24]],
    [[34, 38], [35, 27], [43, 28]],
    [[38, 42], [47, 38], [47, 51]],
  ],
  [
    [[32, 36], [33, 22], [42, 23]],
    [[24, 40], [14, 36], [15, 53]],
    [[40, 40], [50, 36], [48, 59]],
  ],
  [
    [[30, 32], [29, 17], [20, 20]],
    [[22, 35], [8, 32], [11, 54]],
    [[42, 35], [55, 32], [53, 59]],
    [[24, 41], [16, 40], [17, 60]],
    [[40, 41], [47, 40], [46, 54]],
  ],
  [
    [[34, 28], [35, 11], [45, 14]],
    [[24, 28], [2, 22], [5, 54]],
    [[40, 28], [62, 22], [58, 59]],
    [[22, 35], [9, 33], [11, 60]],
    [[42, 35], [54, 33], [52, 55]],
    [[24, 41], [17, 40], [18, 56]],
    [[40, 41], [46, 40], [46, 60]],
  ],
]

const POMPOM = PixelCanvas.fromGrid(
  [
    '.y..y..y.',
    '..r.r.r..',
    '..ooroo..',
    '.owwwwwo.',
    'owwwwwwso',
    'owwwwwsso',
    '.owswsso.',
    '..ooooo..',
  ],
  { o: RAMPS.cream[1], w: RAMPS.cream[4], s: RAMPS.pink[4], r: RAMPS.pink[1], y: RAMPS.gold[2] },
)

// biome-ignore format: coordinate pairs
const POMPOM_POINTS: Point[] = [[14, 16], [26, 11], [52, 18], [36, 27]]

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
  const moundRows = droop === 0 ? ROUND_BEAD_ROWS : BEAD_ROWS
  const strandRows = droop === 1 ? ['.oo.', 'olmo', 'omdo', '.oo.'] : SMALL_BEAD_ROWS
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
  for (const [row, beadCount] of [...MOUND_ROWS[stage].entries()].reverse()) {
    for (let index = 0; index < beadCount; index++) {
      const x = CENTER_X + (index - (beadCount - 1) / 2) * 5
      const bead = createBead(moundRows, (index + row) % 3 === 2 ? 0.5 : 0)
      drawCentered(canvas, bead, flattenPoint([x, 42 - row * 4 - (index % 2)]))
    }
  }
  for (const point of pompomPoints) drawCentered(canvas, POMPOM, point)
}
