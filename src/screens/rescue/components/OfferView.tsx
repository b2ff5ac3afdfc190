import { router } from 'expo-router'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { InfoCard } from '@/components/InfoCard'
import { announceMessage } from '@/components/ui/announce'
import { navigateBack } from '@/components/ui/BackButton'
import { Button } from '@/components/ui/Button'
import { Screen } from '@/components/ui/Screen'
import { Text } from '@/components/ui/Text'
import { showToast } from '@/components/ui/toast'
import { pickOption } from '@/domain/random'
import {
  acceptRescue,
  createRescuePlant,
  declineRescue,
  RESCUE_REWARD_COINS,
  type RescueOffer,
} from '@/domain/rescue'
import { HEALED_MIN_HEALTH } from '@/domain/simulation/step-hour'
import { PixelIcon } from '@/graphics/sprites/PixelIcon'
import { useDispatch, useGame } from '@/store/game-context'
import { useFeedback } from '@/store/use-feedback'
import { DiagnosisCard } from './DiagnosisCard'
import { RescuePortrait } from './RescuePortrait'

const NAME_KEYS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12] as const
const BACKSTORY_KEYS = ['moving', 'office', 'clearance', 'busStop', 'student', 'cafe'] as const

interface OfferViewProps {
  offer: RescueOffer
  header: ReactNode
}

export function OfferView({ offer, header }: OfferViewProps): ReactElement {
  const { t } = useTranslation(['rescue', 'voice'])
  const game = useGame((state) => state)
  const dispatch = useDispatch()
  const playFeedback = useFeedback()
  const name = t(`names.${pickOption(NAME_KEYS, offer.nameDraw)}`)
  const previewPlant = createRescuePlant(game, offer, { id: 'preview', name })

  function acceptOffer(): void {
    dispatch(acceptRescue, { name }, ({ events: [event] }) => {
      playFeedback('growth')
      announceMessage(t('accepted', { name }))
      if (event) router.replace(`/plant/${event.plant.id}`)
    })
  }

  function declineOffer(): void {
    dispatch(declineRescue, undefined, () => {
      showToast(t('declined'), { icon: 'favorite' })
      navigateBack()
    })
  }

  return (
    <Screen
      header={header}
      footer={
        <View className="flex-row flex-wrap-reverse gap-2">
          <Button
            variant="card"
            label={t('decline')}
            onPress={declineOffer}
            className="max-w-full grow"
          />
          <Button
            label={t('accept')}
            onPress={acceptOffer}
            className="max-w-full grow-[3]"
            testID="accept-rescue"
          />
        </View>
      }
    >
      <RescuePortrait plant={previewPlant} speech={t(`voice:${offer.personality}.rescuePlea`)} />
      <Text className="-mt-2 px-1">
        {t(`backstories.${pickOption(BACKSTORY_KEYS, offer.backstoryDraw)}`)}
      </Text>
      <DiagnosisCard ailment={offer.ailment} />
      <InfoCard
        accent="gold"
        picture={<PixelIcon name="coin-pouch" size={48} />}
        title={t('terms.title', { count: RESCUE_REWARD_COINS })}
        message={t('terms.message', { health: HEALED_MIN_HEALTH })}
      />
    </Screen>
  )
}
