import type { AlertType, GameState } from '../../game-state'
import { getAlertType, type PlanContext, type PlannedAlert } from '../alert'
import { planAlerts } from '../plan-alerts'

/** The plan for a player who leaves at `state.clock.now`. */
export function planOnLeaving(
  state: GameState,
  overrides: Partial<PlanContext> = {},
): PlannedAlert[] {
  const { now } = state.clock
  return planAlerts(state, { now, lastOpenedAt: now, deliveredAlerts: [], ...overrides })
}

export function filterByType(alerts: readonly PlannedAlert[], type: AlertType): PlannedAlert[] {
  return alerts.filter(({ kind }) => getAlertType(kind) === type)
}
