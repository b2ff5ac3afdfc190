import { FlashList } from '@shopify/flash-list'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Text } from '@/components/ui/Text'
import { useGame } from '@/store/game-context'
import type { Selection } from '../use-selection'
import { useTrayItems } from '../use-tray-items'
import { TrayItem } from './TrayItem'

const LIST_PADDING = { paddingLeft: 20, paddingRight: 12 }

/** The plants and decor that have no slot. While there are none, it shows a usage hint. */
export function Tray({ selection }: { selection: Selection }): ReactNode {
  const { t } = useTranslation('room')
  const items = useTrayItems()
  const hasPlacedPlant = useGame((game) => Object.keys(game.room.plantSlots).length > 0)
  if (items.length === 0) {
    return (
      hasPlacedPlant && (
        <Text variant="label" color="muted" className="px-5 text-center">
          {t('hint')}
        </Text>
      )
    )
  }
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-2 px-6">
        <Text role="heading" variant="label" weight="bold">
          {t('tray.title', { total: items.length })}
        </Text>
        <Text variant="caption" color="muted">
          {t('tray.note')}
        </Text>
      </View>
      <FlashList
        horizontal
        data={items}
        keyExtractor={({ kind, id }) => `${kind}:${id}`}
        getItemType={({ kind }) => kind}
        renderItem={({ item }) => <TrayItem item={item} selection={selection} />}
        showsHorizontalScrollIndicator={false}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={LIST_PADDING}
      />
    </View>
  )
}
