import type { BackupFiles, PickedFile } from '@/services/backup-files'

export interface FakeBackupFiles extends BackupFiles {
  /** The files offered to the share sheet, oldest first. */
  sharedFiles: { name: string; bytes: Uint8Array }[]
  /** The content that the picker returns. Null cancels it. */
  pickedBytes: Uint8Array | null
  readCount: number
  /** Picker copies that have not been deleted. */
  temporaryCopyCount: number
  /** While true, sharing and reading reject. */
  isFailing: boolean
}

export function createFakeBackupFiles(): FakeBackupFiles {
  const files: FakeBackupFiles = {
    sharedFiles: [],
    pickedBytes: null,
    readCount: 0,
    temporaryCopyCount: 0,
    isFailing: false,

    async shareFile(name: string, bytes: Uint8Array): Promise<void> {
      if (files.isFailing) throw new Error('ENOSPC: no space left on device')
      files.sharedFiles.push({ name, bytes })
    },

    async pickFile(): Promise<PickedFile | null> {
      const bytes = files.pickedBytes
      if (!bytes) return null
      files.temporaryCopyCount += 1
      return {
        sizeBytes: bytes.length,
        async readBytes(): Promise<Uint8Array> {
          if (files.isFailing) throw new Error('EIO: input/output error')
          files.readCount += 1
          return bytes
        },
        deleteCopy(): void {
          files.temporaryCopyCount -= 1
        },
      }
    },
  }
  return files
}
