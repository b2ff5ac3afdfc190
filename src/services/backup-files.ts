export interface PickedFile {
  sizeBytes: number
  readBytes(): Promise<Uint8Array>
  /** Deletes the picker's temporary copy. The player's own file is never touched. */
  deleteCopy(): void
}

export interface BackupFiles {
  /** Resolves when the share sheet closes. The system does not report whether the file was sent. */
  shareFile(name: string, bytes: Uint8Array): Promise<void>
  /** Resolves to null when the player cancels. */
  pickFile(): Promise<PickedFile | null>
}
