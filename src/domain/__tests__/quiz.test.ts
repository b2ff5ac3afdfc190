import { createTestState, TEST_NOW } from '@test/factories'
import { QUIZ_QUESTIONS } from '@/content/quiz'
import type { ActionResult } from '../action'
import { DAY_MS, HOUR_MS } from '../calendar'
import type { GameState } from '../game-state'
import {
  answerQuiz,
  findTodaysAttempt,
  getLongestQuizStreak,
  getNextQuizTime,
  getQuizStreak,
  getTodaysQuestion,
} from '../quiz'
import { advanceGame } from '../tick'
import { advanceHours, expectAccepted } from './helpers'

declare function setTimeZone(timeZone: string): void

const ALREADY_DONE = { ok: false, reason: 'alreadyDone' }

function submitAnswer(state: GameState, isCorrect = true): ActionResult {
  const { id, correctIndex } = getTodaysQuestion(state)
  return answerQuiz(state, {
    questionId: id,
    chosenIndex: (correctIndex + (isCorrect ? 0 : 1)) % 4,
  })
}

function createAnsweredState(now = TEST_NOW): GameState {
  return expectAccepted(submitAnswer(createTestState({}, now))).state
}

function answerOnDays(dayOffsets: readonly number[]): GameState {
  return dayOffsets.reduce((state, offset) => {
    const advancedState = advanceGame(state, TEST_NOW + offset * DAY_MS).state
    return expectAccepted(submitAnswer(advancedState, offset % 2 === 0)).state
  }, createTestState())
}

afterEach(() => setTimeZone('UTC'))

test.each([
  [true, 10],
  [false, 2],
])('an answer with correct=%s pays %i coins', (correct, coins) => {
  const { state } = expectAccepted(submitAnswer(createTestState(), correct))
  expect(state.coins).toBe(coins)
  expect(findTodaysAttempt(state)).toMatchObject({ correct, coinsAwarded: coins })
})

test('a second answer on the same day is refused', () => {
  expect(submitAnswer(createAnsweredState())).toEqual(ALREADY_DONE)
})

test.each([-1, 4, 0.5])('chosenIndex %d is refused', (chosenIndex) => {
  const state = createTestState()
  const result = answerQuiz(state, { questionId: getTodaysQuestion(state).id, chosenIndex })
  expect(result).toEqual({ ok: false, reason: 'notAvailable' })
})

test('an answer to the previous day’s question is refused', () => {
  const state = createAnsweredState()
  const params = { questionId: getTodaysQuestion(state).id, chosenIndex: 0 }
  expect(answerQuiz(advanceHours(state, 24).state, params).ok).toBe(false)
})

test('no question repeats until all have been asked, in each of two cycles', () => {
  const questionCount = QUIZ_QUESTIONS.length
  const state = answerOnDays(Array.from({ length: 2 * questionCount }, (_, index) => index))
  const questionIds = state.quizAttempts.map(({ questionId }) => questionId)
  expect(new Set(questionIds.slice(0, questionCount)).size).toBe(questionCount)
  expect(new Set(questionIds.slice(questionCount)).size).toBe(questionCount)
})

describe('streak', () => {
  test('counts right and wrong answers, and ends after a whole unanswered day', () => {
    const state = answerOnDays([0, 1, 2])
    const streaks = [0, 24, 48].map((hours) => getQuizStreak(advanceHours(state, hours).state))
    expect(streaks).toEqual([3, 3, 0])
  })

  test('the longest streak outlasts a gap', () => {
    const state = answerOnDays([0, 1, 2, 4, 5])
    expect([getQuizStreak(state), getLongestQuizStreak(state.quizAttempts)]).toEqual([2, 3])
  })
})

describe('clock guard', () => {
  test('setting the clock back a day opens no second attempt', () => {
    expect(submitAnswer(advanceHours(createAnsweredState(), -24).state)).toEqual(ALREADY_DONE)
  })

  test('after a corrected jump to 2037, the next question comes in 24 hours', () => {
    const { state } = advanceGame(createAnsweredState(Date.UTC(2037, 0, 1)), TEST_NOW)
    expect(getNextQuizTime(state)).toBe(TEST_NOW + DAY_MS)
    expect(submitAnswer(advanceGame(state, TEST_NOW + DAY_MS).state).ok).toBe(true)
  })

  test('after a corrected jump of 2.5 days, the next question comes after that date', () => {
    const { state } = advanceGame(createAnsweredState(TEST_NOW + 2.5 * DAY_MS), TEST_NOW)
    expect(getNextQuizTime(state)).toBe(new Date(2027, 3, 17).getTime())
  })

  test('flying east past midnight opens the next day on resume', () => {
    const state = createAnsweredState(Date.UTC(2027, 3, 14, 20))
    setTimeZone('Asia/Tokyo')
    expect(advanceHours(state, 1).state.clock.latestDate).toBe('2027-04-15')
  })

  describe('answered at 00:30 on 2026-11-01 in New York', () => {
    const answerTime = Date.parse('2026-11-01T00:30-04:00')
    beforeEach(() => setTimeZone('America/New_York'))

    test('the countdown is 24.5 hours', () => {
      expect(getNextQuizTime(createAnsweredState(answerTime)) - answerTime).toBe(24.5 * HOUR_MS)
    })

    test.each([1, 2, 24])('there is no second attempt %i hours later', (hourCount) => {
      const { state } = advanceHours(createAnsweredState(answerTime), hourCount)
      expect(submitAnswer(state)).toEqual(ALREADY_DONE)
    })

    test('flying west to the previous date opens no second attempt', () => {
      const answeredState = createAnsweredState(answerTime)
      setTimeZone('Pacific/Honolulu')
      const { state } = advanceHours(answeredState, 1)
      expect(new Date(state.clock.now).getDate()).toBe(31)
      expect(submitAnswer(state)).toEqual(ALREADY_DONE)
    })
  })

  test.each([
    ['2027-04-14T23:50', '2027-04-15T00:10', true],
    ['2027-04-15T05:20', '2027-04-15T05:40', false],
  ])('in Kolkata, after an answer at %s, the quiz at %s is open: %s', (first, second, isOpen) => {
    setTimeZone('Asia/Kolkata')
    const state = createAnsweredState(Date.parse(`${first}+05:30`))
    expect(submitAnswer(advanceGame(state, Date.parse(`${second}+05:30`)).state).ok).toBe(isOpen)
  })
})
