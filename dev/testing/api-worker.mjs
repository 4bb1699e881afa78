// Hosts the in-memory API in a worker thread, outside the test's fake timers and module mocks.

import { runAsWorker } from "synckit"
import { register } from "tsx/esm/api"

register()
const { generateToken } = await import("@utaori/server")
const { startDevApi } = await import("../api/start-dev-api.ts")
const { buildAuthorizeUrl, fetchRedirectLocation, signInTestAccount, submitTestLogin } =
  await import("../api/test-provider/test-sign-in.ts")

let api

const commands = {
  async restartApi() {
    await api?.stop()
    api = await startDevApi({
      host: "127.0.0.1",
      port: 0,
      appReturnUrls: [],
      configOverrides: { logLevel: "silent" },
    })
    return api.url
  },

  async sendRequest(url, init) {
    const response = await fetch(url, init)
    return { status: response.status, body: await response.text() }
  },

  async authorizeAccount(provider, accountName) {
    const codeVerifier = generateToken()
    const authorizeUrl = buildAuthorizeUrl(api.url, provider, codeVerifier)
    const returnUrl = await fetchRedirectLocation(await submitTestLogin(authorizeUrl, accountName))
    return { code: returnUrl.searchParams.get("code"), codeVerifier }
  },

  createSession: (accountName) => signInTestAccount(api.url, accountName),
}

runAsWorker((commandName, ...commandArguments) => commands[commandName](...commandArguments))
