import type { Page } from '@playwright/test'

/** Returns a `prepare` step that presses each of `testIds` in turn. */
export function createPresses(...testIds: string[]): (page: Page) => Promise<void> {
  return async (page) => {
    for (const testId of testIds) await page.getByTestId(testId).click()
  }
}

/** Returns a `prepare` step that scrolls the element with `testId` into view. */
export function createScroll(testId: string): (page: Page) => Promise<void> {
  return (page) => page.getByTestId(testId).scrollIntoViewIfNeeded()
}
