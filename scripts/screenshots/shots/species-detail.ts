import type { Shot } from '../shot'
import { createScroll } from '../steps'

const scenario = 'showcase'

export const shots: Shot[] = [
  { name: 'foliage', scenario, route: '/species/monstera' },
  { name: 'blooming', scenario, route: '/species/moth-orchid' },
  { name: 'toxic', scenario, route: '/species/monstera', prepare: createScroll('toxicity-card') },
  { name: 'non-toxic', scenario, route: '/species/pilea', prepare: createScroll('toxicity-card') },
  { name: 'facts', scenario, route: '/species/boston-fern', prepare: createScroll('fact-list') },
]
