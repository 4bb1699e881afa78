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

  async function writeBlob(path: string, blob: Blob): Promise<void> {
    await set(path, blob, database)
    urisByPath.set(path, URL.createObjectURL(blob))
  }

  return {
    getUri: (path) => urisByPath.get(path) ?? "data:,",
    hasFile: (path) => urisByPath.has(path),
    listFiles: (directory) =>
      [...urisByPath.keys()].filter((path) => path.startsWith(`${directory}/`)),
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
    async deleteFile(path) {
      await del(path, database)
      urisByPath.delete(path)
    },
  }
}
