import type { ReactElement } from 'react'
import { View } from 'react-native'
import { ShelfPlank } from '@/components/PlantStand'
import type { Item } from '@/content/items'
import { getSpecies } from '@/content/species'
import { LAST_STAGE } from '@/domain/plant'
import { getSpeciesAppearance } from '@/domain/species-appearance'
import { PlantSprite } from '@/graphics/plant/PlantSprite'
import { PotSprite } from '@/graphics/plant/PotSprite'
import { WallpaperSwatch } from '@/graphics/room/WallpaperSwatch'
import { PixelIcon } from '@/graphics/sprites/PixelIcon'
import { useTheme } from '@/theme/theme-context'
import { CATEGORY_BY_KIND, CATEGORY_STYLES } from '../categories'

function ItemSprite({ item }: { item: Item }): ReactElement {
  switch (item.kind) {
    case 'pot':
      return (
        <View className="-mb-3">
          <PotSprite potId={item.id} size={112} />
        </View>
      )
    case 'wallpaper':
      return <WallpaperSwatch wallpaperId={item.id} size={96} />
    case 'species': {
      const appearance = getSpeciesAppearance(item.id, LAST_STAGE, getSpecies(item.id).canBloom)
      return <PlantSprite appearance={appearance} size={128} />
    }
    default:
      return <PixelIcon name={item.id} size={96} />
  }
}

/** The picture on a tile. A free-standing item is drawn on a plank. */
export function ItemArt({ item }: { item: Item }): ReactElement {
  const { colors } = useTheme()
  const { accent } = CATEGORY_STYLES[CATEGORY_BY_KIND[item.kind]]
  const isStanding = item.kind === 'pot' || item.kind === 'species'
  return (
    <View
      className={`items-center overflow-hidden rounded-row ${isStanding ? 'justify-end' : 'justify-center'} ${item.kind === 'species' ? 'h-36' : 'h-32'}`}
      style={{ backgroundColor: colors[`${accent}Tint`] }}
    >
      <View className={isStanding ? 'z-10 -mb-1' : ''}>
        <ItemSprite item={item} />
      </View>
      {isStanding && <ShelfPlank />}
    </View>
  )
}
