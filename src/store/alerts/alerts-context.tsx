import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useMemo,
} from 'react'
import { useStore } from 'zustand'
import type { NotificationPermission } from '@/services/notifier'
import { useServices } from '@/services/services-context'
import { useGameStore } from '../game-context'
import { type AlertScheduler, createAlertScheduler } from './alert-scheduler'

const AlertSchedulerContext = createContext<AlertScheduler | null>(null)

/** Keeps the device's alerts in step with the game while it is mounted. */
export function AlertsProvider({ children }: { children: ReactNode }): ReactElement {
  const store = useGameStore()
  const services = useServices()
  const scheduler = useMemo(() => createAlertScheduler(store, services), [store, services])
  useEffect(() => scheduler.start(), [scheduler])
  return <AlertSchedulerContext value={scheduler}>{children}</AlertSchedulerContext>
}

interface AlertPermission {
  /** Null until the device has answered. */
  permission: NotificationPermission | null
  requestPermission(): Promise<void>
}

export function useAlertPermission(): AlertPermission {
  const scheduler = useContext(AlertSchedulerContext)
  if (!scheduler) throw new Error('useAlertPermission requires an AlertsProvider ancestor')
  const permission = useStore(scheduler.permissionStore)
  return { permission, requestPermission: scheduler.requestPermission }
}
