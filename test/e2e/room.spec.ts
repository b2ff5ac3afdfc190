import { expect, type Locator, type Page } from '@playwright/test'
import { openApp, restartApp } from './app-driver'
import { test } from './fixtures'

async function getCenter(locator: Locator): Promise<{ x: number; y: number }> {
  const box = await locator.boundingBox()
  if (!box) throw new Error(`${locator} has no bounding box`)
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 }
}

async function startDrag(page: Page, source: Locator): Promise<void> {
  await source.hover()
  await page.mouse.down()
  // Empty slots and the tray's drop zone appear only once the drag has begun.
  const start = await getCenter(source)
  await page.mouse.move(start.x, start.y - 20, { steps: 4 })
  await expect(page.getByText('Drop here for the tray')).toBeVisible()
}

async function dragToTarget(page: Page, source: Locator, target: Locator): Promise<void> {
  await startDrag(page, source)
  const end = await getCenter(target)
  await page.mouse.move(end.x, end.y, { steps: 6 })
  await page.mouse.up()
}

test('dragging a toxic plant into the cat’s reach warns before it saves', async ({ page }) => {
  await openApp(page, { route: '/room', scenario: 'showcase' })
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
  await openApp(page, { route: '/room', scenario: 'showcase' })
  const vesperInTray = page.getByRole('button', { name: 'Vesper, in the tray' })
  const vesperOnFloor = page.getByRole('button', { name: 'Vesper, Floor corner 1' })

  await dragToTarget(page, vesperInTray, page.getByTestId('slot-floor-2'))
  await dragToTarget(page, vesperOnFloor, page.getByText('Drop here for the tray'))

  await expect(vesperInTray).toBeVisible()
})

test('a dragged tray item has no transparent or untouchable ancestor', async ({ page }) => {
  await openApp(page, { route: '/room', scenario: 'showcase' })
  const trayItem = page.getByTestId(/^tray-/).first()

  await startDrag(page, trayItem)

  await expect(trayItem).toHaveCSS('pointer-events', 'auto')
  expect(await trayItem.evaluate((item) => item.checkVisibility({ checkOpacity: true }))).toBe(true)
})

test('decor dragged onto other decor swaps with it', async ({ page }) => {
  await openApp(page, { route: '/room', scenario: 'showcase' })
  const firstSlot = page.getByTestId('slot-decor-wall-1')
  const secondSlot = page.getByTestId('slot-decor-wall-2')

  await dragToTarget(page, secondSlot, firstSlot)

  await expect(firstSlot).toHaveAccessibleName(/clock/i)
  await expect(secondSlot).toHaveAccessibleName(/print/i)
})

test('the tray mounts only the visible plants of a thousand', async ({ page }) => {
  await openApp(page, { route: '/room', scenario: 'thousand-plants' })
  const trayItems = page.getByRole('button', { name: /in the tray$/ })

  await expect(trayItems.first()).toBeVisible()
  expect(await trayItems.count()).toBeLessThan(20)
})
