import { Circle, Group } from '@shopify/react-native-skia'
import { type ReactElement, type ReactNode, useEffect } from 'react'
import {
  Easing,
  type SharedValue,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'
import type { Rect } from '../room/room-layout'
import { SpriteLayer } from '../sprites/SpriteLayer'

const ARRIVAL_MS = 1200
const ARRIVAL_DISTANCE = 14
const GLOW_COLOR = '#FFF3B8'
const GLOW_RADIUS_RATIOS = [0.62, 0.8, 1]
const SPARKLE_FRAME_MS = 260

interface GlowingArrivalProps {
  /** The frame of `children`, in art pixels. */
  frame: Rect
  time: SharedValue<number>
  children: ReactNode
}

/** Fades `children` in on mount, inside a pulsing glow. */
export function GlowingArrival({ frame, time, children }: GlowingArrivalProps): ReactElement {
  const progress = useSharedValue(0)
  useEffect(() => {
    progress.set(withTiming(1, { duration: ARRIVAL_MS, easing: Easing.out(Easing.cubic) }))
  }, [progress])
  const transform = useDerivedValue(() => [
    { translateY: Math.round((progress.value - 1) * ARRIVAL_DISTANCE) },
  ])
  const glowOpacity = useDerivedValue(() => 0.12 + 0.03 * Math.sin(time.value / 600))
  const sparkleFrameIndex = useDerivedValue(() => 1 + time.value / SPARKLE_FRAME_MS)
  const { x, y, width, height } = frame

  return (
    <Group opacity={progress} transform={transform}>
      <Group opacity={glowOpacity}>
        {GLOW_RADIUS_RATIOS.map((ratio) => (
          <Circle
            key={ratio}
            cx={x + width / 2}
            cy={y + height / 2}
            r={ratio * width}
            color={GLOW_COLOR}
          />
        ))}
      </Group>
      {children}
      <SpriteLayer name="sparkle" x={x + width - 2} y={y - 5} frameIndex={sparkleFrameIndex} />
    </Group>
  )
}
