import type { ReactElement } from 'react'
import { View } from 'react-native'
import type { Accent } from '@/theme/color-names'
import { useTheme } from '@/theme/theme-context'
import { Icon, type IconName } from './Icon'

interface IconCircleProps {
  name: IconName
  accent?: Accent
  size?: number
}

export function IconCircle({ name, accent = 'primary', size = 40 }: IconCircleProps): ReactElement {
  const { colors } = useTheme()
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: colors[`${accent}Tint`] }}
    >
      <Icon name={name} color={accent} size={Math.round(size * 0.55)} />
    </View>
  )
}
