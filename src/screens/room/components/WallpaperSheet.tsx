import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ItemSheet } from '@/components/ItemSheet'
import { ItemTile } from '@/components/ItemTile'
import type { ModalControlProps } from '@/components/ui/ModalLayer'
import { useOwnedItems } from '@/components/use-owned-items'
import { getItemsOfKind } from '@/content/items'
import { chooseWallpaper } from '@/domain/room'
import { WallpaperSwatch } from '@/graphics/room/WallpaperSwatch'
import { useDispatch, useGame } from '@/store/game-context'

export function WallpaperSheet({ isVisible, onClose }: ModalControlProps): ReactElement {
  const { t } = useTranslation(['room', 'items'])
  const dispatch = useDispatch()
  const currentId = useGame((game) => game.room.wallpaperId)
  const wallpapers = useOwnedItems('wallpaper')
  return (
    <ItemSheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('wallpaperSheet.title')}
      kind="wallpaper"
      hasShopLink={wallpapers.length < getItemsOfKind('wallpaper').length}
    >
      {wallpapers.map(({ id: wallpaperId }) => (
        <ItemTile
          key={wallpaperId}
          label={t(`items:${wallpaperId}.name`)}
          isSelected={wallpaperId === currentId}
          onPress={() => dispatch(chooseWallpaper, { wallpaperId }, onClose)}
        >
          <WallpaperSwatch wallpaperId={wallpaperId} size={72} />
        </ItemTile>
      ))}
    </ItemSheet>
  )
}
