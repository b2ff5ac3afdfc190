import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, useWindowDimensions, View } from 'react-native'
import { CARE_STYLES } from '@/components/care-styles'
import { Text } from '@/components/ui/Text'
import { useTheme } from '@/theme/theme-context'
import type { CareHint } from '../care-hints'
import { HintMark, useHintDescription } from './HintMark'

const MIN_WIDTH = 108

interface TreatmentButtonProps {
  careType: 'treat' | 'repot'
  /** The accessibility label. */
  label: string
  detail: string
  picture: ReactNode
  /** Shown under `detail`. */
  marks?: ReactNode
  hint: CareHint
  onPress(): void
}

export function TreatmentButton({
  careType,
  label,
  detail,
  picture,
  marks,
  hint,
  onPress,
}: TreatmentButtonProps): ReactElement {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { fontScale } = useWindowDimensions()
  const hintDescription = useHintDescription(hint)
  const { accent } = CARE_STYLES[careType]
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={hintDescription}
      testID={`care-${careType}`}
      onPress={() => onPress()}
      className="min-h-[52px] grow flex-row items-center gap-2 rounded-[20px] border-2 px-3 pb-1 active:opacity-70"
      style={{
        flexBasis: MIN_WIDTH * fontScale,
        backgroundColor: colors[`${accent}Tint`],
        borderColor: hint.type === 'suggested' ? colors[accent] : 'transparent',
      }}
    >
      {picture}
      <View className="flex-1">
        <Text variant="label" weight="bold" color={accent}>
          {t(`care.${careType}`)}
        </Text>
        <Text variant="caption">{detail}</Text>
        {marks}
      </View>
      <HintMark hint={hint} />
    </Pressable>
  )
}
