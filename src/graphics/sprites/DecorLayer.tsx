import type { ReactElement } from 'react'
import { type SharedValue, useDerivedValue } from 'react-native-reanimated'
import type { DecorId } from '@/content/items'
import { type FrameSequence, getFrameIndex } from './frame-sequence'
import { SpriteLayer } from './SpriteLayer'

const CANDLE_FLICKER: FrameSequence = {
  frameIndices: [0, 1, 0, 2, 0, 0, 1, 2],
  frameDurationMs: 170,
}

type DecorLayerProps = { decorId: DecorId; x: number; y: number; time: SharedValue<number> }

export function DecorLayer({ decorId, x, y, time }: DecorLayerProps): ReactElement {
  const frameIndex = useDerivedValue(() =>
    decorId === 'candle' ? getFrameIndex(CANDLE_FLICKER, time.value) : 0,
  )
  return <SpriteLayer name={decorId} x={x} y={y} frameIndex={frameIndex} />
}
