import { createTestPlant, createTestState } from '@test/factories'
import { pressModalButton } from '@test/press-button'
import { type RenderedApp, renderApp } from '@test/render-app'
import { act, screen } from '@testing-library/react-native'
import { MINUTE_MS } from '@/domain/calendar'
import type { Settings } from '@/domain/game-state'
import type { NotificationPermission } from '@/services/notifier'

const PRIMER_TITLE = 'Can Fern send you a note?'
const UNANSWERED = { isAlertPrimerAnswered: false }

function renderSettings(
  permission: NotificationPermission,
  settings: Partial<Settings> = {},
): Promise<RenderedApp> {
  return renderApp({
    state: createTestState({ plants: [createTestPlant({ moisture: 22 })], settings }),
    url: '/settings',
    beforeLaunch: ({ notifier }) => Object.assign(notifier, { permission }),
  })
}

function getPendingTypes({ services }: RenderedApp): string[] {
  return services.notifier.getPendingAlerts().map(({ type }) => type)
}

test('the primer waits, and then shows a sample alert without the system prompt', async () => {
  const app = await renderSettings('undetermined', UNANSWERED)
  await app.advanceTimers(5000)
  expect(screen.queryByText(PRIMER_TITLE)).toBeNull()
  await app.advanceTimers(3000)
  expect(await screen.findByLabelText(/^Example alert from Fern: I’m thirsty/)).toBeOnTheScreen()
  expect(app.services.notifier.permission).toBe('undetermined')
})

test('accepting the primer requests permission and schedules alerts', async () => {
  const app = await renderSettings('undetermined', UNANSWERED)
  await app.advanceTimers(8000)
  await app.user.press(await screen.findByTestId('primer-allow'))
  await app.advanceTimers(500)
  await app.advanceTimers(500)
  expect(getPendingTypes(app)).toContain('thirst')
})

test('a declined primer requests nothing and does not return', async () => {
  const app = await renderSettings('undetermined', UNANSWERED)
  await app.advanceTimers(8000)
  await pressModalButton(app, 'Not now')
  await app.restart()
  await app.advanceTimers(10_000)
  expect(screen.queryByText(PRIMER_TITLE)).toBeNull()
  expect(app.services.notifier.permission).toBe('undetermined')
})

test('the primer is skipped when permission is already granted', async () => {
  const app = await renderSettings('granted', UNANSWERED)
  await app.advanceTimers(10_000)
  expect(screen.queryByText(PRIMER_TITLE)).toBeNull()
})

test('the banner requests an undetermined permission', async () => {
  const app = await renderSettings('undetermined')
  await pressModalButton(app, 'Turn on alerts')
  expect(screen.queryByText('Alerts are off')).toBeNull()
  expect(getPendingTypes(app)).toContain('thirst')
})

test('a grant in the system settings removes the banner and schedules on resume', async () => {
  const app = await renderSettings('denied')
  expect(screen.getByText('Alerts are off')).toBeOnTheScreen()
  app.services.notifier.permission = 'granted'
  await app.advanceClock(MINUTE_MS)
  await app.advanceTimers(0)
  expect(screen.queryByText('Alerts are off')).toBeNull()
  expect(getPendingTypes(app)).toContain('thirst')
})

test('a switch cancels the alerts of its type', async () => {
  const app = await renderSettings('granted')
  await app.user.press(screen.getByRole('switch', { name: 'Thirst' }))
  await app.advanceTimers(0)
  expect(screen.getByRole('switch', { name: 'Thirst' })).not.toBeChecked()
  expect(getPendingTypes(app)).not.toContain('thirst')
  expect(getPendingTypes(app)).toContain('health')
})

test('the quiet hours picker saves each step', async () => {
  const app = await renderSettings('granted')
  await pressModalButton(app, 'Quiet hours')
  await pressModalButton(app, 'Start later')
  await pressModalButton(app, 'End earlier')
  await app.restart({ url: '/settings' })
  expect(screen.getByText(/^10:30\sPM to 7:30\sAM$/)).toBeOnTheScreen()
})

test('quiet hours can be switched off', async () => {
  const app = await renderSettings('granted')
  await pressModalButton(app, 'Quiet hours')
  await app.user.press(screen.getByRole('switch', { name: 'Use quiet hours' }))
  await pressModalButton(app, 'Done')
  expect(screen.getByRole('button', { name: 'Quiet hours' })).toHaveTextContent(/Off/)
})

test.each([
  ['plant-1', '/plant/plant-1'],
  [null, '/'],
])('a tap on an alert with target %s opens %s', async (targetPlantId, expectedPathname) => {
  const app = await renderSettings('granted')
  await act(async () => app.services.notifier.tapAlert({ targetPlantId }))
  expect(app.getPathname()).toBe(expectedPathname)
})

test('a sheet left open under an alert’s plant does not block that plant’s sheets', async () => {
  const app = await renderSettings('granted')
  await app.user.press(screen.getByRole('button', { name: 'Quiet hours' }))
  await act(async () => app.services.notifier.tapAlert({ targetPlantId: 'plant-1' }))

  await app.user.press(screen.getByRole('button', { name: 'More options' }))

  expect(await screen.findByRole('button', { name: 'Rename' })).toBeOnTheScreen()
})

test('a tap opens its plant from a cold start', async () => {
  const app = await renderApp({
    state: createTestState({ plants: [createTestPlant()] }),
    beforeLaunch: ({ notifier }) => notifier.tapAlert({ targetPlantId: 'plant-1' }),
  })
  expect(app.getPathname()).toBe('/plant/plant-1')
})

test('a tap on a deleted plant’s alert leads to the Shelf', async () => {
  const app = await renderApp({
    beforeLaunch: ({ notifier }) => notifier.tapAlert({ targetPlantId: 'plant-9' }),
  })
  await pressModalButton(app, 'Go to my shelf')
  expect(app.getPathname()).toBe('/')
})
