import type { Page } from '@playwright/test'
import type { Shot } from '../shot'
import { createPresses } from '../steps'

const route = '/room'
const TOOLBAR_INDEXES = { wallpaper: 0, lamp: 1, pet: 2, decor: 3 }

function createToolbarPress(tool: keyof typeof TOOLBAR_INDEXES): (page: Page) => Promise<void> {
  return (page) =>
    page.getByTestId('room-toolbar').getByRole('button').nth(TOOLBAR_INDEXES[tool]).click()
}

export const shots: Shot[] = [
  { name: 'spring-day', scenario: 'showcase', route },
  { name: 'autumn-dusk', scenario: 'one-seedling', route, time: '2027-10-14T18:30' },
  { name: 'winter-night', scenario: 'showcase', route, time: '2027-01-14T22:00' },
  { name: 'empty', scenario: 'empty-shelf', route },
  { name: 'sad-pet', scenario: 'nibbled', route },
  { name: 'long-tray', scenario: 'thousand-plants', route },
  { name: 'moving-plant', scenario: 'showcase', route, prepare: createPresses('slot-shelf-1') },
  {
    name: 'moving-decor',
    scenario: 'showcase',
    route,
    prepare: createPresses('slot-decor-surface-1'),
  },
  {
    name: 'toxic-warning',
    scenario: 'showcase',
    route,
    prepare: createPresses('slot-shelf-1', 'slot-sill-2'),
  },
  {
    name: 'pot-sheet',
    scenario: 'showcase',
    route,
    prepare: createPresses('slot-shelf-1', 'change-pot'),
  },
  {
    name: 'wallpaper-sheet',
    scenario: 'showcase',
    route,
    prepare: createToolbarPress('wallpaper'),
  },
  { name: 'pet-sheet', scenario: 'showcase', route, prepare: createToolbarPress('pet') },
  { name: 'decor-sheet', scenario: 'showcase', route, prepare: createToolbarPress('decor') },
  { name: 'no-decor', scenario: 'one-seedling', route, prepare: createToolbarPress('decor') },
  { name: 'no-lamp', scenario: 'one-seedling', route, prepare: createToolbarPress('lamp') },
]
