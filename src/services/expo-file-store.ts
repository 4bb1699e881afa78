import { Directory, File, FileMode, Paths } from "expo-file-system"

import type { FileStore } from "./file-store"

function getFile(path: string): File {
  return new File(Paths.document, path)
}

function prepareDestination(path: string): File {
  const file = getFile(path)
  file.parentDirectory.create({ intermediates: true, idempotent: true })
  return file
}

export const expoFileStore: FileStore = {
  getUri: (path) => getFile(path).uri,
  hasFile: (path) => getFile(path).exists,
  listFiles(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath)
    return directory.exists ? directory.list().map((file) => `${directoryPath}/${file.name}`) : []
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
  async deleteFile(path) {
    const file = getFile(path)
    if (file.exists) file.delete()
  },
}
