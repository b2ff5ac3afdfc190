import { renderApp } from '@test/render-app'
import { act, screen } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'
import { showToast } from '../toast'

const url = '/settings'

test('a toast replaces the one before it, and is announced', async () => {
  await renderApp({ url })
  await act(async () => showToast('First'))
  await act(async () => showToast('Second'))
  expect(screen.queryByText('First')).toBeNull()
  expect(screen.getByText('Second')).toBeOnTheScreen()
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Second')
})

test('pressing the action runs it and dismisses the toast', async () => {
  const { user } = await renderApp({ url })
  const onPress = jest.fn()
  await act(async () => showToast('Watered', { action: { label: 'Undo', onPress } }))
  await user.press(screen.getByRole('button', { name: 'Undo' }))
  expect(onPress).toHaveBeenCalledTimes(1)
  expect(screen.queryByText('Watered')).toBeNull()
})

test('a toast with an action stays for five seconds', async () => {
  const { advanceTimers } = await renderApp({ url })
  await act(async () => showToast('Watered', { action: { label: 'Undo', onPress: jest.fn() } }))
  await advanceTimers(4900)
  expect(screen.getByText('Watered')).toBeOnTheScreen()
  await advanceTimers(1000)
  expect(screen.queryByText('Watered')).toBeNull()
})
