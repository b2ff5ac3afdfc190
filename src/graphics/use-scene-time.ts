import { useIsFocused } from 'expo-router'
import { useCallback, useEffect } from 'react'
import {
  type FrameInfo,
  type SharedValue,
  useFrameCallback,
  useReducedMotion,
  useSharedValue,
} from 'react-native-reanimated'

/** Caps one frame's delta, so that a scene does not jump when the app resumes. */
const MAX_FRAME_MS = 100

/**
 * Returns a UI-thread clock in milliseconds. It pauses while the screen is unfocused and stays at 0
 * under reduced motion. Call it outside the Skia Canvas, which has no navigation context.
 */
export function useSceneTime(): SharedValue<number> {
  const time = useSharedValue(0)
  const isFocused = useIsFocused()
  const isMotionReduced = useReducedMotion()
  const advanceTime = useCallback(
    (frame: FrameInfo): void => {
      'worklet'
      time.value += Math.min(frame.timeSincePreviousFrame ?? 0, MAX_FRAME_MS)
    },
    [time],
  )
  const frameCallback = useFrameCallback(advanceTime, false)

  useEffect(() => {
    frameCallback.setActive(isFocused && !isMotionReduced)
  }, [frameCallback, isFocused, isMotionReduced])

  return time
}
