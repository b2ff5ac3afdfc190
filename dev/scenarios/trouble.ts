import { createTestInfestation, createTestState } from '@test/factories'
import { HOUR_MS } from '@/domain/calendar'
import type { GameState } from '@/domain/game-state'
import { createCollection, createEstablishedPlant, type PlantOverrides } from './established-plant'

/** One plant for each problem, with names of the maximum length. */
export function createTrouble(now: number): GameState {
  const plantOverrides: PlantOverrides[] = [
    {
      id: 'infested',
      speciesId: 'monstera',
      name: 'Bartholomew Leafwick',
      personality: 'dramatic',
      health: 46,
      dust: 74,
      moisture: 12,
      nutrients: 8,
      damage: { spiderMite: 30, fungusGnat: 10, mealybug: 14 },
      infestations: [
        createTestInfestation('spiderMite', 3, now),
        createTestInfestation('fungusGnat', 1, now),
        createTestInfestation('mealybug', 5, now),
      ],
    },
    {
      id: 'root-rot',
      speciesId: 'snake-plant',
      name: 'WWWWWWWWWWWWWWWWWWWW',
      personality: 'grumpy',
      rootRot: true,
      moisture: 98,
      health: 58,
      damage: { rootRot: 42 },
    },
    {
      id: 'wilted',
      speciesId: 'boston-fern',
      name: 'Fernando',
      status: 'dead',
      health: 0,
      moisture: 0,
      humidity: 0,
      endedAt: now - 5 * HOUR_MS,
      damage: { thirsty: 60, dryAir: 40 },
    },
    {
      id: 'thirsty',
      speciesId: 'peace-lily',
      name: 'とてもながいなまえのスパティフィラムさん',
      personality: 'shy',
      stage: 2,
      moisture: 4,
      health: 64,
      damage: { thirsty: 36 },
    },
    {
      id: 'rescue',
      speciesId: 'spider-plant',
      name: 'Scruff',
      stage: 1,
      isRescue: true,
      health: 28,
      moisture: 15,
      dust: 70,
    },
    {
      id: 'low-light',
      speciesId: 'pilea',
      name: 'Пилея Великолепная 🌱',
      stage: 1,
      placement: 'shelf',
      health: 80,
      damage: { lowLight: 20 },
    },
  ]
  const plants = plantOverrides.map((overrides) => createEstablishedPlant(overrides, now))
  return createTestState(
    {
      plants,
      coins: 5,
      room: {
        plantSlots: {
          'floor-1': 'infested',
          'shelf-1': 'root-rot',
          'shelf-2': 'thirsty',
          'sill-1': 'rescue',
        },
      },
      progress: { playDayCount: 20, collection: createCollection(plants) },
    },
    now,
  )
}
