import type { ReactElement } from 'react'
import { type SharedValue, useDerivedValue } from 'react-native-reanimated'
import type { VisitorId } from '@/content/visitors'
import { type FrameSequence, getFrameIndex } from './frame-sequence'
import { SpriteLayer } from './SpriteLayer'

const HOVER_AMPLITUDE = 3
const HOVER_PERIOD_MS = 2800

const SEQUENCES: Record<VisitorId, FrameSequence> = {
  'luna-moth': { frameIndices: [0, 0, 0, 1, 2, 1], frameDurationMs: 120 },
  hedgehog: { frameIndices: [0, 0, 1, 0, 1, 0, 1, 0, 0, 0, 0, 2, 0, 0], frameDurationMs: 190 },
  owl: { frameIndices: [0, 0, 0, 0, 0, 2, 0, 0, 0, 1, 1, 1, 1, 0], frameDurationMs: 280 },
}

type VisitorLayerProps = { visitorId: VisitorId; x: number; y: number; time: SharedValue<number> }

export function VisitorLayer({ visitorId, x, y, time }: VisitorLayerProps): ReactElement {
  const sequence = SEQUENCES[visitorId]
  const amplitude = visitorId === 'luna-moth' ? HOVER_AMPLITUDE : 0
  const frameIndex = useDerivedValue(() => getFrameIndex(sequence, time.value))
  const hoverY = useDerivedValue(
    () => y + amplitude * Math.sin((2 * Math.PI * time.value) / HOVER_PERIOD_MS),
  )
  return <SpriteLayer name={visitorId} x={x} y={hoverY} frameIndex={frameIndex} />
}
