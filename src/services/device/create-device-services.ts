import AsyncStorage from '@react-native-async-storage/async-storage'
import NetInfo from '@react-native-community/netinfo'
import { randomUUID } from 'expo-crypto'
import { getLocales } from 'expo-localization'
import { openDatabaseAsync } from 'expo-sqlite'
import { AppState } from 'react-native'
import type { AppLifecycle, Services } from '../services'
import { deviceBackupFiles } from './backup-files'
import { deviceHaptics } from './haptics'
import { deviceNotifier } from './notifier'
import { createDeviceSound } from './sound'
import { unreachableBilling } from './unreachable-billing'

const appLifecycle: AppLifecycle = {
  subscribe(listener: (isForeground: boolean) => void): () => void {
    const subscription = AppState.addEventListener('change', (status) =>
      listener(status === 'active'),
    )
    return () => subscription.remove()
  },
}

export function createDeviceServices(): Services {
  // The reachability probe would request a third-party URL. The app needs only the link state.
  NetInfo.configure({ reachabilityShouldRun: () => false })

  return {
    clock: { getTime: Date.now },
    random: { createId: randomUUID, getRandom: Math.random },
    openDatabase: () => openDatabaseAsync('potling.db'),
    keyValueStorage: AsyncStorage,
    deviceLocale: {
      getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
      getRegionCode: () => getLocales()[0].regionCode,
    },
    appLifecycle,
    network: { isOnline: async () => (await NetInfo.fetch()).isConnected === true },
    speciesPhotos: { get: async () => null },
    billing: unreachableBilling,
    backupFiles: deviceBackupFiles,
    notifier: deviceNotifier,
    haptics: deviceHaptics,
    sound: createDeviceSound(),
  }
}
