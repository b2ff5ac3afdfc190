import type { ReactElement, ReactNode } from 'react'
import { ActivityIndicator, Pressable } from 'react-native'
import type { ColorName } from '@/theme/color-names'
import { useTheme } from '@/theme/theme-context'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'

interface ButtonColors {
  fill: ColorName | null
  content: ColorName
}

const VARIANTS = {
  primary: { fill: 'primary', content: 'onAccent' },
  secondary: { fill: 'primaryTint', content: 'primary' },
  card: { fill: 'card', content: 'foreground' },
  ghost: { fill: null, content: 'primary' },
  danger: { fill: 'danger', content: 'onAccent' },
  coin: { fill: 'coin', content: 'onCoin' },
} satisfies Record<string, ButtonColors>

const DISABLED_COLORS: ButtonColors = { fill: 'outline', content: 'muted' }

interface ButtonProps {
  label: string
  onPress(): void
  variant?: keyof typeof VARIANTS
  size?: 'large' | 'small'
  icon?: IconName
  /** A picture before the label, such as the coin. */
  leading?: ReactNode
  isDisabled?: boolean
  isLoading?: boolean
  accessibilityLabel?: string
  className?: string
  testID?: string
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  leading,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
  className = '',
  testID,
}: ButtonProps): ReactElement {
  const { colors } = useTheme()
  const { fill, content } = isDisabled ? DISABLED_COLORS : VARIANTS[variant]
  const isLarge = size === 'large'
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      testID={testID}
      className={`flex-row items-center justify-center gap-2 rounded-card py-2 active:opacity-70 ${isLarge ? 'min-h-14 px-6' : 'min-h-11 px-4'} ${className}`}
      style={{ backgroundColor: fill ? colors[fill] : 'transparent' }}
    >
      {isLoading ? <ActivityIndicator color={colors[content]} /> : leading}
      {icon && !isLoading && <Icon name={icon} color={content} size={isLarge ? 20 : 18} />}
      <Text
        variant={isLarge ? 'body' : 'label'}
        weight="bold"
        color={content}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  )
}
