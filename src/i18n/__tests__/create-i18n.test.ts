import { LANGUAGES } from '@/content/languages'
import { createI18n } from '../create-i18n'

describe('interpolation', () => {
  test.each([
    "O'Leaf & Co",
    '<b>Fern</b>',
    '{{x}}',
    '{{stage}}',
    '{{mood}}',
    '{{- mood}}',
    '{{',
    '$t(buttons.back)',
    '$t(',
    '$& $1 $$',
  ])('the value %s stays plain text beside other placeholders', (value) => {
    const text = createI18n('en').t('spriteDescription', {
      species: value,
      stage: value,
      mood: ')}}',
    })
    expect(text).toBe(`${value}. Stage: ${value}. Mood: )}}.`)
  })

  test('a count selects its plural form and groups its digits', () => {
    const { t } = createI18n('en')
    expect([1, 1250].map((count) => t('coins.amount', { count }))).toEqual([
      '1 coin',
      '1,250 coins',
    ])
  })
})

describe('plural rules', () => {
  test('Russian 1, 2, 5 and 21 are one, few, many and one', () => {
    const rules = new Intl.PluralRules('ru')
    expect([1, 2, 5, 21].map((count) => rules.select(count))).toEqual(['one', 'few', 'many', 'one'])
  })

  test('the polyfill has data for every language', () => {
    expect(Intl.PluralRules.supportedLocalesOf([...LANGUAGES])).toEqual(LANGUAGES)
  })
})

test('an instance holds only its language and English', () => {
  expect(Object.keys(createI18n('de').store.data)).toEqual(['en', 'de'])
})

test('a new instance leaves the language of an earlier one unchanged', () => {
  const first = createI18n('en')
  createI18n('ja')
  expect(first.t('buttons.back')).toBe('Back')
})
