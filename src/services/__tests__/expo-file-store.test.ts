import { shareAsync } from "expo-sharing"
import { beforeEach, expect, it, vi } from "vitest"

import { expoFileStore } from "../expo-file-store"
import { readFileBytes } from "../file-store"
import { expoShareSheet } from "../share-sheet"

const BYTES = Uint8Array.of(1, 2, 3)
const entriesByUri = vi.hoisted(() => new Map())

vi.mock("../../../modules/backup-exclusion", () => ({}))
vi.mock("expo-sharing", () => ({ shareAsync: vi.fn() }))
// Follows the Android implementation, on a full disk and with a provider that reports no size.
vi.mock("expo-file-system", () => {
  const joinPaths = (...segments) => segments.join("/")

  class File {
    size = 0

    constructor(...segments) {
      this.uri = joinPaths(...segments)
    }

    get exists() {
      return entriesByUri.has(this.uri)
    }

    create = () => entriesByUri.set(this.uri, { bytes: new Uint8Array() })
    delete = () => entriesByUri.delete(this.uri)
    copy = async ({ uri }) => entriesByUri.set(uri, { bytes: entriesByUri.get(this.uri).bytes })
    write = async () => {}

    open() {
      const { bytes, isPipe } = entriesByUri.get(this.uri)
      return {
        offset: isPipe ? null : 0,
        size: isPipe ? 0 : bytes.length,
        readBytes: async (length) => bytes.slice(0, length),
        writeBytes: () => Promise.reject(new Error("ENOSPC")),
        close() {},
      }
    }
  }
  return { File, FileMode: {}, Paths: { cache: "file:///cache", join: joinPaths } }
})

beforeEach(() => entriesByUri.clear())

it("reads a document whose provider reports no size", async () => {
  entriesByUri.set("content://song", { bytes: BYTES })

  expect(await readFileBytes(expoFileStore, "content://song")).toEqual(BYTES)
})

it("reads a document that is served as a pipe, and leaves no temporary file", async () => {
  entriesByUri.set("content://song", { bytes: BYTES, isPipe: true })

  expect(await readFileBytes(expoFileStore, "content://song")).toEqual(BYTES)
  expect([...entriesByUri.keys()]).toEqual(["content://song"])
})

it("rejects a write to a full disk", async () => {
  await expect(expoFileStore.writeFile("covers/kite.jpg", BYTES)).rejects.toThrow("ENOSPC")
})

it("shares no truncated file from a full disk", async () => {
  await expect(expoShareSheet.shareFile("backup.jsonl", [BYTES])).rejects.toThrow("ENOSPC")
  expect(shareAsync).not.toHaveBeenCalled()
  expect(entriesByUri.size).toBe(0)
})
