import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import { Button } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { showToast } from '@/components/ui/toast'
import { NIGHT_END_HOUR } from '@/domain/calendar'
import { careForAllPlants } from '@/domain/care-actions'
import { useDispatch, useGame } from '@/store/game-context'
import { useFeedback } from '@/store/use-feedback'
import { useIsCompact } from '../use-is-compact'
import { CardHeading } from './CardHeading'
import { PlantThumbnail } from './PlantThumbnail'

function getDayPeriod(timestampMs: number): 'morning' | 'afternoon' | 'evening' {
  const hour = new Date(timestampMs).getHours()
  if (hour < NIGHT_END_HOUR || hour >= 18) return 'evening'
  return hour < 12 ? 'morning' : 'afternoon'
}

function getThumbnailCount(windowWidth: number): number {
  if (windowWidth >= 600) return 5
  return windowWidth >= 375 ? 2 : 1
}

/** `plantIds` are the plants that need care, and must not be empty. */
export function CareCard({ plantIds }: { plantIds: readonly string[] }): ReactElement {
  const { t } = useTranslation('shelf')
  const dispatch = useDispatch()
  const playFeedback = useFeedback()
  const { width, fontScale } = useWindowDimensions()
  const isCompact = useIsCompact()
  const dayPeriod = useGame((game) => getDayPeriod(game.clock.now))
  const name = useGame((game) => game.plants.get(plantIds[0] ?? '')?.name ?? '')
  const count = plantIds.length

  const getButtonLabel = (): string => {
    if (count === 1) return t('care.buttonSingle', { name })
    return count === 2 ? t('care.buttonPair') : t('care.button', { count })
  }
  const careForAll = (): void => {
    dispatch(careForAllPlants, undefined, () => {
      playFeedback('water')
      showToast(t('care.result', { count }), { icon: 'favorite' })
    })
  }

  return (
    <Card
      accent="primary"
      isPadded={false}
      className={isCompact ? 'gap-3 px-5 py-4' : 'gap-2 px-5 pt-3 pb-5'}
    >
      <CardHeading
        title={t(`care.title.${dayPeriod}`)}
        message={count === 1 ? t('care.messageSingle', { name }) : t('care.message', { count })}
      >
        <View className="flex-row">
          {plantIds.slice(0, getThumbnailCount(width / fontScale)).map((plantId) => (
            <PlantThumbnail key={plantId} plantId={plantId} />
          ))}
        </View>
      </CardHeading>
      <Button
        label={getButtonLabel()}
        size={isCompact ? 'small' : 'large'}
        icon="water-drop"
        testID="care-for-all"
        onPress={careForAll}
      />
    </Card>
  )
}
