import type { AppConfig } from "@utaori/server"

const RATE_LIMIT = 1_000_000_000

/** The rate limits are out of reach, because tests and benchmarks send from one address. */
export const DEV_CONFIG: Omit<AppConfig, "publicUrl" | "appReturnUrls" | "providers"> = {
  hashKey: "development-hash-key-which-is-not-secret",
  trustedProxies: ["loopback"],
  logLevel: "warn",
  rateLimits: {
    requestsPerMinute: RATE_LIMIT,
    signInRequestsPerMinute: RATE_LIMIT,
    publishesPerHour: RATE_LIMIT,
    reportsPerHour: RATE_LIMIT,
  },
}
