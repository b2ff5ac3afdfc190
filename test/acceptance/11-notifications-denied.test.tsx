import { createTestPlant, createTestState } from '@test/factories'
import { renderApp } from '@test/render-app'
import { screen } from '@testing-library/react-native'

test('check 11: with notifications denied the app works and Settings shows a banner', async () => {
  const app = await renderApp({
    state: createTestState({
      plants: [createTestPlant({ moisture: 30 })],
      settings: { isAlertPrimerAnswered: false },
    }),
    url: '/plant/plant-1',
    beforeLaunch: ({ notifier }) =>
      Object.assign(notifier, { permission: 'undetermined', promptAnswer: 'denied' }),
  })
  const { notifier, database } = app.services

  await app.advanceTimers(8000)
  await app.user.press(await screen.findByRole('button', { name: 'Turn on alerts' }))
  await app.advanceTimers(500)
  await app.advanceTimers(500)
  expect(notifier.permission).toBe('denied')

  await app.user.press(screen.getByRole('button', { name: /^Water/ }))
  await app.advanceTimers(1000)
  expect(database.query('SELECT moisture FROM plants')[0]?.moisture).toBeCloseTo(70, 0)

  await app.user.press(screen.getByTestId('back-button'))
  await app.user.press(await screen.findByTestId('tab-settings'))
  expect(screen.getByText(/Your phone is blocking Potling’s alerts/)).toBeOnTheScreen()
  await app.user.press(screen.getByRole('button', { name: 'Open phone settings' }))

  const methods = notifier.calls.map(({ method }) => method)
  expect(methods).toContain('openSystemSettings')
  expect(methods).not.toContain('schedule')
})
