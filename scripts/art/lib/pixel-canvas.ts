import type { Color } from './palette'

/** A constant colour or a per-pixel function. `null` erases; `undefined` leaves the pixel as is. */
export type Paint = Color | null | ((x: number, y: number) => Color | null | undefined)

/** A mutable bitmap. Coordinates are rounded and writes outside the bounds are ignored. */
export class PixelCanvas {
  private readonly pixels: (Color | null)[]

  constructor(
    readonly width: number,
    readonly height: number,
  ) {
    this.pixels = new Array(width * height).fill(null)
  }

  /** One character per pixel. `.` and space are transparent; others must be keys of `palette`. */
  static fromGrid(rows: readonly string[], palette: Record<string, Color>): PixelCanvas {
    const canvas = new PixelCanvas(Math.max(...rows.map((row) => row.length)), rows.length)
    return canvas.fillRect(0, 0, canvas.width, canvas.height, (x, y) => {
      const key = rows[y]?.[x] ?? '.'
      if (key === '.' || key === ' ') return undefined
      const color = palette[key]
      if (!color) throw new Error(`palette has no key "${key}" (row ${y}, column ${x})`)
      return color
    })
  }

  getPixel(x: number, y: number): Color | null {
    return this.pixels[this.getIndex(x, y)] ?? null
  }

  setPixel(x: number, y: number, paint: Paint): this {
    const index = this.getIndex(x, y)
    if (index < 0) return this
    const color = typeof paint === 'function' ? paint(Math.round(x), Math.round(y)) : paint
    if (color !== undefined) this.pixels[index] = color
    return this
  }

  /** Visits every non-transparent pixel in row-major order. */
  forEachPixel(visit: (x: number, y: number, color: Color) => void): this {
    this.pixels.forEach((color, index) => {
      if (color) visit(index % this.width, Math.floor(index / this.width), color)
    })
    return this
  }

  fillRect(x: number, y: number, width: number, height: number, paint: Paint): this {
    for (let row = 0; row < height; row++) {
      for (let column = 0; column < width; column++) this.setPixel(x + column, y + row, paint)
    }
    return this
  }

  /** A centre ending in .5 gives an even diameter. */
  fillEllipse(x: number, y: number, radiusX: number, radiusY: number, paint: Paint): this {
    for (let row = Math.floor(y - radiusY); row <= y + radiusY; row++) {
      for (let column = Math.floor(x - radiusX); column <= x + radiusX; column++) {
        const distance = Math.hypot((column - x) / radiusX, (row - y) / radiusY)
        if (distance <= 1) this.setPixel(column, row, paint)
      }
    }
    return this
  }

  drawLine(fromX: number, fromY: number, toX: number, toY: number, paint: Paint): this {
    const stepCount = Math.ceil(Math.max(Math.abs(toX - fromX), Math.abs(toY - fromY), 1))
    for (let step = 0; step <= stepCount; step++) {
      const ratio = step / stepCount
      this.setPixel(fromX + (toX - fromX) * ratio, fromY + (toY - fromY) * ratio, paint)
    }
    return this
  }

  /** Copies the non-transparent pixels of `source`, without alpha blending. */
  drawCanvas(source: PixelCanvas, x = 0, y = 0): this {
    source.forEachPixel((column, row, color) => this.setPixel(x + column, y + row, color))
    return this
  }

  /** Paints every transparent pixel that shares an edge with a non-transparent one. */
  drawOutline(paint: Paint): this {
    const shape = this.createScaled(1)
    shape.forEachPixel((x, y) => {
      for (const [column, row] of [
        [x - 1, y],
        [x + 1, y],
        [x, y - 1],
        [x, y + 1],
      ] as const) {
        if (!shape.getPixel(column, row)) this.setPixel(column, row, paint)
      }
    })
    return this
  }

  /** Returns a horizontally flipped copy. */
  createMirrored(): PixelCanvas {
    const copy = new PixelCanvas(this.width, this.height)
    this.forEachPixel((x, y, color) => copy.setPixel(this.width - 1 - x, y, color))
    return copy
  }

  /** Returns a nearest-neighbour copy, enlarged by the integer `factor`. */
  createScaled(factor: number): PixelCanvas {
    const copy = new PixelCanvas(this.width * factor, this.height * factor)
    this.forEachPixel((x, y, color) => copy.fillRect(x * factor, y * factor, factor, factor, color))
    return copy
  }

  private getIndex(x: number, y: number): number {
    const column = Math.round(x)
    const row = Math.round(y)
    const isInside = column >= 0 && column < this.width && row >= 0 && row < this.height
    return isInside ? row * this.width + column : -1
  }
}
