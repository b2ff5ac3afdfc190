import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Chip, ChipRow } from '@/components/ui/Chip'
import { IconButton } from '@/components/ui/IconButton'
import { OptionRow } from '@/components/ui/OptionRow'
import { RowGroup } from '@/components/ui/RowGroup'
import { Sheet } from '@/components/ui/Sheet'
import { SORT_ORDERS } from '../shelf-query'
import { SHELF_FILTERS, type ShelfSummary } from '../shelf-summary'
import type { ShelfView } from '../use-shelf-view'

interface FilterBarProps {
  plantIds: ShelfSummary['plantIds']
  view: ShelfView
}

export function FilterBar({ plantIds, view }: FilterBarProps): ReactElement {
  const { t } = useTranslation('shelf')
  const [isSortSheetVisible, setIsSortSheetVisible] = useState(false)
  return (
    <>
      <ChipRow>
        {view.isSearchAvailable && view.query === null && (
          <IconButton
            icon="search"
            label={t('search.open')}
            testID="shelf-search"
            onPress={() => view.setQuery('')}
          />
        )}
        {view.isSearchAvailable && (
          <IconButton
            icon="swap-vert"
            label={t('sort.title')}
            testID="shelf-sort"
            onPress={() => setIsSortSheetVisible(true)}
          />
        )}
        {SHELF_FILTERS.filter((filter) => plantIds[filter].length > 0).map((filter) => (
          <Chip
            key={filter}
            label={t(`filters.${filter}`, { total: plantIds[filter].length })}
            isSelected={filter === view.filter}
            onPress={() => view.setFilter(filter)}
          />
        ))}
      </ChipRow>
      <Sheet
        title={t('sort.title')}
        isVisible={isSortSheetVisible}
        onClose={() => setIsSortSheetVisible(false)}
      >
        <RowGroup>
          {SORT_ORDERS.map((sortOrder) => (
            <OptionRow
              key={sortOrder}
              title={t(`sort.${sortOrder}`)}
              isSelected={sortOrder === view.sortOrder}
              onPress={() => {
                view.setSortOrder(sortOrder)
                setIsSortSheetVisible(false)
              }}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  )
}
