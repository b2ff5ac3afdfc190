import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { PixelIcon } from '@/graphics/sprites/PixelIcon'
import { BackHeader } from './ui/BackHeader'
import { EmptyState } from './ui/EmptyState'
import { Screen } from './ui/Screen'

/** The whole screen for a link or an alert whose plant no longer exists. */
export function PlantNotFound(): ReactElement {
  const { t } = useTranslation(['plant', 'common'])
  return (
    <Screen header={<BackHeader />}>
      <EmptyState
        picture={<PixelIcon name="magnifier" size={144} />}
        title={t('notFound.title')}
        message={t('notFound.message')}
        action={{ label: t('common:buttons.goToShelf'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  )
}
