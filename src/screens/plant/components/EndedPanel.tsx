import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { InfoCard } from '@/components/InfoCard'
import { Button } from '@/components/ui/Button'
import type { PlantStatus } from '@/domain/plant'
import { PixelIcon } from '@/graphics/sprites/PixelIcon'

interface EndedPanelProps {
  name: string
  status: Exclude<PlantStatus, 'active'>
  onDeletePress(): void
}

/** The panel of a dead or departed plant. */
export function EndedPanel({ name, status, onDeletePress }: EndedPanelProps): ReactElement {
  const { t } = useTranslation(['plant', 'common'])
  return (
    <View className="grow gap-2 pt-1">
      <View className="grow pb-2">
        <InfoCard
          picture={<PixelIcon name={status === 'dead' ? 'pressed-leaf' : 'suitcase'} size={48} />}
          title={t(`ended.${status}.title`, { name })}
          message={t(`ended.${status}.message`)}
        />
      </View>
      <Button
        label={t('ended.memorial')}
        icon="local-florist"
        onPress={() => router.navigate('/memorial')}
      />
      <Button
        label={t('ended.adopt')}
        icon="add"
        variant="secondary"
        onPress={() => router.navigate('/adopt')}
      />
      <Button
        label={t('common:buttons.delete')}
        variant="ghost"
        size="small"
        onPress={onDeletePress}
      />
    </View>
  )
}
