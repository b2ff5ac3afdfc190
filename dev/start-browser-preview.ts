import { createFakeNotifier } from '@test/fakes/notifier'
import { createDeviceServices } from '@/services/device/create-device-services'
import type { Services } from '@/services/services'
import { browserBackupFiles } from './browser-backup-files'
import type { DevEnvironment } from './dev-environment'
import type { LaunchOptions } from './launch-options'
import { registerDevApp } from './register-dev-app'

declare global {
  /** Exposes the preview controls to Playwright. */
  var devEnvironment: DevEnvironment
}

/** Replaces the device services that do not work in a browser. */
function createBrowserServices(): Services {
  return {
    ...createDeviceServices(),
    backupFiles: browserBackupFiles,
    notifier: createFakeNotifier({ getTime: Date.now }, 'undetermined'),
  }
}

export async function startBrowserPreview(launchOptions: LaunchOptions): Promise<void> {
  globalThis.devEnvironment = await registerDevApp(createBrowserServices(), launchOptions)
}
