import { type ReactElement, useEffect, useState } from 'react'
import { View } from 'react-native'
import { App } from '@/App'
import { DevMenu } from './DevMenu'
import type { DevEnvironment } from './dev-environment'
import type { ScenarioName } from './scenarios/registry'

interface DevAppProps {
  environmentPromise: Promise<DevEnvironment>
}

export function DevApp({ environmentPromise }: DevAppProps): ReactElement | null {
  const [environment, setEnvironment] = useState<DevEnvironment | null>(null)
  const [loadingScenario, setLoadingScenario] = useState<ScenarioName | null>(null)
  const [launchCount, setLaunchCount] = useState(0)

  useEffect(() => {
    environmentPromise.then(setEnvironment)
  }, [environmentPromise])

  // An effect runs after the app has unmounted, so its store cannot write over the scenario.
  useEffect(() => {
    if (loadingScenario)
      environment?.loadScenario(loadingScenario).then(() => setLoadingScenario(null))
  }, [environment, loadingScenario])

  if (!environment || loadingScenario) return null
  return (
    <View key={launchCount} style={{ flex: 1 }}>
      <App services={environment.services} />
      <DevMenu
        environment={environment}
        onSelectScenario={setLoadingScenario}
        onRelaunch={() => setLaunchCount(launchCount + 1)}
      />
    </View>
  )
}
