import type { ReactElement } from 'react'
import { Pressable, View } from 'react-native'
import { LANGUAGES } from '@/content/languages'
import { resolveLanguage } from '@/domain/language'
import { updateSettings } from '@/domain/settings'
import { LANGUAGE_NAMES } from '@/i18n/language-names'
import { useServices } from '@/services/services-context'
import { useDispatch, useGame } from '@/store/game-context'
import { getFonts } from '@/theme/fonts'
import { Icon } from './ui/Icon'
import { Text } from './ui/Text'

/** Applies a choice at once. The device's language comes first. */
export function LanguagePicker({ onChange }: { onChange?(): void }): ReactElement {
  const dispatch = useDispatch()
  const selectedLanguage = useGame((state) => state.settings.language)
  const deviceLanguage = resolveLanguage(useServices().deviceLocale.getLanguageTags())
  const languages = [...new Set([deviceLanguage, ...LANGUAGES])]

  return (
    <View role="radiogroup" className="flex-row flex-wrap gap-2">
      {languages.map((language) => {
        const isSelected = language === selectedLanguage
        return (
          <Pressable
            key={language}
            role="radio"
            aria-label={LANGUAGE_NAMES[language]}
            aria-checked={isSelected}
            accessibilityLanguage={language}
            onPress={() => dispatch(updateSettings, { language }, onChange)}
            className={`min-h-14 grow flex-row items-center justify-between gap-1 rounded-row pr-3 pl-4 active:opacity-70 ${language === deviceLanguage ? 'min-w-full' : 'min-w-[48%]'} ${isSelected ? 'bg-primary' : 'bg-card'}`}
          >
            <Text
              fonts={getFonts(language)}
              weight="medium"
              color={isSelected ? 'onAccent' : 'foreground'}
            >
              {LANGUAGE_NAMES[language]}
            </Text>
            {isSelected && <Icon name="check" size={18} color="onAccent" />}
          </Pressable>
        )
      })}
    </View>
  )
}
