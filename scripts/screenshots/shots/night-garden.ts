import type { Shot } from '../shot'
import { createPresses, createScroll } from '../steps'

const route = '/night-garden'
const time = '2027-04-14T22:30'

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
  // The roll is random, so 15% of runs show a visitor.
  { name: 'no-visitor', scenario: 'one-seedling', route, time },
  { name: 'daytime', scenario: 'showcase', route },
  { name: 'no-plant', scenario: 'empty-shelf', route },
]
