import { createTestState } from '@test/factories'
import { type RenderedApp, renderApp } from '@test/render-app'
import { screen } from '@testing-library/react-native'
import { ACHIEVEMENTS } from '@/content/achievements'

const url = '/achievements'
const CLAIM_LABEL = 'Taking root: claim 15 coins'

function renderAchievements(): Promise<RenderedApp> {
  const collection = { 'moth-orchid': { highestStage: 3, hasBloomed: true } } as const
  return renderApp({ state: createTestState({ progress: { playDayCount: 12, collection } }), url })
}

function getRowIds(): string[] {
  return screen.getAllByTestId(/^achievement-/).map(({ props }) => props.testID)
}

test('every achievement is listed, the claimable ones first', async () => {
  await renderAchievements()

  expect(getRowIds()).toHaveLength(ACHIEVEMENTS.length)
  expect(getRowIds().slice(0, 3)).toEqual([
    'achievement-three-days',
    'achievement-fully-grown',
    'achievement-first-bloom',
  ])
})

test('a locked achievement shows its progress and reward', async () => {
  await renderAchievements()

  expect(screen.getByTestId('achievement-thirty-days')).toHaveTextContent(/12 of 30.*50 coins/)
  expect(screen.queryByTestId('claim-thirty-days')).toBeNull()
})

test('a double tap pays once, plays feedback once and moves no row', async () => {
  const app = await renderAchievements()
  const expectedRowIds = getRowIds()

  const button = screen.getByRole('button', { name: CLAIM_LABEL })
  await app.user.press(button)
  await app.user.press(button)

  expect(screen.getByLabelText('You have 15 coins')).toBeOnTheScreen()
  expect(app.services.haptics.playedEvents).toEqual(['coins'])
  expect(app.services.sound.playedEvents).toEqual(['coins'])
  expect(getRowIds()).toEqual(expectedRowIds)
})

test('a claimed achievement is listed last after a restart', async () => {
  const app = await renderAchievements()
  await app.user.press(screen.getByRole('button', { name: CLAIM_LABEL }))

  await app.restart({ url })

  expect(getRowIds().at(-1)).toBe('achievement-three-days')
  expect(screen.getByTestId('achievement-three-days')).toHaveTextContent(/Claimed/)
})

test('the collection separates grown and bloomed species from those never owned', async () => {
  const app = await renderAchievements()

  await app.user.press(screen.getByRole('tab', { name: 'Collection' }))

  expect(screen.getByText('Fully grown: 1 of 12')).toBeOnTheScreen()
  expect(screen.getByText('Bloomed: 1 of 8')).toBeOnTheScreen()
  expect(screen.getByTestId('collection-moth-orchid')).toHaveTextContent(/Grown.*Bloomed/)
  expect(screen.getAllByText('Not adopted yet')).toHaveLength(11)
})

test('a collection tile opens its species', async () => {
  const app = await renderAchievements()
  await app.user.press(screen.getByRole('tab', { name: 'Collection' }))

  await app.user.press(screen.getByTestId('collection-hoya'))

  expect(app.getPathname()).toBe('/species/hoya')
})
