import { MAX_PUBLISH_SIZE_BYTES, type PublishRequest } from "@utaori/api-contract"
import { getLyricTiming } from "@utaori/lyrics"
import { parseLyricText } from "@utaori/lyrics/formats"

import { computeHash } from "../crypto"
import { ApiError } from "../http/errors"
import type { NewLyric } from "../store"
import { createSearchFields } from "./search"

/** Validates the uploaded file and derives the fields that are stored with it. */
export function createNewLyric(
  authorId: string,
  { title, artist, content }: PublishRequest
): NewLyric {
  const bytes = Buffer.from(content)
  if (bytes.length > MAX_PUBLISH_SIZE_BYTES) {
    throw new ApiError(
      "payload_too_large",
      `content must be at most ${MAX_PUBLISH_SIZE_BYTES} bytes as UTF-8, received ${bytes.length}`
    )
  }
  const result = parseLyricText(content)
  if (!result.ok) throw new ApiError("invalid_lyric_file", result.error.message)
  const timing = getLyricTiming(result.document.lines)
  if (timing === "none") throw new ApiError("untimed_lyrics", "content has no timed line")
  return {
    authorId,
    title,
    artist,
    timing,
    content: bytes,
    publishHash: computeHash(JSON.stringify([title, artist, content])),
    ...createSearchFields(title, artist),
  }
}
