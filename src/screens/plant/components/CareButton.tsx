import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, useWindowDimensions, View } from 'react-native'
import { CARE_STYLES } from '@/components/care-styles'
import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import type { CareType } from '@/domain/plant'
import { useTheme } from '@/theme/theme-context'
import type { CareHint } from '../care-hints'
import { HintMark, useHintDescription } from './HintMark'

const MIN_WIDTH = 56

interface CareButtonProps {
  careType: CareType
  hint: CareHint
  onPress(): void
}

export function CareButton({ careType, hint, onPress }: CareButtonProps): ReactElement {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { fontScale, width } = useWindowDimensions()
  const hintDescription = useHintDescription(hint)
  const { icon, accent } = CARE_STYLES[careType]
  const isSuggested = hint.type === 'suggested'
  const label = t(`care.${careType}`)
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={hintDescription}
      testID={`care-${careType}`}
      onPress={() => onPress()}
      className="grow items-center gap-1 active:opacity-70"
      style={{ flexBasis: MIN_WIDTH * fontScale }}
    >
      <View
        className="h-[52px] w-[84%] max-w-[104px] items-center justify-center rounded-[20px]"
        style={{ backgroundColor: isSuggested ? colors[accent] : colors[`${accent}Tint`] }}
      >
        <Icon name={icon} size={26} color={isSuggested ? 'onAccent' : accent} />
        <HintMark hint={hint} />
      </View>
      <Text
        variant={width < 375 ? 'caption' : 'label'}
        weight="medium"
        numberOfLines={1}
        adjustsFontSizeToFit
        className="max-w-full text-center"
      >
        {label}
      </Text>
    </Pressable>
  )
}
