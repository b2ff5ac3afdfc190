import type { JournalEntry, Save } from '../journal'
import { BACKUP_FORMAT, BACKUP_VERSION, type Backup, MAX_BACKUP_BYTES } from './backup-schema'

export interface BackupFile {
  name: string
  bytes: Uint8Array
  /** The care entries left out to keep the file within its size limit. */
  omittedEntryCount: number
}

/**
 * Encodes `save` as compact UTF-8 JSON of at most `maxBytes`, leaving out the oldest care entries
 * if it must. Returns null if the save does not fit even without them.
 */
export function serializeBackup(save: Save, maxBytes = MAX_BACKUP_BYTES): BackupFile | null {
  const name = `${BACKUP_FORMAT}-${save.state.clock.latestDate}.json`
  const bytes = encodeSave(save)
  if (bytes.length <= maxBytes) return { name, bytes, omittedEntryCount: 0 }

  const journal = dropOldestCareEntries(save.journal, bytes.length - maxBytes)
  const shortenedBytes = encodeSave({ state: save.state, journal })
  if (shortenedBytes.length > maxBytes) return null
  return { name, bytes: shortenedBytes, omittedEntryCount: save.journal.length - journal.length }
}

function encodeSave({ state, journal }: Save): Uint8Array {
  const { clock, plants, settings: allSettings, ...parts } = state
  const { isFirstRunComplete: _run, isAlertPrimerAnswered: _primer, ...settings } = allSettings
  const content: Omit<Backup, 'journal'> = {
    exportedAt: clock.now,
    settings,
    ...parts,
    plants: [...plants.values()],
  }
  return new TextEncoder().encode(
    JSON.stringify({
      format: BACKUP_FORMAT,
      version: BACKUP_VERSION,
      ...content,
      journal: journal.map(omitNullFields),
    }),
  )
}

function omitNullFields(entry: JournalEntry): Partial<JournalEntry> {
  return {
    plantId: entry.plantId,
    at: entry.at,
    type: entry.type,
    careType: entry.careType ?? undefined,
    pest: entry.pest ?? undefined,
    appearance: entry.appearance ?? undefined,
  }
}

function dropOldestCareEntries(
  journal: readonly JournalEntry[],
  excessBytes: number,
): JournalEntry[] {
  let droppedBytes = 0
  return journal.filter((entry) => {
    if (droppedBytes >= excessBytes || entry.type !== 'cared') return true
    // An entry is ASCII, so its length is its size. Its comma goes with it.
    droppedBytes += JSON.stringify(omitNullFields(entry)).length + 1
    return false
  })
}
