import { createTestPlant, createTestState, TEST_NOW } from '@test/factories'
import fc from 'fast-check'
import { SPECIES_IDS } from '@/content/species'
import { advanceHours, expectAccepted, getPlant } from '../../__tests__/helpers'
import { DAY_MS, getLocalDate, HOUR_MS, MINUTE_MS } from '../../calendar'
import { careForAllPlants, careForPlant } from '../../care-actions'
import type { GameState } from '../../game-state'
import { isHungry, isThirsty } from '../../simulation/forecast'
import { advanceGame } from '../../tick'
import { type AlertKind, getAlertType } from '../alert'
import { planAlerts } from '../plan-alerts'
import { createPlanCache, invalidateEditedPlants } from '../plan-cache'
import { planOnLeaving } from './helpers'

const PARAMETERS = { seed: 11, numRuns: 60 }
const DAYLIGHT_SAVING_EVES = [new Date(2027, 2, 12).getTime(), new Date(2027, 10, 5).getTime()]

const meter = fc.integer({ min: 0, max: 100 })
const plantOverrides = fc.record({
  speciesId: fc.constantFrom(...SPECIES_IDS),
  moisture: fc.oneof(meter, fc.constant(100)),
  nutrients: meter,
  dust: meter,
  health: fc.integer({ min: 1, max: 100 }),
  rootRotHours: fc.integer({ min: 0, max: 23 }),
  hourRemainderMs: fc.integer({ min: 0, max: HOUR_MS - 1 }),
  isRescue: fc.boolean(),
})
const timeOfDay = fc
  .tuple(fc.integer({ min: 0, max: 23 }), fc.constantFrom('00', '30'))
  .map(([hour, minute]) => `${String(hour).padStart(2, '0')}:${minute}`)
const gameState = fc
  .record({
    plants: fc.array(plantOverrides, { minLength: 1, maxLength: 25, size: 'max' }),
    now: fc.oneof(
      fc.integer({ min: TEST_NOW, max: TEST_NOW + 365 * DAY_MS }),
      fc.constantFrom(...DAYLIGHT_SAVING_EVES),
    ),
    settings: fc.record({ quietStart: timeOfDay, quietEnd: timeOfDay }),
    ownedItemIds: fc.subarray(['humidifier'] as const),
    pauseMs: fc.option(fc.integer({ min: 1, max: 5 * DAY_MS }), { freq: 2 }),
  })
  .map(({ plants, now, pauseMs, ...overrides }) =>
    createTestState(
      {
        ...overrides,
        plants: plants.map((plant, index) =>
          createTestPlant({ ...plant, id: `plant-${index + 1}` }, now),
        ),
        pausedUntil: pauseMs === null ? null : now + pauseMs,
      },
      now,
    ),
  )

function isAlertTrue(kind: AlertKind, state: GameState, plantId: string): boolean {
  const plant = getPlant(state, plantId)
  switch (kind) {
    case 'thirst':
      return isThirsty(plant)
    case 'hunger':
      return isHungry(plant)
    case 'bugs':
      return plant.infestations.some(({ severity }) => severity >= 2)
    case 'rootRot':
    case 'health':
      // A warning that precedes quiet hours can be up to a day early.
      return plant.rootRot || getPlant(advanceHours(state, 61).state, plantId).status === 'dead'
    case 'missYou':
      return true
  }
}

function isWallTimeQuiet(timestampMs: number, { settings }: GameState): boolean {
  const { quietStart, quietEnd } = settings
  const time = new Date(timestampMs).toTimeString().slice(0, 5)
  return quietStart <= quietEnd
    ? time >= quietStart && time < quietEnd
    : time >= quietStart || time < quietEnd
}

