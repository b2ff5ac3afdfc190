import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { CoinBalance } from '@/components/CoinBalance'
import { IconButton } from '@/components/ui/IconButton'
import { Screen } from '@/components/ui/Screen'
import { TitleHeader } from '@/components/ui/TitleHeader'
import { ITEMS, type Item } from '@/content/items'
import { CATEGORY_BY_KIND, type Category } from './categories'
import { CategoryChips } from './components/CategoryChips'
import { CategoryPage } from './components/CategoryPage'
import { PreviewSheet } from './components/PreviewSheet'
import { useShopParams } from './use-shop-params'

export function ShopScreen(): ReactElement {
  const { t } = useTranslation('shop')
  const [category, setCategory] = useState<Category>('pots')
  const [previewItem, setPreviewItem] = useState<Item>(ITEMS[0])
  const [isSheetVisible, setIsSheetVisible] = useState(false)

  function openItem(item: Item): void {
    setCategory(CATEGORY_BY_KIND[item.kind])
    setPreviewItem(item)
    setIsSheetVisible(true)
  }

  function openCategory(nextCategory: Category): void {
    setCategory(nextCategory)
    setIsSheetVisible(false)
  }

  useShopParams({ openItem, openCategory })

  return (
    <Screen
      layout="fill"
      header={
        <TitleHeader title={t('title')}>
          <CoinBalance />
          <IconButton
            icon="add"
            label={t('getCoins')}
            testID="get-coins"
            onPress={() => openCategory('coins')}
          />
        </TitleHeader>
      }
    >
      <CategoryChips category={category} onChange={openCategory} />
      <CategoryPage key={category} category={category} onOpenItem={openItem} />
      <PreviewSheet
        item={previewItem}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        onOpenItem={openItem}
        onOpenCoins={() => openCategory('coins')}
      />
    </Screen>
  )
}
