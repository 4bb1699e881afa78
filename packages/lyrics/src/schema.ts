import { z } from "zod"

import { MAX_LYRIC_LINE_COUNT, MAX_LYRIC_LINE_LENGTH } from "./limits"
import { type LyricDocument, type LyricLine, VOICES } from "./model"

const timeMsSchema = z.int().nonnegative().nullable()

const lyricWordSchema = z.object({
  text: z.string(),
  startMs: timeMsSchema,
  endMs: timeMsSchema,
  reading: z.string().optional(),
  romaji: z.string().optional(),
  isReadingGenerated: z.boolean().optional(),
})

function hasConsistentWordText({ text, words }: LyricLine): boolean {
  return words.length === 0 || words.map((word) => word.text).join("") === text
}

export const lyricLineSchema = z
  .object({
    text: z.string().max(MAX_LYRIC_LINE_LENGTH),
    startMs: timeMsSchema,
    endMs: timeMsSchema,
    voice: z.literal(VOICES),
    isBackground: z.boolean().optional(),
    translation: z.string().optional(),
    romaji: z.string().optional(),
    words: z.array(lyricWordSchema),
  })
  .refine(hasConsistentWordText, {
    path: ["words"],
    error: "words[].text must concatenate to the line's text",
  }) satisfies z.ZodType<LyricLine>

export const lyricDocumentSchema = z.object({
  title: z.string().optional(),
  artist: z.string().optional(),
  album: z.string().optional(),
  language: z.string(),
  lines: z.array(lyricLineSchema).max(MAX_LYRIC_LINE_COUNT),
}) satisfies z.ZodType<LyricDocument>
