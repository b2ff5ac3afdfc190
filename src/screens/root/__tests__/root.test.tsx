import { createTestState } from '@test/factories'
import { type RenderedApp, renderApp } from '@test/render-app'
import { createSeededServices } from '@test/test-store'
import { screen, userEvent } from '@testing-library/react-native'
import { renderRouter } from 'expo-router/testing-library'
import type { ReactElement } from 'react'
import { CoinBalance } from '@/components/CoinBalance'
import { ServicesProvider } from '@/services/services-context'
import { SWATCHES } from '@/theme/swatches'

let isRouteFailing = false

function FailingRoute(): ReactElement {
  if (isRouteFailing) throw new Error('FailingRoute throws while isRouteFailing is true')
  return <CoinBalance />
}

afterEach(() => jest.restoreAllMocks())

function silenceErrorLog(): void {
  jest.spyOn(console, 'error').mockImplementation(() => {})
  jest.spyOn(console, 'warn').mockImplementation(() => {})
}

describe('navigation', () => {
  test('the tab bar switches between the five tabs', async () => {
    const { user, getPathname } = await renderApp()
    expect(screen.getAllByRole('tab')).toHaveLength(5)
    await user.press(screen.getByRole('tab', { name: 'Settings' }))
    expect(getPathname()).toBe('/settings')
    expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName('Settings')
  })

  test('an unknown link leads to the Shelf', async () => {
    const { user } = await renderApp({ url: '/unknown' })
    await user.press(screen.getByRole('button', { name: 'Go to my shelf' }))
    expect(await screen.findByRole('tab', { name: 'Shelf' })).toBeSelected()
  })
})

describe('a database that cannot open', () => {
  beforeEach(silenceErrorLog)

  function renderFailingApp(): Promise<RenderedApp> {
    return renderApp({
      state: createTestState({ settings: { backgroundColor: SWATCHES.plum } }),
      beforeLaunch: ({ database }) => {
        database.isOpenFailing = true
      },
    })
  }

  test('offers Retry for as long as it fails', async () => {
    const { user } = await renderFailingApp()
    await user.press(screen.getByRole('button', { name: 'Retry' }))
    expect(screen.getByText('We couldn’t open your garden')).toBeOnTheScreen()
    expect(await screen.findByRole('button', { name: 'Retry', disabled: false })).toBeOnTheScreen()
  })

  test('opens the same save once Retry succeeds', async () => {
    const { user, services } = await renderFailingApp()
    services.database.isOpenFailing = false
    await user.press(screen.getByRole('button', { name: 'Retry' }))
    await screen.findByRole('tab', { name: 'Shelf' })
    expect(screen.getByTestId('screen-root')).toHaveStyle({ backgroundColor: SWATCHES.plum })
  })
})

describe('a failed write', () => {
  beforeEach(silenceErrorLog)

  async function failSoundChange(): Promise<RenderedApp> {
    const app = await renderApp({ url: '/settings' })
    app.services.database.failWrite()
    await app.user.press(screen.getByRole('switch', { name: 'Sound' }))
    await screen.findByText('That didn’t save')
    return app
  }

  test('applies the change on Retry', async () => {
    const { user } = await failSoundChange()
    await user.press(screen.getByRole('button', { name: 'Retry' }))
    expect(screen.getByRole('switch', { name: 'Sound' })).not.toBeChecked()
  })

  test('changes nothing when dismissed', async () => {
    const { user } = await failSoundChange()
    await user.press(screen.getByRole('button', { name: 'Not now' }))
    expect(screen.getByRole('switch', { name: 'Sound' })).toBeChecked()
  })

  test('is reported over an open sheet, which stays open', async () => {
    const { user, services } = await renderApp({ url: '/settings' })
    await user.press(screen.getByRole('button', { name: 'Background colour' }))
    services.database.failWrite()
    await user.press(await screen.findByRole('radio', { name: 'Sky' }))
    await user.press(screen.getByRole('button', { name: 'Retry' }))
    expect(screen.getByRole('radio', { name: 'Sky' })).toBeChecked()
  })
})

describe('a render error', () => {
  beforeEach(silenceErrorLog)

  async function renderFailingRoute(): Promise<void> {
    isRouteFailing = true
    const services = await createSeededServices({ state: createTestState({ coins: 1250 }) })
    await renderRouter(
      { appDir: './app', overrides: { failing: FailingRoute } },
      {
        initialUrl: '/failing',
        wrapper: ({ children }) => (
          <ServicesProvider services={services}>{children}</ServicesProvider>
        ),
      },
    )
    await screen.findByText('Something got tangled')
  }

  test('shows the screen with the same save on Retry', async () => {
    await renderFailingRoute()
    isRouteFailing = false
    await userEvent.press(screen.getByRole('button', { name: 'Retry' }))
    expect(await screen.findByLabelText('You have 1,250 coins')).toBeOnTheScreen()
  })

  test('leads to the Shelf when the screen keeps failing', async () => {
    await renderFailingRoute()
    await userEvent.press(screen.getByRole('button', { name: 'Go to my shelf' }))
    expect(await screen.findByRole('tab', { name: 'Shelf' })).toBeSelected()
  })
})
