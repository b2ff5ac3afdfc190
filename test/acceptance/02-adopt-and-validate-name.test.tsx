import { createTestState } from '@test/factories'
import { renderApp } from '@test/render-app'
import { screen } from '@testing-library/react-native'

test('check 2: with 0 coins, a blank name is refused and "Fern" is adopted at stage 0', async () => {
  const app = await renderApp({ state: createTestState({ plants: [], coins: 0 }), url: '/adopt' })
  const readPlants = (): unknown => app.services.database.query('select name, stage from plants')
  await app.user.press(screen.getByRole('button', { name: /^Golden pothos/ }))

  await app.user.type(screen.getByLabelText('Name'), '  ')
  await app.user.press(screen.getByRole('button', { name: 'Adopt for free' }))
  expect(screen.getByText('Give your plant a name.')).toBeOnTheScreen()
  expect(readPlants()).toEqual([])

  await app.user.clear(screen.getByLabelText('Name'))
  await app.user.type(screen.getByLabelText('Name'), 'Fern')
  await app.user.press(screen.getByRole('button', { name: 'Adopt for free' }))
  expect(readPlants()).toEqual([{ name: 'Fern', stage: 0 }])

  await app.restart()
  expect(screen.getByRole('button', { name: /^Fern\..*Stage: Seedling/ })).toBeOnTheScreen()
})
