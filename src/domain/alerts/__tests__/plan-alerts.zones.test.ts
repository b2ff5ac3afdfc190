import { createTestInfestation, createTestPlant, createTestState, TEST_NOW } from '@test/factories'
import { getSpecies } from '@/content/species'
import { DAY_MS, getLocalDate, HOUR_MS, MINUTE_MS } from '../../calendar'
import { createEnvironment } from '../../environment'
import { ALERT_TYPES, type GameState } from '../../game-state'
import { PAUSED_INDEFINITELY } from '../../pause'
import type { Plant } from '../../plant'
import { forecastUnattended } from '../../simulation/forecast'
import type { PlannedAlert } from '../alert'
import { applyAlertCaps } from '../alert-caps'
import { filterByType, planOnLeaving } from './helpers'

const NO_QUIET_HOURS = { quietStart: '08:00', quietEnd: '08:00' }
const NEXT_MORNING = new Date(2027, 3, 15, 8).getTime()

/** A pothos whose moisture is first below 20 after `hourCount` hours. */
function createPlantThirstyIn(hourCount: number, overrides: Partial<Plant> = {}): Plant {
  const moisture = 20 + (100 / getSpecies('pothos').waterEvery) * (hourCount - 0.5)
  return createTestPlant({ moisture, ...overrides })
}

function getDeathTime(state: GameState): number {
  const [plant] = [...state.plants.values()] as [Plant]
  return forecastUnattended(plant, createEnvironment(state)).deathAt ?? Number.NaN
}

test('a thirst alert is due in the hour in which moisture falls below 20', () => {
  const alerts = planOnLeaving(createTestState({ plants: [createPlantThirstyIn(5)] }))
  expect(filterByType(alerts, 'thirst')).toEqual([
    { kind: 'thirst', fireAt: TEST_NOW + 5 * HOUR_MS, plantIds: ['plant-1'] },
  ])
})

test('a plant whose moisture is already 10 gets no past alert, and still gets the others', () => {
  const plant = createTestPlant({ moisture: 10, nutrients: 16 })
  const alerts = planOnLeaving(createTestState({ plants: [plant] }))
  expect(filterByType(alerts, 'thirst')).toEqual([])
  expect(alerts.map(({ kind }) => kind)).toEqual(expect.arrayContaining(['hunger', 'health']))
  expect(alerts[0]?.fireAt).toBeGreaterThan(TEST_NOW)
})

test.each([
  ['20:00 is kept', 10, TEST_NOW + 10 * HOUR_MS],
  ['21:00, the hour before quiet hours, moves to 08:00', 11, NEXT_MORNING],
  ['03:00 moves to 08:00', 17, NEXT_MORNING],
])('an alert due at %s', (_title, hourCount, expectedTime) => {
  const alerts = planOnLeaving(createTestState({ plants: [createPlantThirstyIn(hourCount)] }))
  expect(filterByType(alerts, 'thirst')[0]?.fireAt).toBe(expectedTime)
})

test('equal start and end disable quiet hours', () => {
  const state = createTestState({ plants: [createPlantThirstyIn(17)], settings: NO_QUIET_HOURS })
  expect(filterByType(planOnLeaving(state), 'thirst')[0]?.fireAt).toBe(TEST_NOW + 17 * HOUR_MS)
})

test.each(ALERT_TYPES)('the %s switch removes only its own alerts', (type) => {
  const infestations = [createTestInfestation('mealybug', 1)]
  const plants = [createPlantThirstyIn(5, { nutrients: 16, infestations })]
  const state = createTestState({ plants })
  const notify = { ...state.settings.notify, [type]: false }
  const allAlerts = planOnLeaving(state)
  expect(filterByType(allAlerts, type)).not.toEqual([])
  expect(planOnLeaving({ ...state, settings: { ...state.settings, notify } })).toEqual(
    allAlerts.filter(({ kind }) => kind !== type),
  )
})

test('alerts of one type in one hour merge, and fire with the latest', () => {
  const plants = [
    createPlantThirstyIn(5),
    createPlantThirstyIn(6, { id: 'plant-2', hourRemainderMs: 20 * MINUTE_MS, moisture: 23.2 }),
  ]
  const state = createTestState({ plants })
  const thirstTimes = plants.map(
    (plant) => forecastUnattended(plant, createEnvironment(state)).thirstAt,
  )
  expect(thirstTimes).toEqual([TEST_NOW + 5 * HOUR_MS, TEST_NOW + 340 * MINUTE_MS])
  expect(filterByType(planOnLeaving(state), 'thirst')).toEqual([
    { kind: 'thirst', fireAt: thirstTimes[1], plantIds: ['plant-2', 'plant-1'] },
  ])
})

test('an alert waits until 6 hours after the last one of its plant and type', () => {
  const deliveredAlerts: PlannedAlert[] = [
    { kind: 'thirst', fireAt: TEST_NOW - HOUR_MS, plantIds: ['plant-2', 'plant-1'] },
  ]
  const state = createTestState({ plants: [createPlantThirstyIn(2)] })
  const [alert] = filterByType(planOnLeaving(state, { deliveredAlerts }), 'thirst')
  expect(alert?.fireAt).toBe(TEST_NOW + 5 * HOUR_MS)
})

