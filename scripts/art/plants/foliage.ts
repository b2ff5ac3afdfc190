import type { Stage } from '../../../src/domain/plant'
import { FACE_RECT, PLANT_SIZE, SOIL_Y } from '../../../src/graphics/plant/geometry'
import { type Color, getTone, mixColors, type Ramp } from '../lib/palette'
import type { PixelCanvas } from '../lib/pixel-canvas'

export type Point = readonly [x: number, y: number]

/** One frame in progress. Species draw onto `canvas` from back to front. */
export interface Foliage {
  canvas: PixelCanvas
  stage: Stage
  /** 0 is healthy and 1 is wilted. */
  droop: number
  isBlooming: boolean
  isAsleep: boolean
}

/** One value per growth stage. */
export type ByStage<Value> = readonly [Value, Value, Value, Value]

export const CENTER_X = PLANT_SIZE / 2

export function interpolate(from: number, to: number, ratio: number): number {
  return from + (to - from) * ratio
}

/** Angles are degrees clockwise from straight up. */
export function movePoint([x, y]: Point, angle: number, distance: number): Point {
  const radians = (angle * Math.PI) / 180
  return [x + Math.sin(radians) * distance, y - Math.cos(radians) * distance]
}

/** Returns the ramp colour at `tone` in half steps, never as dark as the outline. */
export function getShade(ramp: Ramp, tone: number): Color {
  const halfSteps = Math.round(Math.max(0.5, tone) * 2) / 2
  const lower = Math.floor(halfSteps)
  return mixColors(getTone(ramp, lower), getTone(ramp, lower + 1), halfSteps - lower)
}

/** Lowers a point around the soil's centre, to draw a drooping stalk. */
export function getDroopedPoint([x, y]: Point, droop: number): Point {
  const angle = (Math.atan2(x - CENTER_X, SOIL_Y - y) * 180) / Math.PI
  const sag = Math.sign(angle) * Math.min(24, Math.max(0, 95 - Math.abs(angle))) * droop
  const radius = Math.hypot(x - CENTER_X, y - SOIL_Y)
  return movePoint([CENTER_X, SOIL_Y], angle + sag, radius * (1 - 0.1 * droop))
}

/** Turns `angle` towards straight down on its own side. */
export function getDroopedAngle(angle: number, droop: number): number {
  return interpolate(angle, angle < 0 ? -160 : 160, droop)
}

/** Returns the offset that keeps outlined `points` inside the frame and off the face. */
export function getFittingOffset(points: readonly Point[]): Point {
  const columns = points.map(([x]) => x)
  const rows = points.map(([, y]) => y)
  const offsetX =
    Math.max(0, 2 - Math.min(...columns)) + Math.min(0, PLANT_SIZE - 3 - Math.max(...columns))
  const faceRows = points
    .filter(([x]) => Math.abs(x + offsetX + 0.5 - CENTER_X) < FACE_RECT.width / 2)
    .map(([, y]) => y)
  const offsetY = Math.min(
    Math.max(0, 2 - Math.min(...rows)),
    PLANT_SIZE - 3 - Math.max(...rows),
    FACE_RECT.y - 1 - Math.max(...faceRows),
  )
  return [offsetX, offsetY]
}

/** Draws `part` and the shadow that it casts on what is already there. */
export function drawWithShadow(canvas: PixelCanvas, part: PixelCanvas, shadowColor: Color): void {
  part.forEachPixel((x, y) => {
    const below = canvas.getPixel(x, y + 1)
    if (below && !part.getPixel(x, y + 1)) {
      canvas.setPixel(x, y + 1, mixColors(below, shadowColor, 0.3))
    }
  })
  canvas.drawCanvas(part)
}

/** Draws `sprite` centred on a point. */
export function drawCentered(canvas: PixelCanvas, sprite: PixelCanvas, [x, y]: Point): void {
  canvas.drawCanvas(
    sprite,
    Math.round(x) - Math.floor(sprite.width / 2),
    Math.round(y) - Math.floor(sprite.height / 2),
  )
}
