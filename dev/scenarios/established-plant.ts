import { createTestPlant } from '@test/factories'
import { getSpecies } from '@/content/species'
import { DAY_MS } from '@/domain/calendar'
import type { Progress } from '@/domain/game-state'
import { LAST_STAGE, type Plant } from '@/domain/plant'

const HEALTH_HISTORY = [84, 88, 91, 86, 90, 95, 98, 100, 96, 92, 95, 99, 100, 98]

export type PlantOverrides = Partial<Plant> & Pick<Plant, 'speciesId'>

/** Returns a plant as old as its stage implies, with every meter inside its comfort band. */
export function createEstablishedPlant(overrides: PlantOverrides, now: number): Plant {
  const { growthRate, humidityNeed } = getSpecies(overrides.speciesId)
  const stage = overrides.stage ?? LAST_STAGE
  const ageDays = stage * growthRate + 1
  return createTestPlant(
    {
      stage,
      stageProgress: stage === LAST_STAGE ? 0 : 0.45,
      moisture: 68,
      nutrients: 62,
      dust: 10,
      humidity: humidityNeed + 5,
      health: 98,
      createdAt: now - ageDays * DAY_MS,
      ageHours: ageDays * 24,
      healthHistory: HEALTH_HISTORY.slice(-ageDays),
      ...overrides,
    },
    now,
  )
}

/** Returns the collection records for `plants`. The last plant of a species sets its record. */
export function createCollection(plants: readonly Plant[]): Progress['collection'] {
  return Object.fromEntries(
    plants.map((plant) => [
      plant.speciesId,
      { highestStage: plant.stage, hasBloomed: plant.blooming },
    ]),
  )
}
