import { removeRecord } from "@/lib/record-storage"
import type { Services } from "@/services/services"

import { readTrackKeyIndex } from "./repository"

// A file in these directories belongs to the track whose id precedes the first dot of its name.
export const AUDIO_DIRECTORY = "audio"
export const COVER_DIRECTORY = "covers"

/** Runs at every start-up, because iOS can reset the flag in file operations. */
export async function excludeResourcesFromBackup({ fileStore }: Services): Promise<void> {
  await fileStore.excludeFromBackup(AUDIO_DIRECTORY)
  await fileStore.excludeFromBackup(COVER_DIRECTORY)
}

/**
 * Removes the records and files of each absent track that `isTarget` accepts. It never rejects,
 * because the next start-up removes whatever is left.
 */
export async function removeResources(
  { storage, fileStore }: Services,
  isTarget: (trackId: string) => boolean
): Promise<void> {
  try {
    const { trackIds, dataKeys } = await readTrackKeyIndex(storage)
    const isOrphaned = (trackId: string): boolean => !trackIds.has(trackId) && isTarget(trackId)
    const keys = dataKeys.filter(({ trackId }) => isOrphaned(trackId))
    const paths = [AUDIO_DIRECTORY, COVER_DIRECTORY]
      .flatMap((directory) => fileStore.listFiles(directory))
      .filter((path) => isOrphaned(path.slice(path.indexOf("/") + 1).split(".", 1)[0] ?? ""))
    await Promise.allSettled([
      ...keys.map(({ key }) => removeRecord(storage, key)),
      ...paths.map((path) => fileStore.deleteFile(path)),
    ])
  } catch {
    // Without a complete listing, nothing is known to be an orphan.
  }
}
