import { createTestState, TEST_NOW } from '@test/factories'
import { renderPlantScreen } from '@test/plant-screen-driver'
import { pressButton } from '@test/press-button'
import { renderApp } from '@test/render-app'
import { screen, within } from '@testing-library/react-native'
import { PAUSED_INDEFINITELY } from '@/domain/pause'

test('a meter reads its value and whether it is comfortable', async () => {
  await renderPlantScreen({ moisture: 12, dust: 70 })

  for (const name of [
    'Moisture: 12. Too low. Comfortable from 20 to 85.',
    'Humidity: 45. Comfortable. Comfortable from 35 to 75.',
    'Dust: 70. Too high. Comfortable from 0 to 60.',
    'Health: 100. Comfortable. Comfortable from 60 to 100.',
  ]) {
    expect(screen.getByRole('button', { name })).toBeOnTheScreen()
  }
})

test('pressing a meter explains it', async () => {
  const app = await renderPlantScreen()

  await pressButton(app, /^Nutrients:/)

  const sheet = within(await screen.findByTestId('sheet'))
  expect(sheet.getByText(/Feeding adds 50/)).toBeOnTheScreen()
  expect(sheet.getByText('Comfortable from 15 to 90')).toBeOnTheScreen()
})

test.each([
  [{}, 'Young in about 2 days'],
  [{ health: 59 }, 'Grows again at health 60'],
  [{ stage: 3 }, 'As big as it gets'],
  [{ stage: 3, speciesId: 'pilea', bloomHours: 40 }, 'Flowers in about 8 hours'],
  [{ stage: 3, speciesId: 'pilea', health: 84 }, 'Buds form at health 85'],
  [{ stage: 3, speciesId: 'pilea', blooming: true }, 'In full flower'],
  [{ moisture: 80 }, 'Thirsty on Sunday'],
  [{ humidity: 54 }, 'Air too dry in about 10 hours'],
  [{ moisture: 22 }, 'Thirsty in about 4 hours'],
  [{ health: 10, moisture: 0 }, 'Needs you soon'],
  [{ rootRot: true, moisture: 30, rootRotHours: 20 }, '20 of 48 hours with moisture below 40'],
  [{ rootRot: true, moisture: 90 }, /Repot now/],
  [{ isRescue: true, health: 30 }, /Bring its health up to 80/],
  [{ isRescue: true, healedHours: 30, rescueHealedDays: 1 }, 'Healed days: 1 of 3'],
  [{ isRescue: true }, '50 coins when it leaves'],
] as const)('a plant with %j shows "%s"', async (overrides, expectedText) => {
  await renderPlantScreen(overrides)

  expect(screen.getByText(expectedText)).toBeOnTheScreen()
})

test('the danger banner replaces the growth progress', async () => {
  await renderPlantScreen({ health: 10, moisture: 0 })

  expect(screen.getByTestId('danger-banner')).toHaveTextContent(/It could wilt in about 8 hours/)
  expect(screen.queryByRole('progressbar', { name: 'Growth' })).toBeNull()
})

test('a new plant shows no danger banner', async () => {
  await renderPlantScreen()

  expect(screen.queryByText('Needs you soon')).toBeNull()
})

test('a pause replaces every forecast with the plant sitter’s note', async () => {
  await renderPlantScreen({ health: 10 }, { pausedUntil: PAUSED_INDEFINITELY })

  expect(screen.getByText('The plant sitter is here')).toBeOnTheScreen()
  expect(screen.queryByText(/in about|Thirsty on/)).toBeNull()
})

test.each([
  [2, 1],
  [3, 0],
])('on play day %d the screen has %d getting-started cards', async (playDayCount, expected) => {
  await renderPlantScreen({}, { progress: { playDayCount } })

  expect(screen.queryAllByText('Getting started')).toHaveLength(expected)
})

test('the fact card steps to another fact', async () => {
  const app = await renderPlantScreen()
  const firstFact = screen.getByTestId('fun-fact').props.children

  await pressButton(app, 'Another fact')

  expect(screen.getByTestId('fun-fact')).toHaveTextContent(/\w/)
  expect(screen.getByTestId('fun-fact')).not.toHaveTextContent(firstFact)
})

test.each([
  ['dead', 'Fern has wilted'],
  ['departed', 'Fern has a new home'],
] as const)('a %s plant offers the memorial in place of care', async (status, title) => {
  const app = await renderPlantScreen({ status, endedAt: TEST_NOW })
  expect(screen.getByText(title)).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Water' })).toBeNull()

  await pressButton(app, 'Visit the memorial')

  expect(app.getPathname()).toBe('/memorial')
})

test('the route of a deleted plant leads to the Shelf', async () => {
  const app = await renderApp({ state: createTestState(), url: '/plant/deleted-plant' })
  expect(screen.getByText('This plant isn’t here')).toBeOnTheScreen()

  await pressButton(app, 'Go to my shelf')

  expect(app.getPathname()).toBe('/')
})

test('Species info opens the species page', async () => {
  const app = await renderPlantScreen()

  await app.user.press(screen.getByRole('link', { name: /Species info/ }))

  expect(app.getPathname()).toBe('/species/pothos')
})
