import { advanceClock } from '../../../test/e2e/app-driver'
import type { Shot } from '../shot'

const SETTINGS = { scenario: 'showcase', route: '/settings' } as const

export const shots: Shot[] = [
  {
    name: 'primer',
    scenario: 'first-adoption',
    route: '/plant/plant-1',
    prepare: (page) => page.getByTestId('primer-allow').waitFor(),
  },
  {
    ...SETTINGS,
    name: 'permission-denied',
    async prepare(page): Promise<void> {
      await page.evaluate(() => {
        Object.assign(devEnvironment.services.notifier, { permission: 'denied' })
      })
      await advanceClock(page, 0)
    },
  },
  {
    ...SETTINGS,
    name: 'switches',
    prepare: (page) =>
      page.getByTestId('quiet-hours-row').evaluate((row) => row.parentElement?.scrollIntoView()),
  },
  {
    ...SETTINGS,
    name: 'quiet-hours',
    prepare: (page) => page.getByTestId('quiet-hours-row').click(),
  },
  {
    ...SETTINGS,
    name: 'plant-sitter',
    prepare: (page) => page.getByTestId('plant-sitter-row').click(),
  },
  {
    ...SETTINGS,
    name: 'plant-sitter-active',
    scenario: 'paused',
    prepare: (page) => page.getByTestId('plant-sitter-row').click(),
  },
]
