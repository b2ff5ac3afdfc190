import { closeOverlays } from '@test/close-overlays'
import { createTestPlant, createTestState, TEST_NOW } from '@test/factories'
import { type RenderedApp, renderApp } from '@test/render-app'
import { act, screen, within } from '@testing-library/react-native'
import { router } from 'expo-router'
import { DAY_MS, HOUR_MS } from '@/domain/calendar'
import type { Plant } from '@/domain/plant'

const url = '/plant/plant-1/journal'

function renderJournal(...plants: Plant[]): Promise<RenderedApp> {
  return renderApp({ state: createTestState({ plants }), url })
}

test('the chart has a bar for each day and for now, and lists them for screen readers', async () => {
  await renderJournal(createTestPlant({ healthHistory: [100, 80.4], health: 61 }))

  expect(screen.getAllByTestId('health-bar')).toHaveLength(3)
  expect(screen.getByLabelText(/oldest first: 100, 80\. Latest: 61\./)).toBeOnTheScreen()
})

test('a new plant’s chart explains that bars are added daily', async () => {
  await renderJournal(createTestPlant())

  expect(screen.getByText('A new bar appears each day.')).toBeOnTheScreen()
})

test('the timeline is newest first and shows each sprite as it looked', async () => {
  const app = await renderJournal(createTestPlant({ stageProgress: 0.99 }))
  await app.advanceClock(30 * DAY_MS)
  await closeOverlays(app)

  const entries = screen.getAllByTestId('timeline-entry')
  const firstEntry = entries.at(-1)
  expect(entries[0]).toHaveTextContent(/Wilted/)
  expect(firstEntry).toHaveTextContent(/New stage: Young.*April 14, 2027/)
  expect(firstEntry && within(firstEntry).getByRole('img')).toHaveAccessibleName(
    /Stage: Young\. Mood: (?!Wilted)/,
  )
})

test('care history is grouped by day', async () => {
  const state = createTestState({ plants: [createTestPlant({ moisture: 30 })] })
  const app = await renderApp({ state, url: '/plant/plant-1' })
  await app.user.press(screen.getByTestId('care-water'))
  await app.advanceClock(20 * HOUR_MS)
  await closeOverlays(app)
  await app.user.press(screen.getByTestId('care-mist'))

  await act(async () => router.push(url))
  await app.user.press(screen.getByRole('tab', { name: 'Care history' }))

  expect(screen.getByTestId('screen-root')).toHaveTextContent(/Today.*Misted.*Yesterday.*Watered/)
})

test('the parent row opens the parent’s journal', async () => {
  const app = await renderJournal(
    createTestPlant({ id: 'parent', name: 'Goldie' }),
    createTestPlant({ parentId: 'parent' }),
  )

  await app.user.press(screen.getByRole('button', { name: 'Goldie' }))

  expect(app.getPathname()).toBe('/plant/parent/journal')
})

test('only the five newest cuttings are listed', async () => {
  const cuttings = Array.from({ length: 8 }, (_, index) =>
    createTestPlant({ id: `cutting-${index}`, name: `Sprig ${index}`, parentId: 'plant-1' }),
  )
  await renderJournal(createTestPlant(), ...cuttings)

  expect(screen.getAllByRole('button', { name: /^Sprig [3-7]/ })).toHaveLength(5)
  expect(screen.queryByText('Sprig 2')).toBeNull()
  expect(screen.getByText('And 3 earlier cuttings')).toBeOnTheScreen()
})

test('a departed plant’s days together end on its departure', async () => {
  const createdAt = TEST_NOW - 10 * DAY_MS
  await renderJournal(
    createTestPlant({ status: 'departed', createdAt, endedAt: createdAt + 4 * DAY_MS }),
  )

  expect(screen.getByText('4 days together')).toBeOnTheScreen()
  expect(screen.getByText('Left on April 8, 2027')).toBeOnTheScreen()
})

test('an unknown id shows the missing-plant screen', async () => {
  await renderJournal()

  expect(screen.getByRole('button', { name: 'Go to my shelf' })).toBeOnTheScreen()
  expect(screen.queryByTestId('health-chart')).toBeNull()
})
