import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list'
import { type ReactElement, type ReactNode, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useBottomInset } from '@/components/ui/bottom-inset'
import { EmptyState } from '@/components/ui/EmptyState'
import { useColumnCount } from '@/components/use-column-count'
import { PixelIcon } from '@/graphics/sprites/PixelIcon'
import type { ShelfSummary } from '../shelf-summary'
import { useIsCompact } from '../use-is-compact'
import { useShelfView } from '../use-shelf-view'
import { AdoptTile } from './AdoptTile'
import { FilterBar } from './FilterBar'
import { NoticeRow } from './NoticeRow'
import { PlantCard } from './PlantCard'
import { SearchField } from './SearchField'
import { StatusCard } from './StatusCard'

/** With the 6-point padding of each cell, it makes the 20-point gutter. */
const LIST_PADDING = 14
const DISABLED_POSITION_MAINTENANCE = { disabled: true }

const ADOPT_TILE_ID = 'adopt-tile'

function renderCell({ item }: ListRenderItemInfo<string>): ReactElement {
  return item === ADOPT_TILE_ID ? <AdoptTile /> : <PlantCard plantId={item} />
}

function extractKey(cellId: string): string {
  return cellId
}

interface PlantGridProps {
  summary: ShelfSummary
  /** The search field replaces it, which leaves the results more space above the keyboard. */
  header: ReactNode
}

export function PlantGrid({ summary, header }: PlantGridProps): ReactElement {
  const { t } = useTranslation('shelf')
  const view = useShelfView(summary)
  const columnCount = useColumnCount()
  const isCompact = useIsCompact()
  const bottomInset = useBottomInset()
  const { visiblePlantIds } = view
  const isUnfiltered = view.filter === 'all' && view.query === null
  const cellIds = useMemo(
    () => (isUnfiltered ? [...visiblePlantIds, ADOPT_TILE_ID] : visiblePlantIds),
    [visiblePlantIds, isUnfiltered],
  )
  const closeSearch = (): void => view.setQuery(null)
  const showAllPlants = (): void => {
    closeSearch()
    view.setFilter('all')
  }

  return (
    <>
      {view.query === null ? (
        header
      ) : (
        <SearchField query={view.query} onChangeQuery={view.setQuery} onClose={closeSearch} />
      )}
      <FlashList
        data={cellIds}
        renderItem={renderCell}
        keyExtractor={extractKey}
        numColumns={columnCount}
        maintainVisibleContentPosition={DISABLED_POSITION_MAINTENANCE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingHorizontal: LIST_PADDING, paddingBottom: bottomInset }}
        ListHeaderComponent={
          <View className={`px-1.5 ${isCompact ? 'gap-2 pb-0.5' : 'gap-3 pt-1 pb-1.5'}`}>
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
