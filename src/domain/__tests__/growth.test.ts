import { createTestPlant } from '@test/factories'
import { SUMMER, simulatePlant, WINTER } from './helpers'

describe('growth', () => {
  test('advances a stage after growthRate days', () => {
    expect(simulatePlant(createTestPlant({ moisture: 80 }), 48).stage).toBe(1)
  })

  test.each([
    ['winter', WINTER, 0.25],
    ['summer', SUMMER, 0.6],
  ])('in %s covers its share of a stage in a day', (_season, now, expected) => {
    expect(simulatePlant(createTestPlant({ moisture: 80 }, now), 24).stageProgress).toBeCloseTo(
      expected,
    )
  })

  test('stops below health 60', () => {
    expect(simulatePlant(createTestPlant({ health: 40 }), 10).stageProgress).toBe(0)
  })

  test('ends at stage 3', () => {
    expect(simulatePlant(createTestPlant({ stage: 3, moisture: 80 }), 60).stage).toBe(3)
  })
})

describe('blooming', () => {
  const grownPlant = createTestPlant({ speciesId: 'snake-plant', stage: 3, health: 85 })

  test('has not started after 47 healthy hours', () => {
    expect(simulatePlant(grownPlant, 47).blooming).toBe(false)
  })

  test('starts after 48 hours at health 85', () => {
    expect(simulatePlant(grownPlant, 48).blooming).toBe(true)
  })

  test('never starts for a species that cannot bloom', () => {
    expect(simulatePlant({ ...grownPlant, speciesId: 'pothos', moisture: 85 }, 72).blooming).toBe(
      false,
    )
  })

  test.each([
    [71, true],
    [70, false],
  ])('after losing 1 from health %d is %s', (health, expected) => {
    expect(simulatePlant({ ...grownPlant, blooming: true, health, moisture: 0 }, 1).blooming).toBe(
      expected,
    )
  })
})
