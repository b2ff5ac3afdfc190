import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyScreen } from '@/components/EmptyScreen'

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation()
  return (
    <EmptyScreen
      picture="magnifier"
      title={t('errors.notFound.title')}
      message={t('errors.notFound.message')}
    />
  )
}
