import { vars } from 'nativewind'
import { createContext, type ReactElement, type ReactNode, useContext, useMemo } from 'react'
import { View, type ViewStyle } from 'react-native'
import type { Language } from '@/content/languages'
import { COLOR_NAMES } from './color-names'
import { type Fonts, getFonts } from './fonts'
import { createPalette, type Palette } from './palette'
import { DEFAULT_BACKGROUND_COLOR } from './swatches'

interface Theme extends Palette {
  fonts: Fonts
  shadows: Readonly<Record<'card' | 'floating', ViewStyle>>
}

function createTheme(backgroundColor: string, language: Language): Theme {
  const palette = createPalette(backgroundColor)
  return {
    ...palette,
    fonts: getFonts(language),
    shadows: {
      card: { boxShadow: '0px 4px 16px rgba(27, 35, 24, 0.06)' },
      floating: { boxShadow: `0px 8px 24px rgba(0, 0, 0, ${palette.isDark ? 0.45 : 0.14})` },
    },
  }
}

const ThemeContext = createContext(createTheme(DEFAULT_BACKGROUND_COLOR, 'en'))

export function useTheme(): Theme {
  return useContext(ThemeContext)
}

/** Fills its parent and defines the variables behind Tailwind's colour classes. */
export function ThemeScope({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme()
  const variables = useMemo(
    () => vars(Object.fromEntries(COLOR_NAMES.map((name) => [`--color-${name}`, colors[name]]))),
    [colors],
  )
  return (
    <View className="flex-1" style={variables}>
      {children}
    </View>
  )
}

interface ThemeProviderProps {
  backgroundColor: string
  language: Language
  children: ReactNode
}

export function ThemeProvider({
  backgroundColor,
  language,
  children,
}: ThemeProviderProps): ReactElement {
  const theme = useMemo(() => createTheme(backgroundColor, language), [backgroundColor, language])
  return (
    <ThemeContext value={theme}>
      <ThemeScope>{children}</ThemeScope>
    </ThemeContext>
  )
}
