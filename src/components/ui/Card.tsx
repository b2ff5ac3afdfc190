import type { ReactElement, ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import type { Accent } from '@/theme/color-names'
import { useTheme } from '@/theme/theme-context'

interface CardProps {
  children: ReactNode
  /** Fills the card with the accent's tint. */
  accent?: Accent
  radius?: 'card' | 'row'
  isPadded?: boolean
  onPress?(): void
  /** Makes the card one element for screen readers. */
  accessibilityLabel?: string
  className?: string
  testID?: string
}

export function Card({
  children,
  accent,
  radius = 'card',
  isPadded = true,
  onPress,
  accessibilityLabel,
  className = '',
  testID,
}: CardProps): ReactElement {
  const { colors, shadows } = useTheme()
  const [radiusClass, paddingClass] =
    radius === 'card' ? ['rounded-card', 'p-5'] : ['rounded-row', 'p-4']
  const classes = `${radiusClass} ${isPadded ? paddingClass : ''} ${className}`
  const sharedProps = {
    'aria-label': accessibilityLabel,
    style: [
      { backgroundColor: colors[accent ? (`${accent}Tint` as const) : 'card'] },
      shadows.card,
    ],
    testID,
  }
  return onPress ? (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`active:opacity-70 ${classes}`}
      {...sharedProps}
    >
      {children}
    </Pressable>
  ) : (
    <View accessible={accessibilityLabel !== undefined} className={classes} {...sharedProps}>
      {children}
    </View>
  )
}
