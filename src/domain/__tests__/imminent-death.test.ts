import { createTestPlant, createTestState, TEST_NOW } from '@test/factories'
import fc from 'fast-check'
import { SPECIES_IDS } from '@/content/species'
import { HOUR_MS, MINUTE_MS } from '../calendar'
import { createEnvironment } from '../environment'
import { advancePlant } from '../simulation/advance-plant'
import { forecastUnattended } from '../simulation/forecast'
import { forecastImminentDeath } from '../simulation/imminent-death'

const environment = createEnvironment(createTestState())
const weakPlant = createTestPlant({ health: 30, moisture: 0, humidity: 65 })

test('it reports exactly the unattended deaths of the next 36 hours', () => {
  const meter = fc.integer({ min: 1, max: 100 })
  const fields = fc.record({
    speciesId: fc.constantFrom(...SPECIES_IDS),
    health: meter,
    moisture: meter,
    humidity: meter,
  })
  fc.assert(
    fc.property(fields, (overrides) => {
      const plant = createTestPlant(overrides)
      const { deathAt } = forecastUnattended(plant, environment)
      const isImminent = deathAt !== null && deathAt <= TEST_NOW + 36 * HOUR_MS

      expect(forecastImminentDeath(plant, environment).deathAt).toBe(isImminent ? deathAt : null)
    }),
  )
})

test('a tick within the simulated hour reuses the forecast, even in a new environment', () => {
  const forecast = forecastImminentDeath(weakPlant, environment)
  const { plant } = advancePlant(weakPlant, environment, TEST_NOW + 59 * MINUTE_MS)

  expect(forecastImminentDeath(plant, { ...environment }, forecast)).toBe(forecast)
  expect(forecastImminentDeath(plant, environment).deathAt).toBe(forecast.deathAt)
})

test('a completed hour renews the forecast', () => {
  const forecast = forecastImminentDeath(weakPlant, environment)
  const { plant } = advancePlant(weakPlant, environment, TEST_NOW + HOUR_MS)

  expect(forecastImminentDeath(plant, environment, forecast)).not.toBe(forecast)
})

test('care renews the forecast', () => {
  const forecast = forecastImminentDeath(weakPlant, environment)
  const wateredPlant = { ...weakPlant, moisture: 80 }

  expect(forecast.deathAt).not.toBeNull()
  expect(forecastImminentDeath(wateredPlant, environment, forecast).deathAt).toBeNull()
})

test('a pet that can reach the plant renews the forecast', () => {
  const forecast = forecastImminentDeath(weakPlant, environment)
  const petEnvironment = { ...environment, toxicPlantIdsInReach: new Set([weakPlant.id]) }

  const { deathAt } = forecastImminentDeath(weakPlant, petEnvironment, forecast)

  expect(deathAt).toBeLessThan(forecast.deathAt ?? 0)
})
