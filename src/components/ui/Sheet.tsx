import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { IconButton } from './IconButton'
import { type ModalControlProps, ModalLayer } from './ModalLayer'
import { Text } from './Text'

const TOP_MARGIN = 24
const BOTTOM_PADDING = 16

interface SheetProps extends ModalControlProps {
  title: string
  subtitle?: string
  /** Fixed under the content, and above the keyboard. */
  footer?: ReactNode
  /** False gives a full-height bare area, for a virtualised list. */
  isScrollable?: boolean
  children: ReactNode
}

export function Sheet({
  title,
  subtitle,
  footer,
  isScrollable = true,
  children,
  ...controlProps
}: SheetProps): ReactElement {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  return (
    <ModalLayer placement="bottom" {...controlProps}>
      <View
        testID="sheet"
        className={`w-full max-w-content shrink self-center rounded-t-card bg-background ${isScrollable ? '' : 'grow'}`}
        style={{ marginTop: insets.top + TOP_MARGIN, paddingBottom: insets.bottom }}
      >
        <View className="flex-row items-start gap-3 px-5 pt-5 pb-3">
          <View className="min-h-11 flex-1 justify-center pl-1">
            <Text role="heading" variant="title">
              {title}
            </Text>
            {subtitle !== undefined && (
              <Text variant="label" color="muted">
                {subtitle}
              </Text>
            )}
          </View>
          <IconButton icon="close" label={t('buttons.close')} onPress={controlProps.onClose} />
        </View>
        {isScrollable ? (
          <ScrollView keyboardShouldPersistTaps="handled" className="grow-0">
            <View className="gap-4 px-5 pt-1" style={{ paddingBottom: BOTTOM_PADDING }}>
              {children}
            </View>
          </ScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        {footer ? (
          <View className="gap-2 px-5 pt-2" style={{ paddingBottom: BOTTOM_PADDING }}>
            {footer}
          </View>
        ) : null}
      </View>
    </ModalLayer>
  )
}
