import { Points } from '@shopify/react-native-skia'
import type { ReactElement } from 'react'
import { type SharedValue, useDerivedValue } from 'react-native-reanimated'
import { getSeededRandom } from '@/domain/random'

const PARTICLE_COUNT = 9
const PARTICLE_SIZE = 2
const SWAY_PIXELS = 3

interface ConfettiLayerProps {
  color: string
  seed: number
  /** The area to fill, in art pixels. */
  width: number
  height: number
  time: SharedValue<number>
}

/** Particles of one colour that fall and wrap around. At time 0 they are spread over the area. */
export function ConfettiLayer({
  color,
  seed,
  width,
  height,
  time,
}: ConfettiLayerProps): ReactElement {
  const particles = Array.from({ length: PARTICLE_COUNT }, (_, index) => ({
    x: getSeededRandom(seed, index * 3) * width,
    y: getSeededRandom(seed, index * 3 + 1) * height,
    pixelsPerMs: 0.014 + getSeededRandom(seed, index * 3 + 2) * 0.016,
  }))
  const points = useDerivedValue(() =>
    particles.map(({ x, y, pixelsPerMs }) => ({
      x: Math.round(x + Math.sin(time.value / 320 + y) * SWAY_PIXELS),
      y: Math.round((y + time.value * pixelsPerMs) % height),
    })),
  )
  return (
    <Points
      points={points}
      mode="points"
      style="stroke"
      strokeCap="square"
      strokeWidth={PARTICLE_SIZE}
      color={color}
      antiAlias={false}
    />
  )
}
