import type { ResourceLanguage } from 'i18next'
import type { Language } from '@/content/languages'

/** `require` defers the evaluation of a language's tables until that language is chosen. */
const TABLE_LOADERS: Partial<Record<Language, () => { tables: ResourceLanguage }>> = {
  en: () => require('./locales/en'),
}

export function loadTables(language: Language): ResourceLanguage {
  return TABLE_LOADERS[language]?.().tables ?? {}
}
