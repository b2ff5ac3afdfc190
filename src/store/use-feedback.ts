import { useCallback } from 'react'
import type { FeedbackEvent } from '@/services/services'
import { useServices } from '@/services/services-context'
import { useGameStore } from './game-context'

/** Returns a function that plays an event's haptic, and its sound if the player has sound on. */
export function useFeedback(): (event: FeedbackEvent) => void {
  const { haptics, sound } = useServices()
  const store = useGameStore()
  return useCallback(
    (event: FeedbackEvent) => {
      haptics.play(event)
      if (store.getState().game.settings.isSoundOn) sound.play(event)
    },
    [haptics, sound, store],
  )
}
