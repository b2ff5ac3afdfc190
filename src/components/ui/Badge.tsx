import type { ReactElement } from 'react'
import { View } from 'react-native'
import type { Accent } from '@/theme/color-names'
import { useTheme } from '@/theme/theme-context'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'

interface BadgeProps {
  label: string
  accent?: Accent | 'neutral'
  icon?: IconName
  size?: 'small' | 'large'
  className?: string
}

export function Badge({
  label,
  accent = 'primary',
  icon,
  size = 'small',
  className = '',
}: BadgeProps): ReactElement {
  const { colors } = useTheme()
  const isLarge = size === 'large'
  const contentColor = accent === 'neutral' ? 'muted' : accent
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 rounded-md ${isLarge ? 'px-3 py-1.5' : 'px-2.5 py-1'} ${className}`}
      style={{ backgroundColor: accent === 'neutral' ? colors.inset : colors[`${accent}Tint`] }}
    >
      {icon && <Icon name={icon} size={isLarge ? 16 : 14} color={contentColor} />}
      <Text
        variant={isLarge ? 'label' : 'caption'}
        weight="bold"
        color={contentColor}
        className="shrink"
      >
        {label}
      </Text>
    </View>
  )
}
