import { createTestInfestation, createTestPlant } from '@test/factories'
import type { Plant } from '../plant'
import { simulatePlant } from './helpers'

/** The pests that 2,000 plants catch in one hour. */
function collectPests(overrides: Partial<Plant>) {
  return Array.from({ length: 2000 }, (_, index) =>
    createTestPlant({ id: `plant-${index}`, ...overrides }),
  )
    .flatMap((plant) => simulatePlant(plant, 1, { hasHumidifier: false }).infestations)
    .map(({ pest }) => pest)
}

test.each([
  [{ humidity: 20 }, 'spiderMite'],
  [{ dust: 70 }, 'spiderMite'],
  [{ moisture: 95 }, 'fungusGnat'],
  [{ nutrients: 95 }, 'mealybug'],
])('%j attracts only the %s', (overrides, pest) => {
  expect(new Set(collectPests(overrides))).toEqual(new Set([pest]))
})

test('an attracted pest appears on about 5% of plants in an hour', () => {
  expect(collectPests({ dust: 70 }).length / 2000).toBeCloseTo(0.05, 1.5)
})

test('a plant inside every band attracts no pest', () => {
  expect(collectPests({})).toEqual([])
})

test.each([
  [1, 11, 1],
  [1, 12, 2],
  [5, 12, 5],
])('severity %d after %d hours is %d', (severity, hourCount, expected) => {
  const plant = createTestPlant({ infestations: [createTestInfestation('mealybug', severity)] })
  expect(simulatePlant(plant, hourCount).infestations[0]?.severity).toBe(expected)
})
