import { AUTH_PROVIDERS } from "@utaori/api-contract"
import { expect, it } from "vitest"

import {
  buildAuthorizeUrl,
  fetchRedirectLocation,
  signInTestAccount,
  submitTestLogin,
  TEST_RETURN_URL,
} from "../../../../dev/api/test-provider/test-sign-in"
import { sendRequest } from "../support/api-client"
import { advanceClock, describeContract } from "../support/test-api"

const CODE_VERIFIER = "v".repeat(43)

describeContract("sign-in", (api) => {
  function getAuthorizeUrl(parameters = {}, provider = "google") {
    const url = buildAuthorizeUrl(api.url, provider, CODE_VERIFIER)
    for (const [name, value] of Object.entries(parameters)) url.searchParams.set(name, value)
    return url
  }

  async function fetchReturnParameters(callbackUrl) {
    return Object.fromEntries((await fetchRedirectLocation(callbackUrl)).searchParams)
  }

  async function fetchCode() {
    return (await fetchReturnParameters(await submitTestLogin(getAuthorizeUrl(), "Aoi"))).code
  }

  function exchangeCode(code, codeVerifier = CODE_VERIFIER) {
    return sendRequest(api.url, "POST", "/auth/token", { body: { code, codeVerifier } })
  }

  function requestUrl(url) {
    return sendRequest(api.url, "GET", url.pathname + url.search)
  }

  it.each(AUTH_PROVIDERS)("returns the same account on a second %s sign-in", async (provider) => {
    const first = await signInTestAccount(api.url, "Aoi", provider)
    const second = await signInTestAccount(api.url, "Aoi", provider)

    expect(second).toMatchObject({ anonId: first.anonId, handle: first.handle })
    expect(second.sessionToken).not.toBe(first.sessionToken)
  })

  it("keeps equal subjects of different providers apart", async () => {
    const googleSession = await signInTestAccount(api.url, "Ben", "google")
    const appleSession = await signInTestAccount(api.url, "Ben", "apple")

    expect(appleSession.anonId).not.toBe(googleSession.anonId)
  })

  it("creates one account for concurrent first sign-ins", async () => {
    const sessions = await Promise.all([1, 2, 3].map(() => signInTestAccount(api.url, "Chika")))

    expect(new Set(sessions.map((session) => session.anonId)).size).toBe(1)
  })

  it("asks Google for the openid scope alone, with a prompt", async () => {
    const { searchParams } = await fetchRedirectLocation(getAuthorizeUrl({ scope: "email" }))

    expect(searchParams.get("scope")).toBe("openid")
    expect(searchParams.get("prompt")).toBe("select_account")
  })

  it("asks Apple for no scope", async () => {
    const { searchParams } = await fetchRedirectLocation(getAuthorizeUrl({}, "apple"))

    expect(searchParams.has("scope")).toBe(false)
    expect(searchParams.get("response_mode")).toBe("query")
  })

  it.each([
    { redirect_uri: "other-app://sign-in" },
    { redirect_uri: `${TEST_RETURN_URL}/extra` },
    { redirect_uri: `${TEST_RETURN_URL}?next=1` },
    { code_challenge_method: "plain" },
    { code_challenge: "" },
    { state: "a\0b" },
  ])("rejects an authorization request with %j", async (parameters) => {
    const response = await requestUrl(getAuthorizeUrl(parameters))

    expect(response).toMatchObject({ status: 400, code: "invalid_request" })
  })

  it("rejects an unknown provider", async () => {
    const response = await requestUrl(getAuthorizeUrl({}, "other"))

    expect(response).toMatchObject({ status: 400, code: "invalid_request" })
  })

  it("returns the app's state unchanged, with a code that is not the provider's", async () => {
    const state = "a&code=b #c"
    const callbackUrl = await submitTestLogin(getAuthorizeUrl({ state }), "Aoi")

    const parameters = await fetchReturnParameters(callbackUrl)

    expect(parameters).toEqual({ state, code: expect.any(String) })
    expect(parameters.code).not.toBe(callbackUrl.searchParams.get("code"))
  })

  it("returns access_denied when the user cancels", async () => {
    const callbackUrl = await submitTestLogin(getAuthorizeUrl({ state: "s" }), "")

    expect(await fetchReturnParameters(callbackUrl)).toEqual({ state: "s", error: "access_denied" })
  })

  it.each([
    ["user_cancelled_authorize", "access_denied"],
    ["server_error", "temporarily_unavailable"],
  ])("maps the provider error %s to %s", async (providerError, expectedError) => {
    const callbackUrl = await submitTestLogin(getAuthorizeUrl({}, "apple"), "")
    callbackUrl.searchParams.set("error", providerError)

    expect((await fetchReturnParameters(callbackUrl)).error).toBe(expectedError)
  })

  it("explains a repeated callback to the user", async () => {
    const callbackUrl = await submitTestLogin(getAuthorizeUrl(), "Aoi")
    await requestUrl(callbackUrl)

    const response = await requestUrl(callbackUrl)

    expect(response).toMatchObject({ status: 400, body: expect.stringContaining("has expired") })
  })

  it("rejects a callback on another provider's path", async () => {
    const callbackUrl = await submitTestLogin(getAuthorizeUrl(), "Aoi")
    callbackUrl.pathname = "/auth/apple/callback"

    expect((await requestUrl(callbackUrl)).status).toBe(400)
  })

  it("rejects a provider code from another sign-in", async () => {
    const callbackUrl = await submitTestLogin(getAuthorizeUrl(), "Aoi")
    const otherCallbackUrl = await submitTestLogin(getAuthorizeUrl(), "Ben")
    callbackUrl.searchParams.set("code", otherCallbackUrl.searchParams.get("code"))

    const response = await exchangeCode((await fetchReturnParameters(callbackUrl)).code)

    expect(response).toMatchObject({ status: 400, code: "invalid_grant" })
  })

  it("rejects a code with the wrong verifier", async () => {
    const response = await exchangeCode(await fetchCode(), "w".repeat(43))

    expect(response).toMatchObject({ status: 400, code: "invalid_grant" })
  })

  it("accepts a code once", async () => {
    const code = await fetchCode()

    expect((await exchangeCode(code)).status).toBe(200)
    expect(await exchangeCode(code)).toMatchObject({ status: 400, code: "invalid_grant" })
  })

  it("rejects a code after two minutes", async () => {
    const code = await fetchCode()
    advanceClock(121_000)

    expect((await exchangeCode(code)).body.error).toEqual({
      code: "invalid_grant",
      message: "code is unknown, used or expired",
    })
  })
})
