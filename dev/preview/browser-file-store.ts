import { createStore, del, entries, set } from "idb-keyval"

import type { FileStore } from "@/services/file-store"

async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob()
}

/** Keeps files in IndexedDB, and exposes each through an object URL. */
export async function createBrowserFileStore(): Promise<FileStore> {
  const database = createStore("utaori", "files")
  const storedFiles = await entries<string, Blob>(database)
  const urisByPath = new Map(storedFiles.map(([path, blob]) => [path, URL.createObjectURL(blob)]))

  function getUri(path: string): string {
    return urisByPath.get(path) ?? "data:,"
  }

  async function writeBlob(path: string, blob: Blob): Promise<void> {
    await set(path, blob, database)
    const previousUri = urisByPath.get(path)
    if (previousUri !== undefined) URL.revokeObjectURL(previousUri)
    urisByPath.set(path, URL.createObjectURL(blob))
  }

  async function deleteFile(path: string): Promise<void> {
    const uri = urisByPath.get(path)
    if (uri === undefined) return
    await del(path, database)
    urisByPath.delete(path)
    URL.revokeObjectURL(uri)
  }

  return {
    getUri,
    hasFile: (path) => urisByPath.has(path),
    listFiles: (directory) =>
      [...urisByPath.keys()].filter((path) => path.startsWith(`${directory}/`)),
    getSizeBytes: async (uri) => (await fetchBlob(uri)).size,
    async computeDigest(uri) {
      const digest = await crypto.subtle.digest("SHA-256", await (await fetch(uri)).arrayBuffer())
      return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, "0")).join(
        ""
      )
    },
    async getFreeSpaceBytes() {
      const { quota = Infinity, usage = 0 } = await navigator.storage.estimate()
      return quota - usage
    },
    async excludeFromBackup() {},
    async openReader(uri) {
      const blob = await fetchBlob(uri)
      return {
        sizeBytes: blob.size,
        readBytes: async (offset, length) =>
          new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
        close() {},
      }
    },
    copyFile: async (sourceUri, path) => writeBlob(path, await fetchBlob(sourceUri)),
    writeFile: (path, bytes) => writeBlob(path, new Blob([bytes.slice()])),
    async moveFile(sourceUri, path) {
      await writeBlob(path, await fetchBlob(sourceUri))
      const sourcePath = [...urisByPath].find(([, uri]) => uri === sourceUri)?.[0]
      if (sourcePath !== undefined) await deleteFile(sourcePath)
    },
    async appendFile(path, bytes) {
      await writeBlob(path, new Blob([await fetchBlob(getUri(path)), bytes.slice()]))
    },
    deleteFile,
    deleteExternalFile: async (uri) => URL.revokeObjectURL(uri),
  }
}
