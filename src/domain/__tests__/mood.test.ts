import { createTestInfestation, createTestPlant } from '@test/factories'
import { getAlertBadges, getMood } from '../mood'

const comfortable = { moisture: 70, humidity: 60, nutrients: 70, dust: 0 }
const infestations = [createTestInfestation('spiderMite', 1)]

test.each([
  [{}, 'thriving'],
  [{ moisture: 40 }, 'content'],
  [{ humidity: 90 }, 'thriving'],
  [{ blooming: true }, 'blooming'],
  [{ health: 40 }, 'recovering'],
  [{ moisture: 0, humidity: 30 }, 'thirsty'],
  [{ moisture: 15, humidity: 0 }, 'dryAir'],
  [{ light: 80 }, 'harshLight'],
  [{ moisture: 0, infestations }, 'infested'],
  [{ rootRot: true, infestations }, 'rootRot'],
  [{ status: 'dead' as const }, 'wilted'],
])('a plant with %j is %s', (overrides, expected) => {
  expect(getMood(createTestPlant({ ...comfortable, ...overrides }))).toBe(expected)
})

test('badges name every urgent need', () => {
  expect(getAlertBadges(createTestPlant({ moisture: 19, nutrients: 14, infestations }))).toEqual([
    'bugs',
    'thirst',
    'hunger',
  ])
})

test('a plant that is drying out from root rot has no thirst badge', () => {
  expect(getAlertBadges(createTestPlant({ moisture: 5, rootRot: true }))).toEqual(['rot'])
})
