import { z } from "zod"

export const AUTH_PROVIDERS = ["google", "apple"] as const

export const authProviderSchema = z.enum(AUTH_PROVIDERS)
export type AuthProvider = z.infer<typeof authProviderSchema>

/** Query of `GET /auth/{provider}/authorize`, as an OAuth 2.0 client with PKCE sends it. */
export const authorizeQuerySchema = z.object({
  redirect_uri: z.string(),
  state: z.string().regex(/^[ -~]{1,256}$/),
  code_challenge: z.base64url().length(43),
  code_challenge_method: z.literal("S256"),
})
export type AuthorizeQuery = z.infer<typeof authorizeQuerySchema>

/** The `error` parameter of the app's return URL. `access_denied` is a cancellation or a refusal. */
export type AuthorizeErrorCode = "access_denied" | "temporarily_unavailable"

/** Body of `POST /auth/token`. */
export const tokenRequestSchema = z.object({
  code: z.string().min(1).max(256),
  codeVerifier: z.string().min(43).max(128),
})
export type TokenRequest = z.infer<typeof tokenRequestSchema>

export const tokenResponseSchema = z.object({ idToken: z.string() })
export type TokenResponse = z.infer<typeof tokenResponseSchema>

/** Body of `POST /auth/session`. */
export const sessionRequestSchema = z.object({
  provider: authProviderSchema,
  idToken: z.string().min(1).max(8192),
})
export type SessionRequest = z.infer<typeof sessionRequestSchema>

export const sessionResponseSchema = z.object({
  sessionToken: z.string(),
  anonId: z.string(),
  /** Unique, so a lyric belongs to this account exactly when its `authorHandle` is equal. */
  handle: z.string(),
  expiresAt: z.iso.datetime(),
})
export type SessionResponse = z.infer<typeof sessionResponseSchema>
