import type { Shot } from '../shot'
import { createScroll } from '../steps'

const route = '/rescue'

export const shots: Shot[] = [
  { name: 'offer', scenario: 'rescue-offer', route },
  { name: 'diagnosis', scenario: 'rescue-offer', route, prepare: createScroll('rescue-diagnosis') },
  { name: 'active', scenario: 'trouble', route },
  { name: 'empty', scenario: 'one-seedling', route },
]
