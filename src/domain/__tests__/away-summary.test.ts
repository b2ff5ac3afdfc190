import { createTestPlant, createTestState, TEST_NOW } from '@test/factories'
import { createAwaySummary } from '../away-summary'
import type { EventType, GameEvent } from '../events'
import { PAUSED_INDEFINITELY } from '../pause'
import type { Plant } from '../plant'

const COMFORTABLE = { moisture: 70, humidity: 60, nutrients: 65 }

function createEvents(plant: Plant, ...types: EventType[]): GameEvent[] {
  return types.map((type) => ({ type, at: TEST_NOW, plant }))
}

function getGroupTypes(plant: Plant, ...types: EventType[]): EventType[] | undefined {
  const state = createTestState({ plants: [plant] })
  return createAwaySummary(state, createEvents(plant, ...types))?.groups.map(({ type }) => type)
}

test('there is no summary without plants', () => {
  expect(createAwaySummary(createTestState(), [])).toBeNull()
})

test('there is no summary when nothing happened and no plant needs care', () => {
  expect(getGroupTypes(createTestPlant(COMFORTABLE))).toBeUndefined()
})

test('a need for care alone gives a summary, except during a pause', () => {
  const state = createTestState({ plants: [createTestPlant({ moisture: 10 })] })

  expect(createAwaySummary(state, [])).toMatchObject({ groups: [], careCount: 1 })
  expect(createAwaySummary({ ...state, pausedUntil: PAUSED_INDEFINITELY }, [])).toBeNull()
})

test('problems are listed before growth', () => {
  expect(getGroupTypes(createTestPlant(), 'grew', 'bloomed', 'nibbled', 'pestAppeared')).toEqual([
    'pestAppeared',
    'nibbled',
    'bloomed',
    'grew',
  ])
})

test('a dead plant is reported only as dead', () => {
  const plant = createTestPlant({ status: 'dead' })

  expect(getGroupTypes(plant, 'grew', 'pestAppeared', 'died')).toEqual(['died'])
})

test('cured root rot is reported only as cured', () => {
  expect(getGroupTypes(createTestPlant(), 'rootRotStarted', 'rootRotCured')).toEqual([
    'rootRotCured',
  ])
})

test('1,000 plants that each grew twice give one group with three samples', () => {
  const plants = Array.from({ length: 1000 }, (_, index) => createTestPlant({ id: `p${index}` }))
  const events = plants.flatMap((plant) => createEvents(plant, 'grew', 'grew'))

  expect(createAwaySummary(createTestState({ plants }), events)?.groups).toEqual([
    { type: 'grew', plantCount: 1000, samplePlants: plants.slice(0, 3) },
  ])
})

test('the healthiest active plant is the greeter', () => {
  const plants = [
    createTestPlant({ id: 'departed', status: 'departed', health: 100 }),
    createTestPlant({ id: 'weak', health: 40, moisture: 10 }),
    createTestPlant({ id: 'healthy', health: 90 }),
  ]

  expect(createAwaySummary(createTestState({ plants }), [])?.greeter?.id).toBe('healthy')
})
