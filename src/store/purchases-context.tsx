import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useMemo,
} from 'react'
import { useServices } from '@/services/services-context'
import { useGameStore } from './game-context'
import { createPurchaseStore, type PurchaseStore } from './purchases'

const PurchaseStoreContext = createContext<PurchaseStore | null>(null)

/** Provides the purchase store, and restores unfinished transactions on launch and on resume. */
export function PurchaseStoreProvider({ children }: { children: ReactNode }): ReactElement {
  const { billing, network, appLifecycle } = useServices()
  const gameStore = useGameStore()
  const store = useMemo(
    () => createPurchaseStore({ billing, network }, gameStore),
    [billing, network, gameStore],
  )

  useEffect(() => {
    store.restorePurchases()
    return appLifecycle.subscribe((isForeground) => {
      if (isForeground) store.restorePurchases()
    })
  }, [appLifecycle, store])

  return <PurchaseStoreContext value={store}>{children}</PurchaseStoreContext>
}

export function usePurchaseStore(): PurchaseStore {
  const store = useContext(PurchaseStoreContext)
  if (!store) throw new Error('usePurchaseStore requires a PurchaseStoreProvider ancestor')
  return store
}
