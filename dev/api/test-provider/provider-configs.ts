import { generateKeyPairSync } from "node:crypto"
import { generateToken, type ProviderConfigs } from "@utaori/server"

/** Generates the server's credentials for test providers below `origin`. */
export function createTestProviderConfigs(origin: string): ProviderConfigs {
  return {
    google: {
      issuer: `${origin}/dev/google`,
      clientId: "google-test-client",
      clientSecret: generateToken(),
    },
    apple: {
      issuer: `${origin}/dev/apple`,
      clientId: "apple-test-client",
      teamId: "TESTTEAMID",
      keyId: "TESTKEY001",
      privateKey: generateKeyPairSync("ec", { namedCurve: "P-256" }).privateKey,
    },
  }
}
