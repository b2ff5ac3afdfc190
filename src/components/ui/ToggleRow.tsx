import type { ReactElement } from 'react'
import { Pressable, View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'
import { ROW_CLASSES, RowContent, type RowContentProps } from './RowContent'

const THUMB_TRAVEL = 20
const THUMB_DURATION_MS = 140

interface ToggleRowProps extends RowContentProps {
  isOn: boolean
  onChange(isOn: boolean): void
  isDisabled?: boolean
}

/** The whole row is the switch, so it is one large target and one screen-reader element. */
export function ToggleRow({
  isOn,
  onChange,
  isDisabled = false,
  ...content
}: ToggleRowProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: THUMB_DURATION_MS }) },
    ],
  }))
  return (
    <Pressable
      role="switch"
      aria-label={content.title}
      accessibilityHint={content.subtitle}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      className={`${ROW_CLASSES} active:bg-inset ${isDisabled ? 'opacity-60' : ''}`}
    >
      <RowContent {...content} />
      <View className={`w-[52px] rounded-full p-1 ${isOn ? 'bg-primary' : 'bg-outline'}`}>
        <Animated.View style={thumbStyle}>
          <View className={`h-6 w-6 rounded-full ${isOn ? 'bg-on-accent' : 'bg-muted'}`} />
        </Animated.View>
      </View>
    </Pressable>
  )
}
