import { Group, Image, useImage } from '@shopify/react-native-skia'
import type { ReactElement } from 'react'
import { type DerivedValue, useDerivedValue } from 'react-native-reanimated'
import { NEAREST_SAMPLING } from '../pixel-sampling'
import { SPRITE_SHEETS, type SpriteName } from './sprite-sheets'

type AnimatedNumber = number | DerivedValue<number>

type SpriteLayerProps = {
  name: SpriteName
  x: AnimatedNumber
  y: AnimatedNumber
  frameIndex?: AnimatedNumber
  opacity?: AnimatedNumber
}

function readNumber(input: AnimatedNumber): number {
  'worklet'
  return typeof input === 'number' ? input : input.value
}

/** Draws one frame of a sheet with its top left at `x`, `y`, rounded to whole art pixels. */
export function SpriteLayer({
  name,
  x,
  y,
  frameIndex = 0,
  opacity = 1,
}: SpriteLayerProps): ReactElement {
  const { source, width, height, frameCount } = SPRITE_SHEETS[name]
  const image = useImage(source)
  const transform = useDerivedValue(() => [
    { translateX: Math.round(readNumber(x)) },
    { translateY: Math.round(readNumber(y)) },
  ])
  const sheetX = useDerivedValue(() => -(Math.floor(readNumber(frameIndex)) % frameCount) * width)

  return (
    <Group transform={transform} clip={{ x: 0, y: 0, width, height }} opacity={opacity}>
      <Image
        image={image}
        x={sheetX}
        y={0}
        width={width * frameCount}
        height={height}
        sampling={NEAREST_SAMPLING}
      />
    </Group>
  )
}
