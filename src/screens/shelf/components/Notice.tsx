import { type Href, router } from 'expo-router'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Card } from '@/components/ui/Card'
import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import type { Accent } from '@/theme/color-names'

export interface NoticeProps {
  title: string
  message: string
  picture: ReactNode
  accent: Accent
  href: Href
  /** Leaves `message` to screen readers only. */
  isMessageHidden?: boolean
}

/** A compact row that leads to `href`. */
export function Notice({
  title,
  message,
  picture,
  accent,
  href,
  isMessageHidden = false,
}: NoticeProps): ReactElement {
  const { t } = useTranslation('shelf')
  return (
    <Card
      accent={accent}
      radius="row"
      isPadded={false}
      accessibilityLabel={t('notices.label', { title, message })}
      onPress={() => router.navigate(href)}
      className={`grow flex-row items-center gap-2 pr-2 pl-3 ${isMessageHidden ? 'min-h-14 py-1' : 'min-h-16 py-2'}`}
    >
      <View className="w-12 items-center">{picture}</View>
      <View className="flex-1">
        <Text variant="label" weight="bold">
          {title}
        </Text>
        {!isMessageHidden && (
          <Text variant="caption" color="muted">
            {message}
          </Text>
        )}
      </View>
      <Icon name="chevron-right" color={accent} />
    </Card>
  )
}
