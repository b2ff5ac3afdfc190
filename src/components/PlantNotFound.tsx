import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyScreen } from './EmptyScreen'
import { BackHeader } from './ui/BackHeader'

/** The whole screen for a link or an alert whose plant no longer exists. */
export function PlantNotFound(): ReactElement {
  const { t } = useTranslation('plant')
  return (
    <EmptyScreen
      header={<BackHeader />}
      picture="magnifier"
      title={t('notFound.title')}
      message={t('notFound.message')}
    />
  )
}
