import { type ReactElement, useMemo } from 'react'
import { View } from 'react-native'
import { RescueProgressCard } from '@/components/RescueProgressCard'
import { isPaused } from '@/domain/pause'
import type { Plant } from '@/domain/plant'
import { forecastTended } from '@/domain/simulation/forecast'
import { useGame } from '@/store/game-context'
import { useEnvironment } from '@/store/use-environment'
import type { PlantActions } from '../use-plant-actions'
import { CareButton } from './CareButton'
import { CuttingCard } from './CuttingCard'
import { FactCard } from './FactCard'
import { GrowthProgress } from './GrowthProgress'
import { MeterGrid } from './MeterGrid'
import { OutlookCard } from './OutlookCard'
import { RootRotCard } from './RootRotCard'
import { StatusNotice } from './StatusNotice'
import { TreatmentRow } from './TreatmentRow'

const ROUTINE_CARE_TYPES = ['water', 'mist', 'feed', 'wipe', 'move'] as const

interface CarePanelProps {
  plant: Plant
  actions: PlantActions
  onMovePress(): void
}

/** The panel of an active plant. */
export function CarePanel({ plant, actions, onMovePress }: CarePanelProps): ReactElement {
  const environment = useEnvironment()
  const now = useGame((game) => game.clock.now)
  const isGamePaused = useGame(isPaused)
  const forecast = useMemo(() => forecastTended(plant, environment), [plant, environment])
  return (
    <>
      <GrowthProgress
        plant={plant}
        nextStageInMs={forecast.nextStageAt === null ? null : forecast.nextStageAt - now}
        isPaused={isGamePaused}
      />
      <View className="flex-row flex-wrap gap-x-1 gap-y-3 pt-1">
        {ROUTINE_CARE_TYPES.map((type) => (
          <CareButton
            key={type}
            careType={type}
            hint={actions.getHint({ type })}
            onPress={() => (type === 'move' ? onMovePress() : actions.giveCare({ type }))}
          />
        ))}
      </View>
      <TreatmentRow plant={plant} actions={actions} />
      <MeterGrid plant={plant} />
      <StatusNotice plant={plant} now={now} isPaused={isGamePaused} />
      {plant.rootRot && <RootRotCard plant={plant} />}
      {plant.isRescue && <RescueProgressCard plant={plant} />}
      {!isGamePaused && <OutlookCard forecast={forecast} now={now} />}
      <CuttingCard plant={plant} now={now} onPress={actions.propagatePlant} />
      <FactCard plant={plant} />
    </>
  )
}
