import type { Care } from '@/domain/care'
import { getCareSuggestions, wouldOvershoot } from '@/domain/care-suggestions'
import type { Environment } from '@/domain/environment'
import type { CareType, Pest, Plant } from '@/domain/plant'

export type CareHint =
  { type: 'suggested'; repeatCount: number } | { type: 'overshoot' | 'neutral' }

/** A button's care. The Move button represents every placement. */
export type HintedCare = Care | { type: CareType; pest?: Pest }

/**
 * The taps left of a suggested misting. The rules stop suggesting mist once humidity reaches the
 * species' need, which can be one tap short of lasting until the next day.
 */
export interface MistRemainder {
  repeatCount: number
  /** The humidity after the last tap. A higher one means that the plant was misted elsewhere. */
  humidity: number
}

export function getCareHint(
  plant: Plant,
  environment: Environment,
  care: HintedCare,
  mistRemainder: MistRemainder | null,
): CareHint {
  const pest = 'pest' in care ? care.pest : undefined
  const suggestion = getCareSuggestions(plant, environment).find(
    ({ care: suggestedCare }) =>
      suggestedCare.type === care.type &&
      (suggestedCare.type !== 'treat' || suggestedCare.pest === pest),
  )
  const isMistRemaining =
    care.type === 'mist' && mistRemainder && plant.humidity <= mistRemainder.humidity
  if (isMistRemaining && !suggestion) {
    return { type: 'suggested', repeatCount: mistRemainder.repeatCount }
  }
  // Suggestions are a sequence: water that is right after a repot is too much before it.
  if (wouldOvershoot(plant, care.type)) return { type: 'overshoot' }
  return suggestion
    ? { type: 'suggested', repeatCount: suggestion.repeatCount }
    : { type: 'neutral' }
}
