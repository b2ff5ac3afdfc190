import type { Transition } from './action'
import { createEnvironment } from './environment'
import type { GameEvent } from './events'
import { advanceGameClock, type GameClock } from './game-clock'
import type { GameState } from './game-state'
import { isPaused, PAUSED_INDEFINITELY } from './pause'
import type { Plant } from './plant'
import { clampPlantTimestamps } from './plant-timestamps'
import { recordEvents } from './progress'
import { RESCUE_REWARD_COINS } from './rescue'
import { removePlantFromSlot, setRoom } from './room-layout'
import { advancePlant, MAX_PLAUSIBLE_GAP_MS } from './simulation/advance-plant'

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
    const hasSkippedTime = update.plant.lastTickAt - plant.lastTickAt > MAX_PLAUSIBLE_GAP_MS
    if (hasSkippedTime || update.plant.ageHours !== plant.ageHours) steppedPlants.push(update.plant)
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
  const steppedPlants = [...state.plants.values()].map((plant) => ({
    ...clampPlantTimestamps(plant, clock.now),
    lastTickAt: clock.now,
  }))
  return {
    state: {
      ...state,
      clock,
      plants: new Map(steppedPlants.map((plant) => [plant.id, plant])),
      pausedUntil: rewindPause(state, clock),
      progress: { ...state.progress, lastPlayDate: clock.latestDate },
    },
    events: [],
    steppedPlants,
  }
}

/** A pause keeps its end date, unless that date was chosen in the wrong year. */
function rewindPause(state: GameState, clock: GameClock): number | null {
  const { pausedUntil } = state
  if (pausedUntil === null || pausedUntil - clock.now <= MAX_PLAUSIBLE_GAP_MS) return pausedUntil
  return isPaused(state) ? PAUSED_INDEFINITELY : null
}
