import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Badge } from '@/components/ui/Badge'
import { Text } from '@/components/ui/Text'
import { getItem, type ItemId } from '@/content/items'
import { getItemStatus, getMissingCoins } from '@/domain/shop'
import { useGame } from '@/store/game-context'

/** The balance, which the sheet covers, beside the status of `itemId`. */
export function WalletSummary({ itemId }: { itemId: ItemId }): ReactElement {
  const { t } = useTranslation(['shop', 'common'])
  const coins = useGame((game) => game.coins)
  const status = useGame((game) => getItemStatus(game, itemId))
  const missingCoins = useGame((game) => getMissingCoins(game, itemId))
  return (
    <View className="min-h-6 flex-row flex-wrap items-center justify-center gap-x-2 gap-y-1">
      <Text variant="label" color="muted">
        {t('common:coins.balance', { count: coins })}
      </Text>
      {status === 'owned' && <Badge label={t('tile.owned')} icon="check" />}
      {status === 'lampRequired' && (
        <Badge
          label={t('common:coins.amount', { count: getItem(itemId).priceCoins })}
          icon="lock"
          accent="warning"
        />
      )}
      {status === 'insufficientCoins' && (
        <Badge label={t('notes.missing', { count: missingCoins })} accent="warning" />
      )}
    </View>
  )
}
