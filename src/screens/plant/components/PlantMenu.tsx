import { router } from 'expo-router'
import { type ReactElement, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { PotSheet } from '@/components/PotSheet'
import { ConfirmDialog } from '@/components/ui/ConfirmDialog'
import { ListRow } from '@/components/ui/ListRow'
import { RowGroup } from '@/components/ui/RowGroup'
import { Sheet } from '@/components/ui/Sheet'
import { getAppearance } from '@/domain/appearance'
import type { Plant } from '@/domain/plant'
import { PlantSprite } from '@/graphics/plant/PlantSprite'
import { RenameSheet } from './RenameSheet'

export type PlantMenuModal = 'more' | 'rename' | 'pot' | 'delete'

interface PlantMenuProps {
  plant: Plant
  modal: PlantMenuModal | null
  onModalChange(modal: PlantMenuModal | null): void
  onDelete(): void
}

/** The More sheet and the modals that it leads to. */
export function PlantMenu({ plant, modal, onModalChange, onDelete }: PlantMenuProps): ReactElement {
  const { t } = useTranslation(['plant', 'common'])
  const pendingNavigation = useRef<(() => void) | null>(null)
  const closeModal = (): void => onModalChange(null)

  function closeAndNavigate(navigate: () => void): void {
    pendingNavigation.current = navigate
    closeModal()
  }

  function runPendingNavigation(): void {
    pendingNavigation.current?.()
    pendingNavigation.current = null
  }

  return (
    <>
      <Sheet
        isVisible={modal === 'more'}
        onClose={closeModal}
        onClosed={runPendingNavigation}
        title={plant.name}
      >
        <RowGroup>
          <ListRow
            testID="menu-rename"
            icon="edit"
            title={t('more.rename')}
            onPress={() => onModalChange('rename')}
          />
          {plant.status === 'active' && (
            <ListRow
              icon="palette"
              accent="feed"
              title={t('more.changePot')}
              onPress={() => onModalChange('pot')}
            />
          )}
          <ListRow
            icon="auto-stories"
            accent="water"
            title={t('more.journal')}
            onPress={() => closeAndNavigate(() => router.push(`/plant/${plant.id}/journal`))}
          />
        </RowGroup>
        <RowGroup>
          <ListRow
            testID="menu-delete"
            icon="delete-outline"
            accent="danger"
            title={t('common:buttons.delete')}
            trailing={null}
            onPress={() => onModalChange('delete')}
          />
        </RowGroup>
      </Sheet>
      <RenameSheet plant={plant} isVisible={modal === 'rename'} onClose={closeModal} />
      <PotSheet plantId={modal === 'pot' ? plant.id : null} onClose={closeModal} />
      <ConfirmDialog
        isVisible={modal === 'delete'}
        isDestructive
        picture={<PlantSprite appearance={getAppearance(plant)} size={96} />}
        title={t('delete.title', { name: plant.name })}
        message={t('delete.message')}
        confirmLabel={t('common:buttons.delete')}
        onConfirm={() => closeAndNavigate(onDelete)}
        onCancel={closeModal}
        onClosed={runPendingNavigation}
      />
    </>
  )
}
