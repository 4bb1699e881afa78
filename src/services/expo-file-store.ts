import { Directory, File, FileMode, Paths } from "expo-file-system"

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
    const file = new File(uri)
    const handle = file.open(FileMode.ReadOnly)
    return {
      sizeBytes: file.size,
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
    await prepareDestination(path).write(bytes)
  },
  async moveFile(sourceUri, path) {
    await new File(sourceUri).move(prepareDestination(path), { overwrite: true })
  },
  async appendFile(path, bytes) {
    // On Android, File.write ignores a short write to a nearly full disk. A handle reports it.
    const handle = getFile(path).open(FileMode.Append)
    try {
      await handle.writeBytes(bytes)
    } finally {
      handle.close()
    }
  },
  deleteFile: async (path) => deleteIfExists(getFile(path)),
  deleteExternalFile: async (uri) => deleteIfExists(new File(uri)),
}
