import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { IconButton } from './IconButton'
import { type ModalControlProps, ModalLayer } from './ModalLayer'
import { SheetPanel } from './SheetPanel'
import { Text } from './Text'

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
  const header = (
    <View className="flex-row items-start gap-3 px-5 pt-2 pb-3">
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
  )
  return (
    <ModalLayer placement="bottom" {...controlProps}>
      <SheetPanel header={header} isFullHeight={!isScrollable} onClose={controlProps.onClose}>
        {isScrollable ? (
          <ScrollView keyboardShouldPersistTaps="handled" className="grow-0">
            <View className="gap-4 px-5 pt-1 pb-4">{children}</View>
          </ScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        {footer ? <View className="gap-2 px-5 pt-2 pb-4">{footer}</View> : null}
      </SheetPanel>
    </ModalLayer>
  )
}
