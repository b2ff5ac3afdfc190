import { expect, type Locator, type Page } from '@playwright/test'
import { openApp, restartApp } from './app-driver'
import { test } from './fixtures'

async function dragToTarget(page: Page, source: Locator, target: Locator): Promise<void> {
  await source.hover()
  await page.mouse.down()
  // Empty slots and the tray's drop zone appear only once the drag has begun.
  const sourceBox = await source.boundingBox()
  if (!sourceBox) throw new Error('source has no bounding box')
  await page.mouse.move(sourceBox.x + sourceBox.width / 2, sourceBox.y, { steps: 4 })
  await expect(page.getByText('Drop here for the tray')).toBeVisible()
  await target.hover({ force: true })
  await page.mouse.up()
}

test.beforeEach(async ({ page }) => {
  await openApp(page, { route: '/room', scenario: 'showcase' })
})

test('dragging a toxic plant into the cat’s reach warns before it saves', async ({ page }) => {
  const goldieOnShelf = page.getByRole('button', { name: 'Goldie, Middle shelf' })
  const floorSlot = page.getByTestId('slot-floor-3')

  await dragToTarget(page, goldieOnShelf, floorSlot)
  await expect(page.getByTestId('dialog')).toContainText('calcium oxalate')
  await page.getByRole('button', { name: 'Keep my pet safe' }).click()
  await expect(goldieOnShelf).toBeVisible()

  await dragToTarget(page, goldieOnShelf, floorSlot)
  await page.getByRole('button', { name: 'Do it anyway' }).click()
  await expect(page.getByText('Your cat can reach a toxic plant')).toBeVisible()

  await restartApp(page)
  await expect(page.getByRole('button', { name: 'Goldie, Floor corner 2' })).toBeVisible()
})

test('a plant is dragged from the tray to a slot and back', async ({ page }) => {
  const vesperInTray = page.getByRole('button', { name: 'Vesper, in the tray' })
  const vesperOnFloor = page.getByRole('button', { name: 'Vesper, Floor corner 1' })

  await dragToTarget(page, vesperInTray, page.getByTestId('slot-floor-2'))
  await dragToTarget(page, vesperOnFloor, page.getByText('Drop here for the tray'))

  await expect(vesperInTray).toBeVisible()
})

test('decor dragged onto other decor swaps with it', async ({ page }) => {
  const firstSlot = page.getByTestId('slot-decor-wall-1')
  const secondSlot = page.getByTestId('slot-decor-wall-2')

  await dragToTarget(page, secondSlot, firstSlot)

  await expect(firstSlot).toHaveAccessibleName(/clock/i)
  await expect(secondSlot).toHaveAccessibleName(/print/i)
})
