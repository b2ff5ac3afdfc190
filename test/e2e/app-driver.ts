import type { Page } from '@playwright/test'
import type { BillingMode } from '../../dev/fake-billing'
import type { LaunchOptions } from '../../dev/launch-options'

/** The same spring morning as `TEST_NOW`, in the browser's time zone. */
const DEFAULT_TIME = '2027-04-14T10:00'
const START_TIMEOUT_MS = 180_000

export interface OpenAppOptions extends LaunchOptions {
  route?: string
}

/** Opens the preview at `route` with the developer menu hidden. With no `scenario` it has no save. */
export async function openApp(page: Page, options: OpenAppOptions = {}): Promise<void> {
  const { route = '/', time = DEFAULT_TIME, ...launchOptions } = options
  // Without Metro's sockets, a file change cannot reload the page during a test.
  await page.routeWebSocket(/./, () => {})
  const query = new URLSearchParams(
    Object.entries({ ...launchOptions, time }).filter(([, value]) => value !== undefined),
  )
  await page.goto(`${route}${route.includes('?') ? '&' : '?'}${query}`, {
    timeout: START_TIMEOUT_MS,
  })
  await waitForApp(page)
}

/** Reloads the page. The save, the clock and the billing mode persist. */
export async function restartApp(page: Page): Promise<void> {
  await page.reload({ timeout: START_TIMEOUT_MS })
  await waitForApp(page)
}

/** Sends the app to the background for `durationMs` of device time, then resumes it. */
export function advanceClock(page: Page, durationMs: number): Promise<void> {
  return page.evaluate((duration) => devEnvironment.advanceClock(duration), durationMs)
}

export function setBillingMode(page: Page, mode: BillingMode): Promise<void> {
  return page.evaluate((billingMode) => devEnvironment.setBillingMode(billingMode), mode)
}

/** Resolves once fonts and images have loaded and entry animations have had `delayMs` to end. */
export async function waitForStableFrame(page: Page, delayMs = 800): Promise<void> {
  await page.waitForFunction(
    () =>
      document.fonts.status === 'loaded' &&
      Array.from(document.images).every((image) => image.complete),
  )
  await page.waitForTimeout(delayMs)
}

async function waitForApp(page: Page): Promise<void> {
  await page.addStyleTag({ content: '[data-testid="dev-menu-launcher"] { display: none }' })
  await page.locator('#root', { hasText: /\S/ }).waitFor({ timeout: 60_000 })
}

/** Maps `Math.random` to [`min`, `max`) from the next page load on. */
export async function setRandomRange(page: Page, min: number, max: number): Promise<void> {
  await page.addInitScript(
    (range) => {
      const getRandom = Math.random
      Math.random = () => range.min + getRandom() * (range.max - range.min)
    },
    { min, max },
  )
}
