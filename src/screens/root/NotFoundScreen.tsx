import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '@/components/ui/EmptyState'
import { Screen } from '@/components/ui/Screen'
import { PixelIcon } from '@/graphics/sprites/PixelIcon'

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation()
  return (
    <Screen>
      <EmptyState
        picture={<PixelIcon name="magnifier" size={144} />}
        title={t('errors.notFound.title')}
        message={t('errors.notFound.message')}
        action={{ label: t('buttons.goToShelf'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  )
}
