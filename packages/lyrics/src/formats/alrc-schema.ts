import { z } from "zod"

// About 69 days, the longest time that an LRC tag can hold.
const MAX_TIME_MS = 99_999 * 60_000

const timeMsSchema = z.number().min(-MAX_TIME_MS).max(MAX_TIME_MS).nullish()
const textSchema = z.string().nullish()

const wordSchema = z.object({
  w: z.string(),
  f: timeMsSchema,
  t: timeMsSchema,
  l: textSchema,
  reading: textSchema,
  isReadingGenerated: z.boolean().nullish(),
  /** `t` was written only because other readers require it. */
  isEndDerived: z.boolean().nullish(),
})

const lineSchema = z.object({
  id: z.unknown().optional(),
  p: z.unknown().optional(),
  f: timeMsSchema,
  t: timeMsSchema,
  s: textSchema,
  tx: textSchema,
  lt: textSchema,
  tr: textSchema,
  w: z.array(wordSchema.nullable()).nullish(),
  /** Replaces `w` when a time is missing, which other readers would take as 0. */
  partialWords: z.array(wordSchema).nullish(),
})

const styleSchema = z.object({
  id: z.string(),
  p: z.unknown().optional(),
  t: z.number().nullish(),
})

/** The keys of ALRC v1 that Utaori uses. Keys that are whole words are its own extensions. */
export const alrcFileSchema = z.object({
  $schema: textSchema,
  li: z
    .object({ lng: textSchema, offset: timeMsSchema, isLanguageConfirmed: z.boolean().nullish() })
    .nullish(),
  si: z.array(z.object({ Key: textSchema, Value: textSchema })).nullish(),
  h: z.object({ s: z.array(styleSchema.nullable()).nullish() }).nullish(),
  l: z.array(lineSchema.nullable()),
})

export type AlrcFile = z.infer<typeof alrcFileSchema>
export type AlrcLine = z.infer<typeof lineSchema>
export type AlrcStyle = z.infer<typeof styleSchema>
export type AlrcWord = z.infer<typeof wordSchema>

export const BACKGROUND_STYLE_TYPE = 1
