import type { ReactElement } from 'react'
import { Pressable, View } from 'react-native'
import { FadeInDown, FadeOut } from 'react-native-reanimated'
import { Toaster, toast } from 'sonner-native'
import { useTheme } from '@/theme/theme-context'
import { announceMessage } from './announce'
import { TAB_BAR_HEIGHT, useTabBarMargin } from './bottom-inset'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'

const DURATION_MS = 3000
const ACTION_DURATION_MS = 5000
const TAB_BAR_GAP = 8
const ANIMATION = { enter: FadeInDown.duration(200), exit: FadeOut.duration(120) }

interface ToastOptions {
  icon?: IconName
  isError?: boolean
  action?: { label: string; onPress(): void }
}

function Toast({
  message,
  icon,
  isError = false,
  action,
}: ToastOptions & { message: string }): ReactElement {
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
  toast.dismiss()
}

/** Replaces the current toast, and announces `message` to screen readers. */
export function showToast(message: string, options: ToastOptions = {}): void {
  dismissToast()
  toast.custom(<Toast message={message} {...options} />, {
    duration: options.action ? ACTION_DURATION_MS : DURATION_MS,
  })
  announceMessage(message)
}

export function ToastHost(): ReactElement {
  const offset = useTabBarMargin() + TAB_BAR_HEIGHT + TAB_BAR_GAP
  return (
    <Toaster
      // On iOS the full-window overlay is modal to VoiceOver, and would hide the screen.
      fullWindowOverlay={false}
      position="bottom-center"
      offset={offset}
      animation={ANIMATION}
      swipeToDismissDirection="left"
    />
  )
}
