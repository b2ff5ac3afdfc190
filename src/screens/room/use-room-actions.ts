import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import type { ToxicWarning } from '@/components/ToxicWarningDialog'
import { announceMessage } from '@/components/ui/announce'
import { showToast } from '@/components/ui/toast'
import type { DecorId, PetId } from '@/content/items'
import type { DecorSlotId, PlantSlotId } from '@/content/room-slots'
import { createEnvironment } from '@/domain/environment'
import type { GameState } from '@/domain/game-state'
import { choosePet, moveDecorToSlot, movePlantToSlot } from '@/domain/room'
import { findPlantSlot } from '@/domain/room-layout'
import { getLightFit } from '@/domain/slot-fit'
import { useGameStore } from '@/store/game-context'
import type { DispatchResult } from '@/store/game-store'
import { useFeedback } from '@/store/use-feedback'
import { findItemSlot, isPlantSlot, type RoomItem, type SlotId } from './room-item'

interface PendingChange extends ToxicWarning {
  apply(): void
}

interface RoomActions {
  /** A null `slotId` is the tray. */
  moveItem(item: RoomItem, slotId: SlotId | null): void
  selectPet(petId: PetId | null): void
  warning: ToxicWarning | null
  acceptRisk(): void
  declineRisk(): void
}

/** Saves changes to the room. One that endangers the pet waits in `warning` for consent. */
export function useRoomActions(onLampRequired: () => void): RoomActions {
  const { t } = useTranslation(['room', 'items'])
  const { dispatch, getState } = useGameStore()
  const playFeedback = useFeedback()
  const [pendingChange, setPendingChange] = useState<PendingChange | null>(null)

  function dispatchWithConsent(
    petId: PetId | null,
    run: (isRiskAccepted: boolean) => DispatchResult,
  ): void {
    const result = run(false)
    if (result.ok) return
    if (result.reason === 'lampRequired') onLampRequired()
    if (result.reason === 'toxicPlantInReach' && petId) {
      setPendingChange({
        petId,
        plantIds: result.plants.map(({ id }) => id),
        apply: () => run(true),
      })
    }
  }

  function reportMove(name: string, slotId: SlotId | null): void {
    playFeedback('move')
    announceMessage(
      slotId
        ? t('result.moved', { name, slot: t(`slots.${slotId}`) })
        : t('result.movedToTray', { name }),
    )
  }

  function warnOfBadLight(game: GameState, plantId: string): void {
    const plant = game.plants.get(plantId)
    const slotId = findPlantSlot(game.room, plantId)
    if (plant?.status !== 'active' || !slotId) return
    const fit = getLightFit(plant.speciesId, slotId, createEnvironment(game))
    if (fit === 'low' || fit === 'harsh') {
      showToast(t(`result.${fit}`, { name: plant.name }), { icon: 'wb-sunny' })
    }
  }

  function movePlant(plantId: string, slotId: PlantSlotId | null): void {
    const { room, plants } = getState().game
    const occupantId = slotId && room.plantSlots[slotId]
    dispatchWithConsent(room.petId, (isRiskAccepted) =>
      dispatch(movePlantToSlot, { plantId, slotId, isRiskAccepted }, ({ state }) => {
        reportMove(plants.get(plantId)?.name ?? '', slotId)
        if (occupantId) warnOfBadLight(state, occupantId)
        warnOfBadLight(state, plantId)
      }),
    )
  }

  function moveDecor(decorId: DecorId, slotId: DecorSlotId | null): void {
    dispatch(moveDecorToSlot, { decorId, slotId }, () =>
      reportMove(t(`items:${decorId}.name`), slotId),
    )
  }

  return {
    warning: pendingChange,

    moveItem(item: RoomItem, slotId: SlotId | null): void {
      if (findItemSlot(getState().game.room, item) === slotId) return
      if (item.kind === 'plant' && (slotId === null || isPlantSlot(slotId)))
        movePlant(item.id, slotId)
      if (item.kind === 'decor' && (slotId === null || !isPlantSlot(slotId)))
        moveDecor(item.id, slotId)
    },

    selectPet(petId: PetId | null): void {
      dispatchWithConsent(petId, (isRiskAccepted) =>
        dispatch(choosePet, { petId, isRiskAccepted }, () => petId && playFeedback('pet')),
      )
    },

    acceptRisk(): void {
      setPendingChange(null)
      pendingChange?.apply()
    },

    declineRisk: () => setPendingChange(null),
  }
}
