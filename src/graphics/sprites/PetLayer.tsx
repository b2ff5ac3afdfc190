import { Group } from '@shopify/react-native-skia'
import type { ReactElement } from 'react'
import { type SharedValue, useDerivedValue } from 'react-native-reanimated'
import type { PetId } from '@/content/items'
import { type FloorSpan, getPettedState, PET_WIDTH } from './pet-schedule'
import { SpriteLayer } from './SpriteLayer'

type PetLayerProps = {
  petId: PetId
  span: FloorSpan
  time: SharedValue<number>
  isSad?: boolean
  /** The value of `time` at the latest tap on the pet, or `-Infinity` before the first. */
  pettedAtMs?: SharedValue<number>
}

export function PetLayer({
  petId,
  span,
  time,
  isSad = false,
  pettedAtMs,
}: PetLayerProps): ReactElement {
  const state = useDerivedValue(() =>
    getPettedState(time.value, span, isSad, pettedAtMs?.value ?? -Infinity),
  )
  const frameIndex = useDerivedValue(() => state.value.frameIndex)
  const transform = useDerivedValue(() => {
    const { x, y, isFacingLeft } = state.value
    return [
      { translateX: isFacingLeft ? x + PET_WIDTH : x },
      { translateY: y },
      { scaleX: isFacingLeft ? -1 : 1 },
    ]
  })

  return (
    <Group transform={transform}>
      <SpriteLayer name={petId} x={0} y={0} frameIndex={frameIndex} />
    </Group>
  )
}
