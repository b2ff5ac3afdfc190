import { createTestInfestation, createTestPlant, createTestState, TEST_NOW } from '@test/factories'
import { type RenderedApp, renderApp } from '@test/render-app'
import { screen } from '@testing-library/react-native'
import { Dimensions } from 'react-native'
import { DAY_MS, getLocalDate } from '@/domain/calendar'
import { PAUSED_INDEFINITELY } from '@/domain/pause'
import type { Plant } from '@/domain/plant'

function createHealthyPlant(name: string, overrides: Partial<Plant> = {}): Plant {
  const meters = { moisture: 70, humidity: 65, nutrients: 70, dust: 0 }
  return createTestPlant({ id: name, name, ...meters, ...overrides })
}

function renderShelf(plants: Plant[]): Promise<RenderedApp> {
  return renderApp({ state: createTestState({ plants }) })
}

function getCardIds(): string[] {
  return screen
    .queryAllByTestId(/^plant-card-/)
    .map((card) => card.props.testID.replace('plant-card-', ''))
}

const WILTED = { status: 'dead', health: 0, endedAt: TEST_NOW } as const

describe('on a 320 by 568 window', () => {
  const defaultWindow = Dimensions.get('window')
  beforeAll(() => Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale: 1 } }))
  afterAll(() => Dimensions.set({ window: defaultWindow }))

  test('the coin balance replaces the plant count in the subtitle', async () => {
    await renderApp({ state: createTestState({ coins: 240 }) })

    expect(screen.getByText('Spring')).toBeOnTheScreen()
    expect(screen.getByLabelText('You have 240 coins')).toBeOnTheScreen()
  })
})

describe('the grid', () => {
  test('shows wilted plants last and omits departed ones', async () => {
    await renderShelf([
      createHealthyPlant('Ash', WILTED),
      createHealthyPlant('Bo', { status: 'departed', isRescue: true, endedAt: TEST_NOW }),
      createHealthyPlant('Cy'),
    ])

    expect(getCardIds()).toEqual(['Cy', 'Ash'])
    expect(screen.getByText('Spring · 2 plants')).toBeOnTheScreen()
    expect(screen.getByTestId('plant-card-Ash')).toHaveAccessibleName(/Mood: Wilted/)
  })

  test('gives a card one label with its alerts and rescue status', async () => {
    const infestations = [createTestInfestation('mealybug', 2)]
    await renderShelf([createHealthyPlant('Ash', { moisture: 5, infestations, isRescue: true })])

    expect(screen.getByTestId('plant-card-Ash')).toHaveAccessibleName(
      'Ash. Golden pothos. Stage: Seedling. Mood: Has bugs. Needs treating for bugs. Needs water. This is a rescue plant.',
    )
  })

  test('opens the plant of a pressed card', async () => {
    const app = await renderShelf([createHealthyPlant('Ash')])

    await app.user.press(screen.getByTestId('plant-card-Ash'))

    expect(app.getPathname()).toBe('/plant/Ash')
  })
})

describe('the status card', () => {
  test('cares for every plant in need with one press', async () => {
    const app = await renderShelf([
      createHealthyPlant('Ash', { moisture: 10 }),
      createHealthyPlant('Bo', { nutrients: 5 }),
      createHealthyPlant('Cy'),
    ])

    await app.user.press(screen.getByRole('button', { name: 'Care for both' }))

    expect(screen.getByText('All cared for')).toBeOnTheScreen()
    expect(await screen.findByText('2 plants cared for')).toBeOnTheScreen()
    expect(app.services.haptics.playedEvents).toEqual(['water'])
    expect(app.services.sound.playedEvents).toEqual(['water'])
  })

  test('warns of a plant that would not last until the next visit', async () => {
    const app = await renderShelf([createHealthyPlant('Ash', { health: 20, moisture: 0 })])

    await app.user.press(screen.getByRole('button', { name: /^Ash may wilt in about \d+ hours/ }))

    expect(app.getPathname()).toBe('/plant/Ash')
  })

  test('drops the warning once care makes the plant safe', async () => {
    const app = await renderShelf([createHealthyPlant('Ash', { health: 30, moisture: 0 })])
    expect(screen.getByText(/may wilt/)).toBeOnTheScreen()

    await app.user.press(screen.getByRole('button', { name: 'Care for Ash' }))

    expect(screen.queryByText(/may wilt/)).toBeNull()
  })

  test('offers a new adoption when every plant has wilted', async () => {
    const app = await renderShelf([createHealthyPlant('Ash', WILTED)])

    await app.user.press(screen.getByRole('button', { name: 'Adopt' }))

    expect(app.getPathname()).toBe('/adopt')
  })

  test.each([
    [TEST_NOW + 7 * DAY_MS, /until April 21, 2027\./],
    [PAUSED_INDEFINITELY, /until you’re back\./],
  ])('shows a pause until %d, and ends it', async (pausedUntil, expectedMessage) => {
    const plants = [createHealthyPlant('Ash', { health: 20, moisture: 0 })]
    const app = await renderApp({ state: createTestState({ plants, pausedUntil }) })
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen()
    expect(screen.queryByText(/may wilt/)).toBeNull()

    await app.user.press(screen.getByRole('button', { name: 'I’m back' }))

    expect(screen.getByRole('button', { name: 'Care for Ash' })).toBeOnTheScreen()
  })
})

