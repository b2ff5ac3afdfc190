import { test as baseTest, expect } from '@playwright/test'

/** Playwright's `test`, which also fails when the page throws an uncaught error. */
export const test = baseTest.extend({
  page: async ({ page }, use) => {
    const pageErrors: Error[] = []
    page.on('pageerror', (error) => pageErrors.push(error))
    await use(page)
    expect(pageErrors).toEqual([])
  },
})
