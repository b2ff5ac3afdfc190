import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { getSpecies, type SpeciesId } from '@/content/species'
import { isToxicTo } from '@/domain/pet-reach'
import { PixelIcon } from '@/graphics/sprites/PixelIcon'
import { useTraitLabels } from '../use-trait-labels'

const DIFFICULTY_STYLES = {
  1: { icon: 'signal-cellular-alt-1-bar', color: 'primary' },
  2: { icon: 'signal-cellular-alt-2-bar', color: 'warning' },
  3: { icon: 'signal-cellular-alt', color: 'danger' },
} as const

interface SpeciesTraitsProps {
  speciesId: SpeciesId
  /** Gives small type and one-word toxicity labels, for a grid card. */
  isCompact?: boolean
}

export function SpeciesTraits({ speciesId, isCompact = false }: SpeciesTraitsProps): ReactElement {
  const { t } = useTranslation('adopt')
  const labels = useTraitLabels(speciesId)
  const { icon, color } = DIFFICULTY_STYLES[getSpecies(speciesId).difficulty]
  const variant = isCompact ? 'caption' : 'label'
  const iconSize = isCompact ? 16 : 20

  return (
    <View className={isCompact ? 'gap-1.5' : 'gap-3'}>
      <View className={isCompact ? 'gap-0.5' : 'flex-row flex-wrap gap-x-4 gap-y-1'}>
        <View className="flex-row items-center gap-1.5">
          <View>
            <View className="absolute">
              <Icon name="signal-cellular-alt" color="outline" size={iconSize} />
            </View>
            <Icon name={icon} color={color} size={iconSize} />
          </View>
          <Text variant={variant} color="muted" className="shrink">
            {labels.difficulty}
          </Text>
        </View>
        <View className="flex-row items-center gap-1.5">
          <Icon name="eco" color="primary" size={iconSize} />
          <Text variant={variant} color="muted" className="shrink">
            {labels.growth}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-1">
        {(['cat', 'dog'] as const).map((petId) => {
          const isToxic = isToxicTo(speciesId, petId)
          return (
            <View
              key={petId}
              className={`max-w-full flex-row items-center gap-0.5 rounded-full py-0.5 pr-2 pl-1 ${isToxic ? 'bg-danger-tint' : 'bg-primary-tint'}`}
            >
              <PixelIcon name={petId} size={isCompact ? 20 : 28} />
              <Text variant={variant} color={isToxic ? 'danger' : 'primary'} className="shrink">
                {isCompact
                  ? t(isToxic ? 'toxicity.toxic' : 'toxicity.safe')
                  : labels[`${petId}Toxicity`]}
              </Text>
            </View>
          )
        })}
      </View>
    </View>
  )
}
