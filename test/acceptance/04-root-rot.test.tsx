import { getMeterValue, renderPlantScreen } from '@test/plant-screen-driver'
import { pressButton } from '@test/press-button'
import { screen } from '@testing-library/react-native'
import { HOUR_MS } from '@/domain/calendar'

test('check 4: moisture above 95 for 25 hours shows the rot badge and lowers health', async () => {
  const app = await renderPlantScreen({ moisture: 100, humidity: 75 })

  for (let elapsedHours = 0; elapsedHours < 20; elapsedHours += 5) {
    await app.advanceClock(5 * HOUR_MS)
    await pressButton(app, 'Water')
  }
  expect(screen.queryByText('Root rot')).toBeNull()
  await app.advanceClock(4 * HOUR_MS)
  const healthAtOnset = getMeterValue('health')
  await app.advanceClock(HOUR_MS)

  expect(getMeterValue('moisture')).toBeGreaterThan(95)
  expect(screen.getByTestId('mood-badge')).toHaveTextContent('Root rot')
  expect(getMeterValue('health')).toBeLessThanOrEqual(healthAtOnset - 3)

  await pressButton(app, 'Back')
  expect(screen.getByTestId('plant-card-plant-1')).toHaveAccessibleName(/Has root rot\./)
})
