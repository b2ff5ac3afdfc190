import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { Text } from '@/components/ui/Text'
import { PixelIcon } from '@/graphics/sprites/PixelIcon'

export function ShortfallCard({ missingCoins }: { missingCoins: number }): ReactElement {
  const { t } = useTranslation(['adopt', 'common'])
  return (
    <Card accent="gold" className="gap-3">
      <View className="flex-row items-center gap-2">
        <PixelIcon name="coin-pouch" size={32} />
        <Text role="heading" variant="heading" className="flex-1">
          {t('common:coins.insufficient')}
        </Text>
      </View>
      <Text variant="label">{t('shortfall.message', { count: missingCoins })}</Text>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={t('shortfall.openQuiz')}
          variant="card"
          size="small"
          className="max-w-full grow"
          onPress={() => router.dismissTo('/quiz')}
        />
        <Button
          label={t('shortfall.openAchievements')}
          variant="card"
          size="small"
          className="max-w-full grow"
          onPress={() => router.navigate('/achievements')}
        />
      </View>
    </Card>
  )
}
