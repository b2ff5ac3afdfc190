import type { Page } from '@playwright/test'
import { advanceClock, restartApp, setRandomRange } from '@test/e2e/app-driver'
import { HOUR_MS } from '@/domain/calendar'
import type { Shot } from '../shot'
import { createPresses, createScroll } from '../steps'

const route = '/night-garden'
const time = '2027-04-14T22:30'

async function advanceToNightWithoutVisitor(page: Page): Promise<void> {
  await setRandomRange(page, 0.5, 1)
  await restartApp(page)
  await advanceClock(page, 11 * HOUR_MS)
}

export const shots: Shot[] = [
  { name: 'moth', scenario: 'visitor-moth', route, time },
  { name: 'hedgehog', scenario: 'visitor-hedgehog', route, time },
  {
    name: 'gift-collected',
    scenario: 'visitor-owl',
    route,
    time,
    prepare: createPresses('collect-gift'),
  },
  {
    name: 'sleep-talk',
    scenario: 'visitor-owl',
    route,
    time,
    prepare: createPresses('sleeping-sill-1'),
  },
  { name: 'log', scenario: 'visitor-moth', route, time, prepare: createScroll('visitor-owl') },
  { name: 'no-visitor', scenario: 'one-seedling', route, prepare: advanceToNightWithoutVisitor },
  { name: 'daytime', scenario: 'showcase', route },
  { name: 'no-plant', scenario: 'empty-shelf', route },
]
