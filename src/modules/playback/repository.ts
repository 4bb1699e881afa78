import { z } from "zod"

import { readRecords, writeRecord } from "@/lib/record-storage"
import type { KeyValueStorage } from "@/services/key-value-storage"

const KEY_PREFIX = "playback:"

const sessionSchema = z
  .object({
    queueTrackIds: z.array(z.string()).readonly(),
    trackId: z.string(),
    positionMs: z.number(),
  })
  .partial()

export async function readSession(
  storage: KeyValueStorage
): Promise<z.infer<typeof sessionSchema>> {
  const { records } = await readRecords(storage, KEY_PREFIX, sessionSchema)
  return Object.assign({}, ...records)
}

// The queue can hold thousands of ids, so it is not rewritten with every position.
export function writeQueue(
  storage: KeyValueStorage,
  queueTrackIds: readonly string[]
): Promise<void> {
  return writeRecord(storage, `${KEY_PREFIX}queue`, sessionSchema, { queueTrackIds })
}

export function writePosition(
  storage: KeyValueStorage,
  trackId: string,
  positionMs: number
): Promise<void> {
  return writeRecord(storage, `${KEY_PREFIX}position`, sessionSchema, { trackId, positionMs })
}
