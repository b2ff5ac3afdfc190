import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ItemSheet } from '@/components/ItemSheet'
import { ItemTile } from '@/components/ItemTile'
import { EmptyState } from '@/components/ui/EmptyState'
import type { ModalControlProps } from '@/components/ui/ModalLayer'
import { useOwnedItems } from '@/components/use-owned-items'
import { type DecorId, getItemsOfKind } from '@/content/items'
import { PixelIcon } from '@/graphics/sprites/PixelIcon'
import { useGame } from '@/store/game-context'

interface DecorSheetProps extends ModalControlProps {
  onSelect(decorId: DecorId): void
}

export function DecorSheet({ isVisible, onClose, onSelect }: DecorSheetProps): ReactElement {
  const { t } = useTranslation(['room', 'items'])
  const placedIds = Object.values(useGame((game) => game.room.decorSlots))
  const decor = useOwnedItems('decor')
  return (
    <ItemSheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('decorSheet.title')}
      subtitle={decor.length > 0 ? t('decorSheet.subtitle') : undefined}
      kind="decor"
      hasShopLink={decor.length < getItemsOfKind('decor').length}
    >
      {decor.length === 0 && (
        <View className="w-full">
          <EmptyState
            picture={<PixelIcon name="gnome" size={96} />}
            title={t('decorSheet.emptyTitle')}
            message={t('decorSheet.emptyMessage')}
          />
        </View>
      )}
      {decor.map(({ id }) => (
        <ItemTile
          key={id}
          label={t(`items:${id}.name`)}
          caption={t(placedIds.includes(id) ? 'decorSheet.inRoom' : 'decorSheet.inTray')}
          onPress={() => {
            onClose()
            onSelect(id)
          }}
        >
          <PixelIcon name={id} size={64} />
        </ItemTile>
      ))}
    </ItemSheet>
  )
}
