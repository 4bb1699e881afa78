import {
  CouldNotDetermineFileTypeError,
  getArtist,
  getCover,
  type IAudioMetadata,
  type IPicture,
  UnsupportedFileTypeError,
} from "music-metadata"

import type { ParsedLyricFile } from "@/modules/lyrics/lyric-file"
import type { Track } from "@/modules/tracks/schema"
import { createSeekTableTag } from "@/modules/tracks/seek-table"
import { type FrameListener, scanFrames } from "@/modules/tracks/seek-table/frame-scanner"
import { getFallbackTitle, normalizeTagText } from "@/modules/tracks/tags"
import type { FileReader } from "@/services/file-store"
import type { Services } from "@/services/services"

import { getPlayableExtension } from "./audio-formats"
import { findEmbeddedLyrics } from "./embedded-lyrics"
import { AudioImportError } from "./import-error"
import { decodeLegacyText } from "./legacy-text"
import { parseMetadata } from "./parse-metadata"

export interface AudioInfo {
  extension: string
  durationMs: number
  /** To be written before the file's bytes. Null if the platform seeks precisely without it. */
  seekTableTag: Uint8Array | null
  tags: Pick<Track, "title" | "artist" | "album" | "discNumber" | "trackNumber">
  cover: IPicture | undefined
  lyrics: ParsedLyricFile | undefined
}

interface AudioStream extends Pick<AudioInfo, "extension" | "durationMs" | "seekTableTag"> {
  metadata: IAudioMetadata | undefined
}

/** Sums the frames, because a header's duration is absent or wrong in cut and joined files. */
async function readMp3Stream(
  reader: FileReader,
  platform: Services["platform"]
): Promise<AudioStream | null> {
  let durationMs = 0
  const addFrameDuration: FrameListener = (_offset, header) => {
    durationMs += header.durationMs
  }
  let seekTableTag: Uint8Array | null = null
  if (platform === "android") seekTableTag = await createSeekTableTag(reader, addFrameDuration)
  else await scanFrames(reader, addFrameDuration)
  if (durationMs === 0) return null
  // The audio plays even if its tag is damaged, or above the parser's memory limit.
  const metadata = await parseMetadata(reader, { mimeType: "audio/mpeg" }).catch(() => undefined)
  return { extension: "mp3", durationMs, seekTableTag, metadata }
}

function throwParseFailure(error: unknown): never {
  const isOtherContent =
    error instanceof CouldNotDetermineFileTypeError || error instanceof UnsupportedFileTypeError
  throw new AudioImportError(isOtherContent ? "not_audio" : "damaged_file", String(error))
}

async function readContainerStream(
  reader: FileReader,
  platform: Services["platform"]
): Promise<AudioStream> {
  const metadata = await parseMetadata(reader, { duration: true }).catch(throwParseFailure)
  const { hasAudio, duration, container, codec } = metadata.format
  if (!hasAudio || !duration || !Number.isFinite(duration)) {
    throw new AudioImportError("damaged_file", `container ${container} has no audio samples`)
  }
  const extension = getPlayableExtension(metadata.format, platform)
  if (extension === undefined) {
    const message = `platform ${platform} cannot play codec ${codec} in container ${container}`
    throw new AudioImportError("unsupported_format", message)
  }
  return { extension, durationMs: duration * 1000, seekTableTag: null, metadata }
}

function decodeTag(text: string = ""): string {
  return normalizeTagText(decodeLegacyText(text))
}

function getOrdinal(value: number = 0): number | undefined {
  return Number.isSafeInteger(value) && value > 0 ? value : undefined
}

/** Identifies a file by its content. Throws `AudioImportError` unless `platform` can play it. */
export async function readAudioInfo(
  reader: FileReader,
  fileName: string,
  platform: Services["platform"]
): Promise<AudioInfo> {
  if (reader.sizeBytes === 0) throw new AudioImportError("empty_file", "sizeBytes is 0")
  const { metadata, ...stream } =
    (await readMp3Stream(reader, platform)) ?? (await readContainerStream(reader, platform))
  const common = metadata?.common
  const lyrics = metadata && findEmbeddedLyrics(metadata)
  const cover = metadata && getCover(metadata)

  return {
    ...stream,
    durationMs: Math.round(stream.durationMs),
    lyrics,
    // An ID3 picture can also be a link.
    cover: cover?.format.startsWith("image/") ? cover : undefined,
    tags: {
      title: decodeTag(common?.title || lyrics?.document.title) || getFallbackTitle(fileName),
      artist: decodeTag((common && getArtist(common)) || lyrics?.document.artist),
      album: decodeTag(common?.album || lyrics?.document.album) || null,
      discNumber: getOrdinal(common?.discNumber),
      trackNumber: getOrdinal(common?.trackNumber) ?? null,
    },
  }
}
