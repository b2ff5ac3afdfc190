import { createTestPlant, createTestState } from '@test/factories'
import { createEnvironment } from '@/domain/environment'
import type { Plant } from '@/domain/plant'
import { createShelfSelector } from '../shelf-summary'

const plants = ['a', 'b', 'c'].map((id) => createTestPlant({ id }))
const environment = createEnvironment(createTestState({ plants }))

function indexPlants(items: Plant[]): Map<string, Plant> {
  return new Map(items.map((plant) => [plant.id, plant]))
}

function updatePlant(id: string, fields: Partial<Plant>): Map<string, Plant> {
  return indexPlants(plants.map((plant) => (plant.id === id ? { ...plant, ...fields } : plant)))
}

test('care that changes no list keeps the identity of the summary', () => {
  const selectSummary = createShelfSelector()
  const summary = selectSummary(indexPlants(plants), environment)

  expect(selectSummary(updatePlant('b', { moisture: 80 }), environment)).toBe(summary)
})

test('care that changes one list keeps the identity of the others', () => {
  const selectSummary = createShelfSelector()
  const summary = selectSummary(indexPlants(plants), environment)

  const meters = { moisture: 80, humidity: 70, nutrients: 80 }
  const nextSummary = selectSummary(updatePlant('b', meters), environment)

  expect(nextSummary.plantIds.needsCare).toEqual(['a', 'c'])
  expect(nextSummary.plantIds.all).toBe(summary.plantIds.all)
  expect(nextSummary.entries).toBe(summary.entries)
})

test('an action does not evaluate the meters of unchanged plants', () => {
  const readMoisture = jest.fn(() => 40)
  const observedPlant = Object.defineProperty(createTestPlant({ id: 'observed' }), 'moisture', {
    get: readMoisture,
  })
  const selectSummary = createShelfSelector()
  selectSummary(indexPlants([...plants, observedPlant]), environment)
  expect(readMoisture).toHaveBeenCalled()
  readMoisture.mockClear()

  selectSummary(updatePlant('b', { moisture: 80 }).set('observed', observedPlant), environment)

  expect(readMoisture).not.toHaveBeenCalled()
})

test('a rename and a deletion reach the entries', () => {
  const selectSummary = createShelfSelector()
  selectSummary(indexPlants(plants), environment)
  const nextPlants = updatePlant('b', { name: 'Ivy' })
  nextPlants.delete('a')

  const { entries } = selectSummary(nextPlants, environment)

  expect(entries.map(({ name }) => name)).toEqual(['Ivy', 'Fern'])
})

test('the first death is the earliest of the plants at risk', () => {
  const weakPlants = [20, 100, 5].map((health) =>
    createTestPlant({ id: `health-${health}`, health, moisture: 0 }),
  )

  const summary = createShelfSelector()(indexPlants(weakPlants), environment)

  expect(summary).toMatchObject({ atRiskCount: 2, firstDeath: { plantId: 'health-5' } })
})
