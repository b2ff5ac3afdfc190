import { useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { PlantNotFound } from '@/components/PlantNotFound'
import { PlantProfile } from '@/components/PlantProfile'
import { BackHeader } from '@/components/ui/BackHeader'
import { Card } from '@/components/ui/Card'
import { Screen } from '@/components/ui/Screen'
import { useGame } from '@/store/game-context'
import { FamilyGroup } from './components/FamilyGroup'
import { HealthChart } from './components/HealthChart'
import { HistorySection } from './components/HistorySection'

export function JournalScreen(): ReactElement {
  const { t } = useTranslation('journal')
  const { plantId } = useLocalSearchParams<{ plantId: string }>()
  const plant = useGame((game) => game.plants.get(plantId))
  if (!plant) return <PlantNotFound />
  return (
    <Screen header={<BackHeader title={t('title')} />}>
      <Card isPadded={false} className="p-3">
        <PlantProfile plant={plant} />
      </Card>
      <HealthChart plant={plant} />
      <FamilyGroup plant={plant} />
      <HistorySection plant={plant} />
    </Screen>
  )
}
