import { createId } from "@paralleldrive/cuid2"
import { Directory, File, type FileHandle, FileMode, Paths } from "expo-file-system"

import { excludeFromBackup } from "../../modules/backup-exclusion"
import type { FileStore } from "./file-store"

function getFile(path: string): File {
  return new File(Paths.document, path)
}

function prepareDestination(path: string): File {
  const file = getFile(path)
  file.parentDirectory.create({ intermediates: true, idempotent: true })
  return file
}

async function deleteIfExists(file: File): Promise<void> {
  if (file.exists) file.delete()
}

/** An Android document provider can serve a file as a pipe, which has no offset and no size. */
async function openSeekableHandle(file: File): Promise<FileHandle> {
  const handle = file.open(FileMode.ReadOnly)
  if (handle.offset !== null) return handle
  handle.close()

  const temporaryFile = new File(Paths.cache, createId())
  try {
    await file.copy(temporaryFile)
    return temporaryFile.open(FileMode.ReadOnly)
  } finally {
    // An open handle keeps the content of a deleted file readable.
    await deleteIfExists(temporaryFile)
  }
}

/**
 * Rejects on a full disk, which `File.write` does not: Android ignores a short write, and an append
 * on iOS raises an Objective-C exception.
 */
export async function appendBytes(file: File, bytes: Uint8Array): Promise<void> {
  const handle = file.open(FileMode.Append)
  try {
    await handle.writeBytes(bytes)
  } finally {
    handle.close()
  }
}

export const expoFileStore: FileStore = {
  getUri: (path) => getFile(path).uri,
  hasFile: (path) => getFile(path).exists,
  listFiles(directoryPath) {
    // Directory.list would create a native object and parse several URLs for each file.
    const { files } = new Directory(Paths.document, directoryPath).info()
    return (files ?? []).map((fileName) => `${directoryPath}/${fileName}`)
  },
  getSizeBytes: async (uri) => new File(uri).size ?? 0,
  computeDigest: async (uri) => new File(uri).digest("SHA-256"),
  getFreeSpaceBytes: async () => Paths.availableDiskSpace,
  async excludeFromBackup(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath)
    directory.create({ intermediates: true, idempotent: true })
    await excludeFromBackup(directory.uri)
  },
  async openReader(uri) {
    const handle = await openSeekableHandle(new File(uri))
    return {
      // File.size is what the document provider reports, which can be 0 or out of date.
      sizeBytes: handle.size ?? 0,
      readBytes(offset, length) {
        handle.offset = offset
        return handle.readBytes(length)
      },
      close: () => handle.close(),
    }
  },
  async copyFile(sourceUri, path) {
    await new File(sourceUri).copy(prepareDestination(path), { overwrite: true })
  },
  async writeFile(path, bytes) {
    const file = getFile(path)
    file.create({ intermediates: true, overwrite: true })
    await appendBytes(file, bytes)
  },
  async moveFile(sourceUri, path) {
    await new File(sourceUri).move(prepareDestination(path), { overwrite: true })
  },
  appendFile: async (path, bytes) => appendBytes(getFile(path), bytes),
  deleteFile: async (path) => deleteIfExists(getFile(path)),
  deleteExternalFile: async (uri) => deleteIfExists(new File(uri)),
}
