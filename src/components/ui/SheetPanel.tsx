import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
} from 'react-native-gesture-handler'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { scheduleOnRN } from 'react-native-worklets'
import { EXIT_TIMING } from './ModalTransition'

const TOP_MARGIN = 24
const DRAG_ACTIVATION_DISTANCE = 10
const DISMISS_DISTANCE = 80
const DISMISS_VELOCITY = 800

interface SheetPanelProps {
  /** Dragging it down calls `onClose`. */
  header: ReactNode
  isFullHeight: boolean
  onClose(): void
  children: ReactNode
}

export function SheetPanel({
  header,
  isFullHeight,
  onClose,
  children,
}: SheetPanelProps): ReactElement {
  const insets = useSafeAreaInsets()
  const dragOffset = useSharedValue(0)
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }))
  const dragGesture = usePanGesture({
    activeOffsetY: DRAG_ACTIVATION_DISTANCE,
    onUpdate: ({ translationY }) => {
      'worklet'
      dragOffset.set(Math.max(0, translationY))
    },
    onDeactivate: ({ translationY, velocityY }) => {
      'worklet'
      const isDismissed = translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY
      if (isDismissed) scheduleOnRN(onClose)
      // The offset also resets after a dismissal, because `onClose` can leave the sheet open.
      dragOffset.set(withDelay(isDismissed ? EXIT_TIMING.duration * 2 : 0, withTiming(0)))
    },
  })
  const sizeStyle = { flexShrink: 1, flexGrow: isFullHeight ? 1 : 0 }

  return (
    <View
      testID="sheet"
      pointerEvents="box-none"
      className="w-full max-w-content self-center"
      style={[sizeStyle, { marginTop: insets.top + TOP_MARGIN }]}
    >
      {/* On Android a modal is its own window, outside the app's gesture root. */}
      <GestureHandlerRootView style={sizeStyle}>
        <Animated.View style={[sizeStyle, dragStyle]}>
          <View
            className="rounded-t-card bg-background"
            style={[sizeStyle, { paddingBottom: insets.bottom }]}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false}>
                <View className="mt-2 h-1 w-10 self-center rounded-full bg-outline" />
                {header}
              </View>
            </GestureDetector>
            {children}
          </View>
        </Animated.View>
      </GestureHandlerRootView>
    </View>
  )
}
