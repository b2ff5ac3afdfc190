import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { getAppearance } from '@/domain/appearance'
import type { Plant } from '@/domain/plant'
import { countDaysTogether } from '@/domain/plant-history'
import { useFormatters } from '@/i18n/formatters'
import { useGame } from '@/store/game-context'
import { PlantStand } from './PlantStand'
import { Badge } from './ui/Badge'
import { Text } from './ui/Text'
import { useSpriteDescription } from './use-sprite-description'

/** A plant's picture, name, species, days with the player and end date. */
export function PlantProfile({ plant }: { plant: Plant }): ReactElement {
  const { t } = useTranslation(['journal', 'memorial', 'species'])
  const { formatLongDate } = useFormatters()
  const describeSprite = useSpriteDescription()
  const dayCount = useGame((game) => countDaysTogether(plant, game.clock.now))
  const appearance = getAppearance(plant)
  const { status, endedAt } = plant
  return (
    <View className="flex-row items-center gap-3">
      <View className="w-24">
        <PlantStand
          appearance={appearance}
          spriteSize={96}
          isMuted={status === 'dead'}
          accessibilityLabel={describeSprite(appearance)}
        />
      </View>
      <View accessible className="flex-1 items-start gap-0.5">
        <Text variant="heading" className="max-w-full">
          {plant.name}
        </Text>
        <Text variant="label" color="muted">
          {t(`species:${plant.speciesId}.name`)}
        </Text>
        {status !== 'active' && endedAt !== null && (
          <Text variant="caption" color="muted">
            {t(`memorial:endedOn.${status}`, { date: formatLongDate(endedAt) })}
          </Text>
        )}
        <Badge
          label={t('daysTogether', { count: dayCount })}
          icon="favorite"
          accent="health"
          className="mt-1"
        />
      </View>
    </View>
  )
}
