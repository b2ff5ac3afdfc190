import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { Text } from '@/components/ui/Text'
import { hasActivePlant } from '@/domain/adoption'
import { useGame } from '@/store/game-context'

/** Overlays the scene's floor while no plant is alive or on display. */
export function EmptyRoomCard(): ReactNode {
  const { t } = useTranslation('room')
  const isEmpty = useGame(
    (game) => Object.keys(game.room.plantSlots).length === 0 && !hasActivePlant(game),
  )
  if (!isEmpty) return null
  return (
    <View className="absolute inset-x-5 bottom-4 items-center">
      <Card radius="row" className="w-full max-w-dialog gap-1">
        <Text role="heading" variant="heading" className="text-center">
          {t('empty.title')}
        </Text>
        <Text variant="label" color="muted" className="text-center">
          {t('empty.message')}
        </Text>
        <Button
          label={t('empty.action')}
          icon="add"
          size="small"
          className="mt-2"
          onPress={() => router.navigate('/adopt')}
        />
      </Card>
    </View>
  )
}
