import { Group, Rect } from '@shopify/react-native-skia'
import type { ReactElement } from 'react'
import { type SharedValue, useDerivedValue } from 'react-native-reanimated'
import { getSeededRandom } from '@/domain/random'
import { ROOM_HEIGHT, ROOM_WIDTH } from '../room/room-layout'

const FIREFLY_COUNT = 16
const DRIFT_RADIUS = 16
const TOP_MARGIN = 36
const HALO_COLOR = '#E4F77A'
const CORE_COLOR = '#FFFDD0'

/** The golden-ratio step spreads the fireflies evenly across the room. */
const FIREFLIES = Array.from({ length: FIREFLY_COUNT }, (_, index) => ({
  x: DRIFT_RADIUS + ((index * 0.618) % 1) * (ROOM_WIDTH - 2 * DRIFT_RADIUS),
  y: TOP_MARGIN + (index / FIREFLY_COUNT) * (ROOM_HEIGHT - TOP_MARGIN - DRIFT_RADIUS),
  phase: 2 * Math.PI * getSeededRandom(1, index),
  radiansPerMs: (0.3 + 0.3 * getSeededRandom(2, index)) / 1000,
}))

type FireflyProps = (typeof FIREFLIES)[number] & { time: SharedValue<number> }

function Firefly({ x, y, phase, radiansPerMs, time }: FireflyProps): ReactElement {
  const transform = useDerivedValue(() => {
    const angle = phase + time.value * radiansPerMs
    return [
      { translateX: x + DRIFT_RADIUS * Math.sin(angle) },
      { translateY: y + (DRIFT_RADIUS / 2) * Math.cos(1.7 * angle) },
    ]
  })
  const opacity = useDerivedValue(
    () => 0.65 + 0.35 * Math.sin(3 * phase + 4 * time.value * radiansPerMs),
  )
  return (
    <Group transform={transform} opacity={opacity}>
      <Rect x={-3} y={-2} width={8} height={6} color={HALO_COLOR} opacity={0.1} />
      <Rect x={-2} y={-3} width={6} height={8} color={HALO_COLOR} opacity={0.1} />
      <Rect x={-1} y={0} width={4} height={2} color={HALO_COLOR} opacity={0.55} />
      <Rect x={0} y={-1} width={2} height={4} color={HALO_COLOR} opacity={0.55} />
      <Rect x={0} y={0} width={2} height={2} color={CORE_COLOR} />
    </Group>
  )
}

/** Skia nodes in art pixels of the room. */
export function FireflyLayer({ time }: { time: SharedValue<number> }): ReactElement {
  return (
    <>
      {FIREFLIES.map((firefly) => (
        <Firefly key={firefly.y} {...firefly} time={time} />
      ))}
    </>
  )
}
