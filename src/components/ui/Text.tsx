import type { ReactElement } from 'react'
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native'
import type { ColorName } from '@/theme/color-names'
import type { Fonts, FontWeight } from '@/theme/fonts'
import { useTheme } from '@/theme/theme-context'

interface VariantStyle {
  style: TextStyle
  weight: FontWeight
  /** Large type scales less than body text, as it does in the system's own apps. */
  maxScale: number
}

const VARIANTS = {
  display: {
    style: { fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
    weight: 'bold',
    maxScale: 1.5,
  },
  title: {
    style: { fontSize: 24, lineHeight: 30, letterSpacing: -0.3 },
    weight: 'bold',
    maxScale: 1.6,
  },
  heading: { style: { fontSize: 18, lineHeight: 24 }, weight: 'bold', maxScale: 2 },
  body: { style: { fontSize: 16, lineHeight: 23 }, weight: 'regular', maxScale: 2 },
  label: { style: { fontSize: 14, lineHeight: 20 }, weight: 'regular', maxScale: 2 },
  caption: { style: { fontSize: 12, lineHeight: 16 }, weight: 'medium', maxScale: 2 },
} satisfies Record<string, VariantStyle>

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS
  weight?: FontWeight
  color?: ColorName
  /** For text in a language other than the active one. */
  fonts?: Fonts
}

export function Text({
  variant = 'body',
  weight,
  color = 'foreground',
  fonts,
  style,
  ...props
}: TextProps): ReactElement {
  const theme = useTheme()
  const variantStyle = VARIANTS[variant]
  return (
    <NativeText
      maxFontSizeMultiplier={variantStyle.maxScale}
      style={[
        variantStyle.style,
        (fonts ?? theme.fonts)[weight ?? variantStyle.weight],
        { color: theme.colors[color] },
        style,
      ]}
      {...props}
    />
  )
}
