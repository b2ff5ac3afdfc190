import type { ReactElement, ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import { Icon } from './Icon'
import { ROW_CLASSES, RowContent, type RowContentProps } from './RowContent'

interface ListRowProps extends RowContentProps {
  /** Without it the row only displays its content. */
  onPress?(): void
  /** Replaces the chevron; `null` removes it. */
  trailing?: ReactNode
  isDisabled?: boolean
  testID?: string
}

export function ListRow({
  onPress,
  trailing,
  isDisabled = false,
  testID,
  ...content
}: ListRowProps): ReactElement {
  if (!onPress) {
    return (
      <View accessible testID={testID} className={ROW_CLASSES}>
        <RowContent {...content} />
        {trailing}
      </View>
    )
  }
  const chevron = <Icon name={isDisabled ? 'lock-outline' : 'chevron-right'} color="muted" />
  return (
    <Pressable
      role="button"
      aria-label={content.title}
      aria-valuetext={content.subtitle}
      disabled={isDisabled}
      testID={testID}
      onPress={() => onPress()}
      className={`${ROW_CLASSES} active:bg-inset ${isDisabled ? 'opacity-60' : ''}`}
    >
      <RowContent {...content} />
      {trailing === undefined ? chevron : trailing}
    </Pressable>
  )
}
