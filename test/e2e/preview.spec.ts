import { expect } from '@playwright/test'
import { DAY_MS } from '@/domain/calendar'
import { SWATCHES } from '@/theme/swatches'
import { advanceClock, openApp, restartApp } from './app-driver'
import { test } from './fixtures'

test('a scenario and the clock offset persist across a reload', async ({ page }) => {
  await openApp(page, { scenario: 'empty-shelf', time: '2027-04-14T10:00' })
  await advanceClock(page, DAY_MS)

  await restartApp(page)

  await expect(page.getByRole('tab', { name: 'Shelf' })).toBeVisible()
  const time = await page.evaluate(() => devEnvironment.services.clock.getTime())
  expect(new Date(time).toISOString()).toMatch(/^2027-04-15T10:0/)
})

test('the developer menu replaces the save with a scenario', async ({ page }) => {
  await openApp(page, { scenario: 'empty-shelf', route: '/settings', background: SWATCHES.plum })
  await expect(page.getByText('Plum', { exact: true })).toBeVisible()

  await page.getByTestId('dev-menu-launcher').dispatchEvent('click')
  await page.getByRole('button', { name: 'showcase' }).click()

  await expect(page.getByText('Meadow', { exact: true })).toBeVisible()
})
