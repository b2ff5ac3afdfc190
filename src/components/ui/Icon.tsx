import MaterialIcons from '@expo/vector-icons/MaterialIcons'
import type { ReactElement } from 'react'
import type { ColorName } from '@/theme/color-names'
import { useTheme } from '@/theme/theme-context'

export type IconName = keyof typeof MaterialIcons.glyphMap

interface IconProps {
  name: IconName
  size?: number
  color?: ColorName
}

/** Hidden from screen readers: the control or the text beside it carries the meaning. */
export function Icon({ name, size = 22, color = 'foreground' }: IconProps): ReactElement {
  const { colors } = useTheme()
  return <MaterialIcons aria-hidden name={name} size={size} color={colors[color]} />
}
