import { QUIZ_QUESTIONS } from '@/content/quiz'
import type { VisitorId } from '@/content/visitors'
import { addDays, DAY_MS, getLocalDate } from '@/domain/calendar'
import type { GameState, QuizAttempt, Visit } from '@/domain/game-state'
import { CORRECT_ANSWER_COINS, WRONG_ANSWER_COINS } from '@/domain/quiz'
import { createOneSeedling } from './one-seedling'
import { createShowcase } from './showcase'

/** Four answered days that end yesterday, one of them wrong. */
export function createQuizStreak(now: number): GameState {
  const quizAttempts = QUIZ_QUESTIONS.slice(0, 4).map((question, index): QuizAttempt => {
    const correct = index !== 1
    return {
      date: addDays(getLocalDate(now), index - 4),
      questionId: question.id,
      chosenIndex: (question.correctIndex + (correct ? 0 : 1)) % question.optionKeys.length,
      correct,
      coinsAwarded: correct ? CORRECT_ANSWER_COINS : WRONG_ANSWER_COINS,
    }
  })
  return { ...createShowcase(now), quizAttempts }
}

/** Returns a scenario in which `visitorId` has come on the evening of `now`, for the second time. */
export function createVisitorScenario(visitorId: VisitorId): (now: number) => GameState {
  return (now) => ({
    ...createShowcase(now),
    visits: [now - 6 * DAY_MS, now].map(
      (at, index): Visit => ({
        id: `visit-${index}`,
        at,
        nightDate: getLocalDate(at),
        visitorId,
        coins: 14,
        isCollected: at < now,
      }),
    ),
  })
}

/** The third day of play, which always has an offer. */
export function createRescueOffer(now: number): GameState {
  const state = createOneSeedling(now)
  return { ...state, progress: { ...state.progress, playDayCount: 3 } }
}
