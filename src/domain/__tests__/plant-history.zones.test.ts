import { createTestPlant, TEST_NOW } from '@test/factories'
import { DAY_MS, HOUR_MS } from '../calendar'
import { createJournalEntry, type JournalEntry } from '../journal'
import { countDaysTogether, createPlantHistory } from '../plant-history'

const plant = createTestPlant()

function createCareEntry(at: number): JournalEntry {
  return createJournalEntry('cared', { type: 'cared', at, plant, careType: 'water' })
}

test('care entries are grouped by local date, newest first', () => {
  const entries = [-11, -9, 0].map((hourCount) => createCareEntry(TEST_NOW + hourCount * HOUR_MS))

  expect(createPlantHistory(entries, TEST_NOW).careDays).toMatchObject([
    { date: '2027-04-14', records: [{ index: 2 }, { index: 1 }] },
    { date: '2027-04-13', records: [{ index: 0 }] },
  ])
})

test('entries later than now are dated today', () => {
  const at = TEST_NOW + 3650 * DAY_MS
  const entries = [createCareEntry(at), createJournalEntry('grew', { type: 'grew', at, plant })]

  expect(createPlantHistory(entries, TEST_NOW)).toMatchObject({
    timeline: [{ type: 'grew', at: TEST_NOW }],
    careDays: [{ date: '2027-04-14' }],
  })
})

test('a plant created now has one day together', () => {
  expect(countDaysTogether(plant, TEST_NOW)).toBe(1)
})
