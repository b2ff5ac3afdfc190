import { getSpecies } from '@/content/species'
import { DAY_MS, HOUR_MS, type Season } from '../calendar'
import { type Environment, getLight } from '../environment'
import type { GameEvent } from '../events'
import type { Plant } from '../plant'
import { createDraft, type PlantDraft } from './plant-draft'
import { type EmitEvent, stepHour } from './step-hour'

export const MAX_CATCH_UP_MS = 14 * DAY_MS

/** A longer gap between two ticks is a wrong year on the device clock, not an absence. */
export const MAX_PLAUSIBLE_GAP_MS = 730 * DAY_MS

const WINTER_WATER_LOSS_FACTOR = 0.7
const HOURLY_HUMIDITY_LOSS = 2
const HOURLY_DUST_GAIN = 1 / 3

export interface PlantUpdate {
  plant: Plant
  events: GameEvent[]
}

/**
 * Brings `plant` to `now`. Any division of a span of up to 14 days gives the same plant. A longer
 * span simulates its first 14 unpaused days, or none if it exceeds `MAX_PLAUSIBLE_GAP_MS`. An
 * inactive or up-to-date plant is returned as is.
 */
export function advancePlant(plant: Plant, environment: Environment, now: number): PlantUpdate {
  if (plant.status !== 'active' || now <= plant.lastTickAt) return { plant, events: [] }

  const draft = createDraft(plant)
  const start = getSimulationStart(plant, environment)
  const until = now - start > MAX_PLAUSIBLE_GAP_MS ? start : Math.min(now, start + MAX_CATCH_UP_MS)
  const events = simulateDraft(draft, environment, until)
  if (draft.status === 'active') {
    draft.lastTickAt = now
    draft.light = getLight(
      draft.placement,
      environment.getSeasonSpan(now).season,
      environment.isLampOn,
    )
  }
  return { plant: draft, events }
}

/** The instant from which time next passes for `plant`. */
export function getSimulationStart(plant: Plant, environment: Environment): number {
  return Math.max(plant.lastTickAt, environment.pausedUntil ?? plant.lastTickAt)
}

/**
 * Runs `draft` forward to `until`, or until it dies or departs. `onHour` is called after each
 * completed hour, when `draft.lastTickAt` is the end of that hour.
 */
export function simulateDraft(
  draft: PlantDraft,
  environment: Environment,
  until: number,
  onHour?: () => void,
): GameEvent[] {
  const events: GameEvent[] = []
  const emit: EmitEvent = (type, pest) => {
    events.push({ type, at: draft.lastTickAt, plant: createDraft(draft), pest })
  }

  draft.lastTickAt = getSimulationStart(draft, environment)
  while (draft.lastTickAt < until && draft.status === 'active') {
    const { season, endsAt } = environment.getSeasonSpan(draft.lastTickAt)
    const hourEndsAt = draft.lastTickAt + HOUR_MS - draft.hourRemainderMs
    const durationMs = Math.min(hourEndsAt, endsAt, until) - draft.lastTickAt
    advanceMeters(draft, environment, season, durationMs / HOUR_MS)
    draft.lastTickAt += durationMs
    draft.hourRemainderMs += durationMs
    if (draft.hourRemainderMs < HOUR_MS) continue

    draft.hourRemainderMs = 0
    stepHour(draft, environment, season, emit)
    onHour?.()
  }
  return events
}

function advanceMeters(
  plant: PlantDraft,
  { minHumidity, isLampOn }: Environment,
  season: Season,
  hours: number,
): void {
  const { waterEvery, feedEvery } = getSpecies(plant.speciesId)
  const waterLossFactor = season === 'winter' ? WINTER_WATER_LOSS_FACTOR : 1
  plant.moisture = Math.max(0, plant.moisture - (100 / waterEvery) * waterLossFactor * hours)
  plant.humidity = Math.max(minHumidity, plant.humidity - HOURLY_HUMIDITY_LOSS * hours)
  plant.nutrients = Math.max(0, plant.nutrients - (100 / (feedEvery * 24)) * hours)
  plant.dust = Math.min(100, plant.dust + HOURLY_DUST_GAIN * hours)
  plant.light = getLight(plant.placement, season, isLampOn)
}
