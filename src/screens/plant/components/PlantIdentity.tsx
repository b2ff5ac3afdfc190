import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, useWindowDimensions, View } from 'react-native'
import { Badge } from '@/components/ui/Badge'
import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { getMood } from '@/domain/mood'
import type { Mood, Plant } from '@/domain/plant'
import type { Accent } from '@/theme/color-names'

/** With less width than this, times the font scale, the mood badge wraps below the name. */
const MIN_NAME_WIDTH = 120

const MOOD_ACCENTS: Record<Mood, Accent | 'neutral'> = {
  thriving: 'primary',
  content: 'primary',
  blooming: 'health',
  thirsty: 'water',
  overwatered: 'water',
  dryAir: 'mist',
  hungry: 'feed',
  overfed: 'feed',
  dusty: 'wipe',
  lowLight: 'light',
  harshLight: 'light',
  infested: 'pest',
  rootRot: 'danger',
  recovering: 'warning',
  wilted: 'neutral',
}

/** A longer name takes smaller type, so that the mood badge stays on its line. */
function getNameVariant(name: string): 'display' | 'title' | 'heading' {
  if (name.length <= 10) return 'display'
  return name.length <= 14 ? 'title' : 'heading'
}

export function PlantIdentity({ plant }: { plant: Plant }): ReactElement {
  const { t } = useTranslation(['plant', 'common', 'species'])
  const { fontScale } = useWindowDimensions()
  const mood = getMood(plant)
  return (
    <View>
      <View className="flex-row flex-wrap items-center gap-x-3">
        <Text
          role="heading"
          variant={getNameVariant(plant.name)}
          className="min-w-0 shrink grow"
          style={{ flexBasis: MIN_NAME_WIDTH * fontScale }}
        >
          {plant.name}
        </Text>
        <View testID="mood-badge" className="max-w-full">
          <Badge label={t(`common:moods.${mood}`)} accent={MOOD_ACCENTS[mood]} size="large" />
        </View>
      </View>
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Text variant="label" color="muted">
          {t('summary', {
            species: t(`species:${plant.speciesId}.name`),
            personality: t(`common:personalities.${plant.personality}`),
          })}
        </Text>
        <Pressable
          role="link"
          onPress={() => router.navigate(`/species/${plant.speciesId}`)}
          className="-my-3 min-h-11 flex-row items-center active:opacity-70"
        >
          <Text variant="label" weight="bold" color="primary">
            {t('speciesInfo')}
          </Text>
          <Icon name="chevron-right" size={16} color="primary" />
        </Pressable>
      </View>
    </View>
  )
}
