import { type ReactElement, type ReactNode, useEffect, useState } from 'react'
import { TextInput, type TextInputProps, View } from 'react-native'
import { useTheme } from '@/theme/theme-context'
import { announceMessage } from './announce'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'

interface TextFieldProps
  extends Omit<TextInputProps, 'className' | 'style' | 'onFocus' | 'onBlur'> {
  label: string
  /** Leaves `label` to screen readers, for a search field. */
  isLabelHidden?: boolean
  error?: string | null
  /** Shown under the field while there is no `error`. */
  hint?: string
  icon?: IconName
  trailing?: ReactNode
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
  icon,
  trailing,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, fonts, isDark } = useTheme()
  const [isFocused, setIsFocused] = useState(false)
  const validBorderColor = isFocused ? colors.primary : colors.outline
  const note = error || hint

  useEffect(() => {
    if (error) announceMessage(error)
  }, [error])

  return (
    <View className="gap-1.5">
      {!isLabelHidden && (
        <Text variant="label" weight="bold" className="px-2">
          {label}
        </Text>
      )}
      <View
        className="flex-row items-center gap-2 rounded-row border-2 bg-card pr-1.5 pl-4"
        style={{ borderColor: error ? colors.danger : validBorderColor }}
      >
        {icon && <Icon name={icon} color="muted" />}
        <TextInput
          aria-label={label}
          accessibilityHint={note}
          placeholderTextColor={colors.muted}
          selectionColor={colors.leaf}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={2}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          className="min-h-[52px] min-w-0 flex-1 py-2 outline-none"
          style={[fonts.medium, { fontSize: 16, color: colors.foreground }]}
          {...inputProps}
        />
        {trailing}
      </View>
      {note ? (
        <View className="flex-row items-center gap-1.5 px-2">
          {error ? <Icon name="error" size={16} color="danger" /> : null}
          <Text variant="label" color={error ? 'danger' : 'muted'} className="flex-1">
            {note}
          </Text>
        </View>
      ) : null}
    </View>
  )
}
