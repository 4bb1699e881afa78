import { z } from "zod"

/** Ids are embedded in storage keys and file names, so they contain no separator. */
export const idSchema = z.string().regex(/^[a-z0-9]{1,32}$/)

export const lyricTimingSchema = z.enum(["none", "line", "word"])

export const trackSchema = z.object({
  id: idSchema,
  title: z.string(),
  /** Empty when unknown. */
  artist: z.string(),
  album: z.string().nullable(),
  discNumber: z.int().optional(),
  trackNumber: z.int().nullable(),
  durationMs: z.int().nonnegative(),
  /** Relative to the documents directory. */
  fileUri: z.string(),
  /** Relative to the documents directory. */
  coverUri: z.string().nullable(),
  originalFileName: z.string(),
  /** The digest of the file that the user picked. */
  sourceHash: z.string(),
  isSample: z.boolean(),
  /** Null selects the global offset. Zero is an override. */
  syncOffsetMs: z.int().nullable(),
  activeLyricId: idSchema.nullable(),
  /** A copy of the active lyric's timing, so that listing the library reads no lyrics. */
  lyricTiming: lyricTimingSchema,
  addedAt: z.iso.datetime(),
})

export type Track = z.infer<typeof trackSchema>

export const SAMPLE_TRACK_ID = "sample"
