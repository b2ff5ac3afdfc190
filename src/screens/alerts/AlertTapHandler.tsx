import { router } from 'expo-router'
import { useEffect } from 'react'
import { useServices } from '@/services/services-context'

function openAlertTarget(targetPlantId: string | null): void {
  if (targetPlantId === null) router.dismissTo('/')
  else router.navigate(`/plant/${targetPlantId}`)
}

/** Mount it after the navigator, because it reports the tap that launched the app at once. */
export function AlertTapHandler(): null {
  const { notifier } = useServices()
  useEffect(() => notifier.subscribeToTaps(openAlertTarget), [notifier])
  return null
}
