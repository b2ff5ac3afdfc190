import { createTestState } from '@test/factories'
import { createFakeRandom } from '@test/fakes/random'
import { VISITOR_IDS } from '@/content/visitors'
import type { ActionResult } from '../action'
import type { GameState, Visit } from '../game-state'
import {
  collectGift,
  enterNightGarden,
  findTonightsVisit,
  findUncollectedVisit,
} from '../night-garden'
import { advanceHours, expectAccepted } from './helpers'

function createStateAt(hour: number, minute = 0): GameState {
  return createTestState({}, new Date(2027, 3, 14, hour, minute).getTime())
}

function enterWithRoll(state: GameState, roll: number): ActionResult {
  const random = createFakeRandom()
  random.enqueue(roll)
  return enterNightGarden(state, undefined, random)
}

function createVisitedState(): GameState {
  return expectAccepted(enterWithRoll(createStateAt(22), 0)).state
}

function sampleVisits(openingCount: number): Visit[] {
  const state = createStateAt(22)
  const random = createFakeRandom()
  return Array.from({ length: openingCount }).flatMap(
    () => expectAccepted(enterNightGarden(state, undefined, random)).state.visits,
  )
}

test.each([
  [19, 59, false],
  [20, 0, true],
  [0, 0, true],
  [4, 59, true],
  [5, 0, false],
])('at hour %i, minute %i, a visitor can come: %s', (hour, minute, isPossible) => {
  expect(enterWithRoll(createStateAt(hour, minute), 0).ok).toBe(isPossible)
})

test.each([
  [0.1499, 1],
  [0.15, 0],
])('a roll of %d gives %i visits', (roll, visitCount) => {
  const { state } = expectAccepted(enterWithRoll(createStateAt(22), roll))
  expect(state.visits).toHaveLength(visitCount)
})

test('a failed roll allows another on the same night', () => {
  const { state } = expectAccepted(enterWithRoll(createStateAt(22), 0.9))
  expect(expectAccepted(enterWithRoll(state, 0)).state.visits).toHaveLength(1)
})

test('a visitor comes once a night, across midnight too', () => {
  const { state } = advanceHours(createVisitedState(), 4)
  expect(enterWithRoll(state, 0)).toEqual({ ok: false, reason: 'alreadyDone' })
})

test('a visitor at 02:00 does not prevent one on the evening of the same date', () => {
  const { state } = expectAccepted(enterWithRoll(createStateAt(2), 0))
  const evening = advanceHours(state, 19).state
  expect(expectAccepted(enterWithRoll(evening, 0)).state.visits).toHaveLength(2)
})

test('gifts take every whole value from 5 to 20 coins', () => {
  const amounts = [...new Set(sampleVisits(3000).map(({ coins }) => coins))].sort((a, b) => a - b)
  expect(amounts).toEqual(Array.from({ length: 16 }, (_, index) => 5 + index))
})

test('all three visitors come', () => {
  const visitorIds = new Set(sampleVisits(300).map(({ visitorId }) => visitorId))
  expect(visitorIds).toEqual(new Set(VISITOR_IDS))
})

test('a gift outlasts its visitor and pays once', () => {
  const morning = advanceHours(createVisitedState(), 12).state
  const visit = findUncollectedVisit(morning)
  const params = { visitId: visit?.id ?? '' }
  const { state } = expectAccepted(collectGift(morning, params))

  expect(findTonightsVisit(morning)).toBeUndefined()
  expect(state.coins).toBe(visit?.coins)
  expect(collectGift(state, params)).toEqual({ ok: false, reason: 'alreadyDone' })
})

test('an unknown visitId is refused', () => {
  expect(collectGift(createVisitedState(), { visitId: 'unknown' }).ok).toBe(false)
})
