import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/Button'
import { getPendingPurchases } from '@/domain/purchases'
import { useGame } from '@/store/game-context'
import { usePurchaseStore } from '@/store/purchases-context'
import { BillingNotice } from './BillingNotice'

/** The coins of the purchases that the store has accepted and not yet approved. */
export function PendingNotice(): ReactNode {
  const { t } = useTranslation('shop')
  const { restorePurchases } = usePurchaseStore()
  const [isChecking, setIsChecking] = useState(false)
  const pendingCoins = useGame((game) =>
    getPendingPurchases(game.purchases)
      .filter(({ storeTxId }) => storeTxId !== null)
      .reduce((total, { coins }) => total + coins, 0),
  )
  if (pendingCoins === 0) return null

  async function checkPurchases(): Promise<void> {
    setIsChecking(true)
    await restorePurchases()
    setIsChecking(false)
  }

  return (
    <BillingNotice
      picture="hourglass"
      accent="gold"
      title={t('packs.pending.title')}
      message={t('packs.pending.message', { count: pendingCoins })}
    >
      <Button
        label={t('packs.pending.check')}
        icon="refresh"
        variant="card"
        size="small"
        isLoading={isChecking}
        onPress={checkPurchases}
      />
    </BillingNotice>
  )
}
