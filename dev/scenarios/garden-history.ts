import { createTestState } from '@test/factories'
import { SPECIES_IDS } from '@/content/species'
import { DAY_MS } from '@/domain/calendar'
import type { GameState } from '@/domain/game-state'
import { DAMAGE_CAUSES, type Plant } from '@/domain/plant'
import { pickOption } from '@/domain/random'
import { createCollection, createEstablishedPlant } from './established-plant'

const PLANT_NAMES = ['Fernando', 'Bartholomew Leafwick', 'Opal', 'Pip', 'Lulu', 'Monty', 'Ziggy']

function createDepartedRescue(now: number): Plant {
  return createEstablishedPlant(
    {
      id: 'departed',
      speciesId: 'spider-plant',
      name: 'Scruff',
      personality: 'grumpy',
      stage: 2,
      status: 'departed',
      isRescue: true,
      endedAt: now - DAY_MS / 2,
    },
    now,
  )
}

/** One queued celebration of each type. */
export function createCelebrations(now: number): GameState {
  const plants = [
    createDepartedRescue(now),
    createEstablishedPlant(
      { id: 'grown', speciesId: 'monstera', name: 'Monty', personality: 'dramatic' },
      now,
    ),
    createEstablishedPlant(
      { id: 'blooming', speciesId: 'moth-orchid', name: 'Opal', blooming: true },
      now,
    ),
  ]
  const celebrations = [
    { type: 'departed', plantId: 'departed' },
    { type: 'grew', plantId: 'grown' },
    { type: 'bloomed', plantId: 'blooming' },
  ] as const
  return createTestState(
    { plants, celebrations, progress: { collection: createCollection(plants) } },
    now,
  )
}

/** A departed rescue, and one dead plant for each damage cause, with the cause as its id. */
export function createMemorial(now: number): GameState {
  const deadPlants = DAMAGE_CAUSES.map((cause, index) => {
    const fraction = index / DAMAGE_CAUSES.length
    const endedAt = now - (index + 1) * DAY_MS
    return createEstablishedPlant(
      {
        id: cause,
        speciesId: pickOption(SPECIES_IDS, fraction),
        name: pickOption(PLANT_NAMES, fraction),
        status: 'dead',
        health: 0,
        healthHistory: [100, 100, 96, 98, 100, 91, 84, 88, 70, 46, 22],
        damage: { [cause]: 100 },
        lastTickAt: endedAt,
      },
      endedAt,
    )
  }).map((plant) => ({ ...plant, endedAt: plant.lastTickAt }))
  return createTestState({ plants: [createDepartedRescue(now), ...deadPlants] }, now)
}

/** The plant `parent`, which has a parent of its own and more cuttings than the journal lists. */
export function createFamily(now: number): GameState {
  const speciesId = 'pothos'
  const plants = [
    createEstablishedPlant({ id: 'grandparent', speciesId, name: 'Goldie' }, now),
    createEstablishedPlant({ id: 'parent', speciesId, parentId: 'grandparent' }, now),
    ...PLANT_NAMES.map((name, index) =>
      createEstablishedPlant(
        { id: `cutting-${index}`, speciesId, name, stage: 1, parentId: 'parent' },
        now,
      ),
    ),
  ]
  const state = createTestState({ plants, progress: { collection: createCollection(plants) } }, now)
  const counters = { ...state.progress.counters, adoptions: 1, waterings: 42, cuttings: 8 }
  return { ...state, progress: { ...state.progress, counters } }
}
