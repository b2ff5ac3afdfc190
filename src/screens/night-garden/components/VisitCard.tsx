import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/Button'
import { showToast } from '@/components/ui/toast'
import type { Visit } from '@/domain/game-state'
import { collectGift } from '@/domain/night-garden'
import { PixelIcon } from '@/graphics/sprites/PixelIcon'
import { useDispatch } from '@/store/game-context'
import { useFeedback } from '@/store/use-feedback'
import { NightCard } from './NightCard'

export function VisitCard({ visit }: { visit: Visit }): ReactElement {
  const { t } = useTranslation('night')
  const dispatch = useDispatch()
  const playFeedback = useFeedback()

  function collectCoins(): void {
    dispatch(collectGift, { visitId: visit.id }, () => {
      playFeedback('coins')
      showToast(t('gift.result', { count: visit.coins }), { icon: 'redeem' })
    })
  }

  return (
    <NightCard
      icon={visit.visitorId}
      title={t(`visitors.${visit.visitorId}.arrival`)}
      message={t(visit.isCollected ? 'gift.collected' : 'gift.waiting')}
    >
      {!visit.isCollected && (
        <Button
          variant="coin"
          leading={<PixelIcon name="coin" size={24} />}
          label={t('gift.collect', { count: visit.coins })}
          onPress={collectCoins}
          testID="collect-gift"
        />
      )}
    </NightCard>
  )
}
