import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Icon, type IconName } from '@/components/ui/Icon'
import type { LightFit, PetReach } from '@/domain/slot-fit'
import type { ColorName } from '@/theme/color-names'
import { useTheme } from '@/theme/theme-context'

type Fit = LightFit | Exclude<PetReach, 'none'>

const FIT_STYLES: Record<Fit, { icon: IconName; fill: ColorName; content: ColorName }> = {
  good: { icon: 'check', fill: 'primary', content: 'onAccent' },
  low: { icon: 'cloud', fill: 'waterTint', content: 'water' },
  harsh: { icon: 'wb-sunny', fill: 'warningTint', content: 'warning' },
  locked: { icon: 'lock', fill: 'inset', content: 'muted' },
  safe: { icon: 'pets', fill: 'inset', content: 'foreground' },
  toxic: { icon: 'warning', fill: 'danger', content: 'onAccent' },
}

export function FitIcon({ fit, size }: { fit: Fit; size: number }): ReactElement {
  const { colors } = useTheme()
  const { icon, fill, content } = FIT_STYLES[fit]
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: colors[fill] }}
    >
      <Icon name={icon} color={content} size={Math.round(size * 0.7)} />
    </View>
  )
}
