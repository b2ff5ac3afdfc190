import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Card } from '@/components/ui/Card'
import { Text } from '@/components/ui/Text'
import type { RescueAilment } from '@/domain/rescue'
import { PixelIcon } from '@/graphics/sprites/PixelIcon'

export function DiagnosisCard({ ailment }: { ailment: RescueAilment }): ReactElement {
  const { t } = useTranslation('rescue')
  return (
    <Card radius="row" testID="rescue-diagnosis" className="gap-2">
      <View className="flex-row items-center gap-3">
        <PixelIcon name="magnifier" size={48} />
        <View accessible role="heading" className="flex-1">
          <Text variant="caption" weight="bold" color="health">
            {t('diagnosis')}
          </Text>
          <Text weight="bold">{t(`ailments.${ailment}.name`)}</Text>
        </View>
      </View>
      <Text variant="label" color="muted">
        {t(`ailments.${ailment}.cure`)}
      </Text>
    </Card>
  )
}
