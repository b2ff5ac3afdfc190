import { ImageShader, Rect, type Transforms3d, useImage } from '@shopify/react-native-skia'
import type { ReactNode } from 'react'
import type { SharedValue } from 'react-native-reanimated'
import { NEAREST_SAMPLING } from '../pixel-sampling'
import type { Rect as Bounds } from './room-layout'

interface TileLayerProps {
  source: number
  bounds: Bounds
  /** Moves the pattern inside `bounds`. */
  transform?: Transforms3d | SharedValue<Transforms3d>
  opacity?: number | SharedValue<number>
}

/** Fills `bounds` with a repeating bitmap whose first tile starts at the origin. */
export function TileLayer({ source, bounds, transform, opacity = 1 }: TileLayerProps): ReactNode {
  const image = useImage(source)
  if (!image) return null
  return (
    <Rect {...bounds} opacity={opacity} antiAlias={false}>
      <ImageShader
        image={image}
        tx="repeat"
        ty="repeat"
        transform={transform}
        sampling={NEAREST_SAMPLING}
      />
    </Rect>
  )
}
