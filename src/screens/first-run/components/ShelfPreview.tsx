import type { ReactElement } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { MASCOT_APPEARANCE } from '@/components/Mascot'
import type { PlantAppearance } from '@/domain/appearance'
import { PlantSprite } from '@/graphics/plant/PlantSprite'

const WIDE_WINDOW_WIDTH = 380

const PLANTS: readonly PlantAppearance[] = [
  {
    ...MASCOT_APPEARANCE,
    speciesId: 'snake-plant',
    stage: 3,
    potId: 'blue-glaze',
    personality: 'shy',
  },
  {
    ...MASCOT_APPEARANCE,
    speciesId: 'monstera',
    stage: 3,
    potId: 'cream-stripe',
    personality: 'dramatic',
  },
  {
    ...MASCOT_APPEARANCE,
    speciesId: 'moth-orchid',
    stage: 3,
    potId: 'blush-bowl',
    mood: 'blooming',
    isBlooming: true,
  },
]

/** Grown plants drawn directly on the background, as a preview of its colour. */
export function ShelfPreview(): ReactElement {
  const size = useWindowDimensions().width < WIDE_WINDOW_WIDTH ? 96 : 128
  return (
    <View aria-hidden className="w-full max-w-dialog grow justify-center self-center">
      <View className="flex-row justify-evenly px-2">
        {PLANTS.map((appearance) => (
          <View key={appearance.speciesId} className="-mx-3">
            <PlantSprite appearance={appearance} size={size} />
          </View>
        ))}
      </View>
      <View className="-mt-0.5 h-3 border-wood-shade border-b-4 bg-wood" />
      <View className="flex-row justify-between px-8">
        <View className="h-3 w-2 bg-wood-shade" />
        <View className="h-3 w-2 bg-wood-shade" />
      </View>
    </View>
  )
}
