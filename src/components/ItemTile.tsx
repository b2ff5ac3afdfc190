import type { ReactElement, ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import { useWindowClass } from '@/components/use-window-class'
import { Icon } from './ui/Icon'
import { Text } from './ui/Text'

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
  const { isNarrow } = useWindowClass()
  return (
    <View className={isNarrow ? 'w-1/2 p-1' : 'w-1/3 p-1'}>
      <Pressable
        role={isSelected === undefined ? 'button' : 'radio'}
        aria-label={label}
        aria-checked={isSelected}
        accessibilityHint={caption}
        onPress={() => onPress()}
        className={`grow items-center rounded-row border-2 bg-card px-1 py-3 active:opacity-70 ${isSelected ? 'border-primary' : 'border-card'}`}
      >
        {children}
        <Text variant="caption" weight="bold" className="mt-2 max-w-full text-center">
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
