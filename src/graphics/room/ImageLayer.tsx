import { Image, useImage } from '@shopify/react-native-skia'
import type { ReactNode } from 'react'
import type { SharedValue } from 'react-native-reanimated'
import { NEAREST_SAMPLING } from '../pixel-sampling'

interface ImageLayerProps {
  source: number
  x?: number
  y?: number
  opacity?: number | SharedValue<number>
}

/** Draws a whole bitmap at one art pixel per image pixel. */
export function ImageLayer({ source, x = 0, y = 0, opacity = 1 }: ImageLayerProps): ReactNode {
  const image = useImage(source)
  if (!image) return null
  return (
    <Image
      image={image}
      x={x}
      y={y}
      width={image.width()}
      height={image.height()}
      opacity={opacity}
      sampling={NEAREST_SAMPLING}
    />
  )
}
