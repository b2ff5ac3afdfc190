import type { EventType, GameEvent } from './events'
import type { Celebration, CounterName, GameState } from './game-state'
import type { CareType, Stage } from './plant'

/** Growth and bloom celebrations kept in the queue. Goodbyes are never dropped. */
const MAX_QUEUED_CELEBRATIONS = 3

const COUNTER_BY_EVENT: Partial<Record<EventType, CounterName>> = {
  adopted: 'adoptions',
  cuttingTaken: 'cuttings',
  pestRemoved: 'pestsRemoved',
  rootRotCured: 'rootRotCures',
  grew: 'stageAdvances',
  departed: 'rescues',
}

const COUNTER_BY_CARE: Partial<Record<CareType, CounterName>> = {
  water: 'waterings',
  mist: 'mistings',
  feed: 'feedings',
  wipe: 'wipes',
}

/** Updates the lifetime counters, the species collection and the celebration queue. */
export function recordEvents(state: GameState, events: readonly GameEvent[]): GameState {
  if (events.length === 0) return state

  const counters = { ...state.progress.counters }
  const collection = { ...state.progress.collection }
  for (const { type, careType, plant } of events) {
    const counterName = careType ? COUNTER_BY_CARE[careType] : COUNTER_BY_EVENT[type]
    if (counterName) counters[counterName] += type === 'careUndone' ? -1 : 1

    const record = collection[plant.speciesId]
    if (!record || plant.stage > record.highestStage || (plant.blooming && !record.hasBloomed)) {
      collection[plant.speciesId] = {
        highestStage: Math.max(plant.stage, record?.highestStage ?? 0) as Stage,
        hasBloomed: plant.blooming || (record?.hasBloomed ?? false),
      }
    }
  }
  return {
    ...state,
    progress: { ...state.progress, counters, collection },
    celebrations: queueCelebrations(state, events),
  }
}

/** Keeps one celebration a plant, its latest, and none for a plant that has since died. */
function queueCelebrations(state: GameState, events: readonly GameEvent[]): readonly Celebration[] {
  const added = events.flatMap(({ type, plant }): Celebration[] =>
    type === 'grew' || type === 'bloomed' || type === 'departed'
      ? [{ type, plantId: plant.id }]
      : [],
  )
  if (added.length === 0 && !events.some(({ type }) => type === 'died')) return state.celebrations

  const byPlantId = new Map([...state.celebrations, ...added].map((item) => [item.plantId, item]))
  const queue = [...byPlantId.values()].filter(
    ({ plantId }) => state.plants.get(plantId)?.status !== 'dead',
  )
  return [
    ...queue.filter(({ type }) => type === 'departed'),
    ...queue.filter(({ type }) => type !== 'departed').slice(-MAX_QUEUED_CELEBRATIONS),
  ]
}
