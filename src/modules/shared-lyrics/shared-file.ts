import type { LyricDocument } from "@utaori/lyrics"
import { parseLyricText } from "@utaori/lyrics/formats"

import { RequestError } from "@/modules/account/request-error"
import type { Lyric } from "@/modules/lyrics/schema"
import { createLyric, getStoredFormat, saveActiveLyric } from "@/modules/lyrics/versions"
import type { Services } from "@/services/services"

export interface SharedFile {
  document: LyricDocument
  format: Lyric["format"]
}

export function parseSharedFile(content: string): SharedFile {
  const result = parseLyricText(content)
  if (!result.ok) throw new RequestError("invalidLyrics", result.error.message)
  return { document: result.document, format: getStoredFormat(result.format) }
}

/** Adds `file` to the track as its active lyric version. */
export function applySharedFile(
  services: Services,
  trackId: string,
  remoteId: string,
  { document, format }: SharedFile
): Promise<void> {
  return saveActiveLyric(
    services,
    createLyric(trackId, document, { source: "online", format, remoteId })
  )
}