test('delivered alerts count towards the daily cap, and health takes the last slot', () => {
  const deliveredAlerts = Array.from(
    { length: 5 },
    (): PlannedAlert => ({ kind: 'bugs', fireAt: TEST_NOW - HOUR_MS, plantIds: ['plant-9'] }),
  )
  const plants = [
    createPlantThirstyIn(1),
    createTestPlant({ id: 'plant-2', speciesId: 'snake-plant', moisture: 100, rootRotHours: 20 }),
  ]
  const state = createTestState({ plants, ownedItemIds: ['humidifier'] })
  const todayAlerts = planOnLeaving(state, { deliveredAlerts }).filter(
    ({ fireAt }) => getLocalDate(fireAt) === getLocalDate(TEST_NOW),
  )
  expect(todayAlerts).toHaveLength(1)
  expect(filterByType(todayAlerts, 'health')).toHaveLength(1)
})

test('a health alert is due when root rot starts', () => {
  const plant = createTestPlant({ speciesId: 'snake-plant', moisture: 100, rootRotHours: 16 })
  const state = createTestState({ plants: [plant], ownedItemIds: ['humidifier'] })
  expect(planOnLeaving(state)).toContainEqual({
    kind: 'rootRot',
    fireAt: TEST_NOW + 8 * HOUR_MS,
    plantIds: ['plant-1'],
  })
})

test('a health alert is due 36 hours before a forecast death', () => {
  const state = createTestState({ plants: [createTestPlant()], settings: NO_QUIET_HOURS })
  const [alert] = filterByType(planOnLeaving(state), 'health')
  expect(alert?.fireAt).toBe(getDeathTime(state) - 36 * HOUR_MS)
})

test('a plant with less than 36 hours left warns 15 minutes after the player leaves', () => {
  const state = createTestState({ plants: [createTestPlant({ health: 10, moisture: 0 })] })
  expect(filterByType(planOnLeaving(state), 'health')[0]?.fireAt).toBe(TEST_NOW + 15 * MINUTE_MS)
})

test('a plant that would die overnight warns before quiet hours', () => {
  const now = new Date(2027, 3, 14, 20, 50).getTime()
  const state = createTestState({ plants: [createTestPlant({ health: 5, moisture: 0 }, now)] }, now)
  expect(filterByType(planOnLeaving(state), 'health')[0]?.fireAt).toBe(now + 9 * MINUTE_MS)
})

test('the shelf sends missYou after 48 hours when no plant will be alive', () => {
  const state = createTestState({ plants: [createTestPlant({ health: 10, moisture: 0 })] })
  expect(filterByType(planOnLeaving(state), 'missYou')).toEqual([
    { kind: 'missYou', fireAt: TEST_NOW + 2 * DAY_MS, plantIds: [] },
  ])
})

test('a rescue sends nothing after it departs', () => {
  const plant = createPlantThirstyIn(17, { isRescue: true, health: 100, healedHours: 53 })
  const alerts = planOnLeaving(createTestState({ plants: [plant], ownedItemIds: ['humidifier'] }))
  expect(alerts.flatMap(({ plantIds }) => plantIds)).toEqual([])
})

test('the pending cap keeps the 59 soonest alerts and a later missYou', () => {
  const alerts = Array.from(
    { length: 70 },
    (_, index): PlannedAlert => ({
      kind: 'thirst',
      fireAt: TEST_NOW + (index + 1) * DAY_MS,
      plantIds: [`plant-${index}`],
    }),
  )
  const missYou: PlannedAlert = { kind: 'missYou', fireAt: TEST_NOW + 99 * DAY_MS, plantIds: [] }
  const alertsByDate = new Map(
    alerts.map((alert) => [getLocalDate(alert.fireAt), [alert]] as const).reverse(),
  )
  const context = { now: TEST_NOW, lastOpenedAt: TEST_NOW, deliveredAlerts: [] }
  expect(applyAlertCaps(alertsByDate, [missYou], context)).toEqual([
    ...alerts.slice(0, 59),
    missYou,
  ])
})

test('an indefinite pause has no alerts', () => {
  const state = createTestState({ plants: [createTestPlant()], pausedUntil: PAUSED_INDEFINITELY })
  expect(planOnLeaving(state)).toEqual([])
})

test('a dated pause has alerts from its end onwards', () => {
  const pausedUntil = TEST_NOW + 7 * DAY_MS
  const alerts = planOnLeaving(createTestState({ plants: [createPlantThirstyIn(5)], pausedUntil }))
  expect(alerts[0]?.fireAt).toBe(pausedUntil)
  expect(filterByType(alerts, 'thirst')[0]?.fireAt).toBe(pausedUntil + 5 * HOUR_MS)
})
