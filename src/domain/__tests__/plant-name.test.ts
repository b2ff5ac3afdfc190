import { createCuttingName, parsePlantName } from '../plant-name'

describe('parsePlantName', () => {
  test.each([
    ['trims spaces', '  Fern ', 'Fern'],
    ['joins pasted lines', 'Sir\r\n\tLeafy\n', 'Sir Leafy'],
    ['keeps punctuation', "O'Leaf & Co", "O'Leaf & Co"],
    ['keeps template syntax as text', '{{name}} <b>', '{{name}} <b>'],
    ['removes a byte-order mark and direction overrides', '\uFEFFFe\u202Ern', 'Fern'],
    ['composes accents', 'Zoe\u0308', 'Zoë'],
    ['counts an emoji sequence as one character', `${'a'.repeat(19)}🧑‍🌾`, `${'a'.repeat(19)}🧑‍🌾`],
    ['accepts 20 long emoji sequences', '👨‍👩‍👧‍👦'.repeat(20), '👨‍👩‍👧‍👦'.repeat(20)],
  ])('%s', (_title, input, name) => {
    expect(parsePlantName(input)).toEqual({ ok: true, name })
  })

  test.each(['', '  ', '\n\t', '\u200B\u200D', '\u3164', '\u2800 \u00A0', '\uFE0F', '\u0301'])(
    'refuses the invisible input %j as blank',
    (input) => {
      expect(parsePlantName(input)).toEqual({ ok: false, reason: 'blankName' })
    },
  )

  test.each([
    ['21 letters', 'a'.repeat(21)],
    ['20 letters and an emoji', `${'a'.repeat(20)}🧑‍🌾`],
    ['one letter under 1,000 combining marks', `a${'\u0301'.repeat(1000)}`],
  ])('refuses %s as too long', (_title, input) => {
    expect(parsePlantName(input)).toEqual({ ok: false, reason: 'nameTooLong' })
  })
})

describe('createCuttingName', () => {
  const addSuffix = (name: string) => `${name} Jr.`

  test('formats a short parent name whole', () => {
    expect(createCuttingName('Fern', addSuffix)).toBe('Fern Jr.')
  })

  test('shortens a long parent name between characters', () => {
    expect(createCuttingName('🧑‍🌾'.repeat(20), addSuffix)).toBe(`${'🧑‍🌾'.repeat(16)} Jr.`)
  })
})
