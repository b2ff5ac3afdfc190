import { RAMPS } from '../../lib/palette'
import { PixelCanvas } from '../../lib/pixel-canvas'
import { drawStalk } from '../arrangements'
import {
  type ByStage,
  drawCentered,
  drawWithShadow,
  type Foliage,
  getDroopedPoint,
  getShade,
  movePoint,
  type Point,
} from '../foliage'
import { drawStem, traceCurve } from '../stem'

type Disc = readonly [x: number, y: number, radius: number, shade: number]

// biome-ignore format: one row per stage
const DISCS: ByStage<Disc[]> = [
  [[33, 24, 5, 0], [22, 32, 4, 0], [42, 34, 3, 0]],
  [[29, 19, 5, 0.5], [42, 24, 5, 0.5], [19, 28, 5, 0], [46, 36, 4, 0], [31, 32, 3, 0]],
  [[32, 13, 5, 0.5], [19, 19, 5, 0.5], [45, 20, 5, 0.5], [13, 32, 5, 0.5], [50, 33, 5, 0], [35, 26, 5, 0], [24, 32, 4, 0]],
  [[31, 8, 5, 1], [18, 13, 5, 0.5], [45, 13, 5, 0.5], [9, 25, 5, 1], [54, 25, 5, 1], [12, 39, 5, 0.5], [52, 39, 5, 0.5], [35, 20, 6, 0], [21, 27, 6, 0], [42, 32, 5, 0], [29, 37, 3, 0]],
]

// biome-ignore format: coordinate pairs
const FLOWER_POINTS: Point[] = [[9, 12], [54, 10], [40, 5], [26, 19]]

const FLOWER_SPRAY = PixelCanvas.fromGrid(
  ['...o...', '..owo..', '.opwpo.', 'owopowo', 'opwowpo', '.opwpo.', '..ooo..'],
  { o: RAMPS.pink[1], p: RAMPS.pink[3], w: RAMPS.cream[4] },
)

function drawDisc({ canvas, droop }: Foliage, [x, y, radius, shade]: Disc): void {
  const ramp = RAMPS.green
  const disc = new PixelCanvas(canvas.width, canvas.height)
  const radiusX = (radius + 0.45) * (1 - 0.35 * droop)
  disc.fillEllipse(x, y, radiusX, radius + 0.45, (column, row) => {
    const [offsetX, offsetY] = [(column - x) / radiusX, (row - y) / (radius + 0.45)]
    const isRim = Math.hypot(offsetX, offsetY) > 1 - 1.1 / radius
    if (isRim)
      return getShade(
        ramp,
        (offsetX + offsetY < -0.3 ? 4 : offsetX + offsetY < 0.3 ? 3 : 2) - shade,
      )
    return getShade(ramp, 2.5 - shade)
  })
  const dot: Point = [x, y - 1]
  for (const angle of radius > 4 ? [45, 135, 225, 315, 180] : []) {
    const tip = movePoint(dot, angle, (radius - 2) * (1 - 0.3 * droop) + (angle === 180 ? 1 : 0))
    disc.drawLine(...dot, ...tip, getShade(ramp, 3 - shade))
  }
  if (radius > 3) disc.fillEllipse(...dot, 1, 1, getShade(ramp, 3.5 - shade))
  disc.setPixel(...dot, '#f6f9d8')
  drawWithShadow(canvas, disc.drawOutline(ramp[0]), ramp[0])
}

export function drawPilea(foliage: Foliage): void {
  const { canvas, stage, droop, isBlooming } = foliage
  const discs = DISCS[stage].map(([x, y, radius, shade]): Disc => {
    const [droopedX, droopedY] = getDroopedPoint([x, y], droop)
    const columnX = Math.min(56, Math.max(7, Math.round(droopedX)))
    return [columnX, Math.round(droopedY + droop * 4), radius, shade]
  })
  const flowerPoints = isBlooming ? FLOWER_POINTS.map(([x, y]): Point => [x, y + droop * 10]) : []
  for (const [x, y] of flowerPoints) {
    drawStem(
      canvas,
      traceCurve([
        [32, 42],
        [32, y + 12],
        [x, y],
      ]),
      RAMPS.pink[3],
      RAMPS.pink[1],
    )
  }
  for (const [x, y, radius] of discs) drawStalk(foliage, [x, y - radius * droop])
  for (const disc of discs) drawDisc(foliage, disc)
  for (const point of flowerPoints) drawCentered(canvas, FLOWER_SPRAY, point)
}
