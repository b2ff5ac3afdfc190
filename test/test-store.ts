import type { GameState } from '@/domain/game-state'
import type { GameStore } from '@/store/game-store'
import { openGameStore } from '@/store/open-game-store'
import { createTestState, TEST_NOW } from './factories'
import { createFakeClock } from './fakes/clock'
import { createTestServices, type TestServices } from './test-services'

export interface TestGameOptions {
  /** The initial save. `null` is a fresh install. Defaults to `createTestState()`. */
  state?: GameState | null
  /** The device time at launch. Defaults to the time of `state`. */
  now?: number
  services?: Partial<TestServices>
}

/** Returns fake services whose database holds `state` and has an empty write log. */
export async function createSeededServices({
  state = createTestState(),
  now = state?.clock.now ?? TEST_NOW,
  services: overrides,
}: TestGameOptions = {}): Promise<TestServices> {
  const services = createTestServices({ clock: createFakeClock(now), ...overrides })
  if (state) {
    const { database, keyValueStorage } = services
    const clock = createFakeClock(state.clock.now)
    const store = await openGameStore(createTestServices({ database, keyValueStorage, clock }))
    store.replaceSave({ state, journal: [] })
    database.writeStatements.length = 0
  }
  return services
}

export interface TestStore {
  store: GameStore
  services: TestServices
  /** Opens a new store on the committed data. The previous store becomes unusable. */
  restart(): Promise<GameStore>
}

export async function createTestStore(options?: TestGameOptions): Promise<TestStore> {
  const services = await createSeededServices(options)
  const restart = (): Promise<GameStore> => openGameStore(services)
  return { store: await restart(), services, restart }
}
