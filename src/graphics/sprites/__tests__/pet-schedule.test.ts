import {
  getPetState,
  getPettedState,
  PET_HEIGHT,
  PET_REACTION_MS,
  PET_WIDTH,
} from '../pet-schedule'
import { SPRITE_SHEETS } from '../sprite-sheets'

const SPAN = { left: 56, right: 176, floorY: 303 }
const SAMPLE_TIMES_MS = Array.from({ length: 2400 }, (_, index) => index * 50)
const WALKING_TIME_MS = 4500

const states = SAMPLE_TIMES_MS.map((timeMs) => getPetState(timeMs, SPAN, false))

function getDeltas(values: number[]): number[] {
  return values.slice(1).map((value, index) => value - (values[index] ?? value))
}

describe('getPetState', () => {
  it('covers the span without leaving it', () => {
    const positions = states.map((state) => state.x)
    expect(Math.min(...positions)).toBe(SPAN.left)
    expect(Math.max(...positions)).toBe(SPAN.right - PET_WIDTH)
  })

  it('keeps the bottom of the frame on floorY', () => {
    expect(new Set(states.map((state) => state.y))).toEqual(new Set([SPAN.floorY - PET_HEIGHT]))
  })

  it('reaches the walk, sit and sleep poses', () => {
    expect(new Set(states.map((state) => state.pose))).toEqual(new Set(['walk', 'sit', 'sleep']))
  })

  it('moves at most one pixel per sample, across cycle boundaries too', () => {
    expect(Math.max(...getDeltas(states.map((state) => state.x)).map(Math.abs))).toBe(1)
  })

  it('faces left only when x decreases', () => {
    const deltas = getDeltas(states.map((state) => state.x))
    const leftFacingDeltas = deltas.filter((_, index) => states[index]?.isFacingLeft)
    expect(new Set(leftFacingDeltas)).toEqual(new Set([0, -1]))
  })

  it('sits at time 0, the frame shown under reduced motion', () => {
    expect(getPetState(0, SPAN, false).pose).toBe('sit')
  })

  it('keeps a sad pet at the centre of the span', () => {
    for (const timeMs of [0, WALKING_TIME_MS, 30000]) {
      expect(getPetState(timeMs, SPAN, true)).toMatchObject({ pose: 'sad', x: 96 })
    }
  })

  it('stays at the left edge of a span narrower than the frame', () => {
    const narrowSpan = { ...SPAN, right: SPAN.left + 10 }
    const positions = SAMPLE_TIMES_MS.map((timeMs) => getPetState(timeMs, narrowSpan, false).x)
    expect(new Set(positions)).toEqual(new Set([SPAN.left]))
  })
})

describe('getPettedState', () => {
  it('equals the schedule before the first tap', () => {
    expect(SAMPLE_TIMES_MS.map((timeMs) => getPettedState(timeMs, SPAN, false, -Infinity))).toEqual(
      states,
    )
  })

  it('stops a walking pet in the happy pose', () => {
    const stateAtTap = getPetState(WALKING_TIME_MS, SPAN, false)
    expect(stateAtTap.pose).toBe('walk')
    expect(
      getPettedState(WALKING_TIME_MS + PET_REACTION_MS - 1, SPAN, false, WALKING_TIME_MS),
    ).toMatchObject({ pose: 'happy', x: stateAtTap.x })
  })

  it('resumes the schedule without a position discontinuity', () => {
    const positions = SAMPLE_TIMES_MS.map(
      (timeMs) => getPettedState(timeMs, SPAN, false, WALKING_TIME_MS).x,
    )
    expect(Math.max(...getDeltas(positions).map(Math.abs))).toBeLessThanOrEqual(2)
    expect(positions.at(-1)).toBe(states.at(-1)?.x)
  })

  it('does not start a reaction while time is constant', () => {
    expect(getPettedState(0, SPAN, true, 0).pose).toBe('sad')
  })

  it.each(['cat', 'dog'] as const)('uses exactly the frames of the %s sheet', (petId) => {
    const frameIndices = [false, true].flatMap((isSad) =>
      SAMPLE_TIMES_MS.map((timeMs) => getPettedState(timeMs, SPAN, isSad, 0).frameIndex),
    )
    const { frameCount } = SPRITE_SHEETS[petId]
    expect(new Set(frameIndices)).toEqual(new Set(Array(frameCount).keys()))
  })
})
