import { TEST_NOW } from '@test/factories'
import { renderPlantScreen } from '@test/plant-screen-driver'
import { pressButton } from '@test/press-button'
import { screen } from '@testing-library/react-native'
import { DAY_MS, HOUR_MS } from '@/domain/calendar'

test('check 6: Take cutting makes a seedling of the same species, then is disabled for 7 days', async () => {
  // The pause keeps the parent's health at 85, so that only the cooldown disables the button.
  const app = await renderPlantScreen(
    { speciesId: 'monstera', stage: 3, health: 85 },
    { pausedUntil: TEST_NOW + 30 * DAY_MS },
  )

  await pressButton(app, 'Take cutting')
  expect(screen.getByRole('button', { name: 'Take cutting' })).toBeDisabled()
  await pressButton(app, 'Say hello')

  expect(screen.getByRole('heading', { name: 'Fern Jr' })).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: /^Monstera\. Stage: Seedling\./ })).toBeOnTheScreen()

  await app.restart({ url: '/plant/plant-1', afterMs: 7 * DAY_MS - HOUR_MS })
  expect(screen.getByRole('button', { name: 'Take cutting' })).toBeDisabled()
  expect(screen.getByText(/next cutting is ready in about 1 hour/)).toBeOnTheScreen()
  await app.advanceClock(HOUR_MS)
  expect(screen.getByRole('button', { name: 'Take cutting' })).toBeEnabled()
})
