import { createId } from "@paralleldrive/cuid2"

import { runTrackBatch } from "@/modules/tracks/actions"
import type { Track } from "@/modules/tracks/schema"
import { getTrack, useTracksStore } from "@/modules/tracks/store"
import type { PickedFile } from "@/services/file-picker"
import type { Services } from "@/services/services"

import { type AudioErrorCode, getAudioErrorCode } from "./import-error"
import { type ImportContext, importNewTrack, relinkTrack } from "./import-track"
import { arePickedFilesCopies, type AudioSource, inspectSource } from "./store-audio"

type ImportOutcome = "added" | "relinked" | "duplicate"

export interface ImportFailure {
  fileName: string
  code: AudioErrorCode
}

export interface ImportSummary {
  fileCounts: Record<ImportOutcome | "cancelled", number>
  failures: ImportFailure[]
}

export interface ImportProgress {
  fileIndex: number
  fileCount: number
  fileName: string
}

interface ImportOptions {
  /** Aborting keeps the tracks that are complete, and discards the file in progress. */
  signal?: AbortSignal
  onProgress?: (progress: ImportProgress) => void
  /** An unavailable track that takes the file, whatever its content. */
  relinkTarget?: Track
}

/** Returns a function that finds the tracks with a given `sourceHash`, except any deleted since. */
function createTrackLookup(): (hash: string) => Track[] {
  const trackIdsByHash = new Map<string, string[]>()
  for (const { id, sourceHash } of useTracksStore.getState().tracksById.values()) {
    trackIdsByHash.set(sourceHash, [...(trackIdsByHash.get(sourceHash) ?? []), id])
  }
  return (hash) => trackIdsByHash.get(hash)?.flatMap((id) => getTrack(id) ?? []) ?? []
}

function createSourceImporter(
  context: ImportContext,
  relinkTarget: Track | undefined
): (source: AudioSource, fileIndex: number) => Promise<ImportOutcome> {
  const findTracks = createTrackLookup()
  const importedHashes = new Set<string>()
  // cuid2 takes milliseconds without a JIT, so the tracks of one import share one id and a counter.
  const idPrefix = createId()

  return async (source, fileIndex) => {
    const tracks = findTracks(source.hash)
    const unavailableTrack =
      relinkTarget ?? tracks.find((track) => !context.services.fileStore.hasFile(track.fileUri))
    const isInLibrary = importedHashes.has(source.hash) || (tracks.length > 0 && !unavailableTrack)
    if (isInLibrary) return "duplicate"

    if (unavailableTrack) await relinkTrack(context, source, unavailableTrack)
    else await importNewTrack(context, source, `${idPrefix}${fileIndex}`)
    importedHashes.add(source.hash)
    return unavailableTrack ? "relinked" : "added"
  }
}

/** Adds `files` one at a time. A file that fails leaves nothing behind, and stops no other. */
export function importAudioFiles(
  services: Services,
  files: readonly PickedFile[],
  { signal = new AbortController().signal, onProgress, relinkTarget }: ImportOptions = {}
): Promise<ImportSummary> {
  return runTrackBatch(services, async (batch) => {
    const context = { services, batch, signal, addedAt: new Date().toISOString() }
    const importSource = createSourceImporter(context, relinkTarget)
    const fileCounts = { added: 0, relinked: 0, duplicate: 0, cancelled: 0 }
    const failures: ImportFailure[] = []

    async function importFile(file: PickedFile, fileIndex: number): Promise<void> {
      onProgress?.({ fileIndex, fileCount: files.length, fileName: file.name })
      try {
        const outcome = await importSource(await inspectSource(services.fileStore, file), fileIndex)
        fileCounts[outcome] += 1
      } catch (error) {
        if (signal.aborted) fileCounts.cancelled += 1
        else failures.push({ fileName: file.name, code: getAudioErrorCode(error) })
      }
    }

    for (const [fileIndex, file] of files.entries()) {
      if (signal.aborted) fileCounts.cancelled += 1
      else await importFile(file, fileIndex)
      // A copy that cannot be deleted is in the temporary directory, which iOS purges.
      if (arePickedFilesCopies(services))
        await services.fileStore.deleteExternalFile(file.uri).catch(() => {})
    }
    return { fileCounts, failures }
  })
}
