import type { ReactElement, ReactNode } from 'react'
import { KeyboardAvoidingView, ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useTheme } from '@/theme/theme-context'
import { useBottomInset } from './bottom-inset'

interface ScreenProps {
  children: ReactNode
  /** Fixed above the content. */
  header?: ReactNode
  /** Fixed under the content, and above the keyboard. */
  footer?: ReactNode
  /**
   * `scroll` gives a padded scrolling column. `fill` gives the bare area under the header, for a
   * list or a scene that applies `useBottomInset()` itself. `bleed` also extends it under the
   * status bar.
   */
  layout?: 'scroll' | 'fill' | 'bleed'
}

/** The root of every screen. */
export function Screen({ children, header, footer, layout = 'scroll' }: ScreenProps): ReactElement {
  const { colors } = useTheme()
  const insets = useSafeAreaInsets()
  const bottomInset = useBottomInset()
  return (
    <View
      testID="screen-root"
      className="flex-1"
      style={{
        backgroundColor: colors.background,
        paddingTop: layout === 'bleed' ? 0 : insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View className="w-full max-w-content flex-1 self-center">
          {header}
          {layout === 'scroll' ? (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={{ flexGrow: 1 }}>
              <View
                className="grow gap-4 px-5 pt-1"
                style={{ paddingBottom: footer ? 16 : bottomInset }}
              >
                {children}
              </View>
            </ScrollView>
          ) : (
            <View className="flex-1">{children}</View>
          )}
          {footer ? (
            <View className="gap-2 px-5 pt-3" style={{ paddingBottom: bottomInset }}>
              {footer}
            </View>
          ) : null}
        </View>
      </KeyboardAvoidingView>
    </View>
  )
}
