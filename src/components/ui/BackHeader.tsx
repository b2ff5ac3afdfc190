import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { BackButton } from './BackButton'
import { Text } from './Text'

interface BackHeaderProps {
  title?: string
  subtitle?: string
  /** Round buttons on the right. */
  children?: ReactNode
}

/** The header of a pushed screen. */
export function BackHeader({ title, subtitle, children }: BackHeaderProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3 px-5 py-3">
      <BackButton />
      <View className="flex-1">
        {title !== undefined && (
          <Text
            role="heading"
            variant="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
            className="text-center"
          >
            {title}
          </Text>
        )}
        {subtitle !== undefined && (
          <Text variant="caption" color="muted" numberOfLines={2} className="text-center">
            {subtitle}
          </Text>
        )}
      </View>
      <View className="min-w-11 flex-row items-center justify-end gap-2">{children}</View>
    </View>
  )
}
