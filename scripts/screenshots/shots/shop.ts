import type { Page } from '@playwright/test'
import type { BillingMode } from '../../../dev/fake-billing'
import { setBillingMode } from '../../../test/e2e/app-driver'
import type { Shot } from '../shot'

function createShot(name: string, query: string, ...testIds: string[]): Shot {
  return {
    name,
    scenario: 'shopper',
    route: `/shop${query}`,
    async prepare(page: Page): Promise<void> {
      for (const testId of testIds) await page.getByTestId(testId).click()
    },
  }
}

function createCoinsShot(name: string, prepareCoins: (page: Page) => Promise<void>): Shot {
  return { ...createShot(name, ''), prepare: prepareCoins }
}

function createCheckoutShot(name: string, mode: BillingMode): Shot {
  return createCoinsShot(name, async (page) => {
    await page.getByTestId('get-coins').click()
    await page.getByTestId('buy-coins-pouch').waitFor()
    await setBillingMode(page, mode)
    await page.getByTestId('buy-coins-pouch').click()
    await page.locator('[data-testid="buy-coins-chest"]:enabled').waitFor()
  })
}

export const shots: Shot[] = [
  ...['pot', 'wallpaper', 'decor', 'lamp', 'pet', 'species'].map((kind) =>
    createShot(`list-${kind}`, `?kind=${kind}`),
  ),
  ...['basket', 'jungle', 'radio', 'humidifier', 'grow-lamp', 'cat', 'moth-orchid'].map((itemId) =>
    createShot(`preview-${itemId}`, `?item=${itemId}`),
  ),
  { ...createShot('sample-seedling', '?item=kitten'), scenario: 'empty-shelf' },
  createShot('locked', '?item=fiddle-leaf-fig'),
  createShot('bought', '?item=basket', 'buy-item'),
  createShot('not-enough-coins', '?item=teacup', 'buy-item'),
  createShot('toxic-warning', '?item=dog', 'use-item'),
  createShot('coin-packs', '', 'get-coins'),
  createCheckoutShot('coins-granted', 'succeed'),
  createCheckoutShot('coins-pending', 'pending'),
  createCheckoutShot('coins-failed', 'fail'),
  createCheckoutShot('coins-interrupted', 'unreachable'),
  { ...createShot('coins-unreachable', '', 'get-coins'), billing: 'unreachable' },
  createCoinsShot('coins-loading', async (page) => {
    await page.evaluate(() => {
      devEnvironment.services.billing.listProducts = () => new Promise(() => {})
    })
    await page.getByTestId('get-coins').click()
  }),
  createCoinsShot('coins-offline', async (page) => {
    await page.evaluate(() => {
      devEnvironment.services.network.isOnline = () => Promise.resolve(false)
    })
    await page.getByTestId('get-coins').click()
  }),
]
