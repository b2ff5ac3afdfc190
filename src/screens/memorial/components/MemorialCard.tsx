import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { PlantProfile } from '@/components/PlantProfile'
import { Button } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import type { DamageCause, Plant } from '@/domain/plant'
import { getMainDamageCause } from '@/domain/simulation/health'
import { PixelIcon } from '@/graphics/sprites/PixelIcon'

function CausePanel({ cause }: { cause: DamageCause }): ReactElement {
  const { t } = useTranslation('memorial')
  return (
    <View accessible className="gap-1 rounded-row bg-inset p-4">
      <Text weight="bold">{t('causeTitle', { cause: t(`causes.${cause}.name`) })}</Text>
      <View className="mt-1 flex-row items-center gap-1">
        <Icon name="lightbulb" color="primary" size={16} />
        <Text variant="label" weight="bold" color="primary" className="flex-1">
          {t('tipTitle')}
        </Text>
      </View>
      <Text variant="label">{t(`causes.${cause}.tip`)}</Text>
    </View>
  )
}

function HappyEndingPanel(): ReactElement {
  const { t } = useTranslation('memorial')
  return (
    <View accessible className="flex-row items-center gap-3 rounded-row bg-gold-tint p-4">
      <View className="flex-1 gap-1">
        <Text weight="bold" color="gold">
          {t('happyEnding.title')}
        </Text>
        <Text variant="label">{t('happyEnding.message')}</Text>
      </View>
      <PixelIcon name="suitcase" size={64} />
    </View>
  )
}

export function MemorialCard({ plant }: { plant: Plant }): ReactElement {
  const { t } = useTranslation('memorial')
  return (
    <View className="px-5 py-2">
      <Card testID="memorial-card" isPadded={false} className="gap-3 px-3 pt-3 pb-1.5">
        <PlantProfile plant={plant} />
        {plant.status === 'dead' ? (
          <CausePanel cause={getMainDamageCause(plant)} />
        ) : (
          <HappyEndingPanel />
        )}
        <Button
          label={t('openJournal')}
          accessibilityLabel={t('openJournalLabel', { name: plant.name })}
          icon="auto-stories"
          variant="ghost"
          size="small"
          className="-mt-1.5"
          onPress={() => router.navigate(`/plant/${plant.id}/journal`)}
        />
      </Card>
    </View>
  )
}
