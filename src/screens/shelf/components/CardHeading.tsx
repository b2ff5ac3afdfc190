import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { Text } from '@/components/ui/Text'
import { useIsCompact } from '../use-is-compact'

interface CardHeadingProps {
  title: string
  message: string
  /** The picture on the right. The compact layout omits it. */
  children: ReactNode
}

export function CardHeading({ title, message, children }: CardHeadingProps): ReactElement {
  const isCompact = useIsCompact()
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text variant="label" color="muted">
          {message}
        </Text>
      </View>
      {!isCompact && children}
    </View>
  )
}
