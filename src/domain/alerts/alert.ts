import type { AlertType } from '../game-state'

/** A plant can have two `health` alerts pending, so the one for root rot has a kind of its own. */
export type AlertKind = AlertType | 'rootRot'

export interface PlannedAlert {
  kind: AlertKind
  fireAt: number
  /** Every plant that the alert is about. The first one speaks. Only `missYou` can have none. */
  plantIds: readonly string[]
}

/** The inputs of planning that are not part of the game state. */
export interface PlanContext {
  /** The later of the device time and the game time. */
  now: number
  /** When the app last entered or left the foreground. */
  lastOpenedAt: number
  /** The alerts delivered in the last two days. */
  deliveredAlerts: readonly PlannedAlert[]
}

export function getAlertType(kind: AlertKind): AlertType {
  return kind === 'rootRot' ? 'health' : kind
}

export function getAlertId(plantId: string | null, kind: AlertKind): string {
  return `${kind}:${plantId ?? 'shelf'}`
}

export function getSpeakerId({ plantIds }: PlannedAlert): string | null {
  return plantIds[0] ?? null
}
