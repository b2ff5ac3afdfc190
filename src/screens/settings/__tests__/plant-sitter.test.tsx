import { createTestPlant, createTestState, TEST_NOW } from '@test/factories'
import { pressButtons } from '@test/press-button'
import { type RenderedApp, renderApp } from '@test/render-app'
import { screen } from '@testing-library/react-native'
import { DAY_MS } from '@/domain/calendar'
import { PAUSED_INDEFINITELY } from '@/domain/pause'

async function openSheet(pausedUntil: number | null = null): Promise<RenderedApp> {
  const state = createTestState({ plants: [createTestPlant()], pausedUntil })
  const app = await renderApp({ state, url: '/settings' })
  await pressSheetButtons(app, 'Plant sitter')
  return app
}

async function pressSheetButtons(app: RenderedApp, ...names: string[]): Promise<void> {
  await pressButtons(app, ...names)
  await app.advanceTimers(500)
}

test('a preset and the stepper pause until noon of the chosen date', async () => {
  const app = await openSheet()
  await pressSheetButtons(app, '3 days', 'One day later', 'Call the sitter')
  expect(screen.getByText('On until Apr 18')).toBeOnTheScreen()
  const [firstAlert] = app.services.notifier.getPendingAlerts()
  expect(firstAlert?.fireAt).toBe(new Date(2027, 3, 18, 12).getTime())
})

test('the earliest end date is tomorrow', async () => {
  const app = await openSheet()
  await pressSheetButtons(app, '3 days', 'One day earlier', 'One day earlier')
  expect(screen.getByRole('button', { name: 'One day earlier' })).toBeDisabled()
})

test('an indefinite pause persists across a restart a month later, with no alerts', async () => {
  const app = await openSheet()
  await app.user.press(screen.getByRole('radio', { name: 'Until I turn it off' }))
  await pressSheetButtons(app, 'Call the sitter')
  await app.restart({ url: '/settings', afterMs: 30 * DAY_MS })
  expect(screen.getByText('On until you turn it off')).toBeOnTheScreen()
  expect(app.services.notifier.getDeliveredAlerts()).toEqual([])
})

test('an active pause can be extended', async () => {
  const app = await openSheet(TEST_NOW + DAY_MS)
  expect(screen.getByText('The sitter is here')).toBeOnTheScreen()
  await pressSheetButtons(app, '2 weeks', 'Save the change')
  expect(screen.getByText('On until Apr 28')).toBeOnTheScreen()
})

test('ending the pause restores the alerts', async () => {
  const app = await openSheet(PAUSED_INDEFINITELY)
  await pressSheetButtons(app, 'I’m back')
  expect(screen.getByText('Pause while you’re away')).toBeOnTheScreen()
  expect(app.services.notifier.getPendingAlerts()).not.toEqual([])
})
