import { getLyricTiming, lyricLineSchema, MAX_LYRIC_LINE_COUNT } from "@utaori/lyrics"
import { once } from "es-toolkit/function"
import { z } from "zod"

import { idSchema, lyricTimingSchema } from "@/modules/tracks/schema"

/** One version of a track's lyrics. A line or a word is identified by its index. */
export const lyricSchema = z.object({
  id: idSchema,
  trackId: idSchema,
  format: z.enum(["lrc", "alrc"]),
  timing: lyricTimingSchema,
  language: z.string(),
  source: z.enum(["imported", "edited", "online", "sample"]),
  remoteId: z.string().optional(),
  updatedAt: z.iso.datetime(),
  lines: z.array(lyricLineSchema),
})

export type Lyric = z.infer<typeof lyricSchema>

/** A version whose lines are not validated yet. Validating them is most of the cost of a read. */
export const unverifiedLyricSchema = lyricSchema.extend({ lines: z.unknown() })

export type UnverifiedLyric = z.infer<typeof unverifiedLyricSchema>

/**
 * Also checks what the app guarantees by construction for the versions that it creates. A restore
 * validates thousands of versions, so the schema is compiled, on first use.
 */
export const getExternalLyricSchema = once(() =>
  z.compile(
    lyricSchema.refine(
      ({ lines, timing }) =>
        lines.length <= MAX_LYRIC_LINE_COUNT && timing === getLyricTiming(lines)
    )
  )
)

/** A finer timing has a higher rank. */
export const TIMING_RANKS: Record<Lyric["timing"], number> = { none: 0, line: 1, word: 2 }

/** The id of the version that is bundled with the sample track. */
export const SAMPLE_LYRIC_ID = "sample"
