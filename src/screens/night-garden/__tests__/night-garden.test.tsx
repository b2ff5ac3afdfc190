import {
  createTestPlant,
  createTestState,
  TEST_NOW,
  type TestStateOverrides,
} from '@test/factories'
import { pressButton, pressTwice } from '@test/press-button'
import { type RenderedApp, renderApp } from '@test/render-app'
import { screen } from '@testing-library/react-native'
import { HOUR_MS, MINUTE_MS } from '@/domain/calendar'
import type { Visit } from '@/domain/game-state'

const NIGHT = TEST_NOW + 12 * HOUR_MS
/** The visitor roll, the visitor and the gift: a hedgehog with 13 coins. */
const HEDGEHOG_ROLLS = [0, 0.5, 0.5]

function renderNightGarden(
  now: number,
  rolls: number[],
  overrides: TestStateOverrides = {},
): Promise<RenderedApp> {
  const plants = [createTestPlant({ personality: 'grumpy' }, now)]
  const room = { plantSlots: { 'shelf-1': 'plant-1' } }
  return renderApp({
    state: createTestState({ plants, room, ...overrides }, now),
    url: '/night-garden',
    beforeLaunch: ({ random }) => random.enqueue(...rolls),
  })
}

function createOwlVisit(day: number, isCollected: boolean): Visit {
  const at = new Date(2027, 3, day, 22).getTime()
  const nightDate = `2027-04-${day}` as const
  return { id: `visit-${day}`, at, nightDate, visitorId: 'owl', coins: 7, isCollected }
}

test('a visitor arrives with feedback, and a double tap collects its gift once', async () => {
  const app = await renderNightGarden(NIGHT, HEDGEHOG_ROLLS)
  expect(screen.getByText('A hedgehog shuffled in')).toBeOnTheScreen()

  await pressTwice('Collect 13 coins')

  expect(screen.getByLabelText('You have 13 coins')).toBeOnTheScreen()
  expect(screen.queryByTestId('collect-gift')).toBeNull()
  expect(app.services.sound.playedEvents).toEqual(['visitor', 'coins'])
})

test('a press on the present in the scene collects the gift', async () => {
  const app = await renderNightGarden(NIGHT, HEDGEHOG_ROLLS)

  await app.user.press(screen.getByTestId('scene-gift'))

  expect(screen.getByLabelText('You have 13 coins')).toBeOnTheScreen()
  expect(screen.queryByTestId('scene-gift')).toBeNull()
})

test('each opening rolls once, however long it lasts', async () => {
  const app = await renderNightGarden(NIGHT, [0.9, ...HEDGEHOG_ROLLS])
  await app.advanceClock(3 * HOUR_MS)
  expect(screen.getByText('Only fireflies, for now')).toBeOnTheScreen()

  await pressButton(app, 'Back')
  await pressButton(app, 'Night Garden')
  expect(screen.getByText('A hedgehog shuffled in')).toBeOnTheScreen()
})

test('by day it says when visitors come, and rolls once night begins', async () => {
  const app = await renderNightGarden(NIGHT - 2 * HOUR_MS - MINUTE_MS, HEDGEHOG_ROLLS)
  expect(screen.getByText(/Visitors come between 8:00\sPM and 5:00\sAM/)).toBeOnTheScreen()

  await app.advanceClock(MINUTE_MS)
  expect(screen.getByText('A hedgehog shuffled in')).toBeOnTheScreen()
})

test('an uncollected gift can be collected by day', async () => {
  const app = await renderNightGarden(TEST_NOW, [], { visits: [createOwlVisit(13, false)] })
  await pressButton(app, 'Collect 7 coins')

  expect(screen.getByLabelText('You have 7 coins')).toBeOnTheScreen()
  expect(screen.getByText('It isn’t dark yet')).toBeOnTheScreen()
})

test('a sleeping plant speaks in its own voice for 4 seconds', async () => {
  const app = await renderNightGarden(NIGHT, [0.9])
  await pressButton(app, 'Fern, sleeping')
  expect(screen.getByTestId('speech-bubble')).toHaveTextContent(/go away/)

  await app.advanceTimers(4000)
  expect(screen.queryByTestId('speech-bubble')).toBeNull()
})

test('the log reveals only the visitors seen', async () => {
  const visits = [createOwlVisit(10, true), createOwlVisit(12, true)]
  await renderNightGarden(TEST_NOW, [], { visits })

  expect(screen.getByTestId('visitor-owl')).toHaveTextContent(/Owl.*2 times, last on .*12.*270/)
  expect(screen.getAllByText('Not met yet')).toHaveLength(2)
  expect(screen.queryByText('Hedgehog')).toBeNull()
})

test('with no plant it links to Adopt', async () => {
  const app = await renderNightGarden(NIGHT, [0.9], { plants: [], room: {} })
  await pressButton(app, 'Adopt a plant')
  expect(app.getPathname()).toBe('/adopt')
})
