import { randomUUID } from "node:crypto"
import { errorResponseSchema, lyricPageSchema, sharedLyricRefSchema } from "@utaori/api-contract"

import { signInTestAccount } from "../../../../dev/api/test-provider/test-sign-in"

export const LINE_TIMED_LRC = "[00:01.00]red kite\n[00:03.00]white gull\n"

/** Resolves to the status, the headers, the parsed body and, for a failure, its error code. */
export async function sendRequest(apiUrl, method, path, { body, headers } = {}) {
  const response = await fetch(`${apiUrl}${path}`, {
    method,
    redirect: "manual",
    headers: { ...(body && { "content-type": "application/json" }), ...headers },
    body: typeof body === "object" ? JSON.stringify(body) : body,
  })
  const text = await response.text()
  const json = response.headers.get("content-type")?.includes("json") ? JSON.parse(text) : undefined
  return {
    status: response.status,
    headers: response.headers,
    body: json ?? text,
    code: json && !response.ok ? errorResponseSchema.parse(json).error.code : undefined,
  }
}

export function createClient(apiUrl, session) {
  const headers = { authorization: `Bearer ${session.sessionToken}` }

  function sendAccountRequest(method, path, body) {
    return sendRequest(apiUrl, method, path, { body, headers })
  }

  function sendPublishRequest(fields) {
    const defaults = { title: randomUUID(), artist: "Z", content: LINE_TIMED_LRC }
    return sendAccountRequest("POST", "/lyrics", { ...defaults, ...fields })
  }

  async function fetchPage(path, query) {
    const response = await sendAccountRequest("GET", `${path}?${new URLSearchParams(query)}`)
    return lyricPageSchema.parse(response.body)
  }

  async function fetchAllItems(path, query) {
    const { items, nextCursor } = await fetchPage(path, query)
    if (nextCursor === null) return items
    return [...items, ...(await fetchAllItems(path, { ...query, cursor: nextCursor }))]
  }

  return {
    ...session,
    sendRequest: sendAccountRequest,
    sendPublishRequest,
    fetchPage,
    fetchAllItems,
    searchLyrics: (q) => fetchAllItems("/lyrics", { q }),
    publishLyric: async (fields) =>
      sharedLyricRefSchema.parse((await sendPublishRequest(fields)).body),
  }
}

export async function signInNewAccount(apiUrl) {
  return createClient(apiUrl, await signInTestAccount(apiUrl, randomUUID()))
}

export function runConcurrently(count, runTask) {
  return Promise.all(Array.from({ length: count }, (_, index) => runTask(index)))
}

export function getTitles(items) {
  return items.map((item) => item.title)
}

export function getSortedStatuses(responses) {
  return responses.map((response) => response.status).sort((first, second) => first - second)
}
