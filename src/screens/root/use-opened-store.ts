import { useCallback, useEffect, useState } from 'react'
import { useServices } from '@/services/services-context'
import type { GameStore } from '@/store/game-store'
import { openGameStore } from '@/store/open-game-store'

type OpenState =
  { status: 'opening' | 'retrying' | 'failed' } | { status: 'open'; store: GameStore }

export function useOpenedStore(): OpenState & { retry(): void } {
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

  function retry(): void {
    setOpenState({ status: 'retrying' })
    openStore()
  }
  return { ...openState, retry }
}
