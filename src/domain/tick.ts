import type { Transition } from './action'
import { createEnvironment } from './environment'
import type { GameEvent } from './events'
import { advanceGameClock, type GameClock } from './game-clock'
import type { GameState } from './game-state'
import { isPaused, PAUSED_INDEFINITELY } from './pause'
import type { Plant } from './plant'
import { recordEvents } from './progress'
import { RESCUE_REWARD_COINS } from './rescue'
import { removePlantFromSlot, setRoom } from './room-layout'
import { advancePlant } from './simulation/advance-plant'

export interface Tick extends Transition {
  /**
   * The plants that must be saved. The others only moved their continuous meters, which the
   * simulation reproduces from the saved row.
   */
  steppedPlants: readonly Plant[]
}

/** Brings the whole game to `deviceTime`. It serves launch, resume and the foreground tick. */
export function advanceGame(state: GameState, deviceTime: number): Tick {
  const clock = advanceGameClock(state.clock, deviceTime)
  if (clock.now < state.clock.now) return rewindTimestamps(state, clock)

  const environment = createEnvironment(state)
  const plants = new Map<string, Plant>()
  const steppedPlants: Plant[] = []
  const events: GameEvent[] = []
  state.plants.forEach((plant) => {
    const update = advancePlant(plant, environment, clock.now)
    plants.set(plant.id, update.plant)
    if (update.plant.ageHours !== plant.ageHours) steppedPlants.push(update.plant)
    for (const event of update.events) events.push(event)
  })
  events.sort((first, second) => first.at - second.at)

  const advancedState = events.reduce(applyEventEffects, countPlayDay({ ...state, clock, plants }))
  return { state: recordEvents(advancedState, events), events, steppedPlants }
}

function countPlayDay(state: GameState): GameState {
  const { progress, clock } = state
  if (clock.latestDate <= progress.lastPlayDate) return state
  const playDayCount = progress.playDayCount + 1
  return { ...state, progress: { ...progress, playDayCount, lastPlayDate: clock.latestDate } }
}

/** Applies the effects that an event has outside its plant. */
function applyEventEffects(state: GameState, { type, plant }: GameEvent): GameState {
  if (type === 'nibbled') return setRoom(state, { ...state.room, isPetSad: true })
  if (type !== 'departed') return state
  const paidState = { ...state, coins: state.coins + RESCUE_REWARD_COINS }
  return setRoom(paidState, removePlantFromSlot(state.room, plant.id))
}

/** Accepts `clock`, which is earlier than `state.clock`, so that no timestamp is in its future. */
function rewindTimestamps(state: GameState, clock: GameClock): Tick {
  const clampTime = (timestampMs: number): number => Math.min(timestampMs, clock.now)
  const steppedPlants = [...state.plants.values()].map((plant) => ({
    ...plant,
    createdAt: clampTime(plant.createdAt),
    lastTickAt: clock.now,
    lastCuttingAt: plant.lastCuttingAt === null ? null : clampTime(plant.lastCuttingAt),
    endedAt: plant.endedAt === null ? null : clampTime(plant.endedAt),
  }))
  return {
    state: {
      ...state,
      clock,
      plants: new Map(steppedPlants.map((plant) => [plant.id, plant])),
      pausedUntil: isPaused(state) ? PAUSED_INDEFINITELY : null,
      progress: { ...state.progress, lastPlayDate: clock.latestDate },
    },
    events: [],
    steppedPlants,
  }
}
