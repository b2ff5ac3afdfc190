import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useShallow } from 'zustand/react/shallow'
import { ListRow } from '@/components/ui/ListRow'
import { RowGroup } from '@/components/ui/RowGroup'
import { getAppearance } from '@/domain/appearance'
import type { Plant } from '@/domain/plant'
import { getCuttings } from '@/domain/plant-history'
import { PlantSprite } from '@/graphics/plant/PlantSprite'
import { useGame } from '@/store/game-context'

const MAX_CUTTING_ROW_COUNT = 5

function RelativeRow({ plant, relation }: { plant: Plant; relation: string }): ReactElement {
  return (
    <ListRow
      title={plant.name}
      subtitle={relation}
      leading={<PlantSprite appearance={getAppearance(plant)} size={48} />}
      onPress={() => router.push(`/plant/${plant.id}/journal`)}
    />
  )
}

export function FamilyGroup({ plant: { id, parentId } }: { plant: Plant }): ReactElement | null {
  const { t } = useTranslation('journal')
  const parent = useGame((game) => (parentId === null ? undefined : game.plants.get(parentId)))
  const cuttings = useGame(useShallow((game) => getCuttings(game, id)))
  if (!parent && cuttings.length === 0) return null

  const overflowCount = cuttings.length - MAX_CUTTING_ROW_COUNT
  return (
    <RowGroup
      title={t('family.title')}
      footer={overflowCount > 0 ? t('family.overflow', { count: overflowCount }) : undefined}
    >
      {parent && <RelativeRow plant={parent} relation={t('family.parent')} />}
      {cuttings.slice(0, MAX_CUTTING_ROW_COUNT).map((cutting) => (
        <RelativeRow key={cutting.id} plant={cutting} relation={t('family.cutting')} />
      ))}
    </RowGroup>
  )
}
