import { registerRootComponent } from 'expo'
import type { Services } from '@/services/services'
import { DevApp } from './DevApp'
import { createDevEnvironment, type DevEnvironment } from './dev-environment'
import type { LaunchOptions } from './launch-options'

export function registerDevApp(
  baseServices: Services,
  launchOptions: LaunchOptions,
): Promise<DevEnvironment> {
  const environmentPromise = createDevEnvironment(baseServices, launchOptions)
  registerRootComponent(() => <DevApp environmentPromise={environmentPromise} />)
  return environmentPromise
}
