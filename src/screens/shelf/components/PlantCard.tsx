import { router } from 'expo-router'
import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { CARE_STYLES } from '@/components/care-styles'
import { PlantStand } from '@/components/PlantStand'
import { Badge } from '@/components/ui/Badge'
import { Card } from '@/components/ui/Card'
import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { useSpriteDescription } from '@/components/use-sprite-description'
import { getAppearance } from '@/domain/appearance'
import { type AlertBadge, getAlertBadges } from '@/domain/mood'
import type { Mood } from '@/domain/plant'
import { useGame } from '@/store/game-context'

const MOOD_EMOJIS: Record<Mood, string> = {
  thriving: '😄',
  content: '😊',
  blooming: '🥰',
  thirsty: '🥵',
  overwatered: '😵',
  dryAir: '😓',
  hungry: '🤤',
  overfed: '🤢',
  dusty: '🤧',
  lowLight: '😴',
  harshLight: '😣',
  infested: '😖',
  rootRot: '🤒',
  recovering: '🤕',
  wilted: '🥀',
}

const BADGE_STYLES = {
  thirst: CARE_STYLES.water,
  hunger: CARE_STYLES.feed,
  bugs: CARE_STYLES.treat,
  rot: { icon: 'warning', accent: 'danger' },
} as const satisfies Record<AlertBadge, unknown>

/** It subscribes to its own plant, so an action on another plant does not render it. */
export const PlantCard = memo(function PlantCard({
  plantId,
}: {
  plantId: string
}): ReactElement | null {
  const { t } = useTranslation(['shelf', 'common'])
  const describeSprite = useSpriteDescription()
  const plant = useGame((game) => game.plants.get(plantId))
  if (!plant) return null

  const appearance = getAppearance(plant)
  const badges = getAlertBadges(plant)
  const isWilted = plant.status === 'dead'
  const isRescue = plant.isRescue && !isWilted
  const stage = t(`common:stages.${plant.stage}`)
  const mood = t(`common:moods.${appearance.mood}`)
  const description = describeSprite(appearance)
  const labelSentences = [
    t('card.label', { name: plant.name, description }),
    ...badges.map((badge) => t(`card.alerts.${badge}`)),
    ...(isRescue ? [t('card.rescueLabel')] : []),
  ]

  return (
    <View className="grow p-1.5">
      <Card
        radius="row"
        isPadded={false}
        accessibilityLabel={labelSentences.join(' ')}
        testID={`plant-card-${plantId}`}
        onPress={() => router.navigate(`/plant/${plantId}`)}
        className="grow p-1.5"
      >
        <PlantStand appearance={appearance} isMuted={isWilted}>
          <View className="flex-row items-start gap-1 p-1.5">
            <View className="flex-1 items-start">
              {isRescue && <Badge label={t('card.rescue')} accent="health" icon="healing" />}
            </View>
            <View className="gap-1">
              {badges.map((badge) => (
                <View
                  key={badge}
                  className="h-7 w-7 items-center justify-center rounded-full bg-card"
                >
                  <Icon
                    name={BADGE_STYLES[badge].icon}
                    color={BADGE_STYLES[badge].accent}
                    size={17}
                  />
                </View>
              ))}
            </View>
          </View>
        </PlantStand>
        <View className="grow justify-between pt-2 pr-1.5 pb-1 pl-2.5">
          <Text weight="bold" color={isWilted ? 'muted' : 'foreground'} numberOfLines={2}>
            {plant.name}
          </Text>
          <View className="flex-row items-center gap-1">
            <Text variant="label" color="muted" className="min-w-0 flex-1">
              {isWilted ? mood : stage}
            </Text>
            <Text variant="heading" weight="regular" maxFontSizeMultiplier={1.4}>
              {MOOD_EMOJIS[appearance.mood]}
            </Text>
          </View>
        </View>
      </Card>
    </View>
  )
})
