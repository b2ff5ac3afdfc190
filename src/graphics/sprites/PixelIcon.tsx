import type { ReactElement } from 'react'
import { Image } from 'react-native'
import { ICON_IMAGES } from './icon-images'
import type { PixelIconName } from './icon-sources'

type PixelIconProps = {
  name: PixelIconName
  /** Width and height in points. */
  size: number
  /** Draws a silhouette in this colour. */
  tintColor?: string
  /** Without a label the icon is hidden from screen readers. */
  accessibilityLabel?: string
}

export function PixelIcon({
  name,
  size,
  tintColor,
  accessibilityLabel,
}: PixelIconProps): ReactElement {
  return (
    <Image
      source={ICON_IMAGES[name]}
      style={{ width: size, height: size }}
      tintColor={tintColor}
      fadeDuration={0}
      accessible={accessibilityLabel !== undefined}
      accessibilityRole="image"
      accessibilityLabel={accessibilityLabel}
      aria-hidden={accessibilityLabel === undefined}
    />
  )
}
