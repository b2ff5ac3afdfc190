import type { Page } from '@playwright/test'
import { HOUR_MS } from '@/domain/calendar'
import { advanceClock, waitForStableFrame } from '../../../test/e2e/app-driver'
import type { Shot } from '../shot'

const route = '/'
/** Covers a goodbye's departure and the dialog's exit. */
const DISMISSAL_MS = 1600

function createAbsence(hourCount: number): (page: Page) => Promise<void> {
  return (page) => advanceClock(page, hourCount * HOUR_MS)
}

function createDismissals(dismissalCount: number): (page: Page) => Promise<void> {
  return async (page) => {
    for (let index = 0; index < dismissalCount; index++) {
      await page.getByTestId('celebration-dismiss').click()
      await waitForStableFrame(page, DISMISSAL_MS)
    }
  }
}

export const shots: Shot[] = [
  { name: 'care-only', scenario: 'one-seedling', route, prepare: createAbsence(13) },
  { name: 'growth', scenario: 'showcase', route, prepare: createAbsence(72) },
  { name: 'trouble', scenario: 'trouble', route, prepare: createAbsence(24) },
  { name: 'thousand-plants', scenario: 'thousand-plants', route, prepare: createAbsence(48) },
  { name: 'all-wilted', scenario: 'one-seedling', route, prepare: createAbsence(720) },
  { name: 'goodbye', scenario: 'celebrations', route },
  { name: 'new-stage', scenario: 'celebrations', route, prepare: createDismissals(1) },
  { name: 'bloom', scenario: 'celebrations', route, prepare: createDismissals(2) },
]
