import type { Shot } from '../shot'
import { createPresses } from '../steps'

export const shots: Shot[] = [
  { name: 'not-found', scenario: 'showcase', route: '/unknown' },
  { name: 'open-error', scenario: 'showcase', fault: 'open' },
  {
    name: 'write-error',
    scenario: 'showcase',
    fault: 'write',
    prepare: createPresses('care-for-all'),
  },
  { name: 'render-error', scenario: 'showcase', route: '/species/monstera', fault: 'render' },
]
