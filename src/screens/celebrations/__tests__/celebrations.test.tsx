import { closeOverlays, finishTransitions } from '@test/close-overlays'
import { createTestPlant, createTestState } from '@test/factories'
import { renderApp } from '@test/render-app'
import { screen } from '@testing-library/react-native'
import { HOUR_MS } from '@/domain/calendar'

const queuedState = createTestState({
  plants: [
    createTestPlant({ stage: 1 }),
    createTestPlant({ id: 'orchid', name: 'Opal', speciesId: 'moth-orchid', stage: 3 }),
  ],
  celebrations: [
    { type: 'grew', plantId: 'plant-1' },
    { type: 'bloomed', plantId: 'orchid' },
  ],
})

test('a celebration waits for the away summary, and plays its feedback when it opens', async () => {
  const plants = [createTestPlant({ stageProgress: 0.99 })]
  const app = await renderApp({ state: createTestState({ plants }) })
  await app.advanceClock(12 * HOUR_MS)
  expect(screen.queryByText('Fern has grown!')).toBeNull()
  expect(app.services.sound.playedEvents).toEqual([])

  await app.user.press(screen.getByRole('button', { name: 'Close' }))
  await finishTransitions(app)

  expect(screen.getByText('New stage: Young')).toBeOnTheScreen()
  expect(app.services.sound.playedEvents).toEqual(['growth'])
  expect(app.services.haptics.playedEvents).toEqual(['growth'])
})

test('celebrations open one at a time, and a double tap dismisses only one', async () => {
  const app = await renderApp({ state: queuedState })
  expect(screen.queryByText('Opal has bloomed!')).toBeNull()

  const button = screen.getByRole('button', { name: 'Hooray!' })
  await app.user.press(button)
  await app.user.press(button)
  await finishTransitions(app)

  expect(screen.queryByText('Fern has grown!')).toBeNull()
  expect(screen.getByText('Opal has bloomed!')).toBeOnTheScreen()
})

test('dismissed celebrations do not return after a restart', async () => {
  const app = await renderApp({ state: queuedState })
  await closeOverlays(app)

  await app.restart()

  expect(screen.queryByTestId('dialog')).toBeNull()
})

test('a healed rescue says goodbye in its own voice, and its coins are paid once', async () => {
  const rescue = createTestPlant({ isRescue: true, healedHours: 71, personality: 'dramatic' })
  const app = await renderApp({ state: createTestState({ plants: [rescue] }) })
  await app.restart({ afterMs: HOUR_MS })
  await app.restart()

  expect(screen.getByText('Goodbye, Fern!')).toBeOnTheScreen()
  expect(screen.getByText(/^Farewell, darling/)).toBeOnTheScreen()
  expect(screen.getByText('A thank-you gift: 50 coins')).toBeOnTheScreen()

  await closeOverlays(app)
  expect(screen.getByLabelText('You have 50 coins')).toBeOnTheScreen()
})
