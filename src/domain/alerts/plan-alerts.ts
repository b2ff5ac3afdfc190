import { HOUR_MS } from '../calendar'
import { createEnvironment, type Environment } from '../environment'
import { ALERT_TYPES, type AlertType, type GameState } from '../game-state'
import { PAUSED_INDEFINITELY } from '../pause'
import type { Plant } from '../plant'
import { forecastUnattended } from '../simulation/forecast'
import { getAlertType, type PlanContext, type PlannedAlert } from './alert'
import { applyAlertCaps } from './alert-caps'
import { createAlertIndex } from './alert-index'
import { createPlanCache, evictExpiredForecasts, type PlanCache } from './plan-cache'
import { getPlantAlerts, getPlantEndTime, type PlantAlert } from './plant-alerts'
import { deferPastQuietHours } from './quiet-hours'

const MISS_YOU_DELAY_MS = 48 * HOUR_MS

/**
 * The alerts that the device should hold if the player leaves now, soonest first. With a `cache`
 * from an earlier call, only the plants in `cache.stalePlantIds` are planned again.
 */
export function planAlerts(
  game: GameState,
  context: PlanContext,
  cache: PlanCache = createPlanCache(),
): PlannedAlert[] {
  if (game.pausedUntil === PAUSED_INDEFINITELY) return []

  updatePlanCache(game, context, cache, Number.POSITIVE_INFINITY)
  const reservedAlerts = game.settings.notify.missYou ? [planMissYou(game, context, cache)] : []
  return applyAlertCaps(cache.index.getAlertsByDate(), reservedAlerts, context)
}

/** Plans up to `maxPlantCount` of the stale plants. Returns true if none remains. */
export function updatePlanCache(
  game: GameState,
  { now, lastOpenedAt, deliveredAlerts }: PlanContext,
  cache: PlanCache,
  maxPlantCount: number,
): boolean {
  const { plants, settings, pausedUntil } = game
  if (pausedUntil === PAUSED_INDEFINITELY) return true

  const environment = createEnvironment(game)
  validateCache(cache, game, environment, { now, lastOpenedAt })
  const getLastDeliveryTime = createDeliveryLookup(deliveredAlerts)
  const plantContext = { settings, pausedUntil, lastOpenedAt, getLastDeliveryTime }

  function planPlant(plant: Plant): PlantAlert[] {
    const entry = cache.forecasts.get(plant.id) ?? {
      forecast: forecastUnattended(plant, environment),
      createdAt: now,
    }
    cache.forecasts.set(plant.id, entry)
    return getPlantAlerts(plant.id, entry.forecast, plantContext)
  }

  let plantCount = 0
  for (const plantId of cache.stalePlantIds) {
    if (plantCount >= maxPlantCount) return false
    const plant = plants.get(plantId)
    cache.index.setPlantAlerts(plantId, plant?.status === 'active' ? planPlant(plant) : [])
    cache.stalePlantIds.delete(plantId)
    plantCount += 1
  }
  return true
}

/** Discards the parts of `cache` whose shared inputs have changed. */
function validateCache(
  cache: PlanCache,
  { plants, settings, pausedUntil }: GameState,
  { minHumidity }: Environment,
  { now, lastOpenedAt }: Pick<PlanContext, 'now' | 'lastOpenedAt'>,
): void {
  const zoneOffset = new Date(now).getTimezoneOffset()
  const forecastKey = [settings.hemisphere, minHumidity, pausedUntil, zoneOffset].join()
  const switches = ALERT_TYPES.map((type) => settings.notify[type])
  const indexKey = [
    forecastKey,
    lastOpenedAt,
    settings.quietStart,
    settings.quietEnd,
    switches,
  ].join()
  if (indexKey === cache.indexKey) return

  if (forecastKey === cache.forecastKey) evictExpiredForecasts(cache, now)
  else cache.forecasts.clear()
  cache.forecastKey = forecastKey
  cache.indexKey = indexKey
  cache.index = createAlertIndex()
  cache.stalePlantIds = new Set(plants.keys())
}

/** A delivered alert is immutable, so its set of plants is built once. */
const plantIdSets = new WeakMap<PlannedAlert, ReadonlySet<string>>()

function createDeliveryLookup(
  deliveredAlerts: readonly PlannedAlert[],
): (plantId: string, type: AlertType) => number {
  return (plantId, type) => {
    let deliveredAt = Number.NEGATIVE_INFINITY
    for (const alert of deliveredAlerts) {
      if (getAlertType(alert.kind) !== type) continue
      const plantIds = plantIdSets.get(alert) ?? new Set(alert.plantIds)
      plantIdSets.set(alert, plantIds)
      if (plantIds.has(plantId)) deliveredAt = Math.max(deliveredAt, alert.fireAt)
    }
    return deliveredAt
  }
}

/** The speaker is the oldest plant that is still active when the alert fires. */
function planMissYou(
  { plants, settings, pausedUntil }: GameState,
  { lastOpenedAt }: PlanContext,
  { forecasts }: PlanCache,
): PlannedAlert {
  const dueAt = Math.max(lastOpenedAt + MISS_YOU_DELAY_MS, pausedUntil ?? 0)
  const fireAt = deferPastQuietHours(dueAt, settings)
  for (const plant of plants.values()) {
    const forecast = forecasts.get(plant.id)?.forecast
    if (plant.status === 'active' && forecast && getPlantEndTime(forecast) > fireAt) {
      return { kind: 'missYou', fireAt, plantIds: [plant.id] }
    }
  }
  return { kind: 'missYou', fireAt, plantIds: [] }
}
