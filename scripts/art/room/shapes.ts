import { type Color, mixColors, RAMPS, type Ramp } from '../lib/palette'
import type { PixelCanvas } from '../lib/pixel-canvas'

export const SHADOW: Color = '#3d26202e'

const BAYER_MATRIX = [0, 8, 2, 10, 12, 4, 14, 6, 3, 11, 1, 9, 15, 7, 13, 5]

/** The ordered-dither threshold of a pixel, in (0, 1). */
export function getDitherThreshold(x: number, y: number): number {
  return ((BAYER_MATRIX[(y & 3) * 4 + (x & 3)] ?? 0) + 0.5) / 16
}

/** Returns the opaque `color` with `opacity` 0 to 1. */
export function applyOpacity(color: Color, opacity: number): Color {
  return mixColors(`${color}00`, color, opacity)
}

/** Draws an outlined box that is lit from the top left. */
export function drawBox(
  canvas: PixelCanvas,
  [x, y, width, height]: readonly [number, number, number, number],
  ramp: Ramp,
): void {
  canvas
    .fillRect(x, y, width, height, ramp[0])
    .fillRect(x + 1, y + 1, width - 2, height - 2, ramp[2])
    .fillRect(x + 1, y + 1, width - 3, height - 3, ramp[3])
    .fillRect(x + 1, y + 1, width - 3, 1, ramp[4])
}

/** Draws a wooden board whose visible top face contains the row `surfaceY`. */
export function drawBoard(canvas: PixelCanvas, x: number, surfaceY: number, width: number): void {
  const { wood } = RAMPS
  canvas
    .fillRect(x + 2, surfaceY + 6, width - 1, 2, (column, row) =>
      canvas.getPixel(column, row) ? undefined : SHADOW,
    )
    .fillRect(x + 1, surfaceY - 3, width - 2, 9, wood[0])
    .fillRect(x, surfaceY - 2, width, 7, wood[0])
    .fillRect(x + 1, surfaceY - 2, width - 2, 3, wood[3])
    .fillRect(x + 1, surfaceY + 1, width - 2, 1, wood[4])
    .fillRect(x + 1, surfaceY + 2, width - 2, 3, wood[2])
    .fillRect(x + 1, surfaceY + 4, width - 2, 1, wood[1])
  for (let offset = 6; offset < width - 12; offset += 19) {
    canvas.fillRect(x + offset, surfaceY + 2 + (offset % 2), 7, 1, mixColors(wood[2], wood[1], 0.5))
  }
}

/** Draws upright books from left to right, standing on `baselineY`. */
export function drawBooks(
  canvas: PixelCanvas,
  x: number,
  baselineY: number,
  ramps: readonly Ramp[],
): void {
  ramps.forEach((ramp, index) => {
    const height = 15 + ((index * 5 + 3) % 6)
    const left = x + index * 5
    canvas
      .fillRect(left, baselineY - height, 6, height, ramp[0])
      .fillRect(left + 1, baselineY - height + 1, 4, height - 2, ramp[2])
      .fillRect(left + 1, baselineY - height + 1, 1, height - 2, ramp[3])
      .fillRect(left + 1, baselineY - height + 3, 4, 1, RAMPS.gold[4])
      .fillRect(left + 1, baselineY - 4, 4, 1, ramp[4])
  })
}

/** Draws a framed landscape of 15 by 18 pixels. */
export function drawPicture(canvas: PixelCanvas, x: number, y: number): void {
  const { blue, gold, green, wood } = RAMPS
  canvas.fillRect(x + 2, y + 2, 15, 16, SHADOW)
  drawBox(canvas, [x, y, 15, 18], wood)
  canvas
    .fillRect(x + 3, y + 3, 9, 12, blue[4])
    .fillEllipse(x + 9, y + 6, 1.5, 1.5, gold[3])
    .fillRect(x + 3, y + 10, 9, 5, (column, row) =>
      row - y - 9 > (column - x) / 4 ? green[3] : undefined,
    )
    .fillRect(x + 3, y + 14, 9, 1, green[2])
}
