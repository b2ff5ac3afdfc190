import { SpaceGrotesk_400Regular } from '@expo-google-fonts/space-grotesk/400Regular'
import { SpaceGrotesk_500Medium } from '@expo-google-fonts/space-grotesk/500Medium'
import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold'
import type { TextStyle } from 'react-native'
import type { Language } from '@/content/languages'

export type FontWeight = 'regular' | 'medium' | 'bold'
export type Fonts = Readonly<Record<FontWeight, TextStyle>>

export const FONT_FILES = { SpaceGrotesk_400Regular, SpaceGrotesk_500Medium, SpaceGrotesk_700Bold }

const BRAND_FONTS: Fonts = {
  regular: { fontFamily: 'SpaceGrotesk_400Regular' },
  medium: { fontFamily: 'SpaceGrotesk_500Medium' },
  bold: { fontFamily: 'SpaceGrotesk_700Bold' },
}

const SYSTEM_FONTS: Fonts = {
  regular: { fontWeight: '400' },
  medium: { fontWeight: '500' },
  bold: { fontWeight: '700' },
}

/** Space Grotesk has no Cyrillic, kana, Hangul or Han glyphs. */
const SYSTEM_FONT_LANGUAGES: readonly Language[] = ['ru', 'ja', 'ko', 'zh']

export function getFonts(language: Language): Fonts {
  return SYSTEM_FONT_LANGUAGES.includes(language) ? SYSTEM_FONTS : BRAND_FONTS
}
