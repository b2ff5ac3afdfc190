import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Card } from '@/components/ui/Card'
import { Icon, type IconName } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import type { Item } from '@/content/items'
import { getSpecies } from '@/content/species'
import { getItemStatus } from '@/domain/shop'
import { useGame } from '@/store/game-context'
import { findDecorSlot } from '../room-preview'

/** The notes shown before the purchase of `item`. */
export function ItemNotes({ item }: { item: Item }): ReactNode {
  const { t } = useTranslation(['shop', 'species'])
  const status = useGame((game) => getItemStatus(game, item.id))
  const { decorSlots, petId } = useGame((game) => game.room)

  const notes: { icon: IconName; text: string }[] = []
  if (status === 'lampRequired') notes.push({ icon: 'lock', text: t('notes.lampRequired') })
  if (item.kind === 'species') {
    const count = getSpecies(item.id).priceCoins
    if (status !== 'owned') notes.push({ icon: 'spa', text: t('notes.adoptionPrice', { count }) })
    notes.push({ icon: 'pets', text: t(`species:${item.id}.toxicity`) })
  }
  if (item.kind === 'decor' && !findDecorSlot(decorSlots, item)) {
    notes.push({ icon: 'swap-horiz', text: t('notes.noFreeSlot') })
  }
  if (item.kind === 'pet' && petId !== null && petId !== item.id) {
    notes.push({ icon: 'swap-horiz', text: t('notes.onePet') })
  }
  if (notes.length === 0) return null

  return (
    <Card radius="row" className="gap-3">
      {notes.map(({ icon, text }) => (
        <View key={icon} className="flex-row gap-3">
          <Icon name={icon} size={20} color={icon === 'lock' ? 'warning' : 'muted'} />
          <Text variant="label" className="flex-1">
            {text}
          </Text>
        </View>
      ))}
    </Card>
  )
}
