import { createTestState } from '@test/factories'
import { pressButton, pressTwice } from '@test/press-button'
import { getQuestionText } from '@test/quiz-screen-driver'
import { type RenderedApp, renderApp } from '@test/render-app'
import { screen } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'
import type { QuizAttempt } from '@/domain/game-state'

const { question, correctOption, wrongOption, explanation } = getQuestionText()

function renderQuiz(quizAttempts: QuizAttempt[] = [], now?: number): Promise<RenderedApp> {
  return renderApp({ state: createTestState({ quizAttempts }, now), url: '/quiz' })
}

function createAttempt(date: QuizAttempt['date'], correct = true): QuizAttempt {
  return { date, questionId: 'airFlow', chosenIndex: 0, correct, coinsAwarded: correct ? 10 : 2 }
}

test('a correct answer shows its verdict, coins and explanation, with feedback', async () => {
  const app = await renderQuiz()
  await pressButton(app, correctOption)

  for (const text of ['That’s right!', 'You earned 10 coins', explanation]) {
    expect(screen.getByText(text)).toBeOnTheScreen()
  }
  expect(app.services.haptics.playedEvents).toEqual(['quizCorrect'])
  expect(app.services.sound.playedEvents).toEqual(['quizCorrect'])
})

test('a wrong answer pays 2 coins, and shows and announces the correct one', async () => {
  const app = await renderQuiz()
  await pressButton(app, wrongOption)

  expect(screen.getByTestId('quiz-wrong-answer')).toHaveTextContent(wrongOption, { exact: false })
  expect(screen.getByTestId('quiz-correct-answer')).toHaveTextContent(correctOption, {
    exact: false,
  })
  expect(screen.getByLabelText('You have 2 coins')).toBeOnTheScreen()
  expect(app.services.sound.playedEvents).toEqual(['quizWrong'])
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    `Not quite. The right answer: ${correctOption}. Coins earned: 2. ${explanation}`,
  )
})

test('a double tap answers once', async () => {
  const app = await renderQuiz()
  await pressTwice(correctOption)

  expect(screen.getByLabelText('You have 10 coins')).toBeOnTheScreen()
  expect(app.services.haptics.playedEvents).toHaveLength(1)
})

test('the countdown runs each second, and the next question appears at zero', async () => {
  const now = new Date(2027, 3, 13, 23, 59, 57).getTime()
  const app = await renderQuiz([createAttempt('2027-04-13')], now)

  await app.advanceTimers(1000)
  expect(screen.getByText('00:00:02')).toBeOnTheScreen()
  await app.advanceTimers(2000)
  expect(screen.getByTestId('quiz-question')).toBeOnTheScreen()
  expect(screen.queryByRole('timer')).toBeNull()
})

test('the streak describes each of the last seven days', async () => {
  await renderQuiz([createAttempt('2027-04-12'), createAttempt('2027-04-13', false)])

  expect(screen.getByText('2 days in a row')).toBeOnTheScreen()
  expect(screen.getByLabelText('Monday: right answer')).toBeOnTheScreen()
  expect(screen.getByLabelText('Tuesday: good try')).toBeOnTheScreen()
  expect(screen.getAllByLabelText(/: no answer$/)).toHaveLength(5)
})

test('an attempt with an unknown questionId still shows the countdown', async () => {
  await renderQuiz([{ ...createAttempt('2027-04-14'), questionId: 'unknown' }])

  expect(screen.getByText('14:00:00')).toBeOnTheScreen()
  expect(screen.queryByText(question)).toBeNull()
})
