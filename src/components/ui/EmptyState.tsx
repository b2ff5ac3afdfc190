import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { Button } from './Button'
import type { IconName } from './Icon'
import { Text } from './Text'

interface EmptyStateProps {
  picture: ReactNode
  title: string
  message: string
  action?: { label: string; icon?: IconName; isLoading?: boolean; onPress(): void }
}

/** Grows to fill its parent, with its content centred. */
export function EmptyState({ picture, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <View className="w-full max-w-dialog grow items-center justify-center gap-2 self-center px-2 py-4">
      <View aria-hidden className="mb-3">
        {picture}
      </View>
      <Text role="heading" variant="title" className="text-center">
        {title}
      </Text>
      <Text color="muted" className="text-center">
        {message}
      </Text>
      {action && <Button {...action} className="mt-4 min-w-52" />}
    </View>
  )
}
