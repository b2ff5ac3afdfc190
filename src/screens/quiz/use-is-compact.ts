import { useWindowDimensions } from 'react-native'

const MIN_REGULAR_HEIGHT = 700

/** True when the four options fit above the tab bar only in the denser layout. */
export function useIsCompact(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT
}
