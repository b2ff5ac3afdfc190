import { FlashList } from '@shopify/flash-list'
import { type ReactNode, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, useWindowDimensions, View } from 'react-native'
import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { getAppearance } from '@/domain/appearance'
import { PlantSprite } from '@/graphics/plant/PlantSprite'
import { useGame } from '@/store/game-context'

const LIST_PADDING = { paddingLeft: 20, paddingRight: 12 }
/** In points, at a font scale of 1. */
const TILE_WIDTH = 80

interface PlantPickerProps {
  selectedPlantId: string | undefined
  onSelect(plantId: string): void
}

/** Selects the active plant for a pot preview. It renders nothing with fewer than two plants. */
export function PlantPicker({ selectedPlantId, onSelect }: PlantPickerProps): ReactNode {
  const { t } = useTranslation('shop')
  const { fontScale } = useWindowDimensions()
  const plants = useGame((game) => game.plants)
  const activePlants = useMemo(
    () => [...plants.values()].filter(({ status }) => status === 'active'),
    [plants],
  )
  if (activePlants.length < 2) return null

  return (
    <View role="radiogroup" aria-label={t('preview.choosePlant')} className="-mx-5 gap-2">
      <Text variant="label" weight="bold" color="muted" className="px-6">
        {t('preview.choosePlant')}
      </Text>
      <FlashList
        horizontal
        data={activePlants}
        extraData={selectedPlantId}
        keyExtractor={({ id }) => id}
        showsHorizontalScrollIndicator={false}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={LIST_PADDING}
        renderItem={({ item: plant }) => (
          <Pressable
            role="radio"
            aria-label={plant.name}
            aria-checked={plant.id === selectedPlantId}
            onPress={() => onSelect(plant.id)}
            style={{ width: TILE_WIDTH * fontScale }}
            className={`mr-2 items-center rounded-row border-2 bg-card px-1 pt-1 pb-2 active:opacity-70 ${plant.id === selectedPlantId ? 'border-primary' : 'border-card'}`}
          >
            <PlantSprite appearance={getAppearance(plant)} size={64} />
            <Text variant="caption" weight="bold" numberOfLines={1} className="max-w-full">
              {plant.name}
            </Text>
            {plant.id === selectedPlantId && (
              <View className="absolute top-1 right-1 rounded-full bg-card">
                <Icon name="check-circle" color="primary" size={18} />
              </View>
            )}
          </Pressable>
        )}
      />
    </View>
  )
}
