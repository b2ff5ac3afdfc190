import { getLocalDate, type LocalDate } from '../calendar'
import type { PlanContext, PlannedAlert } from './alert'

const MAX_ALERTS_PER_DAY = 6
/** iOS keeps 64 pending notifications and drops the rest. */
const MAX_PENDING_ALERTS = 60

/**
 * Selects the future alerts that fit both caps, soonest first. Each list in `alertsByDate` is in
 * order of priority. `reservedAlerts` are always selected, and count towards the caps.
 */
export function applyAlertCaps(
  alertsByDate: ReadonlyMap<LocalDate, readonly PlannedAlert[]>,
  reservedAlerts: readonly PlannedAlert[],
  { now, deliveredAlerts }: PlanContext,
): PlannedAlert[] {
  const usedDates = [...deliveredAlerts, ...reservedAlerts].map(({ fireAt }) =>
    getLocalDate(fireAt),
  )
  const selectedAlerts: PlannedAlert[] = []
  for (const [date, alerts] of alertsByDate) {
    let alertCount = usedDates.filter((usedDate) => usedDate === date).length
    for (const alert of alerts) {
      if (alertCount >= MAX_ALERTS_PER_DAY) break
      if (alert.fireAt <= now) continue
      selectedAlerts.push(alert)
      alertCount += 1
    }
  }
  return selectedAlerts
    .sort(compareFireTimes)
    .slice(0, MAX_PENDING_ALERTS - reservedAlerts.length)
    .concat(reservedAlerts)
    .sort(compareFireTimes)
}

function compareFireTimes(first: PlannedAlert, second: PlannedAlert): number {
  return first.fireAt - second.fireAt
}
