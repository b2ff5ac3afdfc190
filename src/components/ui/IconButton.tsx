import type { ReactElement } from 'react'
import { Pressable } from 'react-native'
import type { ColorName } from '@/theme/color-names'
import { useTheme } from '@/theme/theme-context'
import { Icon, type IconName } from './Icon'

const VARIANTS = {
  card: { fill: 'card', content: 'foreground' },
  primary: { fill: 'primary', content: 'onAccent' },
  inset: { fill: 'inset', content: 'foreground' },
} satisfies Record<string, { fill: ColorName; content: ColorName }>

interface IconButtonProps {
  icon: IconName
  /** The accessibility label. */
  label: string
  onPress(): void
  variant?: keyof typeof VARIANTS
  isDisabled?: boolean
  testID?: string
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'card',
  isDisabled = false,
  testID,
}: IconButtonProps): ReactElement {
  const { colors, shadows } = useTheme()
  const { fill, content } = VARIANTS[variant]
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      testID={testID}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-70 ${isDisabled ? 'opacity-40' : ''}`}
      style={[{ backgroundColor: colors[fill] }, variant !== 'inset' && shadows.card]}
    >
      <Icon name={icon} color={content} />
    </Pressable>
  )
}
