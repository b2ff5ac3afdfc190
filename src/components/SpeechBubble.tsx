import type { ReactElement } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { useTheme } from '@/theme/theme-context'
import { Text } from './ui/Text'

interface SpeechBubbleProps {
  text: string
  /** The horizontal distance in points from the bubble's centre to the speaker. */
  tailOffset?: number
}

/** A plant's line. The tail points down, at the speaker. */
export function SpeechBubble({ text, tailOffset = 0 }: SpeechBubbleProps): ReactElement {
  const { shadows } = useTheme()
  const { width } = useWindowDimensions()
  return (
    <View testID="speech-bubble" className="max-w-full items-center self-center">
      <View className="max-w-full rounded-row bg-card px-4 py-2.5" style={shadows.card}>
        <Text variant={width < 360 ? 'caption' : 'label'} weight="medium" className="text-center">
          {text}
        </Text>
      </View>
      <View
        className="-mt-2 h-3.5 w-3.5 bg-card"
        style={{ borderRadius: 3, transform: [{ translateX: tailOffset }, { rotate: '45deg' }] }}
      />
    </View>
  )
}
