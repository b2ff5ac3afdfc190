import type { GameState } from '@/domain/game-state'
import { createEmptyShelf } from './empty-shelf'
import { createFreshInstall } from './fresh-install'
import { createNibbled } from './nibbled'
import { createOneSeedling } from './one-seedling'
import { createPlantStates } from './plant-states'
import { createShowcase } from './showcase'
import { createThousandPlants } from './thousand-plants'
import { createTrouble } from './trouble'

export const SCENARIOS = {
  'fresh-install': createFreshInstall,
  'empty-shelf': createEmptyShelf,
  'one-seedling': createOneSeedling,
  showcase: createShowcase,
  trouble: createTrouble,
  'plant-states': createPlantStates,
  nibbled: createNibbled,
  'thousand-plants': createThousandPlants,
} satisfies Record<string, (now: number) => GameState>

export type ScenarioName = keyof typeof SCENARIOS
