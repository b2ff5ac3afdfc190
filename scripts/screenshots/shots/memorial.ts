import type { Shot } from '../shot'

const route = '/memorial'

export const shots: Shot[] = [
  { name: 'list', scenario: 'memorial', route },
  { name: 'single', scenario: 'trouble', route },
  { name: 'empty', scenario: 'showcase', route },
]
