import { createTestPlant, createTestState, TEST_NOW } from '@test/factories'
import { type RenderedApp, renderApp } from '@test/render-app'
import { screen } from '@testing-library/react-native'
import { DAY_MS } from '@/domain/calendar'
import { DAMAGE_CAUSES, type Plant } from '@/domain/plant'
import table from '@/i18n/locales/en/memorial.json'

function createDeadPlant(overrides: Partial<Plant> = {}): Plant {
  const createdAt = TEST_NOW - 12 * DAY_MS
  return createTestPlant({ status: 'dead', health: 0, createdAt, endedAt: TEST_NOW, ...overrides })
}

function renderMemorial(plants: Plant[]): Promise<RenderedApp> {
  return renderApp({ state: createTestState({ plants }), url: '/memorial' })
}

test('the memorial is empty while every plant is active', async () => {
  await renderMemorial([createTestPlant()])

  expect(screen.getByText('No goodbyes yet')).toBeOnTheScreen()
})

test('a dead plant shows its days together, its largest damage cause and that cause’s tip', async () => {
  await renderMemorial([createDeadPlant({ damage: { thirsty: 30, rootRot: 70 } })])

  expect(screen.getByText('12 days together')).toBeOnTheScreen()
  expect(screen.getByText('Cause: Root rot')).toBeOnTheScreen()
  expect(screen.getByText(table.causes.rootRot.tip)).toBeOnTheScreen()
})

test('every damage cause has its own tip', () => {
  const tips = new Set(DAMAGE_CAUSES.map((cause) => table.causes[cause].tip))

  expect(tips.size).toBe(DAMAGE_CAUSES.length)
})

test('a departed rescue is listed with no cause of death', async () => {
  await renderMemorial([createTestPlant({ status: 'departed', endedAt: TEST_NOW })])

  expect(screen.getByText('A happy ending')).toBeOnTheScreen()
  expect(screen.queryByText(/^Cause/)).toBeNull()
})

test('a card opens the plant’s journal', async () => {
  const app = await renderMemorial([createDeadPlant()])

  await app.user.press(screen.getByRole('button', { name: 'Read the journal of Fern' }))

  expect(app.getPathname()).toBe('/plant/plant-1/journal')
})

test('of 300 plants, only the most recently ended are mounted', async () => {
  await renderMemorial(
    Array.from({ length: 300 }, (_, index) =>
      createDeadPlant({ id: `p${index}`, name: `Sprig ${index}`, endedAt: TEST_NOW - 300 + index }),
    ),
  )

  const cards = screen.getAllByTestId('memorial-card')
  expect(cards.length).toBeLessThan(40)
  expect(cards[0]).toHaveTextContent(/Sprig 299/)
})