describe('notices', () => {
  test.each([
    [/^A plant needs rescuing/, '/rescue'],
    [/achievements? earned\. Claim \d+ coins/, '/achievements'],
    [/^A visitor left a gift/, '/night-garden'],
  ])('%s opens %s', async (name, expectedPathname) => {
    const state = createTestState({
      plants: [createHealthyPlant('Ash')],
      progress: { playDayCount: 3 },
      visits: [
        {
          id: 'visit-1',
          at: TEST_NOW - DAY_MS,
          nightDate: getLocalDate(TEST_NOW - DAY_MS),
          visitorId: 'owl',
          coins: 9,
          isCollected: false,
        },
      ],
    })
    const app = await renderApp({ state })

    await app.user.press(screen.getByRole('button', { name }))

    expect(app.getPathname()).toBe(expectedPathname)
  })
})

describe('filters, search and sort', () => {
  const manyPlants = [
    createHealthyPlant('Zoë', { speciesId: 'snake-plant', moisture: 10 }),
    ...['Fig', 'Elm', 'Dot', 'Cy', 'Bo', 'Ash', 'Gus'].map((name) => createHealthyPlant(name)),
  ]

  test('hides empty filters, and search while there are few plants', async () => {
    await renderShelf(manyPlants.slice(0, 3))

    expect(screen.getByRole('button', { name: 'All 3' })).toBeSelected()
    expect(screen.queryByRole('button', { name: /In bloom|Wilted|Search/ })).toBeNull()
  })

  test('returns to all plants when the selected filter empties', async () => {
    const app = await renderShelf(manyPlants.slice(0, 3))
    await app.user.press(screen.getByRole('button', { name: 'Needs care 1' }))
    expect(getCardIds()).toEqual(['Zoë'])

    await app.user.press(screen.getByTestId('care-for-all'))

    expect(screen.getByRole('button', { name: 'All 3' })).toBeSelected()
    expect(getCardIds()).toHaveLength(3)
  })

  test.each(['ZOE', 'snake'])('finds a plant by the query %s', async (query) => {
    const app = await renderShelf(manyPlants)

    await app.user.press(screen.getByRole('button', { name: 'Search plants' }))
    await app.user.type(screen.getByLabelText('Name or species'), query)

    expect(getCardIds()).toEqual(['Zoë'])
  })

  test('leads from no results back to all plants', async () => {
    const app = await renderShelf(manyPlants)
    await app.user.press(screen.getByRole('button', { name: 'Search plants' }))
    await app.user.type(screen.getByLabelText('Name or species'), 'oak')
    expect(screen.getByText('No plants found')).toBeOnTheScreen()

    await app.user.press(screen.getByRole('button', { name: 'Show all plants' }))

    expect(getCardIds()).toContain('Zoë')
  })

  test('applies the sort order chosen in the sheet', async () => {
    // Recycled cells have no order in the tree, so the test checks which cards are mounted.
    const olderPlants = Array.from({ length: 100 }, (_, index) =>
      createHealthyPlant(`Yew ${index}`),
    )
    const app = await renderShelf([...olderPlants, createHealthyPlant('Ash')])
    expect(getCardIds()).not.toContain('Ash')

    await app.user.press(screen.getByTestId('shelf-sort'))
    await app.user.press(await screen.findByText('By name'))
    await app.advanceTimers(1000)

    expect(getCardIds()).toContain('Ash')
  })
})

describe('with 1,000 plants', () => {
  const plants = Array.from({ length: 1000 }, (_, index) =>
    createHealthyPlant(`p${index}`, index === 1 ? { moisture: 10 } : {}),
  )

  test('mounts only the cards near the viewport', async () => {
    await renderShelf(plants)

    expect(getCardIds()).toContain('p0')
    expect(getCardIds().length).toBeLessThan(100)
  })

  test('one action renders one card again', async () => {
    const app = await renderShelf(plants)
    // Each render of a card creates a new props object for its name.
    const getNameProps = (plantId: string): unknown => screen.getByText(plantId).props
    const cardIds = getCardIds()
    const previousProps = cardIds.map(getNameProps)

    await app.user.press(screen.getByTestId('care-for-all'))

    expect(cardIds.length).toBeGreaterThan(3)
    expect(cardIds.filter((id, index) => getNameProps(id) !== previousProps[index])).toEqual(['p1'])
  })
})
