import type { ResourceLanguage } from 'i18next'
import type { Language } from '@/content/languages'

/** `require` defers the evaluation of a language's tables until that language is chosen. */
const TABLE_LOADERS: Record<Language, () => { tables: ResourceLanguage }> = {
  en: () => require('./locales/en'),
  es: () => require('./locales/es'),
  fr: () => require('./locales/fr'),
  de: () => require('./locales/de'),
  it: () => require('./locales/it'),
  pt: () => require('./locales/pt'),
  nl: () => require('./locales/nl'),
  pl: () => require('./locales/pl'),
  ru: () => require('./locales/ru'),
  tr: () => require('./locales/tr'),
  ja: () => require('./locales/ja'),
  ko: () => require('./locales/ko'),
  zh: () => require('./locales/zh'),
}

export function loadTables(language: Language): ResourceLanguage {
  return TABLE_LOADERS[language]().tables
}
