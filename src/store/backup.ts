import { type Backup, MAX_BACKUP_BYTES } from '@/domain/backup/backup-schema'
import { type ParseRefusal, parseBackup } from '@/domain/backup/parse-backup'
import { restoreBackup } from '@/domain/backup/restore-backup'
import { serializeBackup } from '@/domain/backup/serialize-backup'
import { advanceGameClock } from '@/domain/game-clock'
import type { Services } from '@/services/services'
import type { GameStore } from './game-store'

export type ExportRefusal = { ok: false; reason: 'saveTooLarge' | 'shareFailed' }
export type PickRefusal = ParseRefusal | { ok: false; reason: 'tooLarge' | 'readFailed' }

/** Offers the whole save, as of the device time, in the share sheet. */
export async function exportBackup(
  store: GameStore,
  { backupFiles }: Pick<Services, 'backupFiles'>,
): Promise<{ ok: true; omittedEntryCount: number } | ExportRefusal> {
  try {
    store.tick()
    const file = serializeBackup({ state: store.getState().game, journal: store.readJournal() })
    if (!file) return { ok: false, reason: 'saveTooLarge' }
    await backupFiles.shareFile(file.name, file.bytes)
    return { ok: true, omittedEntryCount: file.omittedEntryCount }
  } catch (error) {
    console.warn(error)
    return { ok: false, reason: 'shareFailed' }
  }
}

/** Asks for a file and validates it, changing nothing. Resolves to null if the player cancels. */
export async function pickBackup({
  backupFiles,
}: Pick<Services, 'backupFiles'>): Promise<{ ok: true; backup: Backup } | PickRefusal | null> {
  try {
    const file = await backupFiles.pickFile()
    if (!file) return null
    try {
      if (file.sizeBytes > MAX_BACKUP_BYTES) return { ok: false, reason: 'tooLarge' }
      return parseBackup(await file.readBytes())
    } finally {
      file.deleteCopy()
    }
  } catch (error) {
    console.warn(error)
    return { ok: false, reason: 'readFailed' }
  }
}

/** Replaces the save in one transaction. Returns false, having changed nothing, if that fails. */
export function importBackup(
  store: GameStore,
  { clock }: Pick<Services, 'clock'>,
  backup: Backup,
): boolean {
  const { game } = store.getState()
  const device = { ...game, clock: advanceGameClock(game.clock, clock.getTime()) }
  try {
    store.replaceSave(restoreBackup(backup, device))
    return true
  } catch (error) {
    console.warn(error)
    return false
  }
}
