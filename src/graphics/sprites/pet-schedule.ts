import { type FrameSequence, getFrameIndex } from './frame-sequence'

export const PET_WIDTH = 40
export const PET_HEIGHT = 32
export const PET_REACTION_MS = 1400

const WALK_MS_PER_PIXEL = 70
const START_POSITION = 0.6

/** In art pixels. The pet's frame stays between `left` and `right`, its bottom on `floorY`. */
export type FloorSpan = { left: number; right: number; floorY: number }

type PetPose = 'walk' | 'sit' | 'sleep' | 'happy' | 'sad'

/** `x` and `y` are the top left of the frame. */
type PetState = { x: number; y: number; pose: PetPose; frameIndex: number; isFacingLeft: boolean }

/** The indices follow `drawPetFrames` in scripts/art/sprites/pets.ts. */
const POSE_FRAMES: Record<PetPose, FrameSequence> = {
  walk: { frameIndices: [0, 1, 2, 3], frameDurationMs: 150 },
  sit: { frameIndices: [4, 4, 4, 5, 4, 6, 4, 5, 4, 4, 4, 4, 7, 4, 4, 4], frameDurationMs: 200 },
  sleep: { frameIndices: [8, 9], frameDurationMs: 1000 },
  happy: { frameIndices: [10, 11], frameDurationMs: 200 },
  sad: { frameIndices: [12, 12, 13], frameDurationMs: 900 },
}

/** The pet rests at `position` (0 to 1 along the span), then walks to `nextPosition`. */
const SCHEDULE: { pose: PetPose; restMs: number; position: number; nextPosition: number }[] = [
  { pose: 'sit', restMs: 4000, position: START_POSITION, nextPosition: 0 },
  { pose: 'sit', restMs: 6000, position: 0, nextPosition: 1 },
  { pose: 'sit', restMs: 5000, position: 1, nextPosition: 0.4 },
  { pose: 'sit', restMs: 2000, position: 0.4, nextPosition: 0.4 },
  { pose: 'sleep', restMs: 14000, position: 0.4, nextPosition: 0.4 },
  { pose: 'sit', restMs: 2500, position: 0.4, nextPosition: START_POSITION },
]

/** A pure function of `timeMs`, so rendering and hit testing agree. At 0 the pet sits. */
export function getPetState(timeMs: number, span: FloorSpan, isSad: boolean): PetState {
  'worklet'
  const travelWidth = Math.max(0, span.right - span.left - PET_WIDTH)
  const createState = (pose: PetPose, position: number, isFacingLeft: boolean): PetState => ({
    x: span.left + Math.round(position * travelWidth),
    y: span.floorY - PET_HEIGHT,
    pose,
    frameIndex: getFrameIndex(POSE_FRAMES[pose], timeMs),
    isFacingLeft,
  })
  if (isSad) return createState('sad', 0.5, false)

  const spanWalkMs = travelWidth * WALK_MS_PER_PIXEL
  const cycleMs = SCHEDULE.reduce(
    (sum, step) => sum + step.restMs + Math.abs(step.nextPosition - step.position) * spanWalkMs,
    0,
  )
  let elapsedMs = timeMs % cycleMs
  for (const { pose, restMs, position, nextPosition } of SCHEDULE) {
    if (elapsedMs < restMs) return createState(pose, position, false)
    elapsedMs -= restMs
    const distance = nextPosition - position
    const walkMs = Math.abs(distance) * spanWalkMs
    if (elapsedMs < walkMs)
      return createState('walk', position + (distance * elapsedMs) / walkMs, distance < 0)
    elapsedMs -= walkMs
  }
  // Floating-point rounding can leave a remainder at the end of the cycle.
  return createState('sit', START_POSITION, false)
}

/**
 * As `getPetState`, but the pet stops for `PET_REACTION_MS` after `pettedAtMs`. Its schedule then
 * runs at double speed for the same duration, so that its position is continuous.
 */
export function getPettedState(
  timeMs: number,
  span: FloorSpan,
  isSad: boolean,
  pettedAtMs: number,
): PetState {
  'worklet'
  const elapsedMs = timeMs - pettedAtMs
  const delayMs = Math.max(0, PET_REACTION_MS - Math.abs(elapsedMs - PET_REACTION_MS))
  const state = getPetState(timeMs - delayMs, span, isSad)
  // Under reduced motion `timeMs` is constant, and a reaction at elapsedMs 0 would never end.
  if (elapsedMs <= 0 || elapsedMs >= PET_REACTION_MS) return state
  return {
    ...state,
    pose: 'happy',
    frameIndex: getFrameIndex(POSE_FRAMES.happy, elapsedMs),
    isFacingLeft: false,
  }
}
