import type { Page } from '@playwright/test'
import type { Shot } from '../shot'

function careForAll(page: Page): Promise<void> {
  return page.getByTestId('care-for-all').click()
}

function createSearch(query: string): (page: Page) => Promise<void> {
  return async (page) => {
    await page.getByTestId('shelf-search').click()
    await page.getByTestId('shelf-search-field').fill(query)
  }
}

export const shots: Shot[] = [
  { name: 'empty', scenario: 'empty-shelf' },
  { name: 'one-seedling', scenario: 'one-seedling' },
  { name: 'showcase', scenario: 'showcase' },
  { name: 'cared-for', scenario: 'showcase', prepare: careForAll },
  {
    name: 'cared-for-night',
    scenario: 'one-seedling',
    time: '2027-04-14T22:00',
    prepare: careForAll,
  },
  { name: 'trouble', scenario: 'trouble' },
  { name: 'all-notices', scenario: 'all-notices' },
  { name: 'all-wilted', scenario: 'all-wilted' },
  { name: 'paused', scenario: 'paused' },
  { name: 'thousand-plants', scenario: 'thousand-plants' },
  { name: 'search', scenario: 'showcase', prepare: createSearch('pe') },
  { name: 'no-results', scenario: 'showcase', prepare: createSearch('triffid') },
  { name: 'sort', scenario: 'showcase', prepare: (page) => page.getByTestId('shelf-sort').click() },
]
