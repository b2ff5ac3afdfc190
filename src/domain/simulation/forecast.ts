import { getSpecies } from '@/content/species'
import { DAY_MS } from '../calendar'
import { getComfortBands, isBelow } from '../comfort'
import type { Environment } from '../environment'
import type { EventType, GameEvent } from '../events'
import type { Plant } from '../plant'
import { getSimulationStart, MAX_CATCH_UP_MS, simulateDraft } from './advance-plant'
import { createDraft, type PlantDraft } from './plant-draft'

const ALERT_SEVERITY = 2

/** Longer than the slowest species takes to drain its nutrients. */
const TENDED_HORIZON_MS = 45 * DAY_MS

/** When each condition next begins. Null if it already holds or is beyond the horizon. */
export interface Forecast {
  thirstAt: number | null
  hungerAt: number | null
  dryAirAt: number | null
  bugsAt: number | null
  rootRotAt: number | null
  nextStageAt: number | null
  deathAt: number | null
  departureAt: number | null
}

/** Water would restart a root rot cure, so a plant with root rot never counts as thirsty. */
export function isThirsty(plant: Plant): boolean {
  return !plant.rootRot && isBelow(plant.moisture, getComfortBands(plant.speciesId).moisture.min)
}

export function isHungry(plant: Plant): boolean {
  return isBelow(plant.nutrients, getComfortBands(plant.speciesId).nutrients.min)
}

function isAirDry(plant: Plant): boolean {
  return isBelow(plant.humidity, getComfortBands(plant.speciesId).humidity.min)
}

function countSeverePests(plant: Plant): number {
  return plant.infestations.filter(({ severity }) => severity >= ALERT_SEVERITY).length
}

/** What the simulation does to `plant` if the player stays away. It ends at the plant's death. */
export function forecastUnattended(plant: Plant, environment: Environment): Forecast {
  return runForecast(plant, environment, MAX_CATCH_UP_MS)
}

/** When `plant` next needs water or food, and next grows, if it is kept misted and healthy. */
export function forecastTended(plant: Plant, environment: Environment): Forecast {
  return runForecast(plant, environment, TENDED_HORIZON_MS, (draft) => {
    draft.humidity = getSpecies(plant.speciesId).humidityNeed
    draft.health = 100
    draft.healedHours = 0
  })
}

function runForecast(
  plant: Plant,
  environment: Environment,
  horizonMs: number,
  tendHourly?: (draft: PlantDraft) => void,
): Forecast {
  const draft = createDraft(plant)
  const wasThirsty = isThirsty(plant)
  const wasHungry = isHungry(plant)
  const wasAirDry = isAirDry(plant)
  const severePestCount = countSeverePests(plant)
  let thirstAt: number | null = null
  let hungerAt: number | null = null
  let dryAirAt: number | null = null
  let bugsAt: number | null = null

  const until = getSimulationStart(plant, environment) + horizonMs
  const events = simulateDraft(draft, environment, until, () => {
    if (draft.status !== 'active') return
    if (thirstAt === null && !wasThirsty && isThirsty(draft)) thirstAt = draft.lastTickAt
    if (hungerAt === null && !wasHungry && isHungry(draft)) hungerAt = draft.lastTickAt
    if (dryAirAt === null && !wasAirDry && isAirDry(draft)) dryAirAt = draft.lastTickAt
    if (bugsAt === null && countSeverePests(draft) > severePestCount) bugsAt = draft.lastTickAt
    tendHourly?.(draft)
  })

  return {
    thirstAt,
    hungerAt,
    dryAirAt,
    bugsAt,
    rootRotAt: findEventTime(events, 'rootRotStarted'),
    nextStageAt: findEventTime(events, 'grew'),
    deathAt: findEventTime(events, 'died'),
    departureAt: findEventTime(events, 'departed'),
  }
}

function findEventTime(events: readonly GameEvent[], type: EventType): number | null {
  return events.find((event) => event.type === type)?.at ?? null
}
