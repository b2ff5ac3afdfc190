import { renderApp } from '@test/render-app'
import { screen } from '@testing-library/react-native'

test('check 1: finishing first run on a fresh install shows the empty Shelf with Adopt', async () => {
  const app = await renderApp({ state: null })

  await app.user.press(await screen.findByTestId('first-run-continue'))
  await app.user.press(await screen.findByTestId('first-run-finish'))

  expect(await screen.findByText('Your shelf is empty')).toBeOnTheScreen()
  await app.user.press(screen.getByRole('button', { name: 'Adopt' }))
  expect(app.getPathname()).toBe('/adopt')
})
