import { BLACK, ensureContrast, getContrastRatio, mixColors, WHITE } from './color-math'
import { ACCENTS, type Accent, type ColorName } from './color-names'

type Colors = Readonly<Record<ColorName, string>>

export interface Palette {
  isDark: boolean
  colors: Colors
}

/** `onLight` and `onDark` are the strong colours; `tint` is for light backgrounds. */
const ACCENT_COLORS: Record<Accent, { onLight: string; onDark: string; tint: string }> = {
  primary: { onLight: '#4A7529', onDark: '#A9D67C', tint: '#E6F2D9' },
  danger: { onLight: '#B93A2B', onDark: '#FFA294', tint: '#FDE7E2' },
  warning: { onLight: '#96560A', onDark: '#F9BE6B', tint: '#FDEDD3' },
  gold: { onLight: '#82620A', onDark: '#F7D15C', tint: '#FCF3D4' },
  water: { onLight: '#2563B8', onDark: '#92C1F7', tint: '#DFECFC' },
  mist: { onLight: '#0F716B', onDark: '#7AD9CD', tint: '#D7F3EE' },
  feed: { onLight: '#A3510B', onDark: '#F7B57D', tint: '#FDE9D3' },
  wipe: { onLight: '#7150B0', onDark: '#C9B3F7', tint: '#EEE7FA' },
  light: { onLight: '#806500', onDark: '#F2D968', tint: '#FBF2C6' },
  health: { onLight: '#B8354F', onDark: '#FBA0B2', tint: '#FDE6EA' },
  pest: { onLight: '#96402A', onDark: '#F0AB94', tint: '#F8E6DD' },
}

type NeutralColorName = 'card' | 'inset' | 'outline' | 'foreground' | 'muted' | 'onAccent'

function getNeutralColors(background: string, isDark: boolean): Pick<Colors, NeutralColorName> {
  return isDark
    ? {
        card: mixColors(background, WHITE, 0.08),
        inset: mixColors(background, WHITE, 0.13),
        outline: mixColors(background, WHITE, 0.22),
        foreground: '#F3F6EE',
        muted: mixColors(background, WHITE, 0.7),
        onAccent: '#14200F',
      }
    : {
        card: WHITE,
        inset: mixColors(background, '#5B6B4E', 0.05),
        outline: mixColors(background, '#3C4636', 0.14),
        foreground: '#1B2318',
        muted: '#566051',
        onAccent: WHITE,
      }
}

/** Derives every colour from `background` (`#RRGGBB`), keeping text at 4.5:1 on its surfaces. */
export function createPalette(background: string): Palette {
  const isDark = getContrastRatio(background, WHITE) > getContrastRatio(background, BLACK)
  const limit = isDark ? WHITE : BLACK
  const neutrals = getNeutralColors(background, isDark)
  const surfaces = [background, neutrals.card, neutrals.inset]
  const accentColors: Record<string, string> = {}
  const tints: string[] = []

  for (const accent of ACCENTS) {
    const { onLight, onDark, tint: lightTint } = ACCENT_COLORS[accent]
    const tint = isDark ? mixColors(background, mixColors(onLight, onDark, 0.2), 0.4) : lightTint
    accentColors[accent] = ensureContrast(isDark ? onDark : onLight, limit, [...surfaces, tint])
    accentColors[`${accent}Tint`] = tint
    tints.push(tint)
  }

  return {
    isDark,
    colors: {
      ...(accentColors as Record<Accent | `${Accent}Tint`, string>),
      ...neutrals,
      background,
      foreground: ensureContrast(neutrals.foreground, limit, [...surfaces, ...tints]),
      muted: ensureContrast(neutrals.muted, limit, [...surfaces, ...tints]),
      leaf: '#80AC53',
      wood: '#C4925C',
      woodShade: '#9C6A42',
      coin: '#F7D15C',
      onCoin: '#3D2A08',
      scrim: isDark ? '#000000A6' : '#141C1073',
    },
  }
}
