import { HOUR_MS, MINUTE_MS } from '../calendar'
import type { AlertType, GameState } from '../game-state'
import type { Forecast } from '../simulation/forecast'
import { type AlertKind, getAlertType } from './alert'
import { deferPastQuietHours, findQuietPeriod, type QuietHours } from './quiet-hours'

const MIN_REPEAT_INTERVAL_MS = 6 * HOUR_MS

/** Merging delays an alert by less than this. */
const MAX_MERGE_DELAY_MS = HOUR_MS
const DEATH_WARNING_LEAD_MS = 36 * HOUR_MS
const MIN_DEATH_WARNING_LEAD_MS = 24 * HOUR_MS + MAX_MERGE_DELAY_MS
/** The delay after the player leaves, when death is nearer than `DEATH_WARNING_LEAD_MS`. */
const LATE_WARNING_DELAY_MS = 15 * MINUTE_MS

/** One plant's alert, before merging and the caps. */
export interface PlantAlert {
  plantId: string
  kind: AlertKind
  fireAt: number
  /** When the plant dies or departs. */
  plantEndsAt: number
}

interface PlantAlertContext extends Pick<GameState, 'settings' | 'pausedUntil'> {
  lastOpenedAt: number
  /** Negative infinity if there was no recent delivery. */
  getLastDeliveryTime(plantId: string, type: AlertType): number
}

export function getPlantEndTime({ deathAt, departureAt }: Forecast): number {
  return deathAt ?? departureAt ?? Number.POSITIVE_INFINITY
}

/** Applies the switches, quiet hours and the 6-hour limit to one plant's forecast. */
export function getPlantAlerts(
  plantId: string,
  forecast: Forecast,
  context: PlantAlertContext,
): PlantAlert[] {
  const { settings, pausedUntil, lastOpenedAt } = context
  const plantEndsAt = getPlantEndTime(forecast)
  const alerts: PlantAlert[] = []

  for (const { kind, dueAt } of getDueTimes(forecast, context)) {
    const type = getAlertType(kind)
    const deliveredAt = context.getLastDeliveryTime(plantId, type)
    if (!settings.notify[type] || dueAt <= lastOpenedAt || dueAt <= deliveredAt) continue

    const precedingAlert = alerts.find((alert) => getAlertType(alert.kind) === type)
    const precedingAt = precedingAlert ? precedingAlert.fireAt + MAX_MERGE_DELAY_MS : deliveredAt
    const earliestAt = Math.max(
      precedingAt + MIN_REPEAT_INTERVAL_MS,
      lastOpenedAt + MINUTE_MS,
      pausedUntil ?? 0,
    )
    const allowedAt = Math.max(dueAt, earliestAt)
    const fireAt =
      kind === 'health'
        ? getDeathWarningTime(allowedAt, earliestAt, plantEndsAt, settings)
        : deferPastQuietHours(allowedAt, settings)
    if (fireAt < plantEndsAt) alerts.push({ plantId, kind, fireAt, plantEndsAt })
  }
  return alerts
}

/** Soonest first. */
function getDueTimes(
  { thirstAt, hungerAt, bugsAt, rootRotAt, deathAt }: Forecast,
  { lastOpenedAt }: PlantAlertContext,
): { kind: AlertKind; dueAt: number }[] {
  const warningAt =
    deathAt === null
      ? null
      : Math.max(
          deathAt - DEATH_WARNING_LEAD_MS,
          lastOpenedAt + Math.min(LATE_WARNING_DELAY_MS, Math.ceil((deathAt - lastOpenedAt) / 2)),
        )
  const dueTimes = [
    ['health', warningAt],
    ['rootRot', rootRotAt],
    ['thirst', thirstAt],
    ['hunger', hungerAt],
    ['bugs', bugsAt],
  ] as const
  return dueTimes
    .flatMap(([kind, dueAt]) => (dueAt === null ? [] : [{ kind, dueAt }]))
    .sort((first, second) => first.dueAt - second.dueAt)
}

/** A warning precedes quiet hours if their end would leave less than a day before `deathAt`. */
function getDeathWarningTime(
  dueAt: number,
  earliestAt: number,
  deathAt: number,
  quietHours: QuietHours,
): number {
  const period = findQuietPeriod(dueAt, quietHours)
  if (!period) return dueAt
  const advancedAt = period.startsAt - MINUTE_MS
  const shouldAdvance =
    deathAt - period.endsAt < MIN_DEATH_WARNING_LEAD_MS &&
    advancedAt >= earliestAt &&
    !findQuietPeriod(advancedAt, quietHours)
  return shouldAdvance ? advancedAt : period.endsAt
}
