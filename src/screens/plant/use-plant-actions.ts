import { router } from 'expo-router'
import type { TFunction } from 'i18next'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { announceMessage } from '@/components/ui/announce'
import { showToast } from '@/components/ui/toast'
import type { Care } from '@/domain/care'
import { type CareUndo, careForPlant } from '@/domain/care-actions'
import { takeCutting } from '@/domain/cutting'
import { getMeterReading } from '@/domain/meter-readings'
import type { Plant } from '@/domain/plant'
import { createCuttingName } from '@/domain/plant-name'
import type { CareEffect } from '@/graphics/care/care-effects'
import { useDispatch } from '@/store/game-context'
import { useEnvironment } from '@/store/use-environment'
import { useFeedback } from '@/store/use-feedback'
import { type CareHint, getCareHint, type HintedCare, type MistRemainder } from './care-hints'
import type { Speech } from './use-speech'
import { useUndoOffer } from './use-undo-offer'

const METER_BY_CARE_TYPE = {
  water: 'moisture',
  mist: 'humidity',
  feed: 'nutrients',
  wipe: 'dust',
  repot: 'moisture',
  move: 'light',
} as const

export interface PlantActions {
  /** The animation of the latest action. */
  effect: CareEffect | null
  getHint(care: HintedCare): CareHint
  giveCare(care: Care): void
  pressPlant(): void
  propagatePlant(): void
  withdrawUndo(): void
}

function describeResult(t: TFunction<['plant', 'common']>, plant: Plant, care: Care): string {
  if (care.type !== 'treat') {
    const { value } = getMeterReading(plant, METER_BY_CARE_TYPE[care.type])
    return t(`results.${care.type}`, { value })
  }
  const pest = t(`common:pests.${care.pest}`)
  const severity = plant.infestations.find((entry) => entry.pest === care.pest)?.severity
  return severity ? t('results.treat', { pest, severity }) : t('results.pestRemoved', { pest })
}

/** Applies the player's actions to `plant`, each with its animation, feedback and reply. */
export function usePlantActions(plant: Plant, speech: Speech): PlantActions {
  const { t } = useTranslation(['plant', 'common'])
  const dispatch = useDispatch()
  const environment = useEnvironment()
  const playFeedback = useFeedback()
  const [effect, setEffect] = useState<CareEffect | null>(null)
  const [mistRemainder, setMistRemainder] = useState<MistRemainder | null>(null)
  const { offerUndo, withdrawUndo } = useUndoOffer(() => {
    setEffect(null)
    speech.setRemark(null)
  })

  function getHint(care: HintedCare): CareHint {
    return getCareHint(plant, environment, care, mistRemainder)
  }

  function giveCare(care: Care): void {
    const hint = getHint(care)
    dispatch(careForPlant, { plantId: plant.id, care }, ({ state }) => {
      const caredPlant = state.plants.get(plant.id) ?? plant
      setEffect({ ...care })
      playFeedback(care.type)
      announceMessage(describeResult(t, caredPlant, care))

      if (care.type === 'mist') {
        const repeatCount = hint.type === 'suggested' ? hint.repeatCount - 1 : 0
        setMistRemainder(repeatCount > 0 ? { repeatCount, humidity: caredPlant.humidity } : null)
      }
      if (hint.type === 'overshoot') {
        // `wouldOvershoot` is false for every other care type.
        const careType = care.type as CareUndo['careType']
        speech.setRemark(`tooMuch.${careType}`)
        offerUndo({ previousPlant: plant, careType, careTimes: [state.clock.now] })
      } else {
        speech.setRemark(`thanks.${care.type}`)
        withdrawUndo()
      }
    })
  }

  function propagatePlant(): void {
    const name = createCuttingName(plant.name, (parentName) =>
      t('cutting.defaultName', { name: parentName }),
    )
    dispatch(takeCutting, { plantId: plant.id, name }, ({ events }) => {
      const cuttingId = events.find(({ type }) => type === 'propagated')?.plant.id
      withdrawUndo()
      setEffect({ type: 'cutting' })
      playFeedback('cutting')
      speech.setRemark('thanks.cutting')
      showToast(t('cutting.taken', { name }), {
        icon: 'content-cut',
        action: { label: t('cutting.open'), onPress: () => router.push(`/plant/${cuttingId}`) },
      })
    })
  }

  function pressPlant(): void {
    speech.advanceLine()
    if (plant.status === 'active') setEffect({ type: 'talk' })
  }

  return { effect, getHint, giveCare, pressPlant, propagatePlant, withdrawUndo }
}
