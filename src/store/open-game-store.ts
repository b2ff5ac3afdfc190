import { openDatabase } from '@/db/database'
import { createSaveRepository } from '@/db/save-repository'
import { getDefaultHemisphere } from '@/domain/calendar'
import { createGameClock, type GameClock } from '@/domain/game-clock'
import { createGameState, type GameState } from '@/domain/game-state'
import { resolveLanguage } from '@/domain/language'
import type { Services } from '@/services/services'
import { readGameClock } from './clock-storage'
import { createGameStore, type GameStore } from './game-store'

/** Opens or creates the save and catches it up. It rejects if the save cannot be read. */
export async function openGameStore(services: Services): Promise<GameStore> {
  const repository = createSaveRepository(await openDatabase(await services.openDatabase()))
  const storedClock = await readGameClock(services.keyValueStorage)
  const savedState = repository.readState()

  const game = savedState
    ? { ...savedState, clock: restoreClock(storedClock, savedState, services.clock.getTime()) }
    : createNewGame(services)
  const store = createGameStore(services, repository, game)
  if (!savedState) store.replaceSave({ state: game, journal: [] })
  store.tick()
  return store
}

function createNewGame({ clock, random, deviceLocale }: Services): GameState {
  return createGameState({
    now: clock.getTime(),
    seed: random.createId(),
    language: resolveLanguage(deviceLocale.getLanguageTags()),
    hemisphere: getDefaultHemisphere(deviceLocale.getRegionCode()),
  })
}

/** The clock is stored apart from the database and can lag it, so the plants set a lower bound. */
function restoreClock(
  storedClock: GameClock | null,
  { plants }: Pick<GameState, 'plants'>,
  deviceTime: number,
): GameClock {
  const clock = storedClock ?? createGameClock(deviceTime)
  let now = clock.now
  for (const plant of plants.values()) now = Math.max(now, plant.lastTickAt)
  return { ...clock, now }
}
