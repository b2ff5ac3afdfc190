import { getCareSuggestions } from './care-suggestions'
import { createEnvironment } from './environment'
import type { EventType, GameEvent } from './events'
import type { GameState } from './game-state'
import { isPaused } from './pause'
import type { Plant } from './plant'

/** The event types that the summary reports, in display order. */
const SUMMARY_EVENT_TYPES = [
  'died',
  'rootRotStarted',
  'pestAppeared',
  'nibbled',
  'bloomed',
  'grew',
  'rootRotCured',
  'departed',
] as const satisfies readonly EventType[]
type SummaryEventType = (typeof SUMMARY_EVENT_TYPES)[number]

const MAX_SAMPLE_COUNT = 3

export interface SummaryGroup {
  type: SummaryEventType
  plantCount: number
  /** The first three plants of the group, in their current state. */
  samplePlants: readonly Plant[]
}

export interface AwaySummary {
  /** At most one group for each event type. */
  groups: readonly SummaryGroup[]
  /** The number of plants that `careForAllPlants` would change. */
  careCount: number
  /** The healthiest active plant. Null if no plant is active. */
  greeter: Plant | null
}

/** A plant that died or departed is reported only as such, and cured root rot only as cured. */
function isEventCurrent(type: SummaryEventType, plant: Plant): boolean {
  if (plant.status === 'dead') return type === 'died'
  if (plant.status === 'departed') return type === 'departed'
  if (type === 'rootRotStarted') return plant.rootRot
  return type !== 'rootRotCured' || !plant.rootRot
}

function groupEvents({ plants }: GameState, events: readonly GameEvent[]): SummaryGroup[] {
  return SUMMARY_EVENT_TYPES.map((type) => {
    const plantIds = new Set(
      events.filter((event) => event.type === type).map(({ plant }) => plant.id),
    )
    const members = [...plantIds]
      .flatMap((plantId) => plants.get(plantId) ?? [])
      .filter((plant) => isEventCurrent(type, plant))
    return { type, plantCount: members.length, samplePlants: members.slice(0, MAX_SAMPLE_COUNT) }
  }).filter(({ plantCount }) => plantCount > 0)
}

/**
 * Summarises `events`, the events of an absence that ended in `state`. Returns null if there is
 * nothing to report. During a pause, a need for care alone is not reported.
 */
export function createAwaySummary(
  state: GameState,
  events: readonly GameEvent[],
): AwaySummary | null {
  const groups = groupEvents(state, events)
  const environment = createEnvironment(state)
  let careCount = 0
  let greeter: Plant | null = null
  for (const plant of state.plants.values()) {
    if (plant.status !== 'active') continue
    if (getCareSuggestions(plant, environment).length > 0) careCount++
    if (!greeter || plant.health > greeter.health) greeter = plant
  }
  const hasContent = groups.length > 0 || (careCount > 0 && !isPaused(state))
  return hasContent ? { groups, careCount, greeter } : null
}
