import { type ErrorBoundaryProps, router, useRoute } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/Button'
import { TABS } from '../tabs'
import { FailureScreen } from './FailureScreen'

/** Replaces only the route that threw. A tab keeps the tab bar for navigation. */
export function RouteErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation()
  const { name } = useRoute()
  const isTab = TABS.some(({ routeName }) => routeName === name)
  return (
    <FailureScreen
      failure="render"
      onRetry={retry}
      footer={
        !isTab && (
          <Button
            label={t('buttons.goToShelf')}
            variant="ghost"
            onPress={() => router.dismissTo('/')}
          />
        )
      }
    />
  )
}
