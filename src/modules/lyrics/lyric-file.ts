import { type LyricDocument, MAX_LYRIC_FILE_BYTES } from "@utaori/lyrics"
import { type LyricErrorCode, type LyricParseResult, parseLyricFile } from "@utaori/lyrics/formats"

import { RecordTooLargeError } from "@/lib/record-storage"
import type { TrackWriter } from "@/modules/tracks/actions"
import type { Track } from "@/modules/tracks/schema"
import { getTrack } from "@/modules/tracks/store"
import { getFallbackTitle, MAX_TAG_LENGTH, normalizeTagText } from "@/modules/tracks/tags"
import { FileTooLargeError, readFileBytes } from "@/services/file-store"
import type { Services } from "@/services/services"

import { createLyric, getStoredFormat, saveActiveLyric } from "./versions"

export type ImportErrorCode =
  | LyricErrorCode
  | "read_failed"
  | "record_too_large"
  | "track_missing"
  | "write_failed"

export type ParsedLyricFile = Extract<LyricParseResult, { ok: true }>

interface ImportFailure {
  ok: false
  error: { code: ImportErrorCode }
}

function createFailure(code: ImportErrorCode): ImportFailure {
  return { ok: false, error: { code } }
}

/** Checks the size first, so that a large file that was picked by mistake is never read. */
export async function readLyricFile(
  { fileStore }: Services,
  uri: string
): Promise<{ ok: true; bytes: Uint8Array } | ImportFailure> {
  try {
    return { ok: true, bytes: await readFileBytes(fileStore, uri, MAX_LYRIC_FILE_BYTES) }
  } catch (error) {
    return createFailure(error instanceof FileTooLargeError ? "file_too_large" : "read_failed")
  }
}

/**
 * A track without tags has no artist, and its file name as its title. The result has only values of
 * `document`, because in a batch `track` can be older than its record.
 */
function getMissingTags(track: Track, document: LyricDocument): Partial<Track> {
  if (track.artist !== "") return {}
  const [title, artist, album] = [document.title, document.artist, document.album].map((tag) =>
    tag && tag.length <= MAX_TAG_LENGTH ? normalizeTagText(tag) : undefined
  )
  const hasFallbackTitle = track.title === getFallbackTitle(track.originalFileName)
  return {
    ...(title && hasFallbackTitle && { title }),
    ...(artist && { artist }),
    ...(album && track.album === null && { album }),
  }
}

/** Parses `bytes` and adds them as the track's active version. A failure leaves the track as it was. */
export async function importLyricFile(
  services: Services,
  trackId: string,
  bytes: Uint8Array,
  batch?: TrackWriter
): Promise<ParsedLyricFile | ImportFailure> {
  const track = getTrack(trackId)
  if (!track) return createFailure("track_missing")
  const result = parseLyricFile(bytes, { durationMs: track.durationMs })
  if (!result.ok) return result

  const format = getStoredFormat(result.format)
  const lyric = createLyric(trackId, result.document, { source: "imported", format })
  const trackChanges = getMissingTags(track, result.document)
  try {
    await saveActiveLyric(services, lyric, { trackChanges, batch })
    return result
  } catch (error) {
    return createFailure(error instanceof RecordTooLargeError ? "record_too_large" : "write_failed")
  }
}
