import { router } from 'expo-router'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '@/components/ui/EmptyState'
import { Screen } from '@/components/ui/Screen'
import { isPaused } from '@/domain/pause'
import { PixelIcon } from '@/graphics/sprites/PixelIcon'
import { useGame } from '@/store/game-context'
import { useEnvironment } from '@/store/use-environment'
import { NoticeRow } from './components/NoticeRow'
import { PlantGrid } from './components/PlantGrid'
import { ShelfHeader } from './components/ShelfHeader'
import { SitterCard } from './components/SitterCard'
import { createShelfSelector } from './shelf-summary'

export function ShelfScreen(): ReactElement {
  const { t } = useTranslation('shelf')
  const environment = useEnvironment()
  const [selectSummary] = useState(createShelfSelector)
  const summary = useGame((game) => selectSummary(game.plants, environment))
  const isSitterActive = useGame(isPaused)
  const plantCount = summary.entries.length
  const header = <ShelfHeader season={environment.season} plantCount={plantCount} />

  if (plantCount > 0) {
    return (
      <Screen layout="fill">
        <PlantGrid summary={summary} header={header} />
      </Screen>
    )
  }
  return (
    <Screen header={header}>
      {isSitterActive && <SitterCard />}
      <NoticeRow />
      <EmptyState
        picture={<PixelIcon name="empty-shelf" size={144} />}
        title={t('empty.title')}
        message={t('empty.message')}
        action={{ label: t('empty.adopt'), icon: 'add', onPress: () => router.navigate('/adopt') }}
      />
    </Screen>
  )
}
