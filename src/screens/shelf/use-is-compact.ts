import { useWindowDimensions } from 'react-native'

const MIN_REGULAR_HEIGHT = 660

/** True on a short screen or with large text, where the cards above the grid would fill the view. */
export function useIsCompact(): boolean {
  const { height, fontScale } = useWindowDimensions()
  return height / fontScale < MIN_REGULAR_HEIGHT
}
