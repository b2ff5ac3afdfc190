import { useTranslation } from 'react-i18next'
import type { PetId } from '@/content/items'
import { getSpecies, type SpeciesId } from '@/content/species'
import { isToxicTo } from '@/domain/pet-reach'

const FAST_MAX_DAYS_PER_STAGE = 3
const STEADY_MAX_DAYS_PER_STAGE = 6

type TraitLabels = Record<'difficulty' | 'growth' | `${PetId}Toxicity`, string>

function getGrowthSpeed(daysPerStage: number): 'fast' | 'steady' | 'slow' {
  if (daysPerStage <= FAST_MAX_DAYS_PER_STAGE) return 'fast'
  return daysPerStage <= STEADY_MAX_DAYS_PER_STAGE ? 'steady' : 'slow'
}

export function useTraitLabels(speciesId: SpeciesId): TraitLabels {
  const { t } = useTranslation(['adopt', 'common'])
  const { difficulty, growthRate } = getSpecies(speciesId)
  const getToxicityLabel = (petId: PetId): string =>
    t(`toxicity.${petId}.${isToxicTo(speciesId, petId) ? 'toxic' : 'safe'}`)
  return {
    difficulty: t(`common:difficulty.${difficulty}`),
    growth: t(`growth.${getGrowthSpeed(growthRate)}`),
    catToxicity: getToxicityLabel('cat'),
    dogToxicity: getToxicityLabel('dog'),
  }
}
