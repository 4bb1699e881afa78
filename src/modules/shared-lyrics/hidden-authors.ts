import { z } from "zod"

import { listKeys, readRecords, removeRecord, writeRecord } from "@/lib/record-storage"
import type { Session } from "@/modules/account/schema"
import { isCurrentSession } from "@/modules/account/store"
import type { Services } from "@/services/services"

import { useSharedLyricsStore } from "./store"

const handleSchema = z.string()

/** Hidden authors are not stored on the server, so these records are kept after a sign-out. */
function getKeyPrefix({ anonId }: Session): string {
  return `hidden-author:${anonId}:`
}

export async function loadHiddenAuthors({ storage }: Services, session: Session): Promise<void> {
  const { records } = await readRecords(storage, getKeyPrefix(session), handleSchema)
  if (isCurrentSession(session)) useSharedLyricsStore.setState({ hiddenHandles: records.sort() })
}

export async function hideAuthor(
  services: Services,
  session: Session,
  handle: string
): Promise<void> {
  await writeRecord(services.storage, getKeyPrefix(session) + handle, handleSchema, handle)
  await loadHiddenAuthors(services, session)
}

export async function unhideAuthor(
  services: Services,
  session: Session,
  handle: string
): Promise<void> {
  await removeRecord(services.storage, getKeyPrefix(session) + handle)
  await loadHiddenAuthors(services, session)
}

export async function removeHiddenAuthors({ storage }: Services, session: Session): Promise<void> {
  const keys = await listKeys(storage, getKeyPrefix(session))
  await Promise.all(keys.map((key) => removeRecord(storage, key)))
}
