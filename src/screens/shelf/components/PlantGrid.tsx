import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useBottomInset } from '@/components/ui/bottom-inset'
import { EmptyState } from '@/components/ui/EmptyState'
import { useColumnCount } from '@/components/use-column-count'
import { PixelIcon } from '@/graphics/sprites/PixelIcon'
import type { ShelfSummary } from '../shelf-summary'
import { useShelfView } from '../use-shelf-view'
import { FilterBar } from './FilterBar'
import { NoticeRow } from './NoticeRow'
import { PlantCard } from './PlantCard'
import { SearchField } from './SearchField'
import { StatusCard } from './StatusCard'

/** With the 6-point padding of each cell, it makes the 20-point gutter. */
const LIST_PADDING = 14
const DISABLED_POSITION_MAINTENANCE = { disabled: true }

function renderPlantCard({ item }: ListRenderItemInfo<string>): ReactElement {
  return <PlantCard plantId={item} />
}

function extractKey(plantId: string): string {
  return plantId
}

export function PlantGrid({ summary }: { summary: ShelfSummary }): ReactElement {
  const { t } = useTranslation('shelf')
  const view = useShelfView(summary)
  const columnCount = useColumnCount()
  const bottomInset = useBottomInset()
  const closeSearch = (): void => view.setQuery(null)
  const showAllPlants = (): void => {
    closeSearch()
    view.setFilter('all')
  }

  return (
    <>
      {view.query !== null && (
        <SearchField query={view.query} onChangeQuery={view.setQuery} onClose={closeSearch} />
      )}
      <FlashList
        testID="plant-grid"
        data={view.visiblePlantIds}
        renderItem={renderPlantCard}
        keyExtractor={extractKey}
        numColumns={columnCount}
        maintainVisibleContentPosition={DISABLED_POSITION_MAINTENANCE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingHorizontal: LIST_PADDING, paddingBottom: bottomInset }}
        ListHeaderComponent={
          <View className="gap-3 px-1.5 pt-1 pb-1.5">
            {view.query === null && (
              <>
                <StatusCard summary={summary} />
                <NoticeRow />
              </>
            )}
            {summary.entries.length > 1 && <FilterBar plantIds={summary.plantIds} view={view} />}
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            picture={<PixelIcon name="magnifier" size={96} />}
            title={t('search.noResultsTitle')}
            message={t('search.noResultsMessage')}
            action={{ label: t('search.showAll'), onPress: showAllPlants }}
          />
        }
      />
    </>
  )
}
