import * as v from 'valibot'
import type { PlannedAlert } from '@/domain/alerts/alert'
import { ALERT_TYPES } from '@/domain/game-state'
import type { KeyValueStorage } from '@/services/services'

const LOG_KEY = 'alert-log'

const logSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.array(
    v.object({
      kind: v.picklist([...ALERT_TYPES, 'rootRot']),
      fireAt: v.number(),
      plantIds: v.array(v.string()),
    }),
  ),
)

/**
 * The recently delivered and the pending alerts of the last run. The device delivers while the app
 * is closed, so an entry counts as delivered once its time has passed. An invalid log is empty.
 */
export async function readAlertLog(storage: KeyValueStorage): Promise<PlannedAlert[]> {
  const result = v.safeParse(logSchema, await storage.getItem(LOG_KEY))
  return result.success ? result.output : []
}

export function writeAlertLog(
  storage: KeyValueStorage,
  alerts: readonly PlannedAlert[],
): Promise<void> {
  return storage.setItem(LOG_KEY, JSON.stringify(alerts))
}
