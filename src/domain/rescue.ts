import { SPECIES_IDS, type SpeciesId } from '@/content/species'
import { type ActionResult, acceptAction, refuseAction } from './action'
import { addPlant, createPlacedPlant, isSpeciesUnlocked } from './adoption'
import type { GameState } from './game-state'
import { type DamageCause, PERSONALITIES, type Pest, type Plant } from './plant'
import { parsePlantName } from './plant-name'
import { getSeededRandom, hashText, pickOption, type RandomSource } from './random'
import { createInfestation } from './simulation/pests'

export const RESCUE_REWARD_COINS = 50

const FIRST_OFFER_PLAY_DAY = 3
const DAILY_OFFER_CHANCE = 0.25
const RESCUE_HEALTH_VALUES = [26, 27, 28, 29, 30]
const RESCUE_STAGES = [1, 2] as const
const RESCUE_PEST_SEVERITY = 2

const AILMENTS = {
  thirsty: { meters: { moisture: 5, dust: 45 } },
  overwatered: { meters: { moisture: 92 }, pest: 'fungusGnat' },
  hungry: { meters: { nutrients: 3, dust: 45 } },
  dusty: { meters: { dust: 80 }, pest: 'spiderMite' },
  overfed: { meters: { nutrients: 98 }, pest: 'mealybug' },
} satisfies Partial<Record<DamageCause, Ailment>>
export type RescueAilment = keyof typeof AILMENTS

interface Ailment {
  meters: Partial<Pick<Plant, 'moisture' | 'nutrients' | 'dust'>>
  pest?: Pest
}

export interface RescueOffer {
  speciesId: SpeciesId
  ailment: RescueAilment
  personality: Plant['personality']
  stage: Plant['stage']
  health: number
  /** Uniform values in [0, 1) with which the screen picks a name and a backstory. */
  nameDraw: number
  backstoryDraw: number
}

export function findActiveRescue(state: GameState): Plant | undefined {
  for (const plant of state.plants.values()) {
    if (plant.isRescue && plant.status === 'active') return plant
  }
  return undefined
}

/**
 * Today's offer, drawn from the save's seed and the date. The species is an unlocked one, and a
 * bright species unlocks only with the lamp, so the player can always give it the light it needs.
 */
export function getRescueOffer(state: GameState): RescueOffer | null {
  const { seed, playDayCount, lastRescueDecisionDate } = state.progress
  const date = state.clock.latestDate
  if (playDayCount < FIRST_OFFER_PLAY_DAY || lastRescueDecisionDate === date) return null

  const dateSeed = hashText(`${seed}/rescue/${date}`)
  const drawRandom = (index: number): number => getSeededRandom(dateSeed, index)
  const isOfferDay = playDayCount === FIRST_OFFER_PLAY_DAY || drawRandom(0) < DAILY_OFFER_CHANCE
  if (!isOfferDay || findActiveRescue(state)) return null

  const speciesIds = SPECIES_IDS.filter((speciesId) => isSpeciesUnlocked(state, speciesId))
  return {
    speciesId: pickOption(speciesIds, drawRandom(1)),
    ailment: pickOption(Object.keys(AILMENTS) as RescueAilment[], drawRandom(2)),
    personality: pickOption(PERSONALITIES, drawRandom(3)),
    stage: pickOption(RESCUE_STAGES, drawRandom(4)),
    health: pickOption(RESCUE_HEALTH_VALUES, drawRandom(5)),
    nameDraw: drawRandom(6),
    backstoryDraw: drawRandom(7),
  }
}

/** The plant that accepting `offer` creates. The offer screen also previews it. */
export function createRescuePlant(
  state: GameState,
  { speciesId, personality, stage, health, ailment }: RescueOffer,
  { id, name }: Pick<Plant, 'id' | 'name'>,
): Plant {
  const { meters, pest }: Ailment = AILMENTS[ailment]
  const seedling = createPlacedPlant(state, { id, speciesId, name, personality })
  const plant = { ...seedling, ...meters, stage, health, isRescue: true }
  if (!pest) return plant
  return {
    ...plant,
    infestations: [createInfestation(plant, pest, RESCUE_PEST_SEVERITY, state.clock.now)],
  }
}

function recordDecision(state: GameState): GameState {
  return {
    ...state,
    progress: { ...state.progress, lastRescueDecisionDate: state.clock.latestDate },
  }
}

/** The new plant is the `plant` of the `rescued` event. */
export function acceptRescue(
  state: GameState,
  { name }: { name: string },
  random: RandomSource,
): ActionResult {
  const offer = getRescueOffer(state)
  if (!offer) return refuseAction('notAvailable')
  const parsedName = parsePlantName(name)
  if (!parsedName.ok) return parsedName

  const plant = createRescuePlant(state, offer, { id: random.createId(), name: parsedName.name })
  const nextState = recordDecision(addPlant(state, plant))
  return acceptAction(nextState, [{ type: 'rescued', at: state.clock.now, plant }])
}

export function declineRescue(state: GameState): ActionResult {
  return getRescueOffer(state) ? acceptAction(recordDecision(state)) : refuseAction('notAvailable')
}
