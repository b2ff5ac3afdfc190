import { type RenderedApp, renderApp } from '@test/render-app'
import type { TestServices } from '@test/test-services'
import { screen } from '@testing-library/react-native'
import { unreachableBilling } from '@/services/device/unreachable-billing'
import type { BillingMode } from '../../../../dev/fake-billing'

const HANDFUL_LABEL = 'Buy 100 coins for £0.99'

async function openCoins(beforeLaunch?: (services: TestServices) => void): Promise<RenderedApp> {
  const app = await renderApp({ url: '/shop', beforeLaunch })
  await app.user.press(screen.getByRole('button', { name: 'Get coins' }))
  return app
}

async function buyHandful(app: RenderedApp, mode: BillingMode): Promise<void> {
  const button = await screen.findByRole('button', { name: HANDFUL_LABEL })
  app.services.billing.mode = mode
  await app.user.press(button)
}

function expectBalance(coins: number): void {
  expect(screen.getByLabelText(`You have ${coins} coins`)).toBeOnTheScreen()
}

test('a granted pack adds its coins and reports them', async () => {
  const app = await openCoins()
  await buyHandful(app, 'succeed')
  expect(await screen.findByText('100 coins added. Thank you!')).toBeOnTheScreen()
  expectBalance(100)
  expect(app.services.sound.playedEvents).toEqual(['coins'])
})

test.each([
  ['pending', 'Waiting for the app store'],
  ['fail', 'That purchase didn’t go through'],
  ['unreachable', 'The app store didn’t answer'],
] as const)('a purchase in mode %s shows “%s” and grants nothing', async (mode, title) => {
  await buyHandful(await openCoins(), mode)
  expect(await screen.findByText(title)).toBeOnTheScreen()
  expectBalance(0)
})

test.each<[string, (app: RenderedApp) => Promise<void>]>([
  ['launch', (app) => app.restart({ url: '/shop' })],
  ['resume', (app) => app.advanceClock(1000)],
  ['request', (app) => app.user.press(screen.getByRole('button', { name: 'Check again' }))],
])('a pending pack is retried on %s', async (_trigger, retry) => {
  const app = await openCoins()
  await buyHandful(app, 'pending')
  await screen.findByText('Waiting for the app store')
  app.services.billing.mode = 'succeed'
  await retry(app)
  expect(await screen.findByLabelText('You have 100 coins')).toBeOnTheScreen()
  expect(screen.queryByText('Waiting for the app store')).toBeNull()
})

test('the packs show a loading state until the store answers', async () => {
  await openCoins(({ billing }) => {
    billing.listProducts = () => new Promise(() => {})
  })
  expect(screen.getByText('Asking the app store…')).toBeOnTheScreen()
})

test('every pack is disabled during a checkout', async () => {
  const app = await openCoins(({ billing }) => {
    billing.buy = () => new Promise(() => {})
  })
  await buyHandful(app, 'succeed')
  expect(screen.getByRole('button', { name: HANDFUL_LABEL })).toBeBusy()
  for (const button of screen.getAllByRole('button', { name: /^Buy/ }))
    expect(button).toBeDisabled()
  expectBalance(0)
})

test('the release build offers no pack and lists the free ways to earn', async () => {
  await openCoins(({ billing }) => Object.assign(billing, unreachableBilling))
  expect(await screen.findByText('Coin packs aren’t available')).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: /^Buy/ })).toBeNull()
  expect(screen.getByRole('button', { name: 'Daily quiz' })).toBeOnTheScreen()
})

test('offline, the packs are hidden until a Retry finds a connection', async () => {
  const app = await openCoins(({ network }) => {
    network.isOnline = async () => false
  })
  expect(await screen.findByText('You’re offline')).toBeOnTheScreen()
  app.services.network.isOnline = async () => true
  await app.user.press(screen.getByRole('button', { name: 'Retry' }))
  expect(await screen.findByRole('button', { name: HANDFUL_LABEL })).toBeOnTheScreen()
})

test('a checkout after the connection is lost writes no row', async () => {
  const app = await openCoins()
  await screen.findByRole('button', { name: HANDFUL_LABEL })
  app.services.network.isOnline = async () => false
  await buyHandful(app, 'succeed')
  expect(await screen.findByText('You’re offline')).toBeOnTheScreen()
  expect(app.services.database.query('select * from purchases')).toEqual([])
})
