import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { IconCircle } from '@/components/ui/IconCircle'
import { Text } from '@/components/ui/Text'

/** The last cell of the grid. */
export function AdoptTile(): ReactElement {
  const { t } = useTranslation('shelf')
  return (
    <View className="grow p-1.5">
      <Pressable
        role="button"
        aria-label={t('adoptTile')}
        accessibilityHint={t('adopt')}
        onPress={() => router.navigate('/adopt')}
        className="min-h-40 grow items-center justify-center gap-2 rounded-row border-2 border-outline border-dashed p-4 active:opacity-70"
      >
        <IconCircle name="add" size={48} />
        <Text variant="label" weight="medium" color="muted" className="text-center">
          {t('adoptTile')}
        </Text>
      </Pressable>
    </View>
  )
}
