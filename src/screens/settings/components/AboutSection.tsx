import Constants from 'expo-constants'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Mascot } from '@/components/Mascot'
import { Card } from '@/components/ui/Card'
import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'

export function AboutSection(): ReactElement {
  const { t } = useTranslation('settings')
  return (
    <View testID="about-section" className="gap-4">
      <View className="items-center">
        <Mascot size={96} />
        <Text role="heading" variant="heading" className="mt-2">
          {t('about.appName')}
        </Text>
        <Text variant="caption" color="muted">
          {t('about.version', { version: Constants.expoConfig?.version })}
        </Text>
        <Text variant="label" color="muted" className="mt-2 px-4 text-center">
          {t('about.privacy')}
        </Text>
      </View>
      <Card accent="gold" radius="row" className="flex-row gap-3">
        <Icon name="pets" size={20} color="gold" />
        <Text variant="label" className="flex-1">
          {t('about.disclaimer')}
        </Text>
      </Card>
    </View>
  )
}
