import { getLyricTiming } from "@utaori/lyrics"
import { type LyricParseResult, parseLyricText, parseSyltEntries } from "@utaori/lyrics/formats"
import { maxBy } from "es-toolkit/array"
import { type IAudioMetadata, LyricsContentType, TimestampFormat } from "music-metadata"
import { z } from "zod"

import type { ParsedLyricFile } from "@/modules/lyrics/lyric-file"
import { TIMING_RANKS } from "@/modules/lyrics/schema"

import { decodeLegacyText } from "./legacy-text"

/** ffmpeg writes lyrics as TXXX:USLT or TXXX:lyrics-eng, and ID3v2.2 calls the frame ULT. */
const LYRIC_TAG_ID_PATTERN = /^(?:TXXX:)?(?:US?LT|SYLT|©lyr|(?:UNSYNCED ?)?LYRICS(?:-.*)?)$/i
const MIN_MPEG_1_SAMPLE_RATE_HZ = 32_000

const textTagSchema = z.union([
  z.string(),
  z.object({ text: z.string() }).transform((tag) => tag.text),
])
const syltTagSchema = z.object({
  contentType: z.number(),
  timeStampFormat: z.number(),
  syncText: z.array(z.object({ text: z.string(), timestamp: z.number() })),
})

function getMp3FrameDurationMs(sampleRateHz: number = 44_100): number {
  return ((sampleRateHz < MIN_MPEG_1_SAMPLE_RATE_HZ ? 576 : 1152) * 1000) / sampleRateHz
}

function parseLyricTag(value: unknown, sampleRateHz: number | undefined): LyricParseResult | null {
  const syltTag = syltTagSchema.safeParse(value).data
  if (syltTag) {
    // The higher content types are chords, events and trivia.
    if (syltTag.contentType > LyricsContentType.text) return null
    const isInFrames = syltTag.timeStampFormat === TimestampFormat.mpegFrameNumber
    const unitMs = isInFrames ? getMp3FrameDurationMs(sampleRateHz) : 1
    return parseSyltEntries(
      syltTag.syncText.map(({ text, timestamp }) => ({
        text: decodeLegacyText(text),
        timestampMs: timestamp * unitMs,
      }))
    )
  }
  const text = textTagSchema.safeParse(value).data
  return text === undefined ? null : parseLyricText(decodeLegacyText(text))
}

/**
 * Returns the most finely timed of the file's valid lyric tags. It reads the native tags, because
 * music-metadata's `common.lyrics` drops word tags, `[offset:]` and TXXX frames.
 */
export function findEmbeddedLyrics({
  native,
  format,
}: IAudioMetadata): ParsedLyricFile | undefined {
  const results = Object.values(native)
    .flat()
    .filter((tag) => LYRIC_TAG_ID_PATTERN.test(tag.id))
    .map((tag) => parseLyricTag(tag.value, format.sampleRate))
    .filter((result) => result?.ok === true)
  return maxBy(results, ({ document }) => TIMING_RANKS[getLyricTiming(document.lines)])
}
