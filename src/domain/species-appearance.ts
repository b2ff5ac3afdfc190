import { DEFAULT_POT_ID } from '@/content/items'
import type { SpeciesId } from '@/content/species'
import type { PlantAppearance } from './appearance'
import type { Stage } from './plant'

/** A healthy specimen of `speciesId`, for pictures of a species rather than of one plant. */
export function getSpeciesAppearance(
  speciesId: SpeciesId,
  stage: Stage,
  isBlooming = false,
): PlantAppearance {
  return {
    speciesId,
    stage,
    pose: 'healthy',
    potId: DEFAULT_POT_ID,
    personality: 'cheerful',
    mood: isBlooming ? 'blooming' : 'content',
    isBlooming,
    isDusty: false,
    pests: [],
  }
}
