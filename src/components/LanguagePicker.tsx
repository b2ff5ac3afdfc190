import type { ReactElement } from 'react'
import { Pressable, useWindowDimensions, View } from 'react-native'
import { LANGUAGES } from '@/content/languages'
import { resolveLanguage } from '@/domain/language'
import { updateSettings } from '@/domain/settings'
import { LANGUAGE_NAMES } from '@/i18n/language-names'
import { useServices } from '@/services/services-context'
import { useDispatch, useGame } from '@/store/game-context'
import { getFonts } from '@/theme/fonts'
import { Icon } from './ui/Icon'
import { Text } from './ui/Text'

const SINGLE_COLUMN_FONT_SCALE = 1.2

/** Applies a choice at once. The device's language comes first. */
export function LanguagePicker({ onChange }: { onChange?(): void }): ReactElement {
  const dispatch = useDispatch()
  const selectedLanguage = useGame((state) => state.settings.language)
  const deviceLanguage = resolveLanguage(useServices().deviceLocale.getLanguageTags())
  const languages = [...new Set([deviceLanguage, ...LANGUAGES])]
  const isSingleColumn = useWindowDimensions().fontScale > SINGLE_COLUMN_FONT_SCALE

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
            className={`min-h-14 grow flex-row items-center justify-between rounded-row border-2 pr-2 pl-3.5 active:opacity-70 ${isSingleColumn || language === deviceLanguage ? 'w-full' : 'w-2/5'} ${isSelected ? 'border-primary bg-primary-tint' : 'border-card bg-card'}`}
          >
            <Text
              fonts={getFonts(language)}
              weight={isSelected ? 'bold' : 'medium'}
              color={isSelected ? 'primary' : 'foreground'}
            >
              {LANGUAGE_NAMES[language]}
            </Text>
            {isSelected && <Icon name="check-circle" size={20} color="primary" />}
          </Pressable>
        )
      })}
    </View>
  )
}
