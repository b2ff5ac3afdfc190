import { LANGUAGES, type Language } from '@/content/languages'

/** The first supported language among the BCP 47 `languageTags`, or English. */
export function resolveLanguage(languageTags: readonly string[]): Language {
  for (const tag of languageTags) {
    const code = tag.split(/[-_]/)[0]?.toLowerCase()
    const language = LANGUAGES.find((candidate) => candidate === code)
    if (language) return language
  }
  return 'en'
}
