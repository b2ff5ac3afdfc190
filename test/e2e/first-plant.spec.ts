import { expect, type Page } from '@playwright/test'
import { DAY_MS } from '@/domain/calendar'
import { advanceClock, openApp, restartApp } from './app-driver'
import { test } from './fixtures'

async function expectMeters(page: Page, expectedValues: Record<string, number>): Promise<void> {
  for (const [meter, value] of Object.entries(expectedValues)) {
    await expect(page.getByTestId(`meter-${meter}`)).toHaveText(new RegExp(`\\D${value}(\\D|$)`))
  }
}

test('a new player adopts and waters a plant, and finds its meters a day later', async ({
  page,
}) => {
  await openApp(page)
  await page.getByTestId('first-run-continue').click()
  await page.getByTestId('first-run-finish').click()
  await page.getByRole('button', { name: 'Adopt', exact: true }).click()
  await page.getByRole('button', { name: /^Golden pothos/ }).click()
  await page.getByRole('textbox', { name: 'Name' }).fill('Fern')
  await page.getByRole('button', { name: 'Adopt for free' }).click()
  await page.getByRole('button', { name: 'Not now' }).click()

  await expectMeters(page, { moisture: 40 })
  await page.getByRole('button', { name: /^Water/ }).click()
  await expectMeters(page, { moisture: 80 })
  await page.getByTestId('back-button').click()
  await expect(page.getByText('Spring · 1 plant')).toBeVisible()

  await advanceClock(page, DAY_MS)
  await restartApp(page)
  await page.getByRole('button', { name: /^Fern\./ }).click()

  // In a spring day a pothos loses 100/7 moisture, 48 humidity and 100/28 nutrients, and gains 8 dust.
  await expectMeters(page, { moisture: 66, humidity: 0, nutrients: 31, dust: 28, light: 40 })
})

test('the Shelf mounts only the visible cards of a thousand', async ({ page }) => {
  await openApp(page, { scenario: 'thousand-plants' })
  const cards = page.getByTestId(/^plant-card-/)

  await expect(cards.first()).toBeVisible()
  expect(await cards.count()).toBeLessThan(20)
})

test('a single plant is in view under every notice', async ({ page }) => {
  await openApp(page, { scenario: 'all-notices' })

  await expect(page.getByTestId('plant-card-plant-1')).toBeInViewport({ ratio: 1 })
})
