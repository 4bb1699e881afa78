import { z } from "zod"

export const API_ERROR_STATUSES = {
  invalid_request: 400,
  invalid_grant: 400,
  invalid_id_token: 401,
  unauthorized: 401,
  forbidden: 403,
  not_found: 404,
  payload_too_large: 413,
  invalid_lyric_file: 422,
  untimed_lyrics: 422,
  rate_limited: 429,
  internal_error: 500,
  unavailable: 503,
} as const

export type ApiErrorCode = keyof typeof API_ERROR_STATUSES

/** `code` is any string, so that an installed app can read a code that a later server adds. */
export const errorResponseSchema = z.object({
  error: z.object({ code: z.string(), message: z.string() }),
})
export type ErrorResponse = z.infer<typeof errorResponseSchema>
