import { readdirSync } from 'node:fs'
import path from 'node:path'
import { createTestPlant, createTestState } from '@test/factories'
import { renderApp } from '@test/render-app'
import { act, screen } from '@testing-library/react-native'
import { router } from 'expo-router'
import { StyleSheet } from 'react-native'
import { SWATCHES } from '@/theme/swatches'

const plant = createTestPlant()

/** One URL for each route file, so that a new route is covered without an edit here. */
function listRouteUrls(): string[] {
  return readdirSync('app', { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) =>
      `/${file.replaceAll(path.sep, '/')}`
        .replace('/(tabs)', '')
        .replace(/(index)?\.tsx$/, '')
        .replace('[plantId]', plant.id)
        .replace('[speciesId]', plant.speciesId)
        .replace('+not-found', 'unknown-route'),
    )
}

test('a colour chosen in Settings is the background of every screen', async () => {
  const app = await renderApp({ state: createTestState({ plants: [plant] }), url: '/settings' })
  await app.user.press(screen.getByRole('button', { name: 'Background colour' }))
  await app.user.press(await screen.findByRole('radio', { name: 'Lavender' }))
  await app.user.press(screen.getByRole('button', { name: 'Close' }))
  await app.advanceTimers(1000)

  for (const url of listRouteUrls()) {
    await act(async () => router.navigate(url))
    const { backgroundColor } = StyleSheet.flatten(screen.getByTestId('screen-root').props.style)
    expect({ pathname: app.getPathname(), backgroundColor }).toEqual({
      pathname: url.replace(/(.)\/$/, '$1'),
      backgroundColor: SWATCHES.lavender,
    })
  }
})
