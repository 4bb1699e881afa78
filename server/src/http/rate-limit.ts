import {
  type FastifyRateLimitStore,
  normalizeIP,
  type RateLimitPluginOptions,
} from "@fastify/rate-limit"

import type { AppConfig } from "../config"
import { computeKeyedHash } from "../crypto"
import type { Store } from "../store"
import { ApiError } from "./errors"

type IncrementCallback = Parameters<FastifyRateLimitStore["incr"]>[1]

/**
 * Counts requests per account, or per client address without a session. The counters are in
 * `store`, so that all server processes share them. A route with its own limit sets a `groupId`,
 * which the plugin appends to the key.
 */
export function createRateLimitOptions(config: AppConfig, store: Store): RateLimitPluginOptions {
  class SharedCounterStore implements FastifyRateLimitStore {
    incr(key: string, callback: IncrementCallback, windowMs: number): void {
      store
        .incrementRateLimitCounter(computeKeyedHash(config.hashKey, `rate-limit:${key}`), windowMs)
        .then(
          ({ requestCount, expiresAt }) =>
            callback(null, { current: requestCount, ttl: expiresAt.getTime() - Date.now() }),
          callback
        )
    }

    child(): FastifyRateLimitStore {
      return this
    }
  }

  return {
    store: SharedCounterStore,
    max: config.rateLimits.requestsPerMinute,
    timeWindow: "1 minute",
    keyGenerator: (request) => request.accountId ?? normalizeIP(request.ip),
    errorResponseBuilder: (_request, { after }) =>
      new ApiError("rate_limited", `Rate limit exceeded, retry in ${after}`),
  }
}
