import { createTestPlant } from '@test/factories'
import { getMeterReading } from '../meter-readings'

test.each([
  [19.7, 19, 'low'],
  [10.6, 11, 'low'],
  [20, 20, 'comfortable'],
  [49.9999, 50, 'comfortable'],
  [85, 85, 'comfortable'],
  [85.2, 86, 'high'],
])('moisture %d reads as %d, %s', (moisture, value, position) => {
  expect(getMeterReading(createTestPlant({ moisture }), 'moisture')).toEqual({
    value,
    position,
    band: { min: 20, max: 85 },
  })
})

test('health is low under the minimum for growth', () => {
  expect(getMeterReading(createTestPlant({ health: 59.5 }), 'health')).toMatchObject({
    value: 59,
    position: 'low',
  })
})
