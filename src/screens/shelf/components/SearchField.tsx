import { useIsFocused } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { IconButton } from '@/components/ui/IconButton'
import { TextField } from '@/components/ui/TextField'
import { useHardwareBack } from '@/components/use-hardware-back'

interface SearchFieldProps {
  query: string
  onChangeQuery(query: string): void
  onClose(): void
}

export function SearchField({ query, onChangeQuery, onClose }: SearchFieldProps): ReactElement {
  const { t } = useTranslation('shelf')
  useHardwareBack(useIsFocused(), onClose)
  return (
    <View className="px-5 pt-3 pb-2">
      <TextField
        label={t('search.label')}
        placeholder={t('search.label')}
        isLabelHidden
        icon="search"
        value={query}
        onChangeText={onChangeQuery}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        testID="shelf-search-field"
        trailing={
          <IconButton icon="close" variant="inset" label={t('search.close')} onPress={onClose} />
        }
      />
    </View>
  )
}
