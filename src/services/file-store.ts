export interface FileReader {
  sizeBytes: number
  /** Returns fewer than `length` bytes only at the end of the file. */
  readBytes(offset: number, length: number): Promise<Uint8Array>
  close(): void
}

/**
 * A `path` is relative to the documents directory, because the iOS container path can change
 * between launches. A `uri` is absolute and must not be stored.
 */
export interface FileStore {
  getUri(path: string): string
  hasFile(path: string): boolean
  /** Returns the paths of the files in `directory`, or none if it does not exist. */
  listFiles(directory: string): string[]
  /** Resolves to 0 if the file's provider does not report a size. */
  getSizeBytes(uri: string): Promise<number>
  /** Resolves to the SHA-256 digest in hexadecimal, without reading the file into memory. */
  computeDigest(uri: string): Promise<string>
  getFreeSpaceBytes(): Promise<number>
  openReader(uri: string): Promise<FileReader>
  /** Creates `directory` if it is absent, and keeps its contents out of the system's backups. */
  excludeFromBackup(directory: string): Promise<void>
  /** Creates the parent directory and overwrites an existing file. */
  copyFile(sourceUri: string, path: string): Promise<void>
  /** Creates the parent directory and overwrites an existing file. */
  writeFile(path: string, bytes: Uint8Array): Promise<void>
  /** Creates the parent directory and overwrites an existing file. */
  moveFile(sourceUri: string, path: string): Promise<void>
  /** The file must exist. */
  appendFile(path: string, bytes: Uint8Array): Promise<void>
  /** Does nothing if the file does not exist. */
  deleteFile(path: string): Promise<void>
  /** Like `deleteFile`, for a file outside the documents directory, such as a picker's copy. */
  deleteExternalFile(uri: string): Promise<void>
}

export class FileTooLargeError extends Error {}

/** Reads a whole file. Throws `FileTooLargeError` before reading one above `maxSizeBytes`. */
export async function readFileBytes(
  fileStore: FileStore,
  uri: string,
  maxSizeBytes = Infinity
): Promise<Uint8Array> {
  const reader = await fileStore.openReader(uri)
  try {
    if (reader.sizeBytes > maxSizeBytes) {
      throw new FileTooLargeError(
        `sizeBytes must be at most ${maxSizeBytes}, received ${reader.sizeBytes}`
      )
    }
    return await reader.readBytes(0, reader.sizeBytes)
  } finally {
    reader.close()
  }
}
