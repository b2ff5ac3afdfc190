import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { countNameCharacters, MAX_NAME_LENGTH, parsePlantName } from '@/domain/plant-name'
import { Text } from './ui/Text'
import { TextField } from './ui/TextField'

interface PlantNameFieldProps {
  value: string
  onChangeText(value: string): void
  /** Called by the keyboard's return key. */
  onSubmit(): void
  /** A blank `value` shows its error only after a submission. A long one shows it at once. */
  isSubmitted: boolean
  autoFocus?: boolean
}

/** It sets no `maxLength`, which counts code units and would cut an emoji in half. */
export function PlantNameField({
  value,
  onChangeText,
  onSubmit,
  isSubmitted,
  autoFocus = false,
}: PlantNameFieldProps): ReactElement {
  const { t } = useTranslation('adopt')
  const result = parsePlantName(value)
  const isErrorVisible = !result.ok && (isSubmitted || result.reason === 'nameTooLong')
  const lengths = { length: countNameCharacters(value), maxLength: MAX_NAME_LENGTH }

  return (
    <TextField
      label={t('nameField.label')}
      placeholder={t('nameField.placeholder')}
      value={value}
      onChangeText={onChangeText}
      onSubmitEditing={() => onSubmit()}
      error={isErrorVisible ? t(`nameField.${result.reason}`, lengths) : null}
      autoFocus={autoFocus}
      autoCapitalize="words"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="done"
      testID="plant-name-field"
      trailing={
        <Text
          aria-label={t('nameField.characterCountLabel', lengths)}
          variant="caption"
          color={lengths.length > MAX_NAME_LENGTH ? 'danger' : 'muted'}
          className="pr-2.5"
        >
          {t('nameField.characterCount', lengths)}
        </Text>
      }
    />
  )
}
