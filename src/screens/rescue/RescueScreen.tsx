import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useShallow } from 'zustand/react/shallow'
import { EmptyScreen } from '@/components/EmptyScreen'
import { RescueProgressCard } from '@/components/RescueProgressCard'
import { BackHeader } from '@/components/ui/BackHeader'
import { Button } from '@/components/ui/Button'
import { Screen } from '@/components/ui/Screen'
import { getMood } from '@/domain/mood'
import { findActiveRescue, getRescueOffer } from '@/domain/rescue'
import { useGame } from '@/store/game-context'
import { OfferView } from './components/OfferView'
import { RescuePortrait } from './components/RescuePortrait'

export function RescueScreen(): ReactElement {
  const { t } = useTranslation(['rescue', 'voice'])
  const offer = useGame(useShallow(getRescueOffer))
  const plant = useGame(findActiveRescue)
  const header = <BackHeader title={t('title')} />

  if (offer) return <OfferView offer={offer} header={header} />
  if (plant) {
    return (
      <Screen
        header={header}
        footer={
          <Button
            label={t('openPlant', { name: plant.name })}
            onPress={() => router.replace(`/plant/${plant.id}`)}
          />
        }
      >
        <RescuePortrait
          plant={plant}
          speech={t(`voice:${plant.personality}.mood.${getMood(plant)}.line1`)}
        />
        <RescueProgressCard plant={plant} />
      </Screen>
    )
  }
  return (
    <EmptyScreen
      header={header}
      picture="rescue-box"
      title={t('empty.title')}
      message={t('empty.message')}
    />
  )
}
