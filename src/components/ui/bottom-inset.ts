import { createContext, useContext } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

export const TAB_BAR_HEIGHT = 64
const MIN_BOTTOM_MARGIN = 12
const CONTENT_GAP = 12

/** True for the screens that the tab bar floats over. */
export const HasTabBarContext = createContext(false)

/** The distance from the bottom of the window to the tab bar's lower edge. */
export function useTabBarMargin(): number {
  return Math.max(useSafeAreaInsets().bottom, MIN_BOTTOM_MARGIN)
}

/** The bottom padding that keeps content clear of the home bar and, on a tab, of the tab bar. */
export function useBottomInset(): number {
  const hasTabBar = useContext(HasTabBarContext)
  return useTabBarMargin() + (hasTabBar ? TAB_BAR_HEIGHT : 0) + CONTENT_GAP
}
