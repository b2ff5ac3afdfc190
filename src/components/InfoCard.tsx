import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { Card } from '@/components/ui/Card'
import { Text } from '@/components/ui/Text'
import type { Accent } from '@/theme/color-names'

interface InfoCardProps {
  title: string
  message: string
  picture: ReactNode
  accent?: Accent
  /** Shown under the picture and the text, at the card's full width. */
  children?: ReactNode
}

export function InfoCard({
  title,
  message,
  picture,
  accent,
  children,
}: InfoCardProps): ReactElement {
  return (
    <Card radius="row" accent={accent} className="gap-3">
      <View className="flex-row items-center gap-3">
        <View className="w-12 items-center">{picture}</View>
        <View className="flex-1 gap-0.5">
          <Text role="heading" weight="bold">
            {title}
          </Text>
          <Text variant="label" color="muted">
            {message}
          </Text>
        </View>
      </View>
      {children}
    </Card>
  )
}
