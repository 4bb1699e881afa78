import { generateKeyPairSync } from "node:crypto"
import { expect, it } from "vitest"

import { readConfig } from "../config"

function generatePem(namedCurve) {
  return generateKeyPairSync("ec", { namedCurve }).privateKey.export({
    format: "pem",
    type: "pkcs8",
  })
}

const ENVIRONMENT = {
  DATABASE_URL: "postgres://utaori@database.example/utaori",
  PUBLIC_URL: "https://api.example/",
  APP_RETURN_URLS: "https://app.example/sign-in, utaori://sign-in",
  HASH_KEY: "k".repeat(32),
  GOOGLE_CLIENT_ID: "google-client",
  GOOGLE_CLIENT_SECRET: "google-secret",
  APPLE_CLIENT_ID: "apple-client",
  APPLE_TEAM_ID: "TEAM",
  APPLE_KEY_ID: "KEY",
  APPLE_PRIVATE_KEY: generatePem("P-256"),
}

it("applies defaults to unset and empty variables", () => {
  expect(readConfig({ ...ENVIRONMENT, PORT: "" })).toMatchObject({
    host: "127.0.0.1",
    port: 3000,
    publicUrl: "https://api.example",
    appReturnUrls: ["https://app.example/sign-in", "utaori://sign-in"],
    providers: {
      google: { issuer: "https://accounts.google.com" },
      apple: { issuer: "https://appleid.apple.com" },
    },
  })
})

it("reads a private key whose line breaks are escaped", () => {
  const escapedPem = ENVIRONMENT.APPLE_PRIVATE_KEY.replaceAll("\n", "\\n")

  const { providers } = readConfig({ ...ENVIRONMENT, APPLE_PRIVATE_KEY: escapedPem })

  expect(providers.apple.privateKey.type).toBe("private")
})

it.each(Object.keys(ENVIRONMENT))("names %s when it is missing", (name) => {
  expect(() => readConfig({ ...ENVIRONMENT, [name]: undefined })).toThrow(name)
})

it.each([
  ["DATABASE_URL", "of another database", "mysql://database.example/utaori"],
  ["PUBLIC_URL", "in cleartext", "http://api.example"],
  ["PUBLIC_URL", "without a scheme", "api.example"],
  ["APP_RETURN_URLS", "in cleartext", "https://app.example/a,http://app.example/b"],
  ["GOOGLE_ISSUER", "in cleartext", "http://issuer.example"],
  ["HASH_KEY", "that is too short", "too-short-key"],
  ["PORT", "out of range", "70000"],
  ["TRUSTED_PROXIES", "that is not an address", "everyone"],
  ["APPLE_PRIVATE_KEY", "that is not PEM", "not-a-pem-value"],
  ["APPLE_PRIVATE_KEY", "on another curve", generatePem("P-384")],
  ["REQUESTS_PER_MINUTE", "below one", "-7"],
])("rejects %s %s without printing the value", (name, _description, value) => {
  const readInvalidConfig = () => readConfig({ ...ENVIRONMENT, [name]: value })

  expect(readInvalidConfig).toThrow(name)
  expect(readInvalidConfig).not.toThrow(value)
})
