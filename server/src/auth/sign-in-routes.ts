import {
  type AuthorizeErrorCode,
  authorizeQuerySchema,
  type AuthProvider,
  authProviderSchema,
  sessionRequestSchema,
  type SessionResponse,
  tokenRequestSchema,
  type TokenResponse,
} from "@utaori/api-contract"
import type { FastifyInstance } from "fastify"
import { z } from "zod"

import type { AppConfig } from "../config"
import { computeHash, computeKeyedHash, generateToken } from "../crypto"
import { ApiError, parseInput } from "../http/errors"
import type { SignInAttempt, Store } from "../store"
import { createProviderClient } from "./provider-client"
import { createProviderProfiles } from "./provider-profiles"
import { createSession } from "./sessions"
import { consumeAttempt, saveAttempt } from "./sign-in-attempts"

const EXPIRED_SIGN_IN_TEXT = `This sign-in has expired. Close this page and try again in Utaori.

ログインの有効期限が切れました。このページを閉じて、Utaoriでもう一度お試しください。
`

// The second is Apple's code for a cancellation.
const PROVIDER_REFUSAL_CODES = ["access_denied", "user_cancelled_authorize"]

const providerParamsSchema = z.object({ provider: authProviderSchema })
const printableAsciiSchema = z.string().regex(/^[ -~]{1,2048}$/)
const callbackQuerySchema = z.object({
  state: z.string().default(""),
  error: z.string().default(""),
  code: printableAsciiSchema.optional(),
  iss: printableAsciiSchema.optional(),
})

export function getCallbackUrl(publicUrl: string, provider: AuthProvider): string {
  return `${publicUrl}/auth/${provider}/callback`
}

function buildAppReturnUrl(
  attempt: SignInAttempt,
  result: { code: string } | { error: AuthorizeErrorCode }
): string {
  const url = new URL(attempt.appReturnUrl)
  for (const [name, value] of Object.entries({ ...result, state: attempt.appState })) {
    url.searchParams.set(name, value)
  }
  return url.href
}

export function registerSignInRoutes(app: FastifyInstance, config: AppConfig, store: Store): void {
  const profiles = createProviderProfiles(config.providers)
  const clients = {
    google: createProviderClient(profiles.google, getCallbackUrl(config.publicUrl, "google")),
    apple: createProviderClient(profiles.apple, getCallbackUrl(config.publicUrl, "apple")),
  }
  const options = {
    config: { rateLimit: { groupId: ":sign-in", max: config.rateLimits.signInRequestsPerMinute } },
  }

  app.get("/auth/:provider/authorize", options, async (request, reply) => {
    const { provider } = parseInput(providerParamsSchema, request.params)
    const query = parseInput(authorizeQuerySchema, request.query)
    if (!config.appReturnUrls.includes(query.redirect_uri)) {
      throw new ApiError("invalid_request", "redirect_uri is not a configured return URL")
    }
    const state = generateToken()
    const attempt: SignInAttempt = {
      provider,
      appReturnUrl: query.redirect_uri,
      appState: query.state,
      appCodeChallenge: query.code_challenge,
      nonce: generateToken(),
      providerCodeVerifier: generateToken(),
    }
    try {
      const authorizationUrl = await clients[provider].buildAuthorizationUrl(state, attempt)
      await saveAttempt(store, "state", state, attempt)
      return reply.redirect(authorizationUrl.href)
    } catch (error) {
      // The client is a browser, so the failure is returned to the app, which can present it.
      request.log.error({ err: error }, "authorization request failed")
      return reply.redirect(buildAppReturnUrl(attempt, { error: "temporarily_unavailable" }))
    }
  })

  app.get("/auth/:provider/callback", options, async (request, reply) => {
    const { provider } = parseInput(providerParamsSchema, request.params)
    const { state, error, code, iss } = parseInput(callbackQuerySchema, request.query)
    const attempt = await consumeAttempt(store, "state", state)
    if (attempt?.provider !== provider) return reply.status(400).send(EXPIRED_SIGN_IN_TEXT)
    if (PROVIDER_REFUSAL_CODES.includes(error)) {
      return reply.redirect(buildAppReturnUrl(attempt, { error: "access_denied" }))
    }
    if (error || !code) {
      return reply.redirect(buildAppReturnUrl(attempt, { error: "temporarily_unavailable" }))
    }
    const appCode = generateToken()
    const providerResponse = iss ? { code, iss } : { code }
    await saveAttempt(store, "code", appCode, { ...attempt, providerResponse })
    return reply.redirect(buildAppReturnUrl(attempt, { code: appCode }))
  })

  app.post("/auth/token", options, async (request): Promise<TokenResponse> => {
    const { code, codeVerifier } = parseInput(tokenRequestSchema, request.body)
    const attempt = await consumeAttempt(store, "code", code)
    if (!attempt) throw new ApiError("invalid_grant", "code is unknown, used or expired")
    if (computeHash(codeVerifier) !== attempt.appCodeChallenge) {
      throw new ApiError("invalid_grant", "codeVerifier does not match code_challenge")
    }
    const idToken = await clients[attempt.provider].fetchIdToken(attempt)
    await saveAttempt(store, "nonce", attempt.nonce, { ...attempt, providerResponse: undefined })
    return { idToken }
  })

  app.post("/auth/session", options, async (request): Promise<SessionResponse> => {
    const { provider, idToken } = parseInput(sessionRequestSchema, request.body)
    const claims = await clients[provider].verifyIdToken(idToken)
    const attempt = await consumeAttempt(store, "nonce", claims.nonce)
    if (attempt?.provider !== provider) {
      throw new ApiError("invalid_id_token", "The nonce claim is unknown, used or expired")
    }
    return createSession(store, computeKeyedHash(config.hashKey, `${provider}:${claims.sub}`))
  })
}
