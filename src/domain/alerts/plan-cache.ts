import { HOUR_MS } from '../calendar'
import type { GameState } from '../game-state'
import { getToxicPlantsInReach } from '../pet-reach'
import type { Forecast } from '../simulation/forecast'
import { type AlertIndex, createAlertIndex } from './alert-index'

/** A forecast's horizon does not move with the ticks. */
const MAX_FORECAST_AGE_MS = 12 * HOUR_MS

/** What `planAlerts` keeps between calls. A tick follows the forecasts and invalidates nothing. */
export interface PlanCache {
  forecasts: Map<string, { forecast: Forecast; createdAt: number }>
  /** The inputs that every forecast depends on. */
  forecastKey: string
  index: AlertIndex
  /** The inputs that every entry of `index` depends on. */
  indexKey: string
  /** The plants whose entries in `index` are out of date. */
  stalePlantIds: Set<string>
}

export function createPlanCache(): PlanCache {
  return {
    forecasts: new Map(),
    forecastKey: '',
    index: createAlertIndex(),
    indexKey: '',
    stalePlantIds: new Set(),
  }
}

/** Call it for each change from `previous` to `next` that is not the passage of time. */
export function invalidateEditedPlants(
  cache: PlanCache,
  previous: GameState,
  next: GameState,
): void {
  function invalidatePlant(plantId: string): void {
    cache.forecasts.delete(plantId)
    cache.stalePlantIds.add(plantId)
  }

  if (next.plants !== previous.plants) {
    let retainedCount = 0
    next.plants.forEach((plant, plantId) => {
      const previousPlant = previous.plants.get(plantId)
      if (previousPlant) retainedCount += 1
      if (previousPlant !== plant) invalidatePlant(plantId)
    })
    if (retainedCount < previous.plants.size) {
      for (const plantId of previous.plants.keys()) {
        if (!next.plants.has(plantId)) invalidatePlant(plantId)
      }
    }
  }
  // Switching the lamp renews the plants under it, but entering the pet's reach renews none.
  if (next.room !== previous.room) {
    for (const { id } of [previous, next].flatMap(getToxicPlantsInReach)) invalidatePlant(id)
  }
}

/** Drops old forecasts, and those whose infestation has passed, because another can follow it. */
export function evictExpiredForecasts({ forecasts }: PlanCache, now: number): void {
  for (const [plantId, { forecast, createdAt }] of forecasts) {
    const hasInfestationPassed = forecast.bugsAt !== null && forecast.bugsAt <= now
    if (hasInfestationPassed || now - createdAt > MAX_FORECAST_AGE_MS) forecasts.delete(plantId)
  }
}
