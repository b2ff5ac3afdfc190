import { type ReactElement, useMemo } from 'react'
import { View } from 'react-native'
import { RescueProgressCard } from '@/components/RescueProgressCard'
import { isPaused } from '@/domain/pause'
import type { Plant } from '@/domain/plant'
import { forecastTended, forecastUnattended } from '@/domain/simulation/forecast'
import { forecastImminentDeath } from '@/domain/simulation/imminent-death'
import { useGame } from '@/store/game-context'
import { useEnvironment } from '@/store/use-environment'
import type { PlantActions } from '../use-plant-actions'
import { CareButton } from './CareButton'
import { CuttingCard } from './CuttingCard'
import { DangerBanner } from './DangerBanner'
import { FactCard } from './FactCard'
import { GrowthProgress } from './GrowthProgress'
import { GuideCard } from './GuideCard'
import { MeterGrid } from './MeterGrid'
import { OutlookCard } from './OutlookCard'
import { PauseCard } from './PauseCard'
import { RootRotCard } from './RootRotCard'
import { TreatmentRow } from './TreatmentRow'

const ROUTINE_CARE_TYPES = ['water', 'mist', 'feed', 'wipe', 'move'] as const

interface CarePanelProps {
  plant: Plant
  actions: PlantActions
  onMovePress(): void
  /** `bottom` is the distance from the top of the panel to the lower edge of the meters. */
  onMetersLayout(bottom: number): void
}

/** The panel of an active plant. */
export function CarePanel({
  plant,
  actions,
  onMovePress,
  onMetersLayout,
}: CarePanelProps): ReactElement {
  const environment = useEnvironment()
  const now = useGame((game) => game.clock.now)
  const isGamePaused = useGame(isPaused)
  const forecast = useMemo(() => forecastTended(plant, environment), [plant, environment])
  const { dryAirAt } = useMemo(() => forecastUnattended(plant, environment), [plant, environment])
  const { deathAt } = useMemo(() => forecastImminentDeath(plant, environment), [plant, environment])
  return (
    <>
      {deathAt !== null && !isGamePaused ? (
        <DangerBanner deathInMs={deathAt - now} />
      ) : (
        <GrowthProgress
          plant={plant}
          nextStageInMs={forecast.nextStageAt === null ? null : forecast.nextStageAt - now}
          isPaused={isGamePaused}
        />
      )}
      <View className="-mx-1.5 flex-row flex-wrap gap-y-3 pt-1">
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
      <View onLayout={({ nativeEvent: { layout } }) => onMetersLayout(layout.y + layout.height)}>
        <MeterGrid plant={plant} />
      </View>
      {isGamePaused && <PauseCard />}
      {plant.rootRot && <RootRotCard plant={plant} />}
      {plant.isRescue && <RescueProgressCard plant={plant} />}
      <GuideCard />
      {!isGamePaused && <OutlookCard forecast={forecast} dryAirAt={dryAirAt} now={now} />}
      <CuttingCard plant={plant} now={now} onPress={actions.propagatePlant} />
      <FactCard speciesId={plant.speciesId} />
    </>
  )
}
