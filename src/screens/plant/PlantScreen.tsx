import { useLocalSearchParams } from 'expo-router'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { PlantNotFound } from '@/components/PlantNotFound'
import { navigateBack } from '@/components/ui/BackButton'
import { showToast } from '@/components/ui/toast'
import type { Plant } from '@/domain/plant'
import { deletePlant } from '@/domain/plant-edits'
import { useDispatch, useGame } from '@/store/game-context'
import { PlantView } from './components/PlantView'

export function PlantScreen(): ReactElement {
  const { t } = useTranslation('plant')
  const { plantId } = useLocalSearchParams<{ plantId: string }>()
  const dispatch = useDispatch()
  // A plant deleted here stays drawn through the screen's exit transition.
  const [deletedPlant, setDeletedPlant] = useState<Plant | null>(null)
  const plant = useGame((game) => game.plants.get(plantId)) ?? deletedPlant
  if (plant?.id !== plantId) return <PlantNotFound />

  const removePlant = (): void => {
    dispatch(deletePlant, { plantId }, () => {
      setDeletedPlant(plant)
      showToast(t('delete.done', { name: plant.name }), { icon: 'delete-outline' })
      navigateBack()
    })
  }
  return <PlantView key={plantId} plant={plant} onDelete={removePlant} />
}
