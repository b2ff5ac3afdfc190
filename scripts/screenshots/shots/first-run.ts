import type { Shot } from '../shot'

export const shots: Shot[] = [
  { name: 'language', scenario: 'fresh-install' },
  {
    name: 'background',
    scenario: 'fresh-install',
    prepare: (page) => page.getByTestId('first-run-continue').click(),
  },
]
