import { getSeededRandom } from '@/domain/random'

interface Point {
  x: number
  y: number
}

/** A sprite is visible from its first keyframe to its last, and moves linearly between them. */
export type Keyframe = readonly [progress: number, x: number, y: number, frameIndex?: number]

export interface Emitter {
  colors: readonly string[]
  count: number
  /** The side of a particle, in art pixels. */
  size?: number
  /** The progress at which the first particle appears and the last one disappears. */
  span: readonly [number, number]
  lifetime?: number
  from: readonly [number, number]
  to: readonly [number, number]
  /** The largest offset from `to` on each axis. */
  spread: readonly [number, number]
  /** The height of the flight above a straight line. */
  arc: number
}

export interface Flight {
  start: number
  end: number
  from: Point
  to: Point
  arc: number
}

const DEFAULT_LIFETIME = 0.2
/** Where a hidden sprite or particle is drawn. */
export const OFF_CANVAS = { x: -1000, y: -1000 }

/** The height at `progress` of a parabola that peaks at `height` between `start` and `end`. */
export function getArcHeight(progress: number, start: number, end: number, height: number): number {
  'worklet'
  const fraction = (progress - start) / (end - start)
  return Math.max(0, 4 * height * fraction * (1 - fraction))
}

export function getSpritePose(
  keyframes: readonly Keyframe[],
  progress: number,
): Point & { frameIndex: number } {
  'worklet'
  const nextIndex = keyframes.findIndex((keyframe) => keyframe[0] >= progress)
  const previous = keyframes[nextIndex - 1]
  const next = keyframes[nextIndex]
  if (!previous || !next || progress >= 1) return { ...OFF_CANVAS, frameIndex: 0 }
  const fraction = (progress - previous[0]) / (next[0] - previous[0])
  const interpolateField = (index: number): number =>
    (previous[index] ?? 0) * (1 - fraction) + (next[index] ?? 0) * fraction
  return { x: interpolateField(1), y: interpolateField(2), frameIndex: interpolateField(3) }
}

/** The whole-pixel position on `flight` at `progress`. */
export function getFlightPosition({ start, end, from, to, arc }: Flight, progress: number): Point {
  'worklet'
  if (progress <= start || progress >= end || progress >= 1) return OFF_CANVAS
  const fraction = (progress - start) / (end - start)
  return {
    x: Math.round(from.x + (to.x - from.x) * fraction),
    y: Math.round(from.y + (to.y - from.y) * fraction - getArcHeight(progress, start, end, arc)),
  }
}

/** One flight for each particle of `emitter`, evenly staggered over its span. */
export function createFlights(emitter: Emitter): Flight[] {
  const { count, span, lifetime = DEFAULT_LIFETIME, from, to, spread, arc } = emitter
  return Array.from({ length: count }, (_, index) => {
    const start = span[0] + ((span[1] - span[0] - lifetime) * index) / count
    const getOffset = (axis: 0 | 1): number => (getSeededRandom(axis, index) * 2 - 1) * spread[axis]
    return {
      start,
      end: start + lifetime,
      from: { x: from[0], y: from[1] },
      to: { x: to[0] + getOffset(0), y: to[1] + getOffset(1) },
      arc,
    }
  })
}
