import { useWindowDimensions } from 'react-native'

/** In points, after division by the font scale. */
const MIN_REGULAR_WIDTH = 360
const MIN_REGULAR_HEIGHT = 700

interface WindowClass {
  /** True on a small phone, and on any phone with a large font scale. */
  isNarrow: boolean
  isShort: boolean
}

/** The breakpoints at which a component switches to its compact layout. */
export function useWindowClass(): WindowClass {
  const { width, height, fontScale } = useWindowDimensions()
  return { isNarrow: width / fontScale < MIN_REGULAR_WIDTH, isShort: height < MIN_REGULAR_HEIGHT }
}
