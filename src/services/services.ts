import type { SQLiteDatabase } from 'expo-sqlite'
import type { RandomSource } from '@/domain/random'
import type { BackupFiles } from './backup-files'
import type { Billing } from './billing'
import type { Notifier } from './notifier'

export interface Clock {
  /** The device time in epoch milliseconds. */
  getTime(): number
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>
  setItem(key: string, value: string): Promise<void>
}

interface DeviceLocale {
  /** BCP 47 tags in order of preference. */
  getLanguageTags(): string[]
  getRegionCode(): string | null
}

export interface AppLifecycle {
  /** Reports each change between foreground and background. Returns the unsubscribe function. */
  subscribe(listener: (isForeground: boolean) => void): () => void
}

interface Network {
  isOnline(): Promise<boolean>
}

export interface SpeciesPhotos {
  /** Resolves to the URL of a photo, or to null when there is none. */
  get(taxonId: number): Promise<string | null>
}

export type FeedbackEvent =
  | 'water'
  | 'mist'
  | 'feed'
  | 'wipe'
  | 'treat'
  | 'repot'
  | 'move'
  | 'cutting'
  | 'coins'
  | 'growth'
  | 'quizCorrect'
  | 'quizWrong'
  | 'pet'
  | 'visitor'

/** Plays the haptic or the sound of an event. */
export interface FeedbackPlayer {
  play(event: FeedbackEvent): void
}

/** Everything that the app takes from the device. An entry point hands it to `App`. */
export interface Services {
  clock: Clock
  random: RandomSource
  openDatabase(): Promise<SQLiteDatabase>
  keyValueStorage: KeyValueStorage
  deviceLocale: DeviceLocale
  appLifecycle: AppLifecycle
  network: Network
  speciesPhotos: SpeciesPhotos
  billing: Billing
  backupFiles: BackupFiles
  notifier: Notifier
  haptics: FeedbackPlayer
  sound: FeedbackPlayer
}
