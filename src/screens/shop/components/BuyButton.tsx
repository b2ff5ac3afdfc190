import { type ReactElement, type ReactNode, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Animated, { ZoomIn } from 'react-native-reanimated'
import { announceMessage } from '@/components/ui/announce'
import { Button } from '@/components/ui/Button'
import { Dialog } from '@/components/ui/Dialog'
import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import type { Item } from '@/content/items'
import { isItemOwned } from '@/domain/inventory'
import { buyItem, getMissingCoins } from '@/domain/shop'
import { PixelIcon } from '@/graphics/sprites/PixelIcon'
import { useDispatch, useGame } from '@/store/game-context'
import { useFeedback } from '@/store/use-feedback'
import { useItemText } from '../use-item-text'

/** The confirmation also intercepts the second tap of a double tap, which would press `children`. */
const CONFIRMATION_MS = 800

interface BuyButtonProps {
  item: Item
  onOpenCoins(): void
  /** Replaces the button once `item` is owned. */
  children: ReactNode
}

export function BuyButton({ item, onOpenCoins, children }: BuyButtonProps): ReactElement {
  const { t } = useTranslation(['shop', 'common'])
  const { name } = useItemText(item)
  const dispatch = useDispatch()
  const playFeedback = useFeedback()
  const isOwned = useGame((game) => isItemOwned(game, item.id))
  const missingCoins = useGame((game) => getMissingCoins(game, item.id))
  const [isConfirming, setIsConfirming] = useState(false)
  const [isShortfallVisible, setIsShortfallVisible] = useState(false)
  const closeShortfall = (): void => setIsShortfallVisible(false)

  useEffect(() => {
    if (!isConfirming) return
    const timeout = setTimeout(() => setIsConfirming(false), CONFIRMATION_MS)
    return () => clearTimeout(timeout)
  }, [isConfirming])

  function submitPurchase(): void {
    const result = dispatch(buyItem, { itemId: item.id }, () => {
      setIsConfirming(true)
      playFeedback('coins')
      announceMessage(t('result.bought', { name }))
    })
    if (!result.ok && result.reason === 'insufficientCoins') setIsShortfallVisible(true)
  }

  if (isConfirming) {
    return (
      <Animated.View entering={ZoomIn.duration(180)}>
        <View className="min-h-14 flex-row items-center justify-center gap-2 rounded-card bg-primary-tint px-6 py-2">
          <Icon name="celebration" color="primary" size={20} />
          <Text weight="bold" color="primary" className="shrink">
            {t('actions.bought')}
          </Text>
        </View>
      </Animated.View>
    )
  }
  if (isOwned) return <>{children}</>
  return (
    <>
      <Button
        label={t('actions.buy', { count: item.priceCoins })}
        variant={missingCoins > 0 ? 'card' : 'coin'}
        leading={<PixelIcon name="coin" size={24} />}
        testID="buy-item"
        onPress={submitPurchase}
      />
      <Dialog
        isVisible={isShortfallVisible}
        onClose={closeShortfall}
        picture={<PixelIcon name="coin-pouch" size={96} />}
        title={t('common:coins.insufficient')}
        message={t('shortfall.message', { count: missingCoins })}
      >
        <Button
          label={t('shortfall.openCoins')}
          onPress={() => {
            closeShortfall()
            onOpenCoins()
          }}
        />
        <Button label={t('common:buttons.notNow')} variant="ghost" onPress={closeShortfall} />
      </Dialog>
    </>
  )
}
