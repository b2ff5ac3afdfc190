import { closeOverlays, finishTransitions } from '@test/close-overlays'
import { createTestPlant, createTestState } from '@test/factories'
import { renderApp } from '@test/render-app'
import { screen } from '@testing-library/react-native'
import { DAY_MS, HOUR_MS } from '@/domain/calendar'
import { PAUSED_INDEFINITELY } from '@/domain/pause'

const TITLE = 'While you were away'
const thirstyState = createTestState({
  plants: [createTestPlant({ moisture: 25, personality: 'dramatic' })],
})

test('the summary opens after 12 hours with a greeting in the plant’s voice', async () => {
  const app = await renderApp({ state: thirstyState })
  await app.restart({ afterMs: 12 * HOUR_MS })

  expect(screen.getByText('Time apart: 12 hours')).toBeOnTheScreen()
  expect(screen.getByTestId('away-greeting')).toHaveTextContent(/You return!|Can it be you/)
})

test('the summary stays closed after 11 hours', async () => {
  const app = await renderApp({ state: thirstyState })
  await app.advanceClock(11 * HOUR_MS)

  expect(screen.queryByText(TITLE)).toBeNull()
})

test('the summary stays closed during a pause', async () => {
  const app = await renderApp({ state: { ...thirstyState, pausedUntil: PAUSED_INDEFINITELY } })
  await app.advanceClock(3 * DAY_MS)

  expect(screen.queryByText(TITLE)).toBeNull()
})

test('a closed summary does not reopen on a later tick or launch', async () => {
  const app = await renderApp({ state: thirstyState })
  await app.advanceClock(12 * HOUR_MS)
  await closeOverlays(app)

  await app.advanceClock(HOUR_MS)
  expect(screen.queryByText(TITLE)).toBeNull()
  await app.restart()
  expect(screen.queryByText(TITLE)).toBeNull()
})

test('one button cares for every plant and closes the summary', async () => {
  const plants = ['a', 'b'].map((id) => createTestPlant({ id, moisture: 25 }))
  const app = await renderApp({ state: createTestState({ plants }) })
  await app.advanceClock(12 * HOUR_MS)

  await app.user.press(screen.getByRole('button', { name: 'Care for everyone' }))
  await finishTransitions(app)

  expect(screen.queryByText(TITLE)).toBeNull()
  expect(screen.getByText('2 plants cared for')).toBeOnTheScreen()
  expect(screen.getByText('All cared for')).toBeOnTheScreen()
})

test('a large group names two plants and counts the others', async () => {
  const plants = ['Ann', 'Bo', 'Cy', 'Di', 'Ed'].map((name) =>
    createTestPlant({ id: name, name, stageProgress: 0.99 }),
  )
  const app = await renderApp({ state: createTestState({ plants }) })
  await app.advanceClock(12 * HOUR_MS)

  expect(screen.getByTestId('away-group-grew')).toHaveTextContent(/Ann, Bo and 3 more/)
})

test('a death is reported with a link to the memorial and no care button', async () => {
  const app = await renderApp({ state: thirstyState })
  await app.advanceClock(30 * DAY_MS)
  expect(screen.getByTestId('away-group-died')).toHaveTextContent(/Fern/)
  expect(screen.queryByTestId('away-care')).toBeNull()

  await app.user.press(screen.getByRole('button', { name: 'Visit the memorial' }))
  await finishTransitions(app)

  expect(app.getPathname()).toBe('/memorial')
})
