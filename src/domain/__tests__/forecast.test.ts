import { createTestPlant, createTestState, TEST_NOW } from '@test/factories'
import { HOUR_MS } from '../calendar'
import { createEnvironment } from '../environment'
import { forecastTended, forecastUnattended } from '../simulation/forecast'
import { advanceHours, getPlant } from './helpers'

const plant = createTestPlant({ moisture: 85 })
const state = createTestState({ plants: [plant] })
const environment = createEnvironment(state)

test('the forecast death is the hour in which the plant dies', () => {
  expect(forecastUnattended(plant, environment).deathAt).toBe(
    getPlant(advanceHours(state, 14 * 24).state).endedAt,
  )
})

test('an unattended forecast has no thirst after the death', () => {
  expect(forecastUnattended(plant, environment).thirstAt).toBeNull()
})

test('a forecast stays the same while time passes', () => {
  const laterPlant = getPlant(advanceHours(state, 2.5).state)
  expect(forecastUnattended(laterPlant, environment)).toEqual(
    forecastUnattended(plant, environment),
  )
})

test('a tended forecast gives the first hour below 20 moisture', () => {
  expect(forecastTended(plant, environment).thirstAt).toBe(TEST_NOW + 110 * HOUR_MS)
})

test('a tended forecast gives the next stage', () => {
  expect(forecastTended(plant, environment).nextStageAt).toBe(TEST_NOW + 48 * HOUR_MS)
})

test('the dry air forecast gives the first hour below the humidity band', () => {
  expect(forecastUnattended(plant, environment).dryAirAt).toBe(TEST_NOW + 6 * HOUR_MS)
})

test('the humidifier spares an easy species from dry air', () => {
  const humidState = createTestState({ ownedItemIds: ['humidifier'] })
  expect(forecastUnattended(plant, createEnvironment(humidState)).dryAirAt).toBeNull()
})
