import { expect } from '@playwright/test'
import { openApp, restartApp } from './app-driver'
import { test } from './fixtures'

test('a pot is bought once, fitted to the chosen plant and kept after a restart', async ({
  page,
}) => {
  await openApp(page, { route: '/shop', scenario: 'showcase' })
  await page.getByRole('button', { name: 'Tin can. 20 coins.' }).click()
  await page.getByRole('radio', { name: 'Dove' }).click()
  await page.getByRole('button', { name: 'Buy for 20 coins' }).dblclick()
  await page.getByRole('button', { name: 'Give it to Dove' }).click()
  await expect(page.getByText('Dove has a new pot').first()).toBeVisible()

  await restartApp(page)
  await expect(page.getByLabel('You have 220 coins')).toBeVisible()
  await page.getByRole('button', { name: 'Tin can. Owned.' }).click()
  await page.getByRole('radio', { name: 'Dove' }).click()
  await expect(page.getByRole('button', { name: 'Dove has this pot' })).toBeDisabled()
})
