import { DefaultTheme, ThemeProvider as NavigationThemeProvider, Stack } from 'expo-router'
import { type ReactElement, useMemo } from 'react'
import { useTheme } from '@/theme/theme-context'
import { RouteErrorScreen } from './RouteErrorScreen'

export function RootStack(): ReactElement {
  const { colors, isDark } = useTheme()
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background, card: colors.background },
    }),
    [colors, isDark],
  )
  return (
    <NavigationThemeProvider value={navigationTheme}>
      <Stack
        screenOptions={{ headerShown: false }}
        unstable_screenErrorBoundary={RouteErrorScreen}
      />
    </NavigationThemeProvider>
  )
}
