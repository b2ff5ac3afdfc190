import { renderApp } from '@test/render-app'
import { screen } from '@testing-library/react-native'
import { SWATCHES } from '@/theme/swatches'

test('a link cannot skip first run', async () => {
  await renderApp({ state: null, url: '/settings' })
  expect(screen.getByRole('heading', { name: 'Which language shall we speak?' })).toBeOnTheScreen()
  expect(screen.queryByRole('tab')).toBeNull()
})

test.each([
  ['pt-BR', 'Português'],
  ['zh-Hans-CN', '简体中文'],
  ['de-AT', 'Deutsch'],
  ['fi-FI', 'English'],
])('the device language %s preselects %s as the first choice', async (languageTag, name) => {
  const deviceLocale = { getLanguageTags: () => [languageTag], getRegionCode: () => null }
  await renderApp({ state: null, services: { deviceLocale } })
  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(name)
  expect(screen.getAllByRole('radio')[0]).toBeChecked()
})

test('a colour previews as soon as it is chosen', async () => {
  const { user } = await renderApp({ state: null })
  await user.press(screen.getByRole('button', { name: 'Continue' }))
  await user.press(screen.getByRole('radio', { name: 'Midnight' }))
  expect(screen.getByTestId('screen-root')).toHaveStyle({ backgroundColor: SWATCHES.midnight })
})

test('going back keeps the chosen language', async () => {
  const { user } = await renderApp({ state: null })
  await user.press(screen.getByRole('radio', { name: 'Polski' }))
  await user.press(screen.getByTestId('first-run-continue'))
  await user.press(screen.getByTestId('back-button'))
  expect(screen.getByRole('radio', { name: 'Polski' })).toBeChecked()
})

test('finishing opens the Shelf, and first run never returns', async () => {
  const { user, restart } = await renderApp({ state: null })
  await user.press(screen.getByRole('button', { name: 'Continue' }))
  await user.press(screen.getByRole('button', { name: 'Let’s grow' }))
  expect(await screen.findByRole('tab', { name: 'Shelf' })).toBeSelected()
  await restart()
  expect(await screen.findByRole('tab', { name: 'Shelf' })).toBeSelected()
})
