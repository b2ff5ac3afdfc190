import { getDocumentAsync } from 'expo-document-picker'
import type { BackupFiles, PickedFile } from '@/services/backup-files'

/** expo-file-system has no browser implementation, so the preview downloads and uploads files. */
export const browserBackupFiles: BackupFiles = {
  async shareFile(name: string, bytes: Uint8Array): Promise<void> {
    const link = document.createElement('a')
    link.href = URL.createObjectURL(new Blob([bytes.slice()], { type: 'application/json' }))
    link.download = name
    link.click()
  },

  async pickFile(): Promise<PickedFile | null> {
    const { assets } = await getDocumentAsync({ base64: false })
    const { file, uri = '' } = assets?.[0] ?? {}
    if (!file) return null
    return {
      sizeBytes: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
      deleteCopy: () => URL.revokeObjectURL(uri),
    }
  },
}
