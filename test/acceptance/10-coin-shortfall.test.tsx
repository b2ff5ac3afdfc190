import { createTestState } from '@test/factories'
import { renderApp } from '@test/render-app'
import { screen } from '@testing-library/react-native'

test('check 10: buying a 50-coin pot with 5 coins shows “Not enough coins” and changes nothing', async () => {
  const app = await renderApp({ state: createTestState({ coins: 5 }), url: '/shop' })
  const { writeStatements } = app.services.database
  writeStatements.length = 0

  await app.user.press(screen.getByRole('button', { name: /^Teacup\. 50 coins/ }))
  await app.user.press(await screen.findByRole('button', { name: 'Buy for 50 coins' }))

  expect(await screen.findByText('Not enough coins')).toBeOnTheScreen()
  expect(writeStatements).toEqual([])

  await app.restart({ url: '/shop' })
  expect(screen.getByLabelText('You have 5 coins')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: /^Teacup\. 50 coins/ })).toBeOnTheScreen()
})
