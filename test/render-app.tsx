import { act, userEvent } from '@testing-library/react-native'
import { renderRouter } from 'expo-router/testing-library'
import { ServicesProvider } from '@/services/services-context'
import type { TestServices } from './test-services'
import { createSeededServices, type TestGameOptions } from './test-store'

interface RenderAppOptions extends TestGameOptions {
  url?: string
  /** Runs after the save is seeded and before the app starts. */
  beforeLaunch?(services: TestServices): void
}

export interface RenderedApp {
  services: TestServices
  user: ReturnType<typeof userEvent.setup>
  getPathname(): string
  /** Sends the app to the background for `durationMs` of device time, then resumes it. */
  advanceClock(durationMs: number): Promise<void>
  /** Keeps the app in the foreground for `durationMs`, running its timers. */
  advanceTimers(durationMs: number): Promise<void>
  /** Ends the app, moves the clock by `afterMs` and starts it again on the same data. */
  restart(options?: { url?: string; afterMs?: number }): Promise<void>
}

/** Renders the real routes, store and SQLite with fake services and jest's fake timers. */
export async function renderApp({
  url = '/',
  beforeLaunch,
  ...gameOptions
}: RenderAppOptions = {}): Promise<RenderedApp> {
  const services = await createSeededServices(gameOptions)
  beforeLaunch?.(services)
  let view = await launchApp(services, url)

  return {
    services,
    user: userEvent.setup(),
    getPathname: () => view.getPathname(),

    async advanceClock(durationMs: number): Promise<void> {
      await act(async () => services.appLifecycle.emit(false))
      services.clock.advance(durationMs)
      await act(async () => services.appLifecycle.emit(true))
    },

    async advanceTimers(durationMs: number): Promise<void> {
      services.clock.advance(durationMs)
      await act(() => jest.advanceTimersByTimeAsync(durationMs))
    },

    async restart({ url: restartUrl = '/', afterMs = 0 } = {}): Promise<void> {
      await view.unmount()
      services.clock.advance(afterMs)
      view = await launchApp(services, restartUrl)
    },
  }
}

async function launchApp(services: TestServices, url: string): ReturnType<typeof renderRouter> {
  const view = await renderRouter('./app', {
    initialUrl: url,
    wrapper: (props) => <ServicesProvider services={services} {...props} />,
  })
  // Waits for the fonts and the save to load.
  await act(() => jest.advanceTimersByTimeAsync(0))
  return view
}
