import type { Page } from '@playwright/test'
import { DAY_MS } from '@/domain/calendar'
import { advanceClock, waitForStableFrame } from '../../../test/e2e/app-driver'
import type { Shot } from '../shot'
import { createScroll } from '../steps'

const SEEDLING = { scenario: 'one-seedling', route: '/plant/plant-1/journal' } as const
const VISIT_COUNT = 5
const TOAST_TIMEOUT_MS = 3500

/** Scenarios have no journal, so this writes one by visiting and caring daily. */
async function playVisits(page: Page): Promise<void> {
  const dismissButton = page.getByTestId('celebration-dismiss')
  for (let visitIndex = 0; visitIndex < VISIT_COUNT; visitIndex++) {
    await advanceClock(page, DAY_MS)
    await page.getByTestId('away-care').click()
    await waitForStableFrame(page)
    if (await dismissButton.isVisible()) {
      await dismissButton.click()
      await waitForStableFrame(page)
    }
  }
  await waitForStableFrame(page, TOAST_TIMEOUT_MS)
  await page.getByTestId('section-story').evaluate((element) => element.scrollIntoView())
}

export const shots: Shot[] = [
  { ...SEEDLING, name: 'young' },
  { ...SEEDLING, name: 'timeline', prepare: playVisits },
  {
    ...SEEDLING,
    name: 'care-history',
    prepare: async (page) => {
      await playVisits(page)
      await page.getByTestId('section-care').click()
    },
  },
  {
    name: 'family',
    scenario: 'family',
    route: '/plant/parent/journal',
    prepare: createScroll('section-story'),
  },
  { name: 'wilted', scenario: 'memorial', route: '/plant/dryAir/journal' },
  { name: 'departed', scenario: 'memorial', route: '/plant/departed/journal' },
  { name: 'not-found', scenario: 'showcase', route: '/plant/unknown/journal' },
]
