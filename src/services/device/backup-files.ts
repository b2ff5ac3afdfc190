import { getDocumentAsync } from 'expo-document-picker'
import { File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import type { BackupFiles, PickedFile } from '../backup-files'

export const deviceBackupFiles: BackupFiles = {
  async shareFile(name: string, bytes: Uint8Array): Promise<void> {
    // The file stays in the cache: on Android the receiving app reads it after the sheet closes.
    const file = new File(Paths.cache, name)
    await file.write(bytes)
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' })
  },

  async pickFile(): Promise<PickedFile | null> {
    // Mail and cloud apps often label JSON as text or binary data, so every type is allowed.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true })
    const asset = assets?.[0]
    if (!asset) return null
    // The size comes from the copy, because an Android provider can omit `asset.size`.
    const file = new File(asset.uri)
    return { sizeBytes: file.size, readBytes: () => file.bytes(), deleteCopy: () => file.delete() }
  },
}
