import { type ReactElement, useState } from 'react'
import type { Plant } from '@/domain/plant'
import { usePlantActions } from '../use-plant-actions'
import { useSpeech } from '../use-speech'
import { CarePanel } from './CarePanel'
import { EndedPanel } from './EndedPanel'
import { MoveSheet } from './MoveSheet'
import { PlantIdentity } from './PlantIdentity'
import { PlantMenu, type PlantMenuModal } from './PlantMenu'
import { SceneLayout } from './SceneLayout'

/** The panel's height down to the last meter, with one row of treatments and no wrapped text. */
const MIN_VISIBLE_PANEL_HEIGHT = 450

interface PlantViewProps {
  plant: Plant
  onDelete(): void
}

export function PlantView({ plant, onDelete }: PlantViewProps): ReactElement {
  const speech = useSpeech(plant)
  const actions = usePlantActions(plant, speech)
  const [modal, setModal] = useState<PlantMenuModal | 'move' | null>(null)
  // Never decreases, so that the buttons do not move between taps when a treatment disappears.
  const [visiblePanelHeight, setVisiblePanelHeight] = useState(MIN_VISIBLE_PANEL_HEIGHT)

  function openModal(nextModal: PlantMenuModal | 'move'): void {
    actions.withdrawUndo()
    setModal(nextModal)
  }

  return (
    <>
      <SceneLayout
        plant={plant}
        speechText={speech.text}
        effect={actions.effect}
        visiblePanelHeight={visiblePanelHeight}
        onPlantPress={actions.pressPlant}
        onMorePress={() => openModal('more')}
      >
        <PlantIdentity plant={plant} />
        {plant.status === 'active' ? (
          <CarePanel
            plant={plant}
            actions={actions}
            onMovePress={() => openModal('move')}
            onMetersLayout={(bottom) => setVisiblePanelHeight((height) => Math.max(height, bottom))}
          />
        ) : (
          <EndedPanel
            name={plant.name}
            status={plant.status}
            onDeletePress={() => openModal('delete')}
          />
        )}
      </SceneLayout>
      <MoveSheet
        plant={plant}
        isVisible={modal === 'move'}
        onMove={(placement) => actions.giveCare({ type: 'move', placement })}
        onClose={() => setModal(null)}
      />
      <PlantMenu
        plant={plant}
        modal={modal === 'move' ? null : modal}
        onModalChange={setModal}
        onDelete={onDelete}
      />
    </>
  )
}
