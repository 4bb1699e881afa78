import {
  type AuthorizeQuery,
  type AuthProvider,
  type SessionResponse,
  sessionResponseSchema,
  tokenResponseSchema,
} from "@utaori/api-contract"
import { computeHash, generateToken } from "@utaori/server"

/** A return URL that the dev API always allows, for signing in without an app. */
export const TEST_RETURN_URL = "utaori-test://sign-in"

export function buildAuthorizeUrl(
  apiUrl: string,
  provider: AuthProvider,
  codeVerifier: string
): URL {
  const query: AuthorizeQuery = {
    redirect_uri: TEST_RETURN_URL,
    state: generateToken(),
    code_challenge: computeHash(codeVerifier),
    code_challenge_method: "S256",
  }
  return new URL(`${apiUrl}/auth/${provider}/authorize?${new URLSearchParams(query)}`)
}

async function readLocation(response: Response): Promise<URL> {
  const body = await response.text()
  const location = response.headers.get("location")
  if (!location) throw new Error(`Expected a redirect, received ${response.status}: ${body}`)
  return new URL(location, response.url)
}

export async function fetchRedirectLocation(url: URL, init?: RequestInit): Promise<URL> {
  return readLocation(await fetch(url, { ...init, redirect: "manual" }))
}

/**
 * Does what a browser does on the login page, and returns the server's callback URL.
 * Any `accountName` is an account of its own; an empty one cancels.
 */
export async function submitTestLogin(authorizeUrl: URL, accountName: string): Promise<URL> {
  const response = await fetch(await fetchRedirectLocation(authorizeUrl), { redirect: "manual" })
  const cookies = response.headers.getSetCookie().map((cookie) => cookie.split(";")[0])
  const headers = { cookie: cookies.join("; ") }
  const resumeUrl = await fetchRedirectLocation(await readLocation(response), {
    method: "POST",
    headers,
    body: new URLSearchParams({ account: accountName }),
  })
  return fetchRedirectLocation(resumeUrl, { headers })
}

async function postJson(url: string, body: object): Promise<unknown> {
  const response = await fetch(url, {
    method: "POST",
    headers: { "content-type": "application/json" },
    body: JSON.stringify(body),
  })
  if (response.ok) return response.json()
  throw new Error(`POST ${url} returned ${response.status}: ${await response.text()}`)
}

export async function fetchTestIdToken(
  apiUrl: string,
  accountName: string,
  provider: AuthProvider
): Promise<string> {
  const codeVerifier = generateToken()
  const authorizeUrl = buildAuthorizeUrl(apiUrl, provider, codeVerifier)
  const returnUrl = await fetchRedirectLocation(await submitTestLogin(authorizeUrl, accountName))
  const body = { code: returnUrl.searchParams.get("code"), codeVerifier }
  return tokenResponseSchema.parse(await postJson(`${apiUrl}/auth/token`, body)).idToken
}

/** Runs the whole sign-in over HTTP, without a browser. */
export async function signInTestAccount(
  apiUrl: string,
  accountName: string,
  provider: AuthProvider = "google"
): Promise<SessionResponse> {
  const body = { provider, idToken: await fetchTestIdToken(apiUrl, accountName, provider) }
  return sessionResponseSchema.parse(await postJson(`${apiUrl}/auth/session`, body))
}
