import { useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import { BackHeader } from '@/components/ui/BackHeader'
import { Badge } from '@/components/ui/Badge'
import { Screen } from '@/components/ui/Screen'
import { Text } from '@/components/ui/Text'
import { ALL_SPECIES } from '@/content/species'
import { NotFoundScreen } from '../root/NotFoundScreen'
import { FactList } from './components/FactList'
import { GameNeeds } from './components/GameNeeds'
import { RealCare } from './components/RealCare'
import { SpeciesPhoto } from './components/SpeciesPhoto'
import { StageGallery } from './components/StageGallery'
import { ToxicityCard } from './components/ToxicityCard'

/** Fits the longest one-word family name. */
const MIN_FIELD_WIDTH = 152
const DIFFICULTY_ACCENTS = { 1: 'primary', 2: 'gold', 3: 'warning' } as const

export function SpeciesDetailScreen(): ReactElement {
  const { t } = useTranslation(['speciesDetail', 'species', 'common'])
  const { speciesId } = useLocalSearchParams<{ speciesId: string }>()
  const { fontScale, width } = useWindowDimensions()
  const species = ALL_SPECIES.find(({ id }) => id === speciesId)
  if (!species) return <NotFoundScreen />

  const { id, difficulty, remoteTaxonId } = species
  const name = t(`species:${species.nameKey}`)
  return (
    <Screen key={id} header={<BackHeader title={t('title')} />}>
      <StageGallery species={species} />
      <View className="gap-1 px-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text role="heading" variant={width < 360 ? 'title' : 'display'} className="max-w-full">
            {name}
          </Text>
          <Badge
            size="large"
            icon="eco"
            label={t(`common:difficulty.${difficulty}`)}
            accent={DIFFICULTY_ACCENTS[difficulty]}
          />
        </View>
        <Text color="muted">{species.scientificName}</Text>
        <Text weight="medium">{t(`species:${id}.tagline`)}</Text>
        <View className="flex-row flex-wrap gap-x-3 gap-y-2 pt-2">
          {(['origin', 'family'] as const).map((field) => (
            <View
              key={field}
              accessible
              className="shrink grow"
              style={{ flexBasis: MIN_FIELD_WIDTH * fontScale }}
            >
              <Text variant="caption" color="muted">
                {t(field)}
              </Text>
              <Text variant="label" weight="medium">
                {t(`species:${id}.${field}`)}
              </Text>
            </View>
          ))}
        </View>
      </View>
      {remoteTaxonId !== undefined && (
        <SpeciesPhoto taxonId={remoteTaxonId} label={t('photoLabel', { species: name })} />
      )}
      <GameNeeds species={species} />
      <ToxicityCard species={species} />
      <RealCare speciesId={id} />
      <FactList species={species} />
    </Screen>
  )
}
