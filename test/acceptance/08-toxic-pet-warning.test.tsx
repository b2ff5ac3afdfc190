import { createTestPlant, createTestState } from '@test/factories'
import { renderApp } from '@test/render-app'
import { screen, within } from '@testing-library/react-native'

test('check 8: moving a cat-toxic plant into the cat’s reach warns before the move is saved', async () => {
  const state = createTestState({
    plants: [createTestPlant()],
    ownedItemIds: ['cat'],
    room: { petId: 'cat', plantSlots: { 'shelf-1': 'plant-1' } },
  })
  const app = await renderApp({ state, url: '/room' })
  const { writeStatements } = app.services.database
  writeStatements.length = 0

  await app.user.press(screen.getByRole('button', { name: 'Fern, Middle shelf' }))
  await app.user.press(screen.getByRole('button', { name: /^Windowsill 1, empty/ }))

  const dialog = within(await screen.findByTestId('dialog'))
  expect(dialog.getByText('Toxic to your cat')).toBeOnTheScreen()
  expect(dialog.getByText('Fern (Golden pothos)')).toBeOnTheScreen()
  expect(dialog.getByText(/calcium oxalate crystals/)).toBeOnTheScreen()
  expect(writeStatements).toEqual([])

  await app.user.press(dialog.getByRole('button', { name: 'Do it anyway' }))
  await app.restart({ url: '/room' })

  expect(screen.getByRole('button', { name: 'Fern, Windowsill 1' })).toBeOnTheScreen()
})
