import { FlashList } from '@shopify/flash-list'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useShallow } from 'zustand/react/shallow'
import { EmptyScreen } from '@/components/EmptyScreen'
import { BackHeader } from '@/components/ui/BackHeader'
import { useBottomInset } from '@/components/ui/bottom-inset'
import { Screen } from '@/components/ui/Screen'
import { Text } from '@/components/ui/Text'
import type { Plant } from '@/domain/plant'
import { getEndedPlants } from '@/domain/plant-history'
import { PixelIcon } from '@/graphics/sprites/PixelIcon'
import { useGame } from '@/store/game-context'
import { MemorialCard } from './components/MemorialCard'

function renderCard({ item }: { item: Plant }): ReactElement {
  return <MemorialCard plant={item} />
}

export function MemorialScreen(): ReactElement {
  const { t } = useTranslation('memorial')
  const bottomInset = useBottomInset()
  const plants = useGame(useShallow(getEndedPlants))
  const header = <BackHeader title={t('title')} />

  if (plants.length === 0) {
    return (
      <EmptyScreen
        header={header}
        picture="pressed-leaf"
        title={t('empty.title')}
        message={t('empty.message')}
      />
    )
  }
  return (
    <Screen header={header} layout="fill">
      <FlashList
        data={plants}
        renderItem={renderCard}
        keyExtractor={({ id }) => id}
        getItemType={({ status }) => status}
        contentContainerStyle={{ paddingBottom: bottomInset }}
        ListHeaderComponent={
          <View className="flex-row items-center gap-3 px-6 pb-2">
            <PixelIcon name="pressed-leaf" size={64} />
            <Text variant="label" color="muted" className="flex-1">
              {t('intro')}
            </Text>
          </View>
        }
      />
    </Screen>
  )
}
