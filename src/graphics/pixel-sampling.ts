import { FilterMode, MipmapMode } from '@shopify/react-native-skia'

/** The `sampling` prop for pixel art. Skia's default is linear, which blurs it. */
export const NEAREST_SAMPLING = { filter: FilterMode.Nearest, mipmap: MipmapMode.None }
