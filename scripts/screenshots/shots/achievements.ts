import type { Shot } from '../shot'
import { createPresses } from '../steps'

const route = '/achievements'
const openCollection = createPresses('section-collection')

export const shots: Shot[] = [
  { name: 'locked', scenario: 'empty-shelf', route },
  { name: 'claimable', scenario: 'family', route },
  { name: 'claimed', scenario: 'family', route, prepare: createPresses('claim-first-plant') },
  { name: 'collection', scenario: 'showcase', route, prepare: openCollection },
  { name: 'silhouettes', scenario: 'family', route, prepare: openCollection },
]
