import './plural-rules'
import { createInstance, type i18n as I18n } from 'i18next'
import type { Language } from '@/content/languages'
import { loadTables } from './load-tables'
import type { tables as englishTables } from './locales/en'

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common'
    resources: typeof englishTables
  }
}

const FALLBACK_LANGUAGE = 'en'

/** Returns an initialised instance that holds only `language` and the English fallback. */
export function createI18n(language: Language): I18n {
  const instance = createInstance()
  instance.init({
    lng: language,
    fallbackLng: FALLBACK_LANGUAGE,
    defaultNS: 'common',
    resources: {
      [FALLBACK_LANGUAGE]: loadTables(FALLBACK_LANGUAGE),
      [language]: loadTables(language),
    },
    initAsync: false,
    // Values such as plant names are plain text: never escaped, and never read as a template.
    interpolation: { escapeValue: false, skipOnVariables: true },
  })
  return instance
}
