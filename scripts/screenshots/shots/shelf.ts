import type { Shot } from '../shot'

export const shots: Shot[] = [
  { name: 'empty', scenario: 'empty-shelf' },
  { name: 'showcase', scenario: 'showcase' },
  { name: 'trouble', scenario: 'trouble' },
]
