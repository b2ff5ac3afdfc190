import { getHandsOnSuggestions } from './care-suggestions'
import {
  type Discomfort,
  getComfortBands,
  getDiscomforts,
  HEALTH_BAND,
  METER_BY_DISCOMFORT,
} from './comfort'
import type { Mood, Plant } from './plant'
import { isHungry, isThirsty } from './simulation/forecast'

const THRIVING_MIN_HEALTH = 85

export type AlertBadge = 'thirst' | 'hunger' | 'bugs' | 'rot'

function getDistanceFromBand(plant: Plant, discomfort: Discomfort): number {
  const meter = METER_BY_DISCOMFORT[discomfort]
  const { min, max } = getComfortBands(plant.speciesId)[meter]
  return Math.max(min - plant[meter], plant[meter] - max)
}

/** The worst need decides: root rot, then pests, then the meter furthest outside its band. */
export function getMood(plant: Plant): Mood {
  if (plant.status === 'dead') return 'wilted'
  if (plant.status === 'departed') return 'thriving'
  if (plant.rootRot) return 'rootRot'
  if (plant.infestations.length > 0) return 'infested'

  // Damp air draws no complaint: misting past the band is right for a once-a-day player.
  const [worstNeed] = getDiscomforts(plant)
    .filter((discomfort) => discomfort !== 'dampAir')
    .sort((first, second) => getDistanceFromBand(plant, second) - getDistanceFromBand(plant, first))
  if (worstNeed) return worstNeed

  if (plant.health < HEALTH_BAND.min) return 'recovering'
  if (plant.blooming) return 'blooming'
  const isThriving =
    plant.health >= THRIVING_MIN_HEALTH && getHandsOnSuggestions(plant).length === 0
  return isThriving ? 'thriving' : 'content'
}

export function getAlertBadges(plant: Plant): AlertBadge[] {
  if (plant.status !== 'active') return []
  const badges: AlertBadge[] = []
  if (plant.rootRot) badges.push('rot')
  if (plant.infestations.length > 0) badges.push('bugs')
  if (isThirsty(plant)) badges.push('thirst')
  if (isHungry(plant)) badges.push('hunger')
  return badges
}
