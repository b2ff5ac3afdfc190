import { createTestState } from '@test/factories'
import { pressButton } from '@test/press-button'
import { getQuestionText } from '@test/quiz-screen-driver'
import { renderApp } from '@test/render-app'
import { screen } from '@testing-library/react-native'

test('check 9: a correct answer pays 10 coins, and the reopened Quiz shows only a countdown', async () => {
  const { question, correctOption } = getQuestionText()
  const app = await renderApp({ state: createTestState({ coins: 5 }), url: '/quiz' })
  expect(screen.getByText(question)).toBeOnTheScreen()

  await pressButton(app, correctOption)
  expect(screen.getByLabelText('You have 15 coins')).toBeOnTheScreen()

  await app.user.press(screen.getByRole('tab', { name: 'Shelf' }))
  await app.user.press(screen.getByRole('tab', { name: 'Quiz' }))
  expect(screen.getByText('14:00:00')).toBeOnTheScreen()
  expect(screen.queryByText(question)).toBeNull()

  await app.restart({ url: '/quiz' })
  expect(screen.getByText('14:00:00')).toBeOnTheScreen()
  expect(screen.queryByText(question)).toBeNull()
  expect(screen.getByLabelText('You have 15 coins')).toBeOnTheScreen()
})
