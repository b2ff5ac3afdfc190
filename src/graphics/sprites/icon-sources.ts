import type { ICON_IMAGES } from './icon-images'

export type PixelIconName = keyof typeof ICON_IMAGES
