import { createTestPlant, createTestState, TEST_NOW } from '@test/factories'
import { createJournalEntry } from '../../journal'
import { parseBackup } from '../parse-backup'
import { type BackupFile, serializeBackup } from '../serialize-backup'

const plant = createTestPlant({ name: '🌱🌱🌱' })
const adoption = createJournalEntry('adopted', { type: 'adopted', plant, at: TEST_NOW })
const careEntries = [1, 2, 3].map((offsetMs) =>
  createJournalEntry('cared', { type: 'cared', plant, at: TEST_NOW + offsetMs, careType: 'water' }),
)
const save = { state: createTestState({ plants: [plant] }), journal: [adoption, ...careEntries] }
const fullSize = (serializeBackup(save) as BackupFile).bytes.length

test('a save of exactly the size limit is complete', () => {
  expect(serializeBackup(save, fullSize)).toMatchObject({ omittedEntryCount: 0 })
})

test('a save over the size limit loses only its oldest care entry', () => {
  const { bytes } = serializeBackup(save, fullSize - 1) as BackupFile
  expect(parseBackup(bytes)).toMatchObject({
    backup: { journal: [adoption, ...careEntries.slice(1)] },
  })
})

test('a save that cannot fit the size limit gives no file', () => {
  expect(serializeBackup(save, fullSize / 2)).toBeNull()
})
