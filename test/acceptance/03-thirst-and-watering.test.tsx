import { getMeterValue, renderPlantScreen } from '@test/plant-screen-driver'
import { pressButton } from '@test/press-button'
import { DAY_MS } from '@/domain/calendar'

test.each([
  { season: 'spring', now: new Date(2027, 3, 14, 10).getTime(), dried: 50, watered: 90 },
  { season: 'winter', now: new Date(2027, 0, 14, 10).getTime(), dried: 65, watered: 100 },
])(
  'check 3: in $season, moisture 100 at waterEvery 48 is $dried after a day and $watered after Water',
  async ({ now, dried, watered }) => {
    const app = await renderPlantScreen({ speciesId: 'boston-fern', moisture: 100 }, {}, now)

    await app.advanceClock(DAY_MS)
    expect(getMeterValue('moisture')).toBe(dried)

    await pressButton(app, 'Water')
    expect(getMeterValue('moisture')).toBe(watered)
  },
)
