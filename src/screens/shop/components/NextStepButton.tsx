import type { Href } from 'expo-router'
import { type ComponentProps, type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { type ToxicWarning, ToxicWarningDialog } from '@/components/ToxicWarningDialog'
import { Button } from '@/components/ui/Button'
import { showToast } from '@/components/ui/toast'
import type { Item, PetId, PotId } from '@/content/items'
import type { Plant } from '@/domain/plant'
import { choosePot } from '@/domain/plant-edits'
import { choosePet, chooseWallpaper } from '@/domain/room'
import { useDispatch, useGame } from '@/store/game-context'
import { useFeedback } from '@/store/use-feedback'

type NextStep = Pick<ComponentProps<typeof Button>, 'label' | 'icon' | 'isDisabled' | 'onPress'>

interface NextStepButtonProps {
  item: Item
  /** The plant that receives a pot. */
  plant: Plant | undefined
  /** Closes the sheet, and then navigates to `href` if there is one. */
  onExit(href?: Href): void
}

/** Applies an owned item, or navigates to the screen that shows it. */
export function NextStepButton({ item, plant, onExit }: NextStepButtonProps): ReactElement {
  const { t } = useTranslation('shop')
  const dispatch = useDispatch()
  const playFeedback = useFeedback()
  const room = useGame((game) => game.room)
  const [warning, setWarning] = useState<ToxicWarning | null>(null)
  const openRoom = (): void => onExit('/room')

  function bringPetHome(petId: PetId, isRiskAccepted: boolean): void {
    const result = dispatch(choosePet, { petId, isRiskAccepted }, () => {
      playFeedback('pet')
      openRoom()
    })
    const isAtRisk = !result.ok && result.reason === 'toxicPlantInReach'
    setWarning(isAtRisk ? { petId, plantIds: result.plants.map(({ id }) => id) } : null)
  }

  function getPotStep(potId: PotId): NextStep {
    if (!plant)
      return { label: t('actions.adoptPlant'), icon: 'add', onPress: () => onExit('/adopt') }
    const isInUse = plant.potId === potId
    return {
      label: t(isInUse ? 'actions.potInUse' : 'actions.fitPot', { name: plant.name }),
      icon: isInUse ? 'check' : 'local-florist',
      isDisabled: isInUse,
      onPress: () =>
        dispatch(choosePot, { plantId: plant.id, potId }, () => {
          playFeedback('repot')
          showToast(t('result.potFitted', { name: plant.name }))
          onExit()
        }),
    }
  }

  function getNextStep(): NextStep {
    if (item.kind === 'pot') return getPotStep(item.id)
    if (item.kind === 'species') {
      const onPress = (): void => onExit(`/adopt/${item.id}`)
      return { label: t('actions.adoptSpecies'), icon: 'spa', onPress }
    }
    if (item.kind === 'pet' && room.petId !== item.id) {
      const onPress = (): void => bringPetHome(item.id, false)
      return { label: t('actions.bringPetHome'), icon: 'pets', onPress }
    }
    if (item.kind === 'wallpaper' && room.wallpaperId !== item.id) {
      const onPress = (): unknown => dispatch(chooseWallpaper, { wallpaperId: item.id }, openRoom)
      return { label: t('actions.useWallpaper'), icon: 'wallpaper', onPress }
    }
    return { label: t('actions.openRoom'), icon: 'weekend', onPress: openRoom }
  }

  return (
    <>
      <Button {...getNextStep()} testID="use-item" />
      <ToxicWarningDialog
        warning={warning}
        onConfirm={() => warning && bringPetHome(warning.petId, true)}
        onCancel={() => setWarning(null)}
      />
    </>
  )
}
