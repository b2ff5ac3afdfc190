import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import type { Accent } from '@/theme/color-names'
import type { IconName } from './Icon'
import { IconCircle } from './IconCircle'
import { Text } from './Text'

export interface RowContentProps {
  title: string
  subtitle?: string
  icon?: IconName
  accent?: Accent
  /** A picture in place of `icon`. */
  leading?: ReactNode
}

export const ROW_CLASSES = 'min-h-16 flex-row items-center gap-3 px-4 py-3'

/** The icon and the text that every kind of row starts with. */
export function RowContent({
  title,
  subtitle,
  icon,
  accent,
  leading,
}: RowContentProps): ReactElement {
  return (
    <>
      {icon ? <IconCircle name={icon} accent={accent} /> : leading}
      <View className="flex-1">
        <Text weight="medium" color={accent === 'danger' ? 'danger' : 'foreground'}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="label" color="muted">
            {subtitle}
          </Text>
        )}
      </View>
    </>
  )
}
