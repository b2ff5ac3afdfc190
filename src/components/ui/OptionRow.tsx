import type { ReactElement, ReactNode } from 'react'
import { Pressable } from 'react-native'
import { Icon } from './Icon'
import { ROW_CLASSES, RowContent, type RowContentProps } from './RowContent'

interface OptionRowProps extends RowContentProps {
  isSelected: boolean
  onPress(): void
  /** Shown before the radio mark. */
  trailing?: ReactNode
  isDisabled?: boolean
}

/** One choice of several. */
export function OptionRow({
  isSelected,
  onPress,
  trailing,
  isDisabled = false,
  ...content
}: OptionRowProps): ReactElement {
  const unselectedIcon = isDisabled ? 'lock-outline' : 'radio-button-unchecked'
  return (
    <Pressable
      role="radio"
      aria-label={content.title}
      accessibilityHint={content.subtitle}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`${ROW_CLASSES} active:bg-inset ${isDisabled ? 'opacity-60' : ''}`}
    >
      <RowContent {...content} />
      {trailing}
      <Icon
        name={isSelected ? 'check-circle' : unselectedIcon}
        color={isSelected ? 'primary' : 'muted'}
        size={24}
      />
    </Pressable>
  )
}
