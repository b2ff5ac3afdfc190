import type { Shot } from '../shot'

export const shots: Shot[] = [
  { name: 'first-plant', scenario: 'empty-shelf', route: '/adopt' },
  { name: 'prices', scenario: 'showcase', route: '/adopt' },
  {
    name: 'locked',
    scenario: 'one-seedling',
    route: '/adopt',
    prepare: (page) => page.getByTestId('species-card-hoya').click(),
  },
  { name: 'naming', scenario: 'empty-shelf', route: '/adopt/pothos' },
  {
    name: 'blank-name',
    scenario: 'empty-shelf',
    route: '/adopt/pothos',
    prepare: (page) => page.getByTestId('adopt-submit').click(),
  },
  {
    name: 'long-name',
    scenario: 'showcase',
    route: '/adopt/monstera',
    prepare: (page) => page.getByTestId('plant-name-field').fill('Bartholomew Leafwick III'),
  },
  { name: 'not-enough-coins', scenario: 'one-seedling', route: '/adopt/monstera' },
]
