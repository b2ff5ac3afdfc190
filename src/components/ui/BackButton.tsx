import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { IconButton } from './IconButton'

/** A screen opened by a link or an alert has no history, and returns to the Shelf. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back()
  else router.replace('/')
}

export function BackButton({ onPress = navigateBack }: { onPress?(): void }): ReactElement {
  const { t } = useTranslation()
  return (
    <IconButton
      testID="back-button"
      icon="arrow-back"
      label={t('buttons.back')}
      onPress={onPress}
    />
  )
}
