import { sha256 } from "@noble/hashes/sha2.js"
import { bytesToHex, concatBytes } from "@noble/hashes/utils.js"

import type { FileStore } from "@/services/file-store"

const DOCUMENTS_URI = "file:///documents/"

export interface InMemoryFileStore extends FileStore {
  /** Also holds the files outside the documents directory, such as picked ones. */
  bytesByUri: Map<string, Uint8Array>
  freeSpaceBytes: number
  backupExcludedDirectories: Set<string>
}

export function createInMemoryFileStore(): InMemoryFileStore {
  const bytesByUri = new Map<string, Uint8Array>()

  function getBytes(uri: string): Uint8Array {
    const bytes = bytesByUri.get(uri)
    if (!bytes) throw new Error(`no file exists at uri ${uri}`)
    return bytes
  }

  return {
    bytesByUri,
    freeSpaceBytes: Infinity,
    backupExcludedDirectories: new Set(),
    getUri: (path) => DOCUMENTS_URI + path,
    hasFile: (path) => bytesByUri.has(DOCUMENTS_URI + path),
    listFiles: (directory) =>
      [...bytesByUri.keys()]
        .filter((uri) => uri.startsWith(`${DOCUMENTS_URI}${directory}/`))
        .map((uri) => uri.slice(DOCUMENTS_URI.length)),
    getSizeBytes: async (uri) => getBytes(uri).length,
    computeDigest: async (uri) => bytesToHex(sha256(getBytes(uri))),
    async getFreeSpaceBytes() {
      return this.freeSpaceBytes
    },
    async excludeFromBackup(directory) {
      this.backupExcludedDirectories.add(directory)
    },
    async openReader(uri) {
      const bytes = getBytes(uri)
      return {
        sizeBytes: bytes.length,
        readBytes: async (offset, length) => bytes.slice(offset, offset + length),
        close() {},
      }
    },
    copyFile: async (sourceUri, path) =>
      void bytesByUri.set(DOCUMENTS_URI + path, getBytes(sourceUri)),
    writeFile: async (path, bytes) => void bytesByUri.set(DOCUMENTS_URI + path, bytes),
    async moveFile(sourceUri, path) {
      bytesByUri.set(DOCUMENTS_URI + path, getBytes(sourceUri))
      bytesByUri.delete(sourceUri)
    },
    async appendFile(path, bytes) {
      bytesByUri.set(DOCUMENTS_URI + path, concatBytes(getBytes(DOCUMENTS_URI + path), bytes))
    },
    deleteExternalFile: async (uri) => void bytesByUri.delete(uri),
    deleteFile: async (path) => void bytesByUri.delete(DOCUMENTS_URI + path),
  }
}
