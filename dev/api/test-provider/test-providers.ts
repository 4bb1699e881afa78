import { createPublicKey, generateKeyPairSync, type KeyObject } from "node:crypto"
import type { IncomingMessage, ServerResponse } from "node:http"
import { generateToken, getCallbackUrl, type ProviderConfigs } from "@utaori/server"
import { jwtVerify } from "jose"
import type { Provider } from "oidc-provider"

import { createOpenIdProvider } from "./openid-provider"
import { createTestProviderConfigs } from "./provider-configs"

export interface TestProviders {
  /** The server's credentials at these providers. */
  configs: ProviderConfigs
  /** The RS256 key of both providers' ID tokens. */
  signingKey: KeyObject
  /** Handles a request below an issuer URL, and returns false for any other. */
  handleRequest: (request: IncomingMessage, response: ServerResponse) => boolean
}

/** Apple issues an ID token without the openid scope, and takes a signed JWT as client secret. */
function applyAppleBehavior(provider: Provider, config: ProviderConfigs["apple"]): void {
  provider.use((context, next) => {
    if (context.path === "/auth") context.query = { ...context.query, scope: "openid" }
    return next()
  })
  provider.Client.prototype.compareClientSecret = (clientSecret) =>
    jwtVerify(clientSecret, createPublicKey(config.privateKey), {
      algorithms: ["ES256"],
      issuer: config.teamId,
      subject: config.clientId,
      audience: config.issuer,
      requiredClaims: ["iat", "exp"],
    }).then(
      ({ protectedHeader }) => protectedHeader.kid === config.keyId,
      () => false
    )
}

/** Creates stand-ins for Google and Apple below `origin`, for the server at `apiUrl`. */
export function createTestProviders(origin: string, apiUrl: string): TestProviders {
  const signingKey = generateKeyPairSync("rsa", { modulusLength: 2048 }).privateKey
  const configs = createTestProviderConfigs(origin)
  const google = createOpenIdProvider({
    ...configs.google,
    name: "google",
    callbackUrl: getCallbackUrl(apiUrl, "google"),
    signingKey,
  })
  const apple = createOpenIdProvider({
    ...configs.apple,
    name: "apple",
    clientSecret: generateToken(),
    callbackUrl: getCallbackUrl(apiUrl, "apple"),
    signingKey,
  })
  applyAppleBehavior(apple, configs.apple)
  const mounts = [google, apple].map((provider) => ({
    path: new URL(provider.issuer).pathname,
    handleRequest: provider.callback(),
  }))

  return {
    configs,
    signingKey,
    handleRequest(request, response) {
      const url = request.url ?? ""
      const mount = mounts.find(({ path }) => url.startsWith(`${path}/`))
      if (!mount) return false
      // oidc-provider reads its mount path from the properties that Express would set.
      Object.assign(request, { baseUrl: mount.path, url: url.slice(mount.path.length) })
      mount.handleRequest(request, response)
      return true
    },
  }
}
