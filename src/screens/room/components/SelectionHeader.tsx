import { type ReactElement, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { announceMessage } from '@/components/ui/announce'
import { IconButton } from '@/components/ui/IconButton'
import { Text } from '@/components/ui/Text'
import type { RoomItem } from '../room-item'
import { useItemName } from '../use-item-name'
import { ItemPicture } from './ItemPicture'

/** Both lines must fit in the height of the header that they cover. */
const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.4 }

/** Covers the title while `item` is being moved, so that the scene below it does not shift. */
export function SelectionHeader({
  item,
  onCancel,
}: {
  item: RoomItem
  onCancel(): void
}): ReactElement {
  const { t } = useTranslation(['room', 'common'])
  const name = useItemName(item)
  useEffect(() => announceMessage(t('selection.announcement', { name })), [t, name])
  return (
    <View className="absolute inset-0 flex-row items-center gap-3 bg-background px-5">
      <ItemPicture item={item} size={48} />
      <View className="flex-1">
        <Text role="heading" variant="heading" {...TEXT_PROPS}>
          {name}
        </Text>
        <Text variant="label" color="muted" adjustsFontSizeToFit {...TEXT_PROPS}>
          {t('selection.instruction')}
        </Text>
      </View>
      <IconButton icon="close" label={t('common:buttons.cancel')} onPress={onCancel} />
    </View>
  )
}
