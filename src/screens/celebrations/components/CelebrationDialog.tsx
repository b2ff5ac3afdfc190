import { type ReactElement, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import { Button } from '@/components/ui/Button'
import { Dialog } from '@/components/ui/Dialog'
import { Text } from '@/components/ui/Text'
import { dismissCelebration } from '@/domain/celebrations'
import type { Celebration } from '@/domain/game-state'
import type { Plant } from '@/domain/plant'
import { RESCUE_REWARD_COINS } from '@/domain/rescue'
import { DEPARTURE_MS } from '@/graphics/celebration/CelebrationScene'
import { PixelIcon } from '@/graphics/sprites/PixelIcon'
import { useDispatch } from '@/store/game-context'
import { CelebrationPicture } from './CelebrationPicture'

interface CelebrationDialogProps {
  type: Celebration['type']
  plant: Plant
}

export function CelebrationDialog({ type, plant }: CelebrationDialogProps): ReactElement {
  const { t } = useTranslation(['away', 'common'])
  const dispatch = useDispatch()
  const isMotionReduced = useReducedMotion()
  const [phase, setPhase] = useState<'open' | 'departing' | 'closed'>('open')
  const isGoodbye = type === 'departed'

  useEffect(() => {
    if (phase !== 'departing') return
    const timeout = setTimeout(() => setPhase('closed'), DEPARTURE_MS)
    return () => clearTimeout(timeout)
  }, [phase])

  function handlePress(): void {
    setPhase((current) =>
      current === 'open' && isGoodbye && !isMotionReduced ? 'departing' : 'closed',
    )
  }

  /** After a failed write the celebration is still first in the queue, so it opens again. */
  function handleClosed(): void {
    if (!dispatch(dismissCelebration, { plantId: plant.id }).ok) setPhase('open')
  }

  return (
    <Dialog
      isVisible={phase !== 'closed'}
      onClose={() => setPhase('closed')}
      onClosed={handleClosed}
      title={t(`celebration.${type}.title`, { name: plant.name })}
      message={t(`celebration.${type}.message`, { stage: t(`common:stages.${plant.stage}`) })}
      picture={<CelebrationPicture type={type} plant={plant} isDeparting={phase === 'departing'} />}
    >
      {isGoodbye && (
        <View className="-mt-1 mb-1 max-w-full flex-row items-center gap-2 self-center rounded-md bg-gold-tint px-3 py-1.5">
          <PixelIcon name="coin" size={24} />
          <Text variant="label" weight="bold" color="gold" className="shrink">
            {t('celebration.reward', { count: RESCUE_REWARD_COINS })}
          </Text>
        </View>
      )}
      <Button
        testID="celebration-dismiss"
        label={t(`celebration.${type}.button`)}
        icon={isGoodbye ? 'waving-hand' : 'celebration'}
        onPress={handlePress}
      />
    </Dialog>
  )
}
