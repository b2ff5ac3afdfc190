import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import { Text } from '@/components/ui/Text'
import type { RoomItem } from '../room-item'
import { useItemDescription } from '../use-item-description'
import { useItemName } from '../use-item-name'
import type { Selection } from '../use-selection'
import { DraggableButton } from './DraggableButton'
import { ItemPicture } from './ItemPicture'

const PICTURE_SIZE = 64
/** In points, at a font scale of 1. */
const TILE_WIDTH = 96

export function TrayItem({
  item,
  selection,
}: {
  item: RoomItem
  selection: Selection
}): ReactElement {
  const { t } = useTranslation('room')
  const { fontScale } = useWindowDimensions()
  const name = useItemName(item)
  const description = useItemDescription(item)
  return (
    <DraggableButton
      item={item}
      selection={selection}
      direction="up"
      aria-label={t('tray.itemLabel', { name })}
      accessibilityHint={description}
      testID={`tray-${item.id}`}
      onPress={() => selection.selectItem(item)}
      className="mr-2 items-center rounded-row bg-card px-2 pt-1 pb-2 active:opacity-70"
      style={{ width: TILE_WIDTH * fontScale }}
    >
      <View className="pointer-events-none h-16 justify-end">
        <ItemPicture item={item} size={PICTURE_SIZE} />
      </View>
      <Text variant="caption" weight="medium" numberOfLines={1}>
        {name}
      </Text>
    </DraggableButton>
  )
}
