import { StatusBar } from 'expo-status-bar'
import { setBackgroundColorAsync } from 'expo-system-ui'
import { type ReactElement, type ReactNode, useEffect } from 'react'
import type { Language } from '@/content/languages'
import { I18nProvider } from '@/i18n/I18nProvider'
import { ThemeProvider, useTheme } from '@/theme/theme-context'

function SystemChrome(): ReactElement {
  const { colors, isDark } = useTheme()
  useEffect(() => {
    setBackgroundColorAsync(colors.background)
  }, [colors.background])
  return <StatusBar style={isDark ? 'light' : 'dark'} />
}

interface AppearanceProviderProps {
  language: Language
  backgroundColor: string
  children: ReactNode
}

/** Applies a language and a background to `children`, the status bar and the window. */
export function AppearanceProvider({
  language,
  backgroundColor,
  children,
}: AppearanceProviderProps): ReactElement {
  return (
    <I18nProvider language={language}>
      <ThemeProvider language={language} backgroundColor={backgroundColor}>
        <SystemChrome />
        {children}
      </ThemeProvider>
    </I18nProvider>
  )
}
