import { type ReactElement, type ReactNode, useMemo } from 'react'
import { I18nextProvider } from 'react-i18next'
import type { Language } from '@/content/languages'
import { createI18n } from './create-i18n'

interface I18nProviderProps {
  language: Language
  children: ReactNode
}

export function I18nProvider({ language, children }: I18nProviderProps): ReactElement {
  const i18n = useMemo(() => createI18n(language), [language])
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
}
