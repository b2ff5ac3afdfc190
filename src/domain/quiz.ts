import { QUIZ_QUESTIONS, type QuizQuestion } from '@/content/quiz'
import { type ActionResult, acceptAction, refuseAction } from './action'
import { addDays, getStartOfDate, type LocalDate } from './calendar'
import { getLagAcceptanceTime } from './game-clock'
import type { GameState, QuizAttempt } from './game-state'
import { getSeededRandom, hashText, pickOption } from './random'

export const CORRECT_ANSWER_COINS = 10
export const WRONG_ANSWER_COINS = 2

type QuizState = Pick<GameState, 'quizAttempts' | 'progress' | 'clock'>

/** The quiz day is the latest date seen, so setting the clock back never opens a second attempt. */
export function findTodaysAttempt(state: Omit<QuizState, 'progress'>): QuizAttempt | undefined {
  return state.quizAttempts.find((attempt) => attempt.date === state.clock.latestDate)
}

/** The device time at which the quiz day changes. */
export function getNextQuizTime({ clock }: Pick<GameState, 'clock'>): number {
  return getLagAcceptanceTime(clock) ?? getStartOfDate(addDays(clock.latestDate, 1))
}

/** Draws among the least-asked questions, so none repeats until all have been asked. */
export function getTodaysQuestion({ quizAttempts, progress, clock }: QuizState): QuizQuestion {
  const askCounts = new Map(QUIZ_QUESTIONS.map(({ id }): [string, number] => [id, 0]))
  for (const { questionId, date } of quizAttempts) {
    const askCount = askCounts.get(questionId)
    if (askCount !== undefined && date !== clock.latestDate) askCounts.set(questionId, askCount + 1)
  }
  const minAskCount = Math.min(...askCounts.values())
  const candidates = QUIZ_QUESTIONS.filter(({ id }) => askCounts.get(id) === minAskCount)
  return pickOption(
    candidates,
    getSeededRandom(hashText(`${progress.seed}/quiz/${clock.latestDate}`), 0),
  )
}

/** `questionId` is the question on screen. It is refused if midnight has replaced it. */
export function answerQuiz(
  state: GameState,
  { questionId, chosenIndex }: { questionId: string; chosenIndex: number },
): ActionResult {
  if (findTodaysAttempt(state)) return refuseAction('alreadyDone')
  const question = getTodaysQuestion(state)
  if (question.id !== questionId || !question.optionKeys[chosenIndex]) {
    return refuseAction('notAvailable')
  }

  const correct = chosenIndex === question.correctIndex
  const coinsAwarded = correct ? CORRECT_ANSWER_COINS : WRONG_ANSWER_COINS
  const attempt = { date: state.clock.latestDate, questionId, chosenIndex, correct, coinsAwarded }
  return acceptAction({
    ...state,
    coins: state.coins + coinsAwarded,
    quizAttempts: [...state.quizAttempts, attempt],
  })
}

function countDaysBackFrom(lastDate: LocalDate, answeredDates: ReadonlySet<LocalDate>): number {
  let dayCount = 0
  for (let date = lastDate; answeredDates.has(date); date = addDays(date, -1)) dayCount++
  return dayCount
}

/** Consecutive days with an answer, right or wrong. An unanswered today does not break it. */
export function getQuizStreak({ quizAttempts, clock }: Omit<QuizState, 'progress'>): number {
  const answeredDates = new Set(quizAttempts.map(({ date }) => date))
  const today = clock.latestDate
  return countDaysBackFrom(answeredDates.has(today) ? today : addDays(today, -1), answeredDates)
}

export function getLongestQuizStreak(quizAttempts: readonly QuizAttempt[]): number {
  const answeredDates = new Set(quizAttempts.map(({ date }) => date))
  const lastDates = [...answeredDates].filter((date) => !answeredDates.has(addDays(date, 1)))
  return Math.max(0, ...lastDates.map((date) => countDaysBackFrom(date, answeredDates)))
}
