import AsyncStorage from '@react-native-async-storage/async-storage'
import { createFakeAppLifecycle } from '@test/fakes/app-lifecycle'
import type { Settings } from '@/domain/game-state'
import type { Services } from '@/services/services'
import { openGameStore } from '@/store/open-game-store'
import { type BillingMode, createFakeBilling } from './fake-billing'
import { createFaultInjector, type FaultInjector } from './faults'
import type { LaunchOptions } from './launch-options'
import { SCENARIOS, type ScenarioName } from './scenarios/registry'

const CLOCK_OFFSET_KEY = 'dev.clockOffsetMs'
const BILLING_MODE_KEY = 'dev.billing.mode'
const BILLING_DELAY_MS = 600

/** The services of the development build and their controls. Only the fault resets on a reload. */
export interface DevEnvironment extends FaultInjector {
  /** Moves the clock by `durationMs` and reports a return to the foreground. */
  advanceClock(durationMs: number): Promise<void>
  setBillingMode(mode: BillingMode): Promise<void>
  getBillingMode(): BillingMode
  /** Replaces the save and clears the fault. The app must be unmounted while this runs. */
  loadScenario(name: ScenarioName, settings?: Partial<Settings>): Promise<void>
}

export async function createDevEnvironment(
  baseServices: Services,
  { scenario, language, background, time, billing: billingMode, fault }: LaunchOptions,
): Promise<DevEnvironment> {
  let clockOffsetMs = time
    ? Date.parse(time) - Date.now()
    : Number(await AsyncStorage.getItem(CLOCK_OFFSET_KEY))
  if (Number.isNaN(clockOffsetMs)) throw new Error(`time is not an ISO 8601 date: ${time}`)

  const billing = createFakeBilling({
    storage: AsyncStorage,
    createId: baseServices.random.createId,
    delayMs: BILLING_DELAY_MS,
  })
  const storedBillingMode = (await AsyncStorage.getItem(BILLING_MODE_KEY)) as BillingMode | null
  billing.mode = billingMode ?? storedBillingMode ?? billing.mode

  const appLifecycle = createFakeAppLifecycle()
  baseServices.appLifecycle.subscribe(appLifecycle.emit)

  const clock = { getTime: () => Date.now() + clockOffsetMs }
  const faultInjector = createFaultInjector({ ...baseServices, clock, appLifecycle, billing })

  function persistControls(): Promise<void> {
    return AsyncStorage.multiSet([
      [CLOCK_OFFSET_KEY, String(clockOffsetMs)],
      [BILLING_MODE_KEY, billing.mode],
    ])
  }

  const environment: DevEnvironment = {
    ...faultInjector,

    advanceClock(durationMs: number): Promise<void> {
      appLifecycle.emit(false)
      clockOffsetMs += durationMs
      appLifecycle.emit(true)
      return persistControls()
    },

    getBillingMode: () => billing.mode,

    setBillingMode(mode: BillingMode): Promise<void> {
      billing.mode = mode
      return persistControls()
    },

    async loadScenario(name: ScenarioName, settings: Partial<Settings> = {}): Promise<void> {
      if (!(name in SCENARIOS)) throw new Error(`name is not a registered scenario: ${name}`)
      const state = SCENARIOS[name](clock.getTime())
      await AsyncStorage.clear()
      await persistControls()
      faultInjector.setFault(null)
      const store = await openGameStore(faultInjector.services)
      store.replaceSave({
        state: { ...state, settings: { ...state.settings, ...settings } },
        journal: [],
      })
    },
  }

  await persistControls()
  if (scenario) {
    await environment.loadScenario(scenario, {
      ...(language && { language }),
      ...(background && { backgroundColor: background }),
    })
  }
  if (fault) environment.setFault(fault)
  return environment
}
