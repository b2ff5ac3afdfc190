import type { PotId } from '@/content/items'
import type { SpeciesId } from '@/content/species'
import type { Mood, Personality, Pest, Stage } from './plant'

export type Pose = 'healthy' | 'drooping' | 'wilted'

/** Everything that a sprite needs to draw a plant. */
export interface PlantAppearance {
  speciesId: SpeciesId
  stage: Stage
  pose: Pose
  potId: PotId
  personality: Personality
  mood: Mood
  isBlooming: boolean
  isDusty: boolean
  pests: readonly Pest[]
}
