import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import { useStore } from 'zustand'
import { Button } from '@/components/ui/Button'
import { Text } from '@/components/ui/Text'
import { COINS_BY_PACK, type CoinPackId } from '@/content/coin-packs'
import type { PixelIconName } from '@/graphics/sprites/icon-sources'
import { PixelIcon } from '@/graphics/sprites/PixelIcon'
import type { Product } from '@/services/billing'
import { usePurchaseStore } from '@/store/purchases-context'

/** In points, at a font scale of 1. With less space, the price wraps to its own line. */
const MIN_TEXT_WIDTH = 88
const PACK_PICTURES: Record<CoinPackId, PixelIconName> = {
  'coins-handful': 'coin-handful',
  'coins-pouch': 'coin-pouch',
  'coins-chest': 'coin-chest',
}

export function CoinPackRow({ productId, displayPrice }: Product): ReactElement {
  const { t } = useTranslation(['shop', 'common'])
  const { fontScale } = useWindowDimensions()
  const store = usePurchaseStore()
  const activeProductId = useStore(store, (snapshot) => snapshot.activeProductId)
  const coins = t('common:coins.amount', { count: COINS_BY_PACK[productId] })
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-2 gap-y-1 p-3">
      <PixelIcon name={PACK_PICTURES[productId]} size={56} />
      <View accessible className="shrink grow" style={{ flexBasis: MIN_TEXT_WIDTH * fontScale }}>
        <Text weight="bold">{coins}</Text>
        <Text variant="label" color="muted">
          {t(`packs.names.${productId}`)}
        </Text>
      </View>
      <Button
        label={displayPrice}
        accessibilityLabel={t('packs.buyLabel', { coins, price: displayPrice })}
        size="small"
        isLoading={activeProductId === productId}
        isDisabled={activeProductId !== null && activeProductId !== productId}
        testID={`buy-${productId}`}
        onPress={() => store.buyCoinPack(productId)}
      />
    </View>
  )
}
