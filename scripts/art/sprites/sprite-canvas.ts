import { type Color, getTone, RAMPS, type Ramp } from '../lib/palette'
import { type Paint, PixelCanvas } from '../lib/pixel-canvas'
import {
  createBox,
  createEllipse,
  createLeaf,
  createPolygon,
  createStroke,
  type Shape,
} from './shapes'

/** A ramp, or a pattern that selects a ramp per pixel. */
export type Material = Ramp | ((x: number, y: number) => Ramp)

type Shading = 'bevel' | 'cylinder'

const { blue, clay, cream, gold, green, grey, pink, purple, red, teal, wood } = RAMPS

export const INK = wood[0]

/** Grid characters. Within a material, upper case is lighter than lower case. */
const GRID_PALETTE: Record<string, Color> = {
  k: INK,
  w: cream[4],
  C: cream[2],
  c: cream[1],
  d: green[1],
  g: green[2],
  G: green[3],
  l: green[4],
  a: blue[1],
  b: blue[2],
  B: blue[3],
  i: blue[4],
  o: gold[1],
  y: gold[2],
  Y: gold[3],
  u: gold[4],
  r: red[2],
  R: red[3],
  p: pink[2],
  P: pink[3],
  t: clay[2],
  T: clay[3],
  n: wood[1],
  N: wood[3],
  s: grey[2],
  S: grey[3],
  v: purple[2],
  V: purple[3],
  m: teal[3],
  M: teal[4],
}

export function darkenRamp(ramp: Ramp): Ramp {
  return [ramp[0], ramp[1], ramp[1], ramp[2], ramp[3]]
}

function getOutlineColor(color: Color): Color {
  return Object.values<Ramp>(RAMPS).find((ramp) => ramp.includes(color))?.[0] ?? INK
}

function getBevelTone(shape: Shape, x: number, y: number, depth: number): number {
  if (depth >= 3 && !shape(x + 1, y + 1) && shape(x - 1, y - 1)) return 1
  if (!shape(x + depth, y + depth) && shape(x - 1, y - 1)) return 2
  return shape(x - 1, y - 1) ? 3 : 4
}

function getCylinderTone(shape: Shape, x: number, y: number): number {
  let left = x
  let right = x
  while (shape(left - 1, y)) left--
  while (shape(right + 1, y)) right++
  const ratio = (x - left + 0.5) / (right - left + 1)
  if (ratio > 0.9) return 1
  if (ratio > 0.68) return 2
  return ratio > 0.1 && ratio < 0.27 ? 4 : 3
}

/** Draws shapes lit from the top left, each with a 1-pixel outline outside its bounds. */
export class SpriteCanvas extends PixelCanvas {
  constructor(width: number, height = width) {
    super(width, height)
  }

  /** Fills `shape` without shading or outline. */
  fillShape(shape: Shape, paint: Paint): this {
    for (let y = 0; y < this.height; y++) {
      for (let x = 0; x < this.width; x++) if (shape(x, y)) this.setPixel(x, y, paint)
    }
    return this
  }

  drawShape(shape: Shape, material: Material, shading: Shading = 'bevel'): this {
    const getRamp = (x: number, y: number): Ramp =>
      typeof material === 'function' ? material(x, y) : material
    let area = 0
    new SpriteCanvas(this.width, this.height).fillShape(shape, INK).forEachPixel(() => area++)
    const depth = area > 110 ? 2 : 1
    const layer = new SpriteCanvas(this.width, this.height).fillShape(shape, (x, y) =>
      getTone(
        getRamp(x, y),
        shading === 'cylinder'
          ? getCylinderTone(shape, x, y)
          : getBevelTone(shape, x, y, area > 330 ? 3 : depth),
      ),
    )
    return this.drawCanvas(layer.drawOutline((x, y) => getRamp(x, y)[0]))
  }

  drawEllipse(x: number, y: number, radiusX: number, radiusY: number, material: Material): this {
    return this.drawShape(createEllipse(x, y, radiusX, radiusY), material)
  }

  drawBox(
    x: number,
    y: number,
    width: number,
    height: number,
    material: Material,
    radius = 0,
  ): this {
    return this.drawShape(createBox(x, y, width, height, radius), material)
  }

  drawPolygon(points: string, material: Material, shading?: Shading): this {
    return this.drawShape(createPolygon(points), material, shading)
  }

  drawStroke(points: string, radius: number, material: Material): this {
    return this.drawShape(createStroke(points, radius), material)
  }

  drawPolyline(points: string, paint: Paint): this {
    return this.fillShape(createStroke(points, 0.5), paint)
  }

  drawLeaf(
    baseX: number,
    baseY: number,
    tipX: number,
    tipY: number,
    halfWidth: number,
    ramp: Ramp = green,
  ): this {
    this.drawShape(createLeaf(baseX, baseY, tipX, tipY, halfWidth), ramp)
    return halfWidth < 2.5
      ? this
      : this.drawLine(baseX, baseY, (baseX + tipX * 2) / 3, (baseY + tipY * 2) / 3, ramp[2])
  }

  /** Draws `grid`: rows of `GRID_PALETTE` characters, separated by whitespace. */
  drawGrid(x: number, y: number, grid: string): this {
    return this.drawCanvas(PixelCanvas.fromGrid(grid.trim().split(/\s+/), GRID_PALETTE), x, y)
  }

  /** As `drawGrid`, outlined in the darkest tone of each adjacent pixel's ramp. */
  drawOutlinedGrid(x: number, y: number, grid: string): this {
    const layer = new SpriteCanvas(this.width, this.height).drawGrid(x, y, grid)
    layer.forEachPixel((column, row, color) =>
      this.fillEllipse(column, row, 1, 1, getOutlineColor(color)),
    )
    return this.drawCanvas(layer)
  }
}
