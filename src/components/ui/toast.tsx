import { useSegments } from 'expo-router'
import { type ReactElement, useEffect } from 'react'
import { Pressable, View } from 'react-native'
import Animated, { FadeInDown } from 'react-native-reanimated'
import { create } from 'zustand'
import { useTheme } from '@/theme/theme-context'
import { announceMessage } from './announce'
import { TAB_BAR_HEIGHT, useTabBarMargin } from './bottom-inset'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'

const DURATION_MS = 3000
const ACTION_DURATION_MS = 5000
const TAB_BAR_GAP = 8
const ENTER_ANIMATION = FadeInDown.duration(200)

interface ToastOptions {
  icon?: IconName
  isError?: boolean
  action?: { label: string; onPress(): void }
}

interface ToastContent extends ToastOptions {
  message: string
}

/** `showCount` keys the toast, so that each one enters anew. */
const useToastStore = create<{ content: ToastContent | null; showCount: number }>(() => ({
  content: null,
  showCount: 0,
}))

function Toast({ message, icon, isError = false, action }: ToastContent): ReactElement {
  const { colors, shadows } = useTheme()
  const contentColor = isError ? 'onAccent' : 'background'
  return (
    <View className="items-center px-5" pointerEvents="box-none">
      <View
        className="min-h-12 max-w-full flex-row items-center gap-2 rounded-row px-4"
        style={[shadows.floating, { backgroundColor: isError ? colors.danger : colors.foreground }]}
      >
        <Icon name={icon ?? (isError ? 'error' : 'check-circle')} size={20} color={contentColor} />
        <Text variant="label" weight="medium" color={contentColor} className="shrink py-3 pr-1">
          {message}
        </Text>
        {action && (
          <Pressable
            role="button"
            onPress={() => {
              dismissToast()
              action.onPress()
            }}
            className="-mr-2 min-h-11 min-w-11 justify-center px-3 active:opacity-70"
          >
            <Text variant="label" weight="bold" color={contentColor} className="underline">
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
    </View>
  )
}

export function dismissToast(): void {
  useToastStore.setState({ content: null })
}

/** Replaces the current toast, and announces `message` to screen readers. */
export function showToast(message: string, options: ToastOptions = {}): void {
  useToastStore.setState(({ showCount }) => ({
    content: { message, ...options },
    showCount: showCount + 1,
  }))
  announceMessage(message)
}

export function ToastHost(): ReactElement | null {
  const { content, showCount } = useToastStore()
  const hasTabBar = useSegments()[0] === '(tabs)'
  const bottom = useTabBarMargin() + (hasTabBar ? TAB_BAR_HEIGHT + TAB_BAR_GAP : 0)

  useEffect(() => {
    if (!content) return
    const timeout = setTimeout(dismissToast, content.action ? ACTION_DURATION_MS : DURATION_MS)
    return () => clearTimeout(timeout)
  }, [content])
  useEffect(() => dismissToast, [])

  if (!content) return null
  return (
    <Animated.View
      key={showCount}
      entering={ENTER_ANIMATION}
      pointerEvents="box-none"
      style={{ position: 'absolute', left: 0, right: 0, bottom }}
    >
      <Toast {...content} />
    </Animated.View>
  )
}
