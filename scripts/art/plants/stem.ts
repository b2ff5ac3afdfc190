import type { Color } from '../lib/palette'
import type { PixelCanvas } from '../lib/pixel-canvas'
import { interpolate, type Point } from './foliage'

const SAMPLE_COUNT = 160

/** Evaluates the Bézier curve with `controlPoints` at `ratio`, 0 to 1. */
function getCurvePoint(controlPoints: readonly Point[], ratio: number): Point {
  const [first = [0, 0], ...rest] = controlPoints
  if (rest.length === 0) return first
  const reduced = rest.map(([x, y], index): Point => {
    const [previousX, previousY] = controlPoints[index] ?? first
    return [interpolate(previousX, x, ratio), interpolate(previousY, y, ratio)]
  })
  return getCurvePoint(reduced, ratio)
}

/** Returns the pixels of a Bézier curve in order, without doubled corners. */
export function traceCurve(controlPoints: readonly Point[]): Point[] {
  const pixels: Point[] = []
  for (let index = 0; index <= SAMPLE_COUNT; index++) {
    const [exactX, exactY] = getCurvePoint(controlPoints, index / SAMPLE_COUNT)
    const [x, y] = [Math.round(exactX), Math.round(exactY)]
    const last = pixels.at(-1)
    if (last?.[0] === x && last[1] === y) continue
    const corner = pixels.at(-2)
    if (corner && Math.abs(corner[0] - x) <= 1 && Math.abs(corner[1] - y) <= 1) pixels.pop()
    pixels.push([x, y])
  }
  return pixels
}

/** Draws a one-pixel stem with a second pixel of `shadeColor` on the side away from the light. */
export function drawStem(
  canvas: PixelCanvas,
  pixels: readonly Point[],
  color: Color,
  shadeColor: Color,
): void {
  pixels.forEach(([x, y], index) => {
    const [fromX, fromY] = pixels[index - 2] ?? [x, y]
    const [toX, toY] = pixels[index + 2] ?? [x, y]
    const isSteep = Math.abs(toY - fromY) >= Math.abs(toX - fromX)
    canvas.setPixel(isSteep ? x + 1 : x, isSteep ? y : y + 1, shadeColor)
  })
  for (const [x, y] of pixels) canvas.setPixel(x, y, color)
}
