import { editSample, encodeText, SAMPLE_BYTES, SAMPLE_TEXT } from '@test/backup-samples'
import { parseBackup } from '../parse-backup'

const sample = JSON.parse(SAMPLE_TEXT)
const indentedText = JSON.stringify(sample, null, '\t')

function reverseKeys(_key: string, value: unknown): unknown {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value)
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value
}

test.each([
  ['a byte-order mark', `\uFEFF${SAMPLE_TEXT}`],
  ['indentation', `\n${indentedText}\n\n`],
  ['CRLF line ends', indentedText.replaceAll('\n', '\r\n')],
  ['CR line ends', indentedText.replaceAll('\n', '\r')],
  ['reversed keys', JSON.stringify(sample, reverseKeys)],
  ['an escaped character', SAMPLE_TEXT.replace('&', '\\u0026')],
  ['decomposed accents', SAMPLE_TEXT.normalize('NFD')],
  ['an unknown field', JSON.stringify({ ...sample, comment: 'Spring' })],
])('a file with %s gives the same backup', (_description, text) => {
  const expected = parseBackup(SAMPLE_BYTES)
  expect(expected.ok).toBe(true)
  expect(parseBackup(encodeText(text))).toEqual(expected)
})

test.each([
  ['no bytes', encodeText(''), 'empty'],
  ['only white space', encodeText('\uFEFF \r\n'), 'empty'],
  ['UTF-16 text', encodeText(`\uFEFF${SAMPLE_TEXT}`, 'utf16le'), 'notUtf8'],
  ['UTF-16 text without a byte-order mark', encodeText('{"version":1}', 'utf16le'), 'notUtf8'],
  ['Latin-1 text', encodeText(SAMPLE_TEXT, 'latin1'), 'notUtf8'],
  ['a PNG signature', Uint8Array.of(0x89, 0x50, 0x4e, 0x47), 'notUtf8'],
  ['prose', encodeText('Water the fern'), 'foreign'],
  ['JSON null', encodeText('null'), 'foreign'],
  ["another app's JSON", encodeText('{"version":7,"plants":[]}'), 'foreign'],
  ['a later version', encodeText('{"format":"potling-backup","version":2}'), 'newerVersion'],
])('a file with %s is refused', (_description, bytes, reason) => {
  expect(parseBackup(bytes)).toEqual({ ok: false, reason })
})

test('a file cut at any byte is refused as truncated', () => {
  const results = Array.from({ length: SAMPLE_BYTES.length - 1 }, (_value, index) =>
    parseBackup(SAMPLE_BYTES.subarray(0, index + 1)),
  )
  expect(results.filter((result) => result.ok || result.reason !== 'truncated')).toEqual([])
})

test.each<[string, unknown]>([
  ['version', '1'],
  ['exportedAt', 1e17],
  ['coins', -1],
  ['coins', 1.5],
  ['coins', undefined],
  ['settings.language', 'xx'],
  ['settings.backgroundColor', 'green'],
  ['settings.quietStart', '24:00'],
  ['settings.notify.thirst', undefined],
  ['progress.lastPlayDate', '2027-02-30'],
  ['progress.collection.cactus', { highestStage: 1, hasBloomed: false }],
  ['progress.claimedAchievementIds.1', 'first-plant'],
  ['room.wallpaperId', 'teapot'],
  ['room.plantSlots.attic', sample.plants[2].id],
  ['room.plantSlots.sill-1', 'unknown-plant'],
  ['room.plantSlots.sill-1', sample.plants[0].id],
  ['room.plantSlots.sill-1', sample.plants[3].id],
  ['room.decorSlots.decor-wall-1', 'candle'],
  ['room.decorSlots.decor-surface-2', 'teapot'],
  ['ownedItems.0.kind', 'pet'],
  ['ownedItems.1', sample.ownedItems[0]],
  ['purchases.1', { ...sample.purchases[0], storeTxId: 'tx-2' }],
  ['purchases.1', { ...sample.purchases[0], id: 'second' }],
  ['quizAttempts.0.chosenIndex', 4],
  ['quizAttempts.0.questionId', 'unknown'],
  ['quizAttempts.1', sample.quizAttempts[0]],
  ['visits.1', { ...sample.visits[0], id: 'second' }],
  ['celebrations.0.plantId', 'unknown-plant'],
  ['plants.1', sample.plants[0]],
  ['plants.0.id', '../shop'],
  ['plants.0.speciesId', 'cactus'],
  ['plants.0.name', ' '],
  ['plants.0.name', 'a'.repeat(21)],
  ['plants.0.moisture', 100.5],
  ['plants.0.stage', 4],
  ['plants.0.hourRemainderMs', 3_600_000],
  ['plants.0.parentId', sample.plants[0].id],
  ['plants.0.parentId', sample.plants[4].id],
  ['plants.2.endedAt', null],
  ['plants.2.infestations.0.severity', 6],
  ['plants.2.infestations.1', sample.plants[2].infestations[0]],
  ['journal.0.plantId', 'unknown-plant'],
  ['journal.0.appearance', null],
  ['journal.2.careType', null],
  ['journal.3.pest', null],
])('invalid value %# is refused with its path, %s', (field, value) => {
  expect(parseBackup(editSample(field, value))).toEqual({
    ok: false,
    reason: 'invalidField',
    field,
  })
})
