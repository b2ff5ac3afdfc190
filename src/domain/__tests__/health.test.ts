import { createTestInfestation, createTestPlant } from '@test/factories'
import { getMainDamageCause } from '../simulation/health'
import { simulatePlant } from './helpers'

describe('health', () => {
  test('recovers 1 an hour when every meter is in band', () => {
    expect(simulatePlant(createTestPlant({ health: 50 }), 10).health).toBe(60)
  })

  test('falls 1 an hour for each meter out of band', () => {
    expect(simulatePlant(createTestPlant({ moisture: 5, nutrients: 5 }), 10).health).toBe(80)
  })

  test('falls by half the severity of a pest', () => {
    const plant = createTestPlant({
      moisture: 5,
      infestations: [createTestInfestation('mealybug', 3)],
    })
    expect(simulatePlant(plant, 1).health).toBe(97.5)
  })

  test('counts a meter exactly on its limit as in band', () => {
    const plant = createTestPlant({ health: 50, dust: 59, moisture: 80 })
    expect(simulatePlant(plant, 3).health).toBe(53)
  })

  test('history keeps the last 14 days', () => {
    const plant = createTestPlant({ health: 50, moisture: 80, healthHistory: Array(14).fill(1) })
    expect(simulatePlant(plant, 24).healthHistory).toEqual([...Array(13).fill(1), 74])
  })
})

describe('root rot', () => {
  const soakedPlant = createTestPlant({ speciesId: 'snake-plant', moisture: 100 })
  const rottingPlant = createTestPlant({
    speciesId: 'snake-plant',
    rootRot: true,
    health: 50,
    dust: 0,
  })

  test('has not started after 23 hours above 95', () => {
    expect(simulatePlant(soakedPlant, 23).rootRot).toBe(false)
  })

  test('starts after 24 hours above 95', () => {
    expect(simulatePlant(soakedPlant, 24).rootRot).toBe(true)
  })

  test('drains 3 an hour on top of the wet soil', () => {
    expect(simulatePlant({ ...rottingPlant, moisture: 100 }, 1).health).toBe(46)
  })

  test('stops draining while moisture is below 40', () => {
    expect(simulatePlant({ ...rottingPlant, moisture: 35 }, 5).health).toBe(55)
  })

  test('persists through 47 hours below 40', () => {
    expect(simulatePlant({ ...rottingPlant, moisture: 35 }, 47).rootRot).toBe(true)
  })

  test('is cured by 48 hours below 40', () => {
    expect(simulatePlant({ ...rottingPlant, moisture: 35 }, 48).rootRot).toBe(false)
  })

  test('restarts its cure when moisture returns to 40', () => {
    expect(simulatePlant({ ...rottingPlant, moisture: 60, rootRotHours: 47 }, 1).rootRotHours).toBe(
      0,
    )
  })
})

describe('death', () => {
  const dyingPlant = createTestPlant({ health: 3, moisture: 0 })

  test('comes at health 0', () => {
    expect(simulatePlant(dyingPlant, 3)).toMatchObject({ status: 'dead', health: 0 })
  })

  test('ends the simulation of the plant', () => {
    expect(simulatePlant(dyingPlant, 100)).toEqual(simulatePlant(dyingPlant, 3))
  })

  test('is not blamed on damage that the plant recovered from', () => {
    const recoveredPlant = simulatePlant(
      createTestPlant({ moisture: 80, damage: { dryAir: 500 } }),
      24,
    )
    const deadPlant = simulatePlant({ ...recoveredPlant, moisture: 0, dust: 0, nutrients: 80 }, 110)
    expect(getMainDamageCause(deadPlant)).toBe('thirsty')
  })
})
