import type { ReactNode } from 'react'
import { Image } from 'react-native'
import type { WallpaperId } from '@/content/items'
import { SWATCH_IMAGES } from './room-images'

interface WallpaperSwatchProps {
  wallpaperId: WallpaperId
  /** Width and height in points. The bitmap is sharp up to 96. */
  size: number
}

/** A rounded sample of a wallpaper for lists. It is decorative: the row supplies the label. */
export function WallpaperSwatch({ wallpaperId, size }: WallpaperSwatchProps): ReactNode {
  return (
    <Image
      source={SWATCH_IMAGES[wallpaperId]}
      style={{ width: size, height: size, borderRadius: size / 5 }}
      aria-hidden
    />
  )
}
