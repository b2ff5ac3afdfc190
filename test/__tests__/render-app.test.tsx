import { Skia } from '@shopify/react-native-skia'
import { screen } from '@testing-library/react-native'
import { DAY_MS } from '@/domain/calendar'
import { createTestPlant, createTestState } from '../factories'
import { renderApp } from '../render-app'

test('a press on a tab opens its route', async () => {
  const app = await renderApp()

  await app.user.press(screen.getByRole('tab', { name: 'Settings' }))

  expect(app.getPathname()).toBe('/settings')
})

test('advanceClock simulates the elapsed time', async () => {
  const app = await renderApp({ state: createTestState({ plants: [createTestPlant()] }) })

  await app.advanceClock(DAY_MS)

  expect(app.services.database.query('SELECT age_hours FROM plants')).toEqual([{ age_hours: 24 }])
})

test('restart starts the app again on the same save', async () => {
  const app = await renderApp({ url: '/settings' })

  await app.restart()

  expect(app.getPathname()).toBe('/')
  expect(screen.getByRole('tab', { name: 'Shelf' })).toBeSelected()
})

test('Skia draws real pixels', () => {
  const surface = Skia.Surface.Make(1, 1)

  surface?.getCanvas().clear(Skia.Color('white'))

  expect([...(surface?.makeImageSnapshot().readPixels() ?? [])]).toEqual([255, 255, 255, 255])
})
