import { createTestPlant, createTestState, type TestStateOverrides } from '@test/factories'
import { pressModalButton } from '@test/press-button'
import { type RenderedApp, renderApp } from '@test/render-app'
import { act, screen, within } from '@testing-library/react-native'
import { router } from 'expo-router'

/** Longer than the purchase confirmation, and than the exit of a dialog and its sheet. */
const TRANSITION_MS = 1000

function openShop(query: string, overrides: TestStateOverrides = {}): Promise<RenderedApp> {
  return renderApp({ state: createTestState({ coins: 200, ...overrides }), url: `/shop${query}` })
}

afterEach(() => jest.restoreAllMocks())

test('a tile reads its item, price and state', async () => {
  const app = await openShop('', { coins: 20, ownedItemIds: ['basket'] })
  for (const name of [
    'Tin can. 20 coins.',
    'Woven basket. Owned.',
    'Teacup. 50 coins. Not enough coins: 30 to go.',
  ]) {
    expect(screen.getByRole('button', { name })).toBeOnTheScreen()
  }
  await pressModalButton(app, 'Rare plants')
  const name = 'Fiddle-leaf fig. 120 coins. Locked: needs the grow lamp first.'
  expect(screen.getByRole('button', { name })).toBeOnTheScreen()
})

test('a bought pot is fitted to the plant chosen in the preview', async () => {
  const plants = [createTestPlant(), createTestPlant({ id: 'plant-2', name: 'Ivy' })]
  const app = await openShop('?item=teacup', { plants })
  await app.user.press(await screen.findByRole('radio', { name: 'Ivy' }))
  expect(screen.getByLabelText('Preview: Ivy, with Teacup')).toBeOnTheScreen()

  await pressModalButton(app, 'Buy for 50 coins')
  await pressModalButton(app, 'Give it to Ivy')

  expect(screen.getByLabelText('You have 150 coins')).toBeOnTheScreen()
  expect(app.services.database.query('select name, pot_id from plants order by name')).toEqual([
    { name: 'Fern', pot_id: 'terracotta' },
    { name: 'Ivy', pot_id: 'teacup' },
  ])
})

test('without a plant, a pot is previewed on a sample seedling', async () => {
  await openShop('?item=teacup')
  expect(await screen.findByLabelText('Preview: A sample seedling, with Teacup')).toBeOnTheScreen()
})

test('Buy pays once, and leaves no button under the second tap of a double tap', async () => {
  const app = await openShop('?item=jungle')
  await app.user.press(await screen.findByRole('button', { name: 'Buy for 70 coins' }))

  expect(screen.getByText('You have 130 coins')).toBeOnTheScreen()
  expect(app.services.haptics.playedEvents).toEqual(['coins'])
  expect(app.services.sound.playedEvents).toEqual(['coins'])
  expect(screen.queryByRole('button', { name: /^Buy|See it in the Room/ })).toBeNull()
})

test('a failed write takes no coins, and Retry buys the item', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {})
  const app = await openShop('?item=teacup')
  app.services.database.failWrite(2)
  await pressModalButton(app, 'Buy for 50 coins')
  expect(app.services.database.query('select coins from wallet')).toEqual([{ coins: 200 }])
  expect(app.services.database.query('select * from owned_items')).toEqual([])

  await pressModalButton(app, 'Retry')
  expect(screen.getByText('You have 150 coins')).toBeOnTheScreen()
})

test.each([
  ['radio', 'See it in the Room', '/room'],
  ['humidifier', 'See it in the Room', '/room'],
  ['moth-orchid', 'Adopt one', '/adopt/moth-orchid'],
  ['teacup', 'Adopt a plant for it', '/adopt'],
])('after buying %s, “%s” leads to %s', async (itemId, label, pathname) => {
  const app = await openShop(`?item=${itemId}`, { ownedItemIds: ['grow-lamp'] })
  await pressModalButton(app, /^Buy for/)
  await pressModalButton(app, label)
  expect(app.getPathname()).toBe(pathname)
})

test('an owned wallpaper can be applied again', async () => {
  const app = await openShop('?item=brick', { ownedItemIds: ['brick'] })
  await pressModalButton(app, 'Put it up')
  expect(app.services.database.query('select wallpaper_id from room')).toEqual([
    { wallpaper_id: 'brick' },
  ])
})

test('a locked species leads to the grow lamp', async () => {
  const app = await openShop('?item=fiddle-leaf-fig')
  await pressModalButton(app, 'Get the grow lamp first')
  expect(screen.getByRole('button', { name: 'Buy for 60 coins' })).toBeOnTheScreen()
})

test('a shortfall names the missing coins and leads to the ways to earn them', async () => {
  const app = await openShop('?item=teacup', { coins: 49 })
  await pressModalButton(app, 'Buy for 50 coins')
  expect(
    within(screen.getByTestId('dialog')).getByText(/^You need 1 more coin\./),
  ).toBeOnTheScreen()

  await pressModalButton(app, 'Ways to get coins')
  await pressModalButton(app, 'Daily quiz')
  expect(app.getPathname()).toBe('/quiz')
})

test('bringing a pet home to a toxic plant warns before the save', async () => {
  const app = await openShop('?item=cat', {
    plants: [createTestPlant()],
    room: { plantSlots: { 'floor-2': 'plant-1' } },
  })
  const readRoom = (): unknown => app.services.database.query('select pet_id from room')
  await pressModalButton(app, 'Buy for 100 coins')
  await pressModalButton(app, 'Bring it home')
  expect(screen.getByText('Fern (Golden pothos)')).toBeOnTheScreen()
  await pressModalButton(app, 'Keep my pet safe')
  expect(readRoom()).toEqual([{ pet_id: null }])

  await pressModalButton(app, 'Bring it home')
  await pressModalButton(app, 'Do it anyway')
  await app.advanceTimers(TRANSITION_MS)
  expect(readRoom()).toEqual([{ pet_id: 'cat' }])
  expect(app.getPathname()).toBe('/room')
})

test('the same item link opens its sheet each time', async () => {
  const app = await renderApp({ url: '/settings' })
  for (let linkCount = 0; linkCount < 2; linkCount++) {
    await act(async () => router.navigate('/shop?item=grow-lamp'))
    expect(within(await screen.findByTestId('sheet')).getByText('Grow lamp')).toBeOnTheScreen()
    await pressModalButton(app, 'Close')
    expect(screen.queryByTestId('sheet')).toBeNull()
    await act(async () => router.navigate('/settings'))
  }
})

test('a kind link lists that category', async () => {
  await openShop('?kind=pet')
  expect(screen.getByRole('button', { name: 'Dog. 100 coins.' })).toBeOnTheScreen()
})

test('a link to an unknown item shows the Shop without a sheet', async () => {
  await openShop('?item=unknown')
  expect(screen.getByRole('button', { name: 'Teacup. 50 coins.' })).toBeOnTheScreen()
  expect(screen.queryByTestId('sheet')).toBeNull()
})

test('a link from a pushed screen opens its item in the mounted Shop, each time', async () => {
  const app = await openShop('')
  for (let linkCount = 0; linkCount < 2; linkCount++) {
    await act(async () => router.push('/adopt'))
    await pressModalButton(app, /^Moth orchid/)
    await pressModalButton(app, 'See it in the Shop')
    expect(app.getPathname()).toBe('/shop')
    expect(within(await screen.findByTestId('sheet')).getByText('Moth orchid')).toBeOnTheScreen()
    await pressModalButton(app, 'Close')
  }
})
