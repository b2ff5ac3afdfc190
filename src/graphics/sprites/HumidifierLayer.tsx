import type { ReactElement } from 'react'
import { type SharedValue, useDerivedValue } from 'react-native-reanimated'
import { SpriteLayer } from './SpriteLayer'

const FRAME_DURATION_MS = 160

type HumidifierLayerProps = { x: number; y: number; time: SharedValue<number> }

/** The frame is 24x40: the body fills the bottom 20 rows and the mist rises above it. */
export function HumidifierLayer({ x, y, time }: HumidifierLayerProps): ReactElement {
  const frameIndex = useDerivedValue(() => Math.floor(time.value / FRAME_DURATION_MS))
  return <SpriteLayer name="humidifier" x={x} y={y} frameIndex={frameIndex} />
}
