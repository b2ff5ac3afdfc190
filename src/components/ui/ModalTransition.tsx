import { type ReactElement, type ReactNode, useEffect } from 'react'
import {
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native'
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'

const ENTER_TIMING = { duration: 280, easing: Easing.out(Easing.cubic) }
export const EXIT_TIMING = { duration: 180, easing: Easing.in(Easing.quad) }
const DIALOG_TRAVEL = 24

interface ModalTransitionProps {
  isOpen: boolean
  placement: 'bottom' | 'center'
  onClose(): void
  children: ReactNode
}

/** A backdrop and an animated panel that cover their parent. */
export function ModalTransition({
  isOpen,
  placement,
  onClose,
  children,
}: ModalTransitionProps): ReactElement {
  const { height } = useWindowDimensions()
  const isSheet = placement === 'bottom'
  const progress = useSharedValue(0)
  useEffect(() => {
    progress.set(withTiming(isOpen ? 1 : 0, isOpen ? ENTER_TIMING : EXIT_TIMING))
  }, [isOpen, progress])

  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }))
  const panelStyle = useAnimatedStyle(() => ({
    opacity: isSheet ? 1 : progress.get(),
    transform: [{ translateY: (1 - progress.get()) * (isSheet ? height : DIALOG_TRAVEL) }],
  }))

  return (
    <View
      aria-hidden={!isOpen}
      onAccessibilityEscape={() => onClose()}
      style={[StyleSheet.absoluteFill, { pointerEvents: isOpen ? 'auto' : 'none' }]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => onClose()}
          className="flex-1 bg-scrim"
        />
      </Animated.View>
      <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={{ flex: 1 }}>
        <Animated.View
          pointerEvents="box-none"
          style={[{ flex: 1, justifyContent: isSheet ? 'flex-end' : 'center' }, panelStyle]}
        >
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  )
}
