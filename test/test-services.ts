import type { Services } from '@/services/services'
import { createFakeBilling, type FakeBilling } from '../dev/fake-billing'
import { TEST_NOW } from './factories'
import { createFakeAppLifecycle, type FakeAppLifecycle } from './fakes/app-lifecycle'
import { createFakeBackupFiles, type FakeBackupFiles } from './fakes/backup-files'
import { createFakeClock, type FakeClock } from './fakes/clock'
import { createFakeFeedbackPlayer, type FakeFeedbackPlayer } from './fakes/feedback-player'
import { createFakeKeyValueStorage, type FakeKeyValueStorage } from './fakes/key-value-storage'
import { createFakeNotifier, type FakeNotifier } from './fakes/notifier'
import { createFakeRandom, type FakeRandom } from './fakes/random'
import { fakeSpeciesPhotos } from './fakes/species-photos'
import { createTestDatabase, type TestDatabase } from './test-database'

export interface TestServices extends Services {
  clock: FakeClock
  random: FakeRandom
  /** The database that `openDatabase` opens. */
  database: TestDatabase
  keyValueStorage: FakeKeyValueStorage
  appLifecycle: FakeAppLifecycle
  billing: FakeBilling
  backupFiles: FakeBackupFiles
  notifier: FakeNotifier
  haptics: FakeFeedbackPlayer
  sound: FakeFeedbackPlayer
}

export function createTestServices(overrides: Partial<TestServices> = {}): TestServices {
  const random = overrides.random ?? createFakeRandom()
  const database = overrides.database ?? createTestDatabase()
  const clock = overrides.clock ?? createFakeClock(TEST_NOW)
  return {
    clock,
    random,
    database,
    openDatabase: database.open,
    keyValueStorage: createFakeKeyValueStorage(),
    deviceLocale: { getLanguageTags: () => ['en-GB'], getRegionCode: () => 'GB' },
    appLifecycle: createFakeAppLifecycle(),
    network: { isOnline: async () => true },
    speciesPhotos: fakeSpeciesPhotos,
    billing: createFakeBilling({
      storage: createFakeKeyValueStorage(),
      createId: random.createId,
      delayMs: 0,
    }),
    notifier: createFakeNotifier(clock),
    backupFiles: createFakeBackupFiles(),
    haptics: createFakeFeedbackPlayer(),
    sound: createFakeFeedbackPlayer(),
    ...overrides,
  }
}
