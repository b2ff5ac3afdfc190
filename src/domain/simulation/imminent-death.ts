import { HOUR_MS } from '../calendar'
import { METERS } from '../comfort'
import type { Environment } from '../environment'
import type { Plant } from '../plant'
import { getSimulationStart, simulateDraft } from './advance-plant'
import { createDraft } from './plant-draft'

/** The interval of a daily player whose next visit is half a day late. */
const VISIT_INTERVAL_MS = 36 * HOUR_MS

/** Exceeds what any meter drains in one hour, so a larger change comes from an action. */
const MAX_HOURLY_METER_DRIFT = 2.5

export interface DeathForecast {
  plant: Plant
  environment: Environment
  /** Null if `plant` survives `VISIT_INTERVAL_MS` without care. */
  deathAt: number | null
}

/**
 * Whether `plant` dies unattended before a typical next visit. Ticks within one simulated hour
 * cannot change the result, so `previous` is returned until the hour ends or an input changes.
 */
export function forecastImminentDeath(
  plant: Plant,
  environment: Environment,
  previous?: DeathForecast,
): DeathForecast {
  if (plant.status !== 'active') return { plant, environment, deathAt: null }
  if (
    previous &&
    isSameHourState(previous.plant, plant) &&
    hasSameEffect(previous.environment, environment, plant.id)
  ) {
    return previous
  }
  const draft = createDraft(plant)
  simulateDraft(draft, environment, getSimulationStart(plant, environment) + VISIT_INTERVAL_MS)
  return { plant, environment, deathAt: draft.status === 'dead' ? draft.endedAt : null }
}

function isSameHourState(first: Plant, second: Plant): boolean {
  return (
    first.ageHours === second.ageHours &&
    first.health === second.health &&
    first.infestations === second.infestations &&
    METERS.every((meter) => Math.abs(first[meter] - second[meter]) < MAX_HOURLY_METER_DRIFT)
  )
}

function hasSameEffect(first: Environment, second: Environment, plantId: string): boolean {
  return (
    first.season === second.season &&
    first.isLampOn === second.isLampOn &&
    first.minHumidity === second.minHumidity &&
    first.pausedUntil === second.pausedUntil &&
    first.toxicPlantIdsInReach.has(plantId) === second.toxicPlantIdsInReach.has(plantId)
  )
}
