import type { PotId } from '@/content/items'
import type { SpeciesId } from '@/content/species'
import { getComfortBands, isAbove } from './comfort'
import { getMood } from './mood'
import type { Mood, Personality, Pest, Plant, Stage } from './plant'
import { isThirsty } from './simulation/forecast'

export const POSES = ['healthy', 'drooping', 'wilted'] as const
export type Pose = (typeof POSES)[number]

const DROOPING_HEALTH = 50
/** Dust shows this far below the top of its band, before it costs health. */
const VISIBLE_DUST_MARGIN = 20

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

function getPose(plant: Plant): Pose {
  if (plant.status === 'dead') return 'wilted'
  if (plant.status === 'departed') return 'healthy'
  return plant.rootRot || isThirsty(plant) || plant.health < DROOPING_HEALTH
    ? 'drooping'
    : 'healthy'
}

export function getAppearance(plant: Plant): PlantAppearance {
  const isActive = plant.status === 'active'
  const visibleDust = getComfortBands(plant.speciesId).dust.max - VISIBLE_DUST_MARGIN
  return {
    speciesId: plant.speciesId,
    stage: plant.stage,
    pose: getPose(plant),
    potId: plant.potId,
    personality: plant.personality,
    mood: getMood(plant),
    isBlooming: plant.blooming,
    isDusty: isActive && isAbove(plant.dust, visibleDust),
    pests: isActive ? plant.infestations.map(({ pest }) => pest) : [],
  }
}
