import { getLocalDate, type LocalDate } from '../calendar'
import { getAlertType, type PlannedAlert } from './alert'
import type { PlantAlert } from './plant-alerts'

/** The alerts of one type in one clock hour. */
interface Bucket {
  members: Set<PlantAlert>
  /** Undefined after a change to `members`. */
  mergedAlert?: PlannedAlert
}

interface Day {
  buckets: Map<string, Bucket>
  /** Undefined after a change to `buckets`. */
  rankedAlerts?: PlannedAlert[]
}

/** Merges plants' alerts. A change to one plant merges only its own buckets again. */
export interface AlertIndex {
  setPlantAlerts(plantId: string, alerts: readonly PlantAlert[]): void
  /** Each local day's merged alerts: `health` first, then soonest first. */
  getAlertsByDate(): Map<LocalDate, readonly PlannedAlert[]>
}

export function createAlertIndex(): AlertIndex {
  const days = new Map<LocalDate, Day>()
  const entriesByPlantId = new Map<string, { alert: PlantAlert; day: Day; bucket: Bucket }[]>()

  function findBucket({ kind, fireAt }: PlantAlert): { day: Day; bucket: Bucket } {
    const date = getLocalDate(fireAt)
    const day = days.get(date) ?? { buckets: new Map() }
    days.set(date, day)
    const key = `${getAlertType(kind)}:${new Date(fireAt).getHours()}`
    const bucket = day.buckets.get(key) ?? { members: new Set() }
    day.buckets.set(key, bucket)
    return { day, bucket }
  }

  return {
    setPlantAlerts(plantId, alerts): void {
      const previousEntries = entriesByPlantId.get(plantId) ?? []
      const entries = alerts.map((alert) => ({ alert, ...findBucket(alert) }))
      for (const { alert, bucket } of previousEntries) bucket.members.delete(alert)
      for (const { alert, bucket } of entries) bucket.members.add(alert)
      for (const { day, bucket } of [...previousEntries, ...entries]) {
        bucket.mergedAlert = undefined
        day.rankedAlerts = undefined
      }
      entriesByPlantId.set(plantId, entries)
    },

    getAlertsByDate(): Map<LocalDate, readonly PlannedAlert[]> {
      const alertsByDate = new Map<LocalDate, readonly PlannedAlert[]>()
      for (const [date, day] of days) {
        day.rankedAlerts ??= rankAlerts(day)
        alertsByDate.set(date, day.rankedAlerts)
      }
      return alertsByDate
    },
  }
}

function rankAlerts({ buckets }: Day): PlannedAlert[] {
  const alerts: PlannedAlert[] = []
  for (const bucket of buckets.values()) {
    bucket.mergedAlert ??= mergeAlerts([...bucket.members])
    if (bucket.mergedAlert) alerts.push(bucket.mergedAlert)
  }
  const getRank = ({ kind }: PlannedAlert): number => (getAlertType(kind) === 'health' ? 0 : 1)
  return alerts.sort(
    (first, second) =>
      getRank(first) - getRank(second) ||
      first.fireAt - second.fireAt ||
      (first.kind < second.kind ? -1 : 1),
  )
}

/** Fires with the latest member, so that it is true of all. The order of `members` is irrelevant. */
function mergeAlerts(members: readonly PlantAlert[]): PlannedAlert | undefined {
  if (members.length === 0) return undefined
  const latest = members.reduce((speaker, member) =>
    member.fireAt > speaker.fireAt ||
    (member.fireAt === speaker.fireAt && member.plantId < speaker.plantId)
      ? member
      : speaker,
  )
  const plantIds = [latest.plantId]
  for (const member of members) {
    if (member !== latest && member.plantEndsAt > latest.fireAt) plantIds.push(member.plantId)
  }
  return { kind: latest.kind, fireAt: latest.fireAt, plantIds }
}
