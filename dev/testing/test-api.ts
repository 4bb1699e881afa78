import { resolve as resolvePath } from "node:path"
import { createSyncFn } from "synckit"

import { signIn } from "@/modules/account/session"

/** Blocks until the worker answers, so a response never depends on the speed of the machine. */
const runCommand = createSyncFn(resolvePath("dev/testing/api-worker.mjs"), { timeout: 120_000 })

/** Connects `services` to a new in-memory server with the production routes and the seed lyrics. */
export function connectTestApi(services) {
  const apiUrl = runCommand("restartApi")
  const requestLines = []
  const responseDelays = new Map()

  services.serverConfig = { ...services.serverConfig, apiUrl }
  services.network.handleRequest = async (url, { method, headers, body }) => {
    const requestLine = `${method} ${url.slice(apiUrl.length)}`
    requestLines.push(requestLine)
    const response = runCommand("sendRequest", url, { method, headers, body })
    for (const [prefix, delay] of responseDelays) if (requestLine.startsWith(prefix)) await delay
    return { status: response.status, text: async () => response.body }
  }

  function sendJson(method, path, json, headers = {}) {
    const { status, body } = runCommand("sendRequest", apiUrl + path, {
      method,
      headers: json ? { ...headers, "content-type": "application/json" } : headers,
      body: JSON.stringify(json),
    })
    if (status >= 300) throw new Error(`${method} ${path} returned ${status}: ${body}`)
    return body && JSON.parse(body)
  }

  /** Selects the account that the user chooses on the provider's login page. */
  function chooseAccount(accountName) {
    services.requestAuthorization = async (authorizationEndpoint) =>
      runCommand("authorizeAccount", authorizationEndpoint.split("/").at(-2), accountName)
  }

  return {
    /** What the app has sent, such as "PUT /favorites/r1". */
    requestLines,
    chooseAccount,

    signInAs(accountName, provider = "google") {
      chooseAccount(accountName)
      return signIn(services, provider)
    },

    /** Returns a function that sends requests as `accountName` on another phone. */
    createClient(accountName) {
      const headers = {
        authorization: `Bearer ${runCommand("createSession", accountName).sessionToken}`,
      }
      return (method, path, json) => sendJson(method, path, json, headers)
    },

    /** See dev/api/faults.ts. For a timeout, use `delayResponses`. */
    setFault: (fault) => sendJson("PUT", "/dev/fault", fault),
    clearFault: () => sendJson("DELETE", "/dev/fault"),

    /** The server handles matching requests, but responses wait until the result is called. */
    delayResponses(requestLinePrefix) {
      let endDelay
      responseDelays.set(requestLinePrefix, new Promise((resolve) => (endDelay = resolve)))
      return function releaseResponses() {
        responseDelays.delete(requestLinePrefix)
        endDelay()
      }
    },
  }
}

/** Publishes lyrics titled "Song 1" to "Song <count>" through `client`, and returns them. */
export function publishSongs(client, count) {
  return Array.from({ length: count }, (_, index) =>
    client("POST", "/lyrics", {
      title: `Song ${index + 1}`,
      artist: "Bulk",
      content: "[00:01.00]la",
    })
  )
}
