import { useWindowDimensions } from 'react-native'

/** The number of plant cards in one row of a grid. Large text gives fewer, wider cards. */
export function useColumnCount(): number {
  const { width, fontScale } = useWindowDimensions()
  const scaledWidth = width / Math.max(1, fontScale)
  if (scaledWidth >= 680) return 4
  if (scaledWidth >= 520) return 3
  return scaledWidth >= 270 ? 2 : 1
}
