import { createRemoteJWKSet, errors as joseErrors, jwtVerify, type JWTVerifyGetKey } from "jose"
import * as openid from "openid-client"
import { z } from "zod"

import { computeHash } from "../crypto"
import { ApiError } from "../http/errors"
import type { SignInAttempt } from "../store"
import type { ProviderProfile } from "./provider-profiles"

const PROVIDER_TIMEOUT_SECONDS = 5
const CLOCK_TOLERANCE_SECONDS = 30

// Parsing drops every other claim, so an e-mail address in a token goes no further.
const identityClaimsSchema = z.object({ sub: z.string().min(1), nonce: z.string() })

export interface ProviderClient {
  buildAuthorizationUrl(state: string, attempt: SignInAttempt): Promise<URL>
  /** Redeems the authorization code in `attempt.providerResponse`. */
  fetchIdToken(attempt: SignInAttempt): Promise<string>
  /** Checks signature, issuer, audience and expiry. The caller checks the nonce. */
  verifyIdToken(idToken: string): Promise<z.infer<typeof identityClaimsSchema>>
}

interface ProviderMetadata {
  configuration: openid.Configuration
  getSigningKey: JWTVerifyGetKey
}

function createUnavailableError(cause: unknown): ApiError {
  return new ApiError("unavailable", "The request to the identity provider failed", { cause })
}

/** Distinguishes an invalid token from a failure to download the provider's key set. */
function isInvalidTokenError(error: unknown): error is joseErrors.JOSEError {
  const keySetErrorCodes = [
    joseErrors.JOSEError,
    joseErrors.JWKSTimeout,
    joseErrors.JWKSInvalid,
  ].map((errorClass) => errorClass.code)
  return error instanceof joseErrors.JOSEError && !keySetErrorCodes.includes(error.code)
}

async function discoverProvider(profile: ProviderProfile): Promise<ProviderMetadata> {
  const issuerUrl = new URL(profile.issuer)
  const configuration = await openid.discovery(
    issuerUrl,
    profile.clientId,
    undefined,
    async (...request) => openid.ClientSecretPost(await profile.getClientSecret())(...request),
    {
      timeout: PROVIDER_TIMEOUT_SECONDS,
      // readConfig accepts an http issuer only on a loopback host.
      execute: issuerUrl.protocol === "http:" ? [openid.allowInsecureRequests] : [],
    }
  )
  const { jwks_uri: keySetUrl } = configuration.serverMetadata()
  if (!keySetUrl) throw new Error(`The metadata of issuer ${profile.issuer} has no jwks_uri`)
  return { configuration, getSigningKey: createRemoteJWKSet(new URL(keySetUrl)) }
}

export function createProviderClient(
  profile: ProviderProfile,
  callbackUrl: string
): ProviderClient {
  let cachedMetadata: ProviderMetadata | undefined

  // Discovery is lazy, so that a provider outage does not prevent the server from starting.
  async function getMetadata(): Promise<ProviderMetadata> {
    cachedMetadata ??= await discoverProvider(profile)
    return cachedMetadata
  }

  return {
    async buildAuthorizationUrl(state, attempt) {
      const { configuration } = await getMetadata()
      return openid.buildAuthorizationUrl(configuration, {
        ...profile.authorizationParameters,
        redirect_uri: callbackUrl,
        state,
        nonce: attempt.nonce,
        code_challenge: computeHash(attempt.providerCodeVerifier),
        code_challenge_method: "S256",
      })
    },

    async fetchIdToken(attempt) {
      try {
        const { configuration } = await getMetadata()
        const tokens = await openid.authorizationCodeGrant(
          configuration,
          new URL(`${callbackUrl}?${new URLSearchParams(attempt.providerResponse)}`),
          { pkceCodeVerifier: attempt.providerCodeVerifier, expectedNonce: attempt.nonce }
        )
        return z.string().parse(tokens.id_token)
      } catch (error) {
        if (!(error instanceof openid.ResponseBodyError)) throw createUnavailableError(error)
        throw error.error === "invalid_grant"
          ? new ApiError("invalid_grant", "The provider rejected its authorization code")
          : createUnavailableError(new Error(`The token endpoint returned ${error.error}`))
      }
    },

    async verifyIdToken(idToken) {
      try {
        const { getSigningKey } = await getMetadata()
        const { payload } = await jwtVerify(idToken, getSigningKey, {
          algorithms: ["RS256"],
          issuer: [profile.issuer, ...profile.issuerAliases],
          audience: profile.clientId,
          requiredClaims: ["exp"],
          clockTolerance: CLOCK_TOLERANCE_SECONDS,
        })
        return identityClaimsSchema.parse(payload)
      } catch (error) {
        if (error instanceof z.ZodError)
          throw new ApiError("invalid_id_token", z.prettifyError(error))
        if (isInvalidTokenError(error)) throw new ApiError("invalid_id_token", error.message)
        throw createUnavailableError(error)
      }
    },
  }
}
