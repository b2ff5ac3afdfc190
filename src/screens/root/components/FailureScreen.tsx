import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '@/components/ui/EmptyState'
import { Screen } from '@/components/ui/Screen'
import { PixelIcon } from '@/graphics/sprites/PixelIcon'

interface FailureScreenProps {
  failure: 'open' | 'render'
  isRetrying?: boolean
  onRetry(): void
  footer?: ReactNode
}

export function FailureScreen({
  failure,
  isRetrying,
  onRetry,
  footer,
}: FailureScreenProps): ReactElement {
  const { t } = useTranslation()
  return (
    <Screen footer={footer}>
      <EmptyState
        picture={<PixelIcon name="cracked-pot" size={144} />}
        title={t(`errors.${failure}.title`)}
        message={t(`errors.${failure}.message`)}
        action={{
          label: t('buttons.retry'),
          icon: 'refresh',
          isLoading: isRetrying,
          onPress: onRetry,
        }}
      />
    </Screen>
  )
}
