import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { Text } from '@/components/ui/Text'

interface SectionProps {
  title: string
  note?: string
  children: ReactNode
}

export function Section({ title, note, children }: SectionProps): ReactElement {
  return (
    <View className="gap-2 pt-2">
      <View className="px-1">
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {note !== undefined && (
          <Text variant="label" color="muted">
            {note}
          </Text>
        )}
      </View>
      {children}
    </View>
  )
}
