import { PixelRatio } from 'react-native'

interface Size {
  width: number
  height: number
}

/**
 * Returns the points per art pixel at which `artSize` (art pixels) fits in `boxSize` (points).
 * The result is the largest whole number of device pixels that fits, and at least one.
 */
export function getPixelScale(artSize: Size, boxSize: Size, pixelRatio = PixelRatio.get()): number {
  const fittingScale = Math.min(boxSize.width / artSize.width, boxSize.height / artSize.height)
  return Math.max(1, Math.floor(fittingScale * pixelRatio)) / pixelRatio
}
