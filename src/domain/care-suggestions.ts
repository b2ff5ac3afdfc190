import { getSpecies } from '@/content/species'
import {
  type Care,
  FEED_AMOUNT,
  isOverfed,
  isOverwatered,
  MIST_AMOUNT,
  REPOT_MOISTURE,
  TREATMENT_STRENGTH,
  WATER_AMOUNT,
} from './care'
import { getComfortBands, isAbove, isBelow, isInBand } from './comfort'
import { type Environment, findComfortablePlacement } from './environment'
import type { CareType, Plant } from './plant'
import { ROOT_ROT_CURE_MOISTURE } from './simulation/health'

/** Misting at least this far past the need keeps humidity in band for most of the next day. */
const MIST_MARGIN = 8
const WIPE_DUST = 30

export interface CareSuggestion {
  care: Care
  /** How many times in a row to apply `care`. */
  repeatCount: number
}

/**
 * The care that `plant` should get now, in the order to apply it. It never takes moisture or
 * nutrients above their bands. Button hints, the care card and the Shelf filter all read it.
 */
export function getCareSuggestions(plant: Plant, environment: Environment): CareSuggestion[] {
  if (plant.status !== 'active') return []
  const suggestions = getHandsOnSuggestions(plant)
  if (!isInBand(plant.light, getComfortBands(plant.speciesId).light)) {
    const placement = findComfortablePlacement(plant.speciesId, environment)
    if (placement) suggestions.push({ care: { type: 'move', placement }, repeatCount: 1 })
  }
  return suggestions
}

/** Every suggestion except a move, which is the only one that depends on the room. */
export function getHandsOnSuggestions(plant: Plant): CareSuggestion[] {
  const suggestions: CareSuggestion[] = []
  const addSuggestion = (care: Care, repeatCount = 1): void => {
    suggestions.push({ care, repeatCount })
  }
  const bands = getComfortBands(plant.speciesId)
  const { humidityNeed } = getSpecies(plant.speciesId)

  const isRotSpreading = plant.rootRot && !isBelow(plant.moisture, ROOT_ROT_CURE_MOISTURE)
  // Fresh soil restores moisture without restarting the cure, as water would.
  const isParchedByCure = plant.rootRot && isBelow(plant.moisture, bands.moisture.min)
  const needsRepot = isRotSpreading || isParchedByCure || isOverwatered(plant) || isOverfed(plant)
  if (needsRepot) addSuggestion({ type: 'repot' })

  const moisture = needsRepot ? REPOT_MOISTURE : plant.moisture
  const isWaterInBand = (count: number): boolean =>
    !isAbove(moisture + count * WATER_AMOUNT, bands.moisture.max)
  if (!plant.rootRot && isWaterInBand(1)) addSuggestion({ type: 'water' }, isWaterInBand(2) ? 2 : 1)

  if (isBelow(plant.humidity, humidityNeed)) {
    const shortfall = humidityNeed + MIST_MARGIN - plant.humidity
    addSuggestion({ type: 'mist' }, Math.ceil(shortfall / MIST_AMOUNT))
  }
  if (!isAbove(plant.nutrients + FEED_AMOUNT, bands.nutrients.max)) addSuggestion({ type: 'feed' })
  if (isAbove(plant.dust, WIPE_DUST)) addSuggestion({ type: 'wipe' })
  for (const { pest, severity } of plant.infestations) {
    addSuggestion({ type: 'treat', pest }, Math.ceil(severity / TREATMENT_STRENGTH))
  }
  return suggestions
}

/** Whether `careType` would now do harm. Such care is applied all the same, and offers Undo. */
export function wouldOvershoot(plant: Plant, careType: CareType): boolean {
  const bands = getComfortBands(plant.speciesId)
  switch (careType) {
    case 'water':
      return plant.rootRot || isAbove(plant.moisture + WATER_AMOUNT, bands.moisture.max)
    case 'mist':
      return (
        !isBelow(plant.humidity, getSpecies(plant.speciesId).humidityNeed) &&
        isAbove(Math.min(100, plant.humidity + MIST_AMOUNT), bands.humidity.max)
      )
    case 'feed':
      return isAbove(plant.nutrients + FEED_AMOUNT, bands.nutrients.max)
    default:
      return false
  }
}
