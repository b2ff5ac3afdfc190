import type { OverlayKind } from './sheet-layout'

const TICK_MS = 125
const SWAY_PERIOD_TICKS = 36
const BLINK_PERIOD_TICKS = 37

/** Horizontal slices of the foliage. The slice at the soil is fixed; trailing vines swing. */
export const SWAY_BANDS = [
  { y: 0, height: 15, amplitude: 1.4, lagTicks: 3 },
  { y: 15, height: 12, amplitude: 0.9, lagTicks: 1 },
  { y: 27, height: 8, amplitude: 0.6, lagTicks: 0 },
  { y: 35, height: 18, amplitude: 0, lagTicks: 0 },
  { y: 53, height: 6, amplitude: 0.6, lagTicks: 6 },
  { y: 59, height: 5, amplitude: 0, lagTicks: 0 },
] as const

/** Returns the animation step. A `timeMs` of 0, as under reduced motion, is the rest pose. */
export function getTick(timeMs: number, phaseTicks: number): number {
  'worklet'
  return timeMs === 0 ? 0 : Math.floor(timeMs / TICK_MS) + phaseTicks
}

/** Returns the whole-pixel horizontal offset of the foliage at row `y`. */
export function getSwayOffset(tick: number, y: number): number {
  'worklet'
  const band = SWAY_BANDS.find((candidate) => y < candidate.y + candidate.height)
  if (!band || tick === 0) return 0
  const angle = ((tick - band.lagTicks) / SWAY_PERIOD_TICKS) * 2 * Math.PI
  return Math.round(Math.sin(angle) * band.amplitude)
}

export function isBlinkTick(tick: number): boolean {
  'worklet'
  return tick % BLINK_PERIOD_TICKS === BLINK_PERIOD_TICKS - 1
}

/** Returns the whole-pixel offset and the sheet frame of the overlay at `index`. */
export function getOverlayMotion(
  kind: OverlayKind,
  tick: number,
  index: number,
): { x: number; y: number; frameIndex: 0 | 1 } {
  'worklet'
  const step = tick + index * 11
  const getWave = (periodTicks: number, amplitude: number): number =>
    Math.round(Math.sin((step / periodTicks) * 2 * Math.PI) * amplitude)
  const getFrameIndex = (frameTicks: number): 0 | 1 => (Math.floor(step / frameTicks) % 2 ? 1 : 0)
  switch (kind) {
    case 'fungusGnat':
      return { x: getWave(22, 4), y: getWave(11, 2) - 2, frameIndex: getFrameIndex(1) }
    case 'spiderMite':
      return { x: 0, y: getWave(28, 1.4), frameIndex: getFrameIndex(2) }
    case 'mealybug':
      return { x: getWave(48, 1.4), y: 0, frameIndex: getFrameIndex(4) }
    case 'dust':
      return { x: 0, y: 0, frameIndex: getFrameIndex(9) }
  }
}
