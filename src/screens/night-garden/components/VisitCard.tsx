import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/Button'
import { useWindowClass } from '@/components/use-window-class'
import type { Visit } from '@/domain/game-state'
import { PixelIcon } from '@/graphics/sprites/PixelIcon'
import { useGiftCollection } from '../use-gift-collection'
import { NightCard } from './NightCard'

export function VisitCard({ visit }: { visit: Visit }): ReactElement {
  const { t } = useTranslation('night')
  const { isShort } = useWindowClass()
  const collectCoins = useGiftCollection()

  return (
    <NightCard
      icon={visit.visitorId}
      title={t(`visitors.${visit.visitorId}.arrival`)}
      message={t(visit.isCollected ? 'gift.collected' : 'gift.waiting')}
    >
      {!visit.isCollected && (
        <Button
          variant="coin"
          size={isShort ? 'small' : 'large'}
          leading={<PixelIcon name="coin" size={24} />}
          label={t('gift.collect', { count: visit.coins })}
          onPress={() => collectCoins(visit)}
          testID="collect-gift"
        />
      )}
    </NightCard>
  )
}
