import type { AuthProvider } from "@utaori/api-contract"
import { SignJWT } from "jose"

import type { ProviderConfigs } from "../config"

/** What differs between the OpenID providers. */
export interface ProviderProfile {
  issuer: string
  /** Other values that the provider uses for the `iss` claim. */
  issuerAliases: string[]
  clientId: string
  authorizationParameters: Record<string, string>
  getClientSecret: () => Promise<string>
}

function signAppleClientSecret(apple: ProviderConfigs["apple"]): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: "ES256", kid: apple.keyId })
    .setIssuer(apple.teamId)
    .setSubject(apple.clientId)
    .setAudience(apple.issuer)
    .setIssuedAt()
    .setExpirationTime("5 minutes")
    .sign(apple.privateKey)
}

export function createProviderProfiles({
  google,
  apple,
}: ProviderConfigs): Record<AuthProvider, ProviderProfile> {
  return {
    google: {
      issuer: google.issuer,
      issuerAliases: [google.issuer.replace(/^https?:\/\//, "")],
      clientId: google.clientId,
      // Without `prompt`, Google signs a returning user in with no interaction.
      authorizationParameters: { scope: "openid", prompt: "select_account" },
      getClientSecret: async () => google.clientSecret,
    },
    apple: {
      issuer: apple.issuer,
      issuerAliases: [],
      clientId: apple.clientId,
      // Apple allows the query response mode only without a scope, and has no `prompt` parameter.
      authorizationParameters: { response_mode: "query" },
      getClientSecret: () => signAppleClientSecret(apple),
    },
  }
}
