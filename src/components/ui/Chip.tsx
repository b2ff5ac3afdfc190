import type { ReactElement, ReactNode, Ref } from 'react'
import { Pressable, ScrollView, type ScrollViewInstance } from 'react-native'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'

interface ChipProps {
  label: string
  onPress(): void
  isSelected?: boolean
  icon?: IconName
  isDisabled?: boolean
  /** Shares the width of its row with its siblings, and needs less padding. */
  isStretched?: boolean
  accessibilityLabel?: string
}

export function Chip({
  label,
  onPress,
  isSelected,
  icon,
  isDisabled = false,
  isStretched = false,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const contentColor = isSelected ? 'onAccent' : 'foreground'
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`min-h-11 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full py-2 active:opacity-70 ${isStretched ? 'grow px-2' : 'px-4'} ${isSelected ? 'bg-primary' : 'bg-card'} ${isDisabled ? 'opacity-40' : ''}`}
    >
      {icon && <Icon name={icon} size={18} color={contentColor} />}
      <Text variant="label" weight={isSelected ? 'bold' : 'medium'} color={contentColor}>
        {label}
      </Text>
    </Pressable>
  )
}

interface ChipRowProps {
  ref?: Ref<ScrollViewInstance>
  children: ReactNode
}

/** Scrolls horizontally through the 20-point gutters of its parent. */
export function ChipRow({ ref, children }: ChipRowProps): ReactElement {
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-5 shrink-0 grow-0"
      contentContainerClassName="items-center gap-2 px-5"
    >
      {children}
    </ScrollView>
  )
}
