import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Card } from '@/components/ui/Card'
import { Text } from '@/components/ui/Text'
import { getAppearance } from '@/domain/appearance'
import type { Plant } from '@/domain/plant'
import { PlantSprite } from '@/graphics/plant/PlantSprite'

/** The plant's thirst alert, drawn as a notification. */
export function SampleAlert({ plant }: { plant: Plant }): ReactElement {
  const { t } = useTranslation(['alerts', 'voice'])
  const message = t(`voice:${plant.personality}.alert.thirst`)
  return (
    <View className="rounded-card bg-primary-tint px-3 py-5">
      <Card
        radius="row"
        isPadded={false}
        accessibilityLabel={t('primer.sampleDescription', { name: plant.name, message })}
        className="flex-row items-center gap-3 p-3"
      >
        <View className="rounded-md bg-inset">
          <PlantSprite appearance={getAppearance(plant)} size={64} />
        </View>
        <View className="flex-1">
          <View className="flex-row items-center gap-2">
            <Text weight="bold" numberOfLines={1} className="flex-1">
              {plant.name}
            </Text>
            <Text variant="caption" color="muted">
              {t('primer.sampleTime')}
            </Text>
          </View>
          <Text variant="label">{message}</Text>
        </View>
      </Card>
    </View>
  )
}