test('every planned alert is true of its plants when it fires', () => {
  fc.assert(
    fc.property(gameState, (state) => {
      for (const { kind, fireAt, plantIds } of planOnLeaving(state)) {
        for (const plantId of plantIds) {
          const plants = new Map([[plantId, getPlant(state, plantId)]])
          const stateAtFire = advanceGame({ ...state, plants }, fireAt).state
          expect(getPlant(stateAtFire, plantId).status).toBe('active')
          expect([kind, isAlertTrue(kind, stateAtFire, plantId)]).toEqual([kind, true])
        }
      }
    }),
    PARAMETERS,
  )
})

test('no alert falls in the past, a pause or quiet hours', () => {
  fc.assert(
    fc.property(gameState, (state) => {
      for (const { fireAt } of planOnLeaving(state)) {
        expect(fireAt).toBeGreaterThan(state.clock.now)
        expect(fireAt).toBeGreaterThanOrEqual(state.pausedUntil ?? 0)
        expect(isWallTimeQuiet(fireAt, state)).toBe(false)
      }
    }),
    PARAMETERS,
  )
})

test('no plan breaks the daily cap, the pending cap or the 6-hour limit', () => {
  fc.assert(
    fc.property(gameState, (state) => {
      const alerts = planOnLeaving(state)
      expect(alerts.length).toBeLessThanOrEqual(60)
      expect(alerts.filter(({ kind }) => kind === 'missYou')).toHaveLength(1)
      const dates = alerts.map(({ fireAt }) => getLocalDate(fireAt))
      const lastFireTimes = new Map<string, number>()
      for (const { kind, fireAt, plantIds } of alerts) {
        expect(dates.filter((date) => date === getLocalDate(fireAt)).length).toBeLessThanOrEqual(6)
        for (const plantId of plantIds) {
          const key = `${getAlertType(kind)}:${plantId}`
          expect(fireAt - (lastFireTimes.get(key) ?? 0)).toBeGreaterThanOrEqual(6 * HOUR_MS)
          lastFireTimes.set(key, fireAt)
        }
      }
    }),
    PARAMETERS,
  )
})

test('a cached plan equals a new plan after a care action', () => {
  fc.assert(
    fc.property(gameState, fc.constantFrom('water', 'mist', 'wipe'), (state, type) => {
      const { now } = state.clock
      const context = { now, lastOpenedAt: now, deliveredAlerts: [] }
      const cache = createPlanCache()
      planAlerts(state, context, cache)
      const next = expectAccepted(careForPlant(state, { plantId: 'plant-1', care: { type } })).state
      invalidateEditedPlants(cache, state, next)

      const serializePlan = (alerts: ReturnType<typeof planAlerts>): unknown[] =>
        alerts.map(({ kind, fireAt, plantIds }) => [kind, fireAt, plantIds[0], new Set(plantIds)])
      expect(serializePlan(planAlerts(next, context, cache))).toEqual(
        serializePlan(planAlerts(next, context)),
      )
    }),
    PARAMETERS,
  )
})

describe.each(SPECIES_IDS)('an unattended %s', (speciesId) => {
  const startTimes = [...DAYLIGHT_SAVING_EVES, new Date(2027, 0, 10).getTime()].flatMap((day) =>
    Array.from({ length: 16 }, (_, index) => day + index * 95 * MINUTE_MS),
  )

  test.each(['new', 'fully cared for'])('that is %s warns 24 hours before it dies', (condition) => {
    for (const now of startTimes) {
      const isNew = condition === 'new'
      const depletedMeters = { moisture: 5, humidity: 0, nutrients: 20, health: 100 }
      const plant = createTestPlant({ speciesId, ...(isNew ? {} : depletedMeters) }, now)
      const initialState = createTestState({ plants: [plant] }, now)
      const state = isNew ? initialState : expectAccepted(careForAllPlants(initialState)).state

      const { status, endedAt } = getPlant(advanceHours(state, 14 * 24).state)
      const warning = planOnLeaving(state).find(({ kind }) => kind === 'health')
      expect(status).toBe('dead')
      expect(Number(endedAt) - Number(warning?.fireAt)).toBeGreaterThanOrEqual(DAY_MS)
    }
  })
})
