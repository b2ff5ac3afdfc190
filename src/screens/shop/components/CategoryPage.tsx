import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { useBottomInset } from '@/components/ui/bottom-inset'
import { Text } from '@/components/ui/Text'
import { useColumnCount } from '@/components/use-column-count'
import type { Item } from '@/content/items'
import { isItemOwned } from '@/domain/inventory'
import { useGame } from '@/store/game-context'
import { type Category, getCategoryItems } from '../categories'
import { CoinPacks } from './CoinPacks'
import { EarningOptions } from './EarningOptions'
import { ShopTile } from './ShopTile'

interface CategoryPageProps {
  category: Category
  onOpenItem(item: Item): void
}

export function CategoryPage({ category, onOpenItem }: CategoryPageProps): ReactElement {
  const { t } = useTranslation('shop')
  const columnCount = useColumnCount()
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
              <View key={item.id} className="p-1.5" style={{ width: `${100 / columnCount}%` }}>
                <ShopTile item={item} onPress={() => onOpenItem(item)} />
              </View>
            ))}
          </View>
        )}
      </View>
    </ScrollView>
  )
}
