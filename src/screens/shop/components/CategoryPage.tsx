import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, useWindowDimensions, View } from 'react-native'
import { useBottomInset } from '@/components/ui/bottom-inset'
import { Text } from '@/components/ui/Text'
import type { Item } from '@/content/items'
import { isItemOwned } from '@/domain/inventory'
import { useGame } from '@/store/game-context'
import { type Category, getCategoryItems } from '../categories'
import { CoinPacks } from './CoinPacks'
import { EarningOptions } from './EarningOptions'
import { ShopTile } from './ShopTile'

/** `textWidth` is the window width in points, divided by the font scale. */
function getColumnClass(textWidth: number): string {
  if (textWidth < 250) return 'w-full'
  if (textWidth < 540) return 'w-1/2'
  return textWidth < 700 ? 'w-1/3' : 'w-1/4'
}

interface CategoryPageProps {
  category: Category
  onOpenItem(item: Item): void
}

export function CategoryPage({ category, onOpenItem }: CategoryPageProps): ReactElement {
  const { t } = useTranslation('shop')
  const { width, fontScale } = useWindowDimensions()
  const bottomInset = useBottomInset()
  const items = getCategoryItems(category)
  const ownedCount = useGame((game) => items.filter(({ id }) => isItemOwned(game, id)).length)

  return (
    <ScrollView>
      <View className="gap-4 px-5 pt-2" style={{ paddingBottom: bottomInset }}>
        <View className="gap-0.5 px-1">
          <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
            <Text role="heading" variant="heading">
              {t(`categories.${category}.name`)}
            </Text>
            {items.length > 0 && (
              <Text variant="caption" weight="bold" color="primary">
                {t('ownedCount', { owned: ownedCount, total: items.length })}
              </Text>
            )}
          </View>
          <Text variant="label" color="muted">
            {t(`categories.${category}.summary`)}
          </Text>
        </View>
        {category === 'coins' ? (
          <>
            <CoinPacks />
            <EarningOptions />
          </>
        ) : (
          <View className="-m-1.5 flex-row flex-wrap">
            {items.map((item) => (
              <View key={item.id} className={`p-1.5 ${getColumnClass(width / fontScale)}`}>
                <ShopTile item={item} onPress={() => onOpenItem(item)} />
              </View>
            ))}
          </View>
        )}
      </View>
    </ScrollView>
  )
}
