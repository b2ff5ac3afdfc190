import { SOIL_Y } from '../../../src/graphics/plant/geometry'
import { RAMPS } from '../lib/palette'
import {
  CENTER_X,
  type Foliage,
  getDroopedAngle,
  getDroopedPoint,
  interpolate,
  movePoint,
  type Point,
} from './foliage'
import { drawLeaf, fitLeaf, type Leaf, type LeafStyle } from './leaf'
import { drawStem, traceCurve } from './stem'

/** A blade whose base is at `x`, `y`. */
export type PlacedLeaf = readonly [
  x: number,
  y: number,
  angle: number,
  length: number,
  shade: number,
]

/** A blade that starts at the soil, `offsetX` from the centre. */
export type RosetteLeaf = readonly [
  offsetX: number,
  angle: number,
  length: number,
  bend: number,
  shade: number,
]

/** Draws a stalk from the soil to `tip`. It arches as `droop` rises. */
export function drawStalk({ canvas, droop }: Foliage, tip: Point): void {
  const rootX = interpolate(CENTER_X - 0.5, tip[0], 0.22)
  const controlY = Math.min(interpolate(tip[1], SOIL_Y, 0.25) - droop * 8, SOIL_Y - 5)
  const control: Point = [interpolate(rootX, tip[0], 0.15), controlY]
  drawStem(canvas, traceCurve([[rootX, SOIL_Y], control, tip]), RAMPS.green[3], RAMPS.green[1])
}

/** Draws every stalk, then the blades from back to front. */
export function drawStalkedLeaves(
  foliage: Foliage,
  placedLeaves: readonly PlacedLeaf[],
  style: LeafStyle,
): void {
  const { canvas, droop } = foliage
  const leaves = placedLeaves.map(([x, y, angle, length, shade]) => {
    const side = angle < 0 ? -1 : 1
    const [baseX, baseY] = getDroopedPoint([x, y], droop)
    // A hanging blade needs space below its base, so low ones move outwards, past the rim.
    const spread = side * droop * (y > 30 ? 5 : 2)
    const lift = Math.abs(angle) < 70 ? droop * length * 0.2 : 0
    const leaf: Leaf = {
      base: [Math.round(baseX + spread), Math.round(baseY - lift)],
      angle: getDroopedAngle(angle, droop * 0.92),
      length: length * (1 - 0.12 * droop),
      bend: side * droop * 18,
      shade,
    }
    return fitLeaf(leaf, style)
  })
  for (const leaf of leaves) drawStalk(foliage, movePoint(leaf.base, leaf.angle, leaf.length * 0.2))
  for (const leaf of leaves) drawLeaf(canvas, leaf, style)
}

/** Returns the drooped blades of a rosette, each shortened until it fits the frame. */
export function createRosette(
  rosetteLeaves: readonly RosetteLeaf[],
  droop: number,
  style: LeafStyle,
): Leaf[] {
  return rosetteLeaves.map(([offsetX, angle, length, bend, shade]) => {
    const side = angle < 0 ? -1 : 1
    const droopedAngle = angle + side * droop * (Math.abs(angle) < 45 ? 16 : 4)
    const tipAngle = interpolate(angle + bend, side * 205, droop * 0.85)
    const base: Point = [CENTER_X + offsetX, SOIL_Y]
    const leaf: Leaf = { base, angle: droopedAngle, length, bend: tipAngle - droopedAngle, shade }
    while (fitLeaf(leaf, style).base.some((value, axis) => value !== base[axis])) leaf.length -= 1
    return leaf
  })
}
