import { createPublicKey, generateKeyPairSync } from "node:crypto"
import { decodeJwt, SignJWT, UnsecuredJWT } from "jose"
import { expect, it } from "vitest"

import { fetchTestIdToken } from "../../../../dev/api/test-provider/test-sign-in"
import { getSortedStatuses, runConcurrently, sendRequest } from "../support/api-client"
import { advanceClock, describeContract } from "../support/test-api"

const REJECTION = { status: 401, code: "invalid_id_token" }

describeContract("ID token verification", (api) => {
  function fetchIdToken() {
    return fetchTestIdToken(api.url, "Aoi", "google")
  }

  /** Signs the claims of a valid, unused token again, with the given differences. */
  async function createIdToken({ claims, header, key = api.providers.signingKey } = {}) {
    return new SignJWT({ ...decodeJwt(await fetchIdToken()), ...claims })
      .setProtectedHeader({ alg: "RS256", ...header })
      .sign(key)
  }

  function requestSession(idToken, provider = "google") {
    return sendRequest(api.url, "POST", "/auth/session", { body: { provider, idToken } })
  }

  it("accepts a token that is signed again without changes", async () => {
    expect((await requestSession(await createIdToken())).status).toBe(200)
  })

  it("accepts Google's issuer without its scheme", async () => {
    const iss = api.providers.configs.google.issuer.replace("http://", "")

    expect((await requestSession(await createIdToken({ claims: { iss } }))).status).toBe(200)
  })

  it.each([
    ["another issuer", { iss: "another-issuer" }],
    ["another audience", { aud: "another-client" }],
    ["an expiry in the past", { exp: 1_000_000_000 }],
    ["no expiry", { exp: undefined }],
    ["a not-before time in the future", { nbf: 9_000_000_000 }],
    ["a nonce that the server did not issue", { nonce: "another-nonce" }],
    ["no nonce", { nonce: undefined }],
    ["no subject", { sub: undefined }],
  ])("rejects a token with %s", async (_description, claims) => {
    expect(await requestSession(await createIdToken({ claims }))).toMatchObject(REJECTION)
  })

  it("rejects a signature by another key", async () => {
    const key = generateKeyPairSync("rsa", { modulusLength: 2048 }).privateKey

    expect(await requestSession(await createIdToken({ key }))).toMatchObject(REJECTION)
  })

  it("rejects an unknown key id", async () => {
    const idToken = await createIdToken({ header: { kid: "unknown" } })

    expect(await requestSession(idToken)).toMatchObject(REJECTION)
  })

  it("rejects HS256 with the public key as its secret", async () => {
    const pem = createPublicKey(api.providers.signingKey).export({ format: "pem", type: "spki" })
    const idToken = await createIdToken({ header: { alg: "HS256" }, key: Buffer.from(pem) })

    expect(await requestSession(idToken)).toMatchObject(REJECTION)
  })

  it("rejects an unsigned token", async () => {
    const idToken = new UnsecuredJWT(decodeJwt(await fetchIdToken())).encode()

    expect(await requestSession(idToken)).toMatchObject(REJECTION)
  })

  it("rejects text that is not a JWT", async () => {
    expect(await requestSession("not.a.token")).toMatchObject(REJECTION)
  })

  it("rejects a Google token presented as Apple's", async () => {
    expect(await requestSession(await fetchIdToken(), "apple")).toMatchObject(REJECTION)
  })

  it("rejects an Apple token with the nonce of a Google sign-in", async () => {
    const { issuer, clientId } = api.providers.configs.apple
    const idToken = await createIdToken({ claims: { iss: issuer, aud: clientId } })

    expect(await requestSession(idToken, "apple")).toMatchObject(REJECTION)
  })

  it("rejects a token whose nonce has expired", async () => {
    const idToken = await fetchIdToken()
    advanceClock(121_000)

    expect(await requestSession(idToken)).toMatchObject(REJECTION)
  })

  it("accepts a token once, even from concurrent requests", async () => {
    const idToken = await fetchIdToken()

    const responses = await runConcurrently(4, () => requestSession(idToken))

    expect(getSortedStatuses(responses)).toEqual([200, 401, 401, 401])
  })
})
