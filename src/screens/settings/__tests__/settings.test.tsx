import { createTestState } from '@test/factories'
import { renderApp } from '@test/render-app'
import { screen } from '@testing-library/react-native'
import { SWATCHES } from '@/theme/swatches'

const url = '/settings'

test('the language sheet names all thirteen languages, each in its own', async () => {
  const { user } = await renderApp({ url })
  await user.press(screen.getByRole('button', { name: 'Language' }))
  expect(await screen.findAllByRole('radio')).toHaveLength(13)
  expect(screen.getByRole('radio', { name: '日本語' })).not.toBeChecked()
})

test('a chosen language closes the sheet and persists across a restart', async () => {
  const { user, restart } = await renderApp({ url })
  await user.press(screen.getByRole('button', { name: 'Language' }))
  await user.press(await screen.findByRole('radio', { name: 'Deutsch' }))
  expect(screen.queryByTestId('sheet')).toBeNull()
  await restart({ url })
  expect(screen.getByTestId('language-row')).toHaveTextContent(/Deutsch/)
})

test('a chosen background applies at once and persists across a restart', async () => {
  const { user, restart } = await renderApp({ url })
  await user.press(screen.getByRole('button', { name: 'Background colour' }))
  await user.press(await screen.findByRole('radio', { name: 'Plum' }))
  await user.press(screen.getByRole('button', { name: 'Done' }))
  expect(screen.getByTestId('screen-root')).toHaveStyle({ backgroundColor: SWATCHES.plum })
  await restart({ url })
  expect(screen.getByTestId('screen-root')).toHaveStyle({ backgroundColor: SWATCHES.plum })
})

test('a saved background that is no swatch applies with no swatch selected', async () => {
  const state = createTestState({ settings: { backgroundColor: '#102030' } })
  const { user } = await renderApp({ url, state })
  expect(screen.getByTestId('screen-root')).toHaveStyle({ backgroundColor: '#102030' })
  await user.press(screen.getByRole('button', { name: 'Background colour' }))
  await screen.findAllByRole('radio')
  expect(screen.queryByRole('radio', { checked: true })).toBeNull()
})

test('each hemisphere shows its present season, and choosing one saves it', async () => {
  const { user } = await renderApp({ url })
  await user.press(screen.getByRole('button', { name: 'Hemisphere' }))
  const southOption = await screen.findByRole('radio', { name: 'Southern' })
  expect(screen.getByRole('radio', { name: 'Northern' })).toHaveTextContent(/spring/)
  expect(southOption).toHaveTextContent(/autumn/)
  await user.press(southOption)
  expect(screen.getByRole('button', { name: 'Hemisphere' })).toHaveTextContent(/Southern/)
})

test('the sound switch persists across a restart', async () => {
  const { user, restart } = await renderApp({ url })
  await user.press(screen.getByRole('switch', { name: 'Sound', checked: true }))
  await restart({ url })
  expect(screen.getByRole('switch', { name: 'Sound' })).not.toBeChecked()
})

test.each([
  ['Achievements', '/achievements'],
  ['Memorial', '/memorial'],
])('the %s row opens %s', async (name, expectedPathname) => {
  const { user, getPathname } = await renderApp({ url })
  await user.press(screen.getByRole('button', { name }))
  expect(getPathname()).toBe(expectedPathname)
})

test('the About block carries the veterinary disclaimer', async () => {
  await renderApp({ url })
  expect(screen.getByText(/not veterinary advice/)).toBeOnTheScreen()
})
