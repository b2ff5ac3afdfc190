import type { ReactElement, ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Text } from './Text'

const MARGIN = 16

export interface DialogPanelProps {
  title: string
  message?: string
  picture?: ReactNode
  /** Buttons, and any other content under the message. */
  children: ReactNode
}

export function DialogPanel({ title, message, picture, children }: DialogPanelProps): ReactElement {
  const insets = useSafeAreaInsets()
  return (
    <View
      testID="dialog"
      className="w-11/12 max-w-dialog shrink self-center overflow-hidden rounded-card bg-card"
      style={{ marginTop: insets.top + MARGIN, marginBottom: insets.bottom + MARGIN }}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerClassName="gap-2 p-6"
      >
        {picture ? <View className="mb-1 items-center">{picture}</View> : null}
        <Text role="heading" variant="title" className="text-center">
          {title}
        </Text>
        {message !== undefined && (
          <Text color="muted" className="text-center">
            {message}
          </Text>
        )}
        <View className="mt-3 gap-2">{children}</View>
      </ScrollView>
    </View>
  )
}
