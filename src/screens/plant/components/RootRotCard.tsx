import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { InfoCard } from '@/components/InfoCard'
import { Icon } from '@/components/ui/Icon'
import { ProgressBar } from '@/components/ui/ProgressBar'
import { Text } from '@/components/ui/Text'
import { isBelow } from '@/domain/comfort'
import type { Plant } from '@/domain/plant'
import { ROOT_ROT_CURE_MOISTURE } from '@/domain/simulation/health'
import { ROOT_ROT_CURE_HOURS } from '@/domain/simulation/step-hour'

export function RootRotCard({ plant }: { plant: Plant }): ReactElement {
  const { t } = useTranslation('plant')
  const isCuring = isBelow(plant.moisture, ROOT_ROT_CURE_MOISTURE)
  const progressText = t('rootRot.progress', {
    hours: plant.rootRotHours,
    totalHours: ROOT_ROT_CURE_HOURS,
    moisture: ROOT_ROT_CURE_MOISTURE,
  })
  return (
    <InfoCard
      accent="warning"
      picture={<Icon name={isCuring ? 'healing' : 'warning'} size={36} color="warning" />}
      title={t('rootRot.title')}
      message={t(isCuring ? 'rootRot.curing' : 'rootRot.spreading')}
    >
      <View className="gap-1.5">
        <ProgressBar
          label={t('rootRot.progressLabel')}
          valueText={progressText}
          progress={plant.rootRotHours / ROOT_ROT_CURE_HOURS}
          color="warning"
        />
        <Text variant="caption">{progressText}</Text>
      </View>
    </InfoCard>
  )
}
