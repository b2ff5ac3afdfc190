import { expect } from '@playwright/test'
import { DAY_MS, HOUR_MS } from '@/domain/calendar'
import { advanceClock, openApp, restartApp, setRandomRange } from './app-driver'
import { test } from './fixtures'

const MAX_HEALING_DAYS = 14

test('an answered quiz shows a countdown until the next day’s question', async ({ page }) => {
  await openApp(page, { route: '/quiz', scenario: 'one-seedling', time: '2027-04-14T22:00' })
  const question = page.getByTestId('quiz-question')
  const firstQuestionText = await question.innerText()

  await page.getByTestId('quiz-option-0').click()
  await expect(page.getByTestId('quiz-correct-answer')).toBeVisible()
  await expect(page.getByTestId('coin-balance')).toHaveText(/^(10|2)$/)

  await restartApp(page)
  await expect(page.getByRole('timer')).toContainText(/01:5\d:\d\d/)
  await expect(page.getByText(firstQuestionText)).toBeHidden()

  await advanceClock(page, 2 * HOUR_MS)
  await expect(question).not.toHaveText(firstQuestionText)
})

test('a visitor leaves a gift, once a night, and enters the log', async ({ page }) => {
  // Every roll then brings the first visitor with the smallest gift.
  await setRandomRange(page, 0, 0.05)
  await page.emulateMedia({ reducedMotion: 'reduce' })
  await openApp(page, {
    route: '/night-garden',
    scenario: 'one-seedling',
    time: '2027-04-14T22:00',
  })
  await expect(page.getByRole('heading', { name: 'A luna moth fluttered in' })).toBeVisible()

  await page.getByRole('button', { name: 'Collect 5 coins' }).click()
  await expect(page.getByTestId('coin-balance')).toHaveText('5')

  await restartApp(page)
  await expect(page.getByTestId('visitor-luna-moth')).toContainText('Seen 1 time')
  await expect(page.getByTestId('collect-gift')).toBeHidden()
  await expect(page.getByTestId('coin-balance')).toHaveText('5')
})

test('daily care heals a rescue, which says goodbye and pays 50 coins once', async ({ page }) => {
  test.slow()
  await page.emulateMedia({ reducedMotion: 'reduce' })
  await openApp(page, { scenario: 'rescue-offer' })
  const awaySummary = page.getByTestId('sheet')
  const growthDialog = page.getByTestId('dialog').filter({ hasNotText: 'Goodbye' })
  await page.addLocatorHandler(growthDialog.getByTestId('celebration-dismiss'), (button) =>
    button.click(),
  )

  await page.getByText('A plant needs rescuing').click()
  await page.getByTestId('accept-rescue').click()
  await expect(page).toHaveURL(/\/plant\//)
  await page.getByRole('button', { name: 'Back' }).click()
  await page.getByTestId('care-for-all').click()

  let hasDeparted = false
  for (let day = 0; day < MAX_HEALING_DAYS && !hasDeparted; day++) {
    await advanceClock(page, DAY_MS)
    await expect(awaySummary).toBeVisible()
    hasDeparted = await awaySummary.getByTestId('away-group-departed').isVisible()
    await awaySummary.getByRole('button', { name: /care|Continue/i }).click()
    await expect(awaySummary).toBeHidden()
  }

  await expect(page.getByTestId('dialog')).toContainText(/Goodbye, .*50 coins/)
  await page.getByRole('button', { name: 'Wave goodbye' }).click()
  await expect(page.getByTestId('dialog')).toBeHidden()
  await restartApp(page)
  await expect(page.getByTestId('coin-balance')).toHaveText('50')
})
