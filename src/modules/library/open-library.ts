import { loadTracks, removeOrphans } from "@/modules/tracks/actions"
import { excludeResourcesFromBackup } from "@/modules/tracks/resources"
import type { Services } from "@/services/services"

import { installSampleTrack } from "./sample-track"

/**
 * Prepares and loads the library at start-up, before any screen can start an import or a restore.
 * Resolves to the keys of the records that failed validation.
 */
export async function openLibrary(services: Services): Promise<string[]> {
  await removeOrphans(services)
  await excludeResourcesFromBackup(services)
  await installSampleTrack(services)
  return loadTracks(services)
}
