import type { GameState } from '@/domain/game-state'
import { createQuizStreak, createRescueOffer, createVisitorScenario } from './daily-events'
import { createEmptyShelf } from './empty-shelf'
import { createFirstAdoption } from './first-adoption'
import { createFreshInstall } from './fresh-install'
import { createCelebrations, createFamily, createMemorial } from './garden-history'
import { createNibbled } from './nibbled'
import { createOneSeedling } from './one-seedling'
import { createPausedPlantStates, createPlantStates } from './plant-states'
import { createAllNotices, createAllWilted, createPaused } from './shelf-states'
import { createShopper } from './shopper'
import { createShowcase } from './showcase'
import { createThousandPlants } from './thousand-plants'
import { createTrouble } from './trouble'

export const SCENARIOS = {
  'fresh-install': createFreshInstall,
  'empty-shelf': createEmptyShelf,
  'first-adoption': createFirstAdoption,
  'one-seedling': createOneSeedling,
  showcase: createShowcase,
  shopper: createShopper,
  trouble: createTrouble,
  'plant-states': createPlantStates,
  'plant-states-paused': createPausedPlantStates,
  nibbled: createNibbled,
  'all-notices': createAllNotices,
  'all-wilted': createAllWilted,
  paused: createPaused,
  celebrations: createCelebrations,
  memorial: createMemorial,
  family: createFamily,
  'quiz-streak': createQuizStreak,
  'visitor-moth': createVisitorScenario('luna-moth'),
  'visitor-hedgehog': createVisitorScenario('hedgehog'),
  'visitor-owl': createVisitorScenario('owl'),
  'rescue-offer': createRescueOffer,
  'thousand-plants': createThousandPlants,
} satisfies Record<string, (now: number) => GameState>

export type ScenarioName = keyof typeof SCENARIOS
