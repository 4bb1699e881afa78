import fastifyRateLimit from "@fastify/rate-limit"
import Fastify, { type FastifyInstance } from "fastify"

import { registerAccountRoutes } from "./auth/account-routes"
import { requireSession } from "./auth/sessions"
import { registerSignInRoutes } from "./auth/sign-in-routes"
import type { AppConfig } from "./config"
import { registerConnectionDraining } from "./http/connection-draining"
import { ApiError, sendError } from "./http/errors"
import { logSerializers } from "./http/logging"
import { createRateLimitOptions } from "./http/rate-limit"
import { registerFavoriteRoutes } from "./lyrics/favorite-routes"
import { registerLyricRoutes } from "./lyrics/lyric-routes"
import type { Store } from "./store"

const DEFAULT_BODY_LIMIT_BYTES = 16 * 1024
const REQUEST_TIMEOUT_MS = 30_000

export async function createApp(config: AppConfig, store: Store): Promise<FastifyInstance> {
  const app = Fastify({
    logger: { level: config.logLevel, serializers: logSerializers },
    trustProxy: config.trustedProxies,
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // A HEAD request from a link preview must not consume a single-use sign-in state.
    exposeHeadRoutes: false,
    return503OnClosing: false,
    frameworkErrors: sendError,
  })

  app.decorateRequest("accountId", undefined)
  app.setErrorHandler(sendError)
  app.setNotFoundHandler(() => {
    throw new ApiError("not_found", "No route matches the method and path")
  })
  app.addHook("onRequest", async (_request, reply) => {
    reply.headers({ "cache-control": "no-store", "x-content-type-options": "nosniff" })
  })
  registerConnectionDraining(app)
  await app.register(fastifyRateLimit, createRateLimitOptions(config, store))

  app.get("/health", { config: { rateLimit: false } }, async () => {
    await store.checkConnection().catch((cause: unknown) => {
      throw new ApiError("unavailable", "The database is unreachable", { cause })
    })
    return { status: "ok" }
  })
  registerSignInRoutes(app, config, store)
  app.register(async (sessionScope) => {
    requireSession(sessionScope, store)
    registerAccountRoutes(sessionScope, store)
    registerLyricRoutes(sessionScope, config, store)
    registerFavoriteRoutes(sessionScope, store)
  })

  return app
}
