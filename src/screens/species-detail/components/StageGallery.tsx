import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, useWindowDimensions, View } from 'react-native'
import { Badge } from '@/components/ui/Badge'
import { Card } from '@/components/ui/Card'
import type { Species } from '@/content/species'
import type { PlantAppearance } from '@/domain/appearance'
import { LAST_STAGE, STAGES } from '@/domain/plant'
import { getSpeciesAppearance } from '@/domain/species-appearance'
import { PlantSprite } from '@/graphics/plant/PlantSprite'
import { useTheme } from '@/theme/theme-context'

/** A large picture of `species`, and a row that chooses its stage. */
export function StageGallery({ species }: { species: Species }): ReactElement {
  const { t } = useTranslation(['speciesDetail', 'species', 'common'])
  const { isDark } = useTheme()
  const { width } = useWindowDimensions()
  const appearances = STAGES.map((stage) => getSpeciesAppearance(species.id, stage))
  const finalAppearance = getSpeciesAppearance(species.id, LAST_STAGE, species.canBloom)
  if (species.canBloom) appearances.push(finalAppearance)
  const [selected, setSelected] = useState(finalAppearance)
  const getStageName = ({ stage, isBlooming }: PlantAppearance): string =>
    t(isBlooming ? 'common:moods.blooming' : `common:stages.${stage}`)

  return (
    <Card isPadded={false} className="gap-2 p-2">
      <View
        className={`items-center overflow-hidden rounded-row pt-4 ${isDark ? 'bg-background' : 'bg-primary-tint'}`}
      >
        <View className="z-10 -mb-2">
          <PlantSprite
            appearance={selected}
            size={192}
            accessibilityLabel={t('spriteLabel', {
              species: t(`species:${species.nameKey}`),
              stage: getStageName(selected),
            })}
          />
        </View>
        <View aria-hidden className="absolute top-3 left-3 z-10">
          <Badge label={getStageName(selected)} accent="neutral" />
        </View>
        <View className="h-3.5 w-full bg-wood" />
        <View className="h-2.5 w-full bg-wood-shade" />
      </View>
      <View role="radiogroup" aria-label={t('stagesLabel')} className="flex-row">
        {appearances.map((appearance) => {
          const stageName = getStageName(appearance)
          const isSelected = stageName === getStageName(selected)
          return (
            <Pressable
              key={stageName}
              role="radio"
              aria-label={stageName}
              aria-checked={isSelected}
              onPress={() => setSelected(appearance)}
              className={`flex-1 items-center rounded-row border-2 py-1.5 active:opacity-70 ${isSelected ? 'border-primary' : 'border-transparent'}`}
            >
              <PlantSprite appearance={appearance} size={width < 360 ? 48 : 64} />
            </Pressable>
          )
        })}
      </View>
    </Card>
  )
}
