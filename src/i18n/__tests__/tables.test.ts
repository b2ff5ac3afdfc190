import '../plural-rules'
import { LANGUAGES, type Language } from '@/content/languages'
import { parsePlantName } from '@/domain/plant-name'
import { loadTables } from '../load-tables'

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/
const TRANSLATED_LANGUAGES = LANGUAGES.filter((language) => language !== 'en')

function flattenTable(table: unknown, prefix = ''): [string, string][] {
  if (typeof table === 'string') return [[prefix, table]]
  return Object.entries(table as object).flatMap(([key, value]) =>
    flattenTable(value, prefix ? `${prefix}.${key}` : key),
  )
}

const getTexts = (language: Language) => new Map(flattenTable(loadTables(language)))
const englishTexts = getTexts('en')
const getEnglishText = (key: string) => englishTexts.get(key.replace(PLURAL_SUFFIX, '_other')) ?? ''

/** The English keys, with each plural key in every form that `language` has. */
function getExpectedKeys(language: Language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions()
  const keys = [...englishTexts.keys()].flatMap((key) =>
    PLURAL_SUFFIX.test(key)
      ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`))
      : [key],
  )
  return [...new Set(keys)].sort()
}

/** A form may omit the count only if it applies to the number 1 alone. */
function isCountOptional(language: Language, key: string) {
  const rules = new Intl.PluralRules(language)
  return key.endsWith('_one') && rules.select(0) !== 'one' && rules.select(21) !== 'one'
}

function getPlaceholders(text: string, isCountIgnored: boolean) {
  const placeholders = [...new Set(text.match(/{{.*?}}/g))]
  return placeholders.filter((name) => !(isCountIgnored && name.startsWith('{{count'))).sort()
}

describe.each(LANGUAGES)('the %s tables', (language) => {
  const texts = getTexts(language)

  test('have every key, in every plural form of the language', () => {
    expect([...texts.keys()].sort()).toEqual(getExpectedKeys(language))
  })

  test('have the placeholders of the English text', () => {
    const mismatches = [...texts].filter(([key, text]) => {
      const isCountIgnored = isCountOptional(language, key)
      const expected = getPlaceholders(getEnglishText(key), isCountIgnored)
      return String(getPlaceholders(text, isCountIgnored)) !== String(expected)
    })
    expect(mismatches).toEqual([])
  })

  test('offer only valid plant names', () => {
    const names = [...texts].filter(([key]) => /^rescue\.names\.|\.suggestedName$/.test(key))
    expect(names.filter(([, name]) => !parsePlantName(name).ok)).toEqual([])
  })

  test('have no blank text', () => {
    expect([...texts].filter(([, text]) => text.trim() === '')).toEqual([])
  })
})

test.each(TRANSLATED_LANGUAGES)('the %s tables leave no sentence in English', (language) => {
  const countWords = (text: string) =>
    text.replace(/{{.*?}}/g, '').match(/[a-z]{2,}/gi)?.length ?? 0
  const untranslated = [...getTexts(language)].filter(
    ([key, text]) => text === getEnglishText(key) && countWords(text) >= 4,
  )
  expect(untranslated).toEqual([])
})
