import { CARE_EFFECTS } from '../care-effects'
import {
  createFlights,
  getArcHeight,
  getFlightPosition,
  getSpritePose,
  OFF_CANVAS,
} from '../effect-motion'

test('a sprite moves linearly between its keyframes', () => {
  const pose = getSpritePose(
    [
      [0.25, 0, 10, 0],
      [0.75, 20, 30, 2],
    ],
    0.5,
  )

  expect(pose).toEqual({ x: 10, y: 20, frameIndex: 1 })
})

test('a particle is at the top of its arc halfway through its flight', () => {
  const flight = { start: 0, end: 0.5, from: { x: 0, y: 0 }, to: { x: 10, y: 0 }, arc: 4 }

  expect(getFlightPosition(flight, 0.25)).toEqual({ x: 5, y: -4 })
})

test.each(Object.entries(CARE_EFFECTS))(
  'the %s effect leaves nothing on the canvas at its end',
  (_, { sprites, emitters, hop }) => {
    const positions = [
      ...sprites.map(({ keyframes }) => getSpritePose(keyframes, 1)),
      ...emitters.flatMap(createFlights).map((flight) => getFlightPosition(flight, 1)),
    ]

    expect(new Set(positions.map(({ x }) => x))).toEqual(new Set([OFF_CANVAS.x]))
    expect(getArcHeight(1, hop.start, hop.end, hop.height)).toBe(0)
  },
)
