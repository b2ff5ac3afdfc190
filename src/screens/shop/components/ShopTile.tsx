import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Badge } from '@/components/ui/Badge'
import { Card } from '@/components/ui/Card'
import { Text } from '@/components/ui/Text'
import { useWindowClass } from '@/components/use-window-class'
import type { Item } from '@/content/items'
import { getItemStatus, getMissingCoins } from '@/domain/shop'
import { PixelIcon } from '@/graphics/sprites/PixelIcon'
import { useFormatters } from '@/i18n/formatters'
import { useGame } from '@/store/game-context'
import { useItemText } from '../use-item-text'
import { ItemArt } from './ItemArt'

export function ShopTile({ item, onPress }: { item: Item; onPress(): void }): ReactElement {
  const { t } = useTranslation(['shop', 'common'])
  const { formatNumber } = useFormatters()
  const { isNarrow } = useWindowClass()
  const { name } = useItemText(item)
  const status = useGame((game) => getItemStatus(game, item.id))
  const missing = useGame((game) => getMissingCoins(game, item.id))
  const price = t('common:coins.amount', { count: item.priceCoins })

  return (
    <Card
      isPadded={false}
      onPress={onPress}
      accessibilityLabel={t(`tile.label.${status}`, { name, price, missing })}
      testID={`item-${item.id}`}
      className={isNarrow ? 'grow p-1.5' : 'grow p-2'}
    >
      <ItemArt item={item} />
      <View className={`grow justify-between gap-1.5 pt-2.5 pb-2 ${isNarrow ? 'px-1' : 'px-2'}`}>
        <Text variant="label" weight="bold">
          {name}
        </Text>
        <View className="min-h-7 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          {status === 'owned' ? (
            <Badge label={t('tile.owned')} icon="check" />
          ) : (
            <View
              className={`flex-row items-center gap-1 rounded-full py-0.5 pr-2.5 pl-1.5 ${status === 'available' ? 'bg-coin' : 'bg-inset'}`}
            >
              <PixelIcon name="coin" size={16} />
              <Text
                variant="label"
                weight="bold"
                color={status === 'available' ? 'onCoin' : 'muted'}
              >
                {formatNumber(item.priceCoins)}
              </Text>
            </View>
          )}
          {status === 'insufficientCoins' && (
            <Text variant="caption" color="muted">
              {t('tile.missing', { missing })}
            </Text>
          )}
          {status === 'lampRequired' && (
            <Badge label={t('tile.lampRequired')} icon="lock" accent="warning" />
          )}
        </View>
      </View>
    </Card>
  )
}
