import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { Text } from './Text'

interface TitleHeaderProps {
  title: string
  subtitle?: string
  /** Follows `subtitle` on its line. */
  subtitleTrailing?: ReactNode
  /** Round buttons. They move to a row above the title when both do not fit. */
  children?: ReactNode
}

/** The header of a tab. */
export function TitleHeader({
  title,
  subtitle,
  subtitleTrailing,
  children,
}: TitleHeaderProps): ReactElement {
  return (
    <View className="flex-row flex-wrap-reverse items-center justify-end gap-x-2 px-5 py-3">
      <View className="min-h-11 max-w-full grow justify-center">
        <Text role="heading" variant="display">
          {title}
        </Text>
        {subtitle !== undefined && (
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text variant="label" color="muted" maxFontSizeMultiplier={1.4}>
              {subtitle}
            </Text>
            {subtitleTrailing}
          </View>
        )}
      </View>
      <View className="flex-row items-center gap-2">{children}</View>
    </View>
  )
}
