import { useWindowDimensions } from 'react-native'

/** The number of plant cards in one row of a grid. */
export function useColumnCount(): number {
  const { width } = useWindowDimensions()
  if (width >= 680) return 4
  return width >= 520 ? 3 : 2
}
