import { z } from "zod"

/** Limit on the UTF-8 size of `content` in `POST /lyrics`. */
export const MAX_PUBLISH_SIZE_BYTES = 512 * 1024
export const MAX_QUERY_LENGTH = 200
export const MAX_TITLE_LENGTH = 200
export const MAX_ARTIST_LENGTH = 200
export const MAX_REPORT_COMMENT_LENGTH = 1000
export const DEFAULT_PAGE_SIZE = 20
export const MAX_PAGE_SIZE = 100

// Audio tags can contain NUL separators and unpaired surrogates, which PostgreSQL cannot store.
const CONTROL_OR_SURROGATE_PATTERN = /[\p{Cc}\p{Cs}]+/gu

const singleLineTextSchema = z
  .string()
  .overwrite((text) => text.replace(CONTROL_OR_SURROGATE_PATTERN, " "))
  .trim()

export const sharedLyricRefSchema = z.object({
  remoteId: z.string(),
  title: z.string(),
  artist: z.string(),
  timing: z.enum(["line", "word"]),
  authorHandle: z.string(),
  favoriteCount: z.int().nonnegative(),
  isFavorite: z.boolean(),
})
export type SharedLyricRef = z.infer<typeof sharedLyricRefSchema>

/** Query of `GET /me/favorites` and `GET /me/lyrics`. */
export const pageQuerySchema = z.object({
  cursor: z.string().optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
})

/** Query of `GET /lyrics`. */
export const searchQuerySchema = pageQuerySchema.extend({
  q: singleLineTextSchema.max(MAX_QUERY_LENGTH).default(""),
})

export const lyricPageSchema = z.object({
  items: z.array(sharedLyricRefSchema),
  /** The `cursor` of the next page, or null on the last page. */
  nextCursor: z.string().nullable(),
})
export type LyricPage = z.infer<typeof lyricPageSchema>

/** Body of `POST /lyrics`. `content` is the text of the lyric file. */
export const publishRequestSchema = z.object({
  title: singleLineTextSchema.min(1).max(MAX_TITLE_LENGTH),
  artist: singleLineTextSchema.min(1).max(MAX_ARTIST_LENGTH),
  content: z.string(),
})
export type PublishRequest = z.infer<typeof publishRequestSchema>

export const REPORT_REASONS = ["incorrect", "offensive", "copyright", "spam", "other"] as const
export type ReportReason = (typeof REPORT_REASONS)[number]

/** Body of `POST /lyrics/{id}/reports`. */
export const reportRequestSchema = z.object({
  reason: z.enum(REPORT_REASONS),
  comment: singleLineTextSchema.max(MAX_REPORT_COMMENT_LENGTH).optional(),
})
export type ReportRequest = z.infer<typeof reportRequestSchema>
