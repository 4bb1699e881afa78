import { type SharedLyricRef, sharedLyricRefSchema } from "@utaori/api-contract"
import { z } from "zod"

import { listKeys, readRecord, removeRecord, writeRecord } from "@/lib/record-storage"
import type { KeyValueStorage } from "@/services/key-value-storage"

const KEY_PREFIX = "favorite-cache:"

const listSchema = z.array(sharedLyricRefSchema).readonly()
const fileSchema = z.string()

/** A copy of one account's favorites. The server has the originals, so a damaged record is a miss. */
interface FavoriteCache {
  readList(): Promise<readonly SharedLyricRef[] | null>
  writeList(favorites: readonly SharedLyricRef[]): Promise<void>
  listFileIds(): Promise<string[]>
  readFile(remoteId: string): Promise<string | null>
  writeFile(remoteId: string, content: string): Promise<void>
  removeFile(remoteId: string): Promise<void>
}

function getAccountPrefix(anonId: string): string {
  return `${KEY_PREFIX}${anonId}:`
}

export function openFavoriteCache(storage: KeyValueStorage, anonId: string): FavoriteCache {
  const listKey = `${getAccountPrefix(anonId)}list`
  const filePrefix = `${getAccountPrefix(anonId)}file:`

  async function readOrEvict<Data>(key: string, schema: z.ZodType<Data>): Promise<Data | null> {
    try {
      return await readRecord(storage, key, schema)
    } catch {
      await removeRecord(storage, key)
      return null
    }
  }

  return {
    readList: () => readOrEvict(listKey, listSchema),
    writeList: (favorites) => writeRecord(storage, listKey, listSchema, favorites),
    listFileIds: async () =>
      (await listKeys(storage, filePrefix)).map((key) => key.slice(filePrefix.length)),
    readFile: (remoteId) => readOrEvict(filePrefix + remoteId, fileSchema),
    writeFile: (remoteId, content) =>
      writeRecord(storage, filePrefix + remoteId, fileSchema, content),
    removeFile: (remoteId) => removeRecord(storage, filePrefix + remoteId),
  }
}

/** Removes the cache of every account except `currentAnonId`. */
export async function removeOtherFavoriteCaches(
  storage: KeyValueStorage,
  currentAnonId: string | undefined
): Promise<void> {
  const keys = (await listKeys(storage, KEY_PREFIX)).filter(
    (key) => currentAnonId === undefined || !key.startsWith(getAccountPrefix(currentAnonId))
  )
  await Promise.all(keys.map((key) => removeRecord(storage, key)))
}
