import type { ReactNode } from 'react'
import { type SharedValue, useDerivedValue } from 'react-native-reanimated'
import type { Rect } from './room-layout'
import { TileLayer } from './TileLayer'

const PERIOD_MS = 3600
const MEAN_OPACITY = 0.7

interface TwinkleLayerProps {
  evenSource: number
  oddSource: number
  bounds: Rect
  time: SharedValue<number>
}

/** Two tiles of lights that brighten and dim in opposite phase. */
export function TwinkleLayer({
  evenSource,
  oddSource,
  bounds,
  time,
}: TwinkleLayerProps): ReactNode {
  const evenOpacity = useDerivedValue(
    () => MEAN_OPACITY + (1 - MEAN_OPACITY) * Math.sin((2 * Math.PI * time.get()) / PERIOD_MS),
  )
  const oddOpacity = useDerivedValue(() => 2 * MEAN_OPACITY - evenOpacity.get())
  return (
    <>
      <TileLayer source={evenSource} bounds={bounds} opacity={evenOpacity} />
      <TileLayer source={oddSource} bounds={bounds} opacity={oddOpacity} />
    </>
  )
}
