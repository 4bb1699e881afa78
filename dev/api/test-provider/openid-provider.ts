import type { KeyObject } from "node:crypto"
import { text as readText } from "node:stream/consumers"
import type { AuthProvider } from "@utaori/api-contract"
import { generateToken } from "@utaori/server"
import {
  type Configuration,
  interactionPolicy,
  type InteractionResults,
  Provider,
} from "oidc-provider"

import { renderLoginPage } from "./login-page"
import { createMapAdapter } from "./map-adapter"

const LIFETIME_SECONDS = 15 * 60

interface OpenIdProviderOptions {
  name: AuthProvider
  issuer: string
  clientId: string
  clientSecret: string
  callbackUrl: string
  signingKey: KeyObject
}

function createConfiguration(options: OpenIdProviderOptions): Configuration {
  const policy = interactionPolicy.base()
  policy.add(new interactionPolicy.Prompt({ name: "select_account", requestable: true }), 0)
  return {
    adapter: createMapAdapter,
    clients: [
      {
        client_id: options.clientId,
        client_secret: options.clientSecret,
        redirect_uris: [options.callbackUrl],
        token_endpoint_auth_method: "client_secret_post",
      },
    ],
    jwks: { keys: [options.signingKey.export({ format: "jwk" })] },
    // Tokens carry an unrequested e-mail address, which the server must neither store nor log.
    claims: { openid: ["sub", "email"] },
    findAccount: (_context, accountId) => ({
      accountId,
      claims: () => ({ sub: accountId, email: `${accountId}@example.com` }),
    }),
    // No request matches the path of the session cookie, so every sign-in shows the login page.
    cookies: { keys: [generateToken()], long: { path: "/unused" } },
    features: { devInteractions: { enabled: false }, rpInitiatedLogout: { enabled: false } },
    interactions: { policy, url: (_context, { uid }) => `${options.issuer}/login/${uid}` },
    // The default error page loads a web font.
    renderError: (context, error) => {
      context.body = error
    },
    ttl: {
      AccessToken: LIFETIME_SECONDS,
      Grant: LIFETIME_SECONDS,
      IdToken: LIFETIME_SECONDS,
      Interaction: LIFETIME_SECONDS,
      Session: LIFETIME_SECONDS,
    },
  }
}

export function createOpenIdProvider(options: OpenIdProviderOptions): Provider {
  const provider = new Provider(options.issuer, createConfiguration(options))

  async function createLoginResult(accountId: string): Promise<InteractionResults> {
    const grant = new provider.Grant({ accountId, clientId: options.clientId })
    grant.addOIDCScope("openid")
    return { select_account: {}, login: { accountId }, consent: { grantId: await grant.save() } }
  }

  provider.use(async (context, next) => {
    if (!context.path.startsWith("/login/")) return next()
    if (context.method === "POST") {
      const accountId = new URLSearchParams(await readText(context.req)).get("account")
      const result = accountId ? await createLoginResult(accountId) : { error: "access_denied" }
      context.status = 303
      context.redirect(await provider.interactionResult(context.req, context.res, result))
    } else {
      context.body = renderLoginPage(options.name)
    }
  })

  return provider
}
