import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable } from 'react-native'
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated'
import { announceMessage } from '@/components/ui/announce'
import type { PetId } from '@/content/items'
import { getViewportRect, type RoomViewport } from '@/graphics/room/room-geometry'
import { PET_SPAN } from '@/graphics/room/room-layout'
import { getPettedState, PET_HEIGHT, PET_WIDTH } from '@/graphics/sprites/pet-schedule'
import { useFeedback } from '@/store/use-feedback'
import { expandToTargetSize } from '../slot-targets'

interface PetButtonProps {
  petId: PetId
  isSad: boolean
  viewport: RoomViewport
  time: SharedValue<number>
  pettedAtMs: SharedValue<number>
}

/** An invisible target that follows the pet across the floor. */
export function PetButton({
  petId,
  isSad,
  viewport,
  time,
  pettedAtMs,
}: PetButtonProps): ReactElement {
  const { t } = useTranslation('room')
  const playFeedback = useFeedback()
  const frame = { x: 0, y: PET_SPAN.floorY - PET_HEIGHT, width: PET_WIDTH, height: PET_HEIGHT }
  const { x, y, width, height } = expandToTargetSize(getViewportRect(frame, viewport))
  const { scale } = viewport
  const walkStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: getPettedState(time.get(), PET_SPAN, isSad, pettedAtMs.get()).x * scale },
    ],
  }))

  function handlePress(): void {
    pettedAtMs.set(time.get())
    playFeedback('pet')
    announceMessage(t(`pet.${petId}.reaction`))
  }

  return (
    <Animated.View style={[{ position: 'absolute', left: x, top: y }, walkStyle]}>
      <Pressable
        role="button"
        aria-label={t(`pet.${petId}.stroke`)}
        testID="room-pet"
        onPress={handlePress}
        className="rounded-md active:bg-card active:opacity-30"
        style={{ width, height }}
      />
    </Animated.View>
  )
}
