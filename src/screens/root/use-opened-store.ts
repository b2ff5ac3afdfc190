import { useCallback, useEffect, useState } from 'react'
import { useServices } from '@/services/services-context'
import type { GameStore } from '@/store/game-store'
import { openGameStore } from '@/store/open-game-store'

type OpenState =
  { status: 'opening' | 'retrying' | 'failed' } | { status: 'open'; store: GameStore }

export function useOpenedStore(): OpenState & { retryOpen(): void } {
  const services = useServices()
  const [openState, setOpenState] = useState<OpenState>({ status: 'opening' })

  const openStore = useCallback(() => {
    openGameStore(services).then(
      (store) => setOpenState({ status: 'open', store }),
      (error: unknown) => {
        console.warn(error)
        setOpenState({ status: 'failed' })
      },
    )
  }, [services])
  useEffect(openStore, [openStore])

  function retryOpen(): void {
    setOpenState({ status: 'retrying' })
    openStore()
  }
  return { ...openState, retryOpen }
}
