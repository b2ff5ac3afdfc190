import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { PixelIconName } from '@/graphics/sprites/icon-sources'
import { PixelIcon } from '@/graphics/sprites/PixelIcon'
import { EmptyState } from './ui/EmptyState'
import { Screen } from './ui/Screen'

interface EmptyScreenProps {
  header?: ReactElement
  picture: PixelIconName
  title: string
  message: string
}

/** A screen with no content. Its one action navigates to the Shelf. */
export function EmptyScreen({ header, picture, title, message }: EmptyScreenProps): ReactElement {
  const { t } = useTranslation()
  return (
    <Screen header={header}>
      <EmptyState
        picture={<PixelIcon name={picture} size={144} />}
        title={title}
        message={message}
        action={{ label: t('buttons.goToShelf'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  )
}
