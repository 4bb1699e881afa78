import type { TokenRequest } from "@utaori/api-contract"
import { AuthRequest } from "expo-auth-session"

/** Resolves to null if the user cancels or the provider refuses, and rejects on any other error. */
export type RequestAuthorization = (
  authorizationEndpoint: string,
  returnUrl: string
) => Promise<TokenRequest | null>

/** Runs the OAuth 2.0 authorization code flow with PKCE in the system browser. */
export const requestAuthorization: RequestAuthorization = async (
  authorizationEndpoint,
  returnUrl
) => {
  const request = new AuthRequest({ clientId: "utaori", redirectUri: returnUrl })
  const result = await request.promptAsync(
    { authorizationEndpoint },
    { preferUniversalLinks: true }
  )
  if (!("params" in result) || result.error?.code === "access_denied") return null
  if (result.error) throw result.error

  const { code } = result.params
  const { codeVerifier } = request
  if (!code || !codeVerifier) throw new Error("authorization returned no code or codeVerifier")
  return { code, codeVerifier }
}
