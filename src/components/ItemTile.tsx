import type { ReactElement, ReactNode } from 'react'
import { Pressable, useWindowDimensions, View } from 'react-native'
import { Icon } from './ui/Icon'
import { Text } from './ui/Text'

/** Below this window width, in points at normal text size, three columns would split words. */
const THREE_COLUMN_MIN_WIDTH = 360

interface ItemTileProps {
  label: string
  caption?: string
  /** When defined, the tile is a radio button. */
  isSelected?: boolean
  onPress(): void
  /** The picture. */
  children: ReactNode
}

export function ItemTile({
  label,
  caption,
  isSelected,
  onPress,
  children,
}: ItemTileProps): ReactElement {
  const { width, fontScale } = useWindowDimensions()
  return (
    <View className={width / fontScale < THREE_COLUMN_MIN_WIDTH ? 'w-1/2 p-1' : 'w-1/3 p-1'}>
      <Pressable
        role={isSelected === undefined ? 'button' : 'radio'}
        aria-label={label}
        aria-checked={isSelected}
        accessibilityHint={caption}
        onPress={() => onPress()}
        className={`grow items-center rounded-row border-2 bg-card px-1 py-3 active:opacity-70 ${isSelected ? 'border-primary' : 'border-card'}`}
      >
        {children}
        <Text variant="caption" weight="bold" className="mt-2 text-center">
          {label}
        </Text>
        {caption !== undefined && (
          <Text variant="caption" color="muted" className="text-center">
            {caption}
          </Text>
        )}
        {isSelected && (
          <View className="absolute top-1.5 right-1.5 rounded-full bg-card">
            <Icon name="check-circle" color="primary" size={22} />
          </View>
        )}
      </Pressable>
    </View>
  )
}
