import { getMeterValue, renderPlantScreen } from '@test/plant-screen-driver'
import { pressButton } from '@test/press-button'
import { screen } from '@testing-library/react-native'
import { HOUR_MS } from '@/domain/calendar'

test('check 5: a healthy plant with growthRate 2 reaches stage 1 after 48 spring hours in band', async () => {
  const app = await renderPlantScreen({ moisture: 80, nutrients: 60, humidity: 60 })

  // Humidity falls by 2 an hour, so it stays in band with a misting at hours 12, 27 and 42.
  for (const hourCount of [11, 1, 8, 7, 8, 7, 5]) {
    await app.advanceClock(hourCount * HOUR_MS)
    if (getMeterValue('humidity') <= 36) await pressButton(app, 'Mist')
  }
  expect(screen.getByText('Seedling')).toBeOnTheScreen()
  await app.advanceClock(HOUR_MS)

  expect(screen.getByRole('button', { name: /^Golden pothos\. Stage: Young\./ })).toBeOnTheScreen()
  expect(getMeterValue('health')).toBe(100)
})
