import { useFocusEffect } from 'expo-router'
import { useCallback, useState } from 'react'
import { getNextQuizTime } from '@/domain/quiz'
import { useServices } from '@/services/services-context'
import { useGame, useGameStore } from '@/store/game-context'

export const SECOND_MS = 1000

/** Returns the milliseconds until the next question, and ticks the store when they reach 0. */
export function useQuizCountdown(): number {
  const { clock } = useServices()
  const store = useGameStore()
  const nextQuizTime = useGame(getNextQuizTime)
  // Game time moves only once a minute, so the seconds come from the device clock.
  const [deviceTime, setDeviceTime] = useState(() => clock.getTime())

  useFocusEffect(
    useCallback(() => {
      const updateDeviceTime = (): void => {
        const time = clock.getTime()
        setDeviceTime(time)
        if (time >= nextQuizTime) store.tick()
      }
      updateDeviceTime()
      const interval = setInterval(updateDeviceTime, SECOND_MS)
      return () => clearInterval(interval)
    }, [clock, store, nextQuizTime]),
  )

  return Math.max(0, nextQuizTime - deviceTime)
}
