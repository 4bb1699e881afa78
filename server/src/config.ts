import { createPrivateKey, type KeyObject } from "node:crypto"
import { z } from "zod"

export interface ProviderConfigs {
  google: { issuer: string; clientId: string; clientSecret: string }
  apple: { issuer: string; clientId: string; teamId: string; keyId: string; privateKey: KeyObject }
}

interface RateLimits {
  requestsPerMinute: number
  signInRequestsPerMinute: number
  publishesPerHour: number
  reportsPerHour: number
}

export interface AppConfig {
  /** The base URL at which clients reach the server, without a trailing slash. */
  publicUrl: string
  appReturnUrls: readonly string[]
  hashKey: string
  trustedProxies: string[]
  providers: ProviderConfigs
  rateLimits: RateLimits
  logLevel: string
}

interface ServerConfig extends AppConfig {
  databaseUrl: string
  host: string
  port: number
}

const LOOPBACK_HOSTNAMES = ["localhost", "127.0.0.1", "[::1]"]

function isCleartextRemoteUrl(url: string): boolean {
  const { protocol, hostname } = new URL(url)
  return protocol === "http:" && !LOOPBACK_HOSTNAMES.includes(hostname)
}

function createUrlSchema(protocol?: RegExp): z.ZodURL {
  return z
    .url({ protocol, abort: true })
    .refine((url) => !isCleartextRemoteUrl(url), "http is allowed only for a loopback host")
}

function parseP256PrivateKey(pem: string, context: z.RefinementCtx): KeyObject {
  try {
    const key = createPrivateKey(pem.replaceAll("\\n", "\n"))
    if (key.asymmetricKeyDetails?.namedCurve === "prime256v1") return key
    context.addIssue("expected a key on the P-256 curve")
  } catch {
    context.addIssue("expected a private key in PEM format")
  }
  return z.NEVER
}

const httpUrlSchema = createUrlSchema(/^https?$/).transform((url) => url.replace(/\/$/, ""))
const listSchema = z.string().transform((list) => list.split(",").map((item) => item.trim()))
const requiredTextSchema = z.string().min(1)
const limitSchema = z.coerce.number().int().positive()
const proxySchema = z.union(
  [z.enum(["loopback", "linklocal", "uniquelocal"]), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  "expected an IP address, a CIDR range, loopback, linklocal or uniquelocal"
)

const environmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, "expected a postgres:// URL"),
  HOST: requiredTextSchema.default("127.0.0.1"),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  PUBLIC_URL: httpUrlSchema,
  APP_RETURN_URLS: listSchema.pipe(z.array(createUrlSchema())),
  HASH_KEY: z.string().min(32),
  TRUSTED_PROXIES: listSchema.pipe(z.array(proxySchema)).default(["loopback", "uniquelocal"]),
  LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
  GOOGLE_ISSUER: httpUrlSchema.default("https://accounts.google.com"),
  GOOGLE_CLIENT_ID: requiredTextSchema,
  GOOGLE_CLIENT_SECRET: requiredTextSchema,
  APPLE_ISSUER: httpUrlSchema.default("https://appleid.apple.com"),
  APPLE_CLIENT_ID: requiredTextSchema,
  APPLE_TEAM_ID: requiredTextSchema,
  APPLE_KEY_ID: requiredTextSchema,
  APPLE_PRIVATE_KEY: z.string().transform(parseP256PrivateKey),
  REQUESTS_PER_MINUTE: limitSchema.default(600),
  SIGN_IN_REQUESTS_PER_MINUTE: limitSchema.default(60),
  PUBLISHES_PER_HOUR: limitSchema.default(30),
  REPORTS_PER_HOUR: limitSchema.default(30),
})

/** The error names each invalid variable but never its value, which may be a secret. */
function parseEnvironment<Output>(schema: z.ZodType<Output>, environment: object): Output {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== "")
  const result = schema.safeParse(Object.fromEntries(nonEmptyEntries))
  if (!result.success) throw new Error(`Invalid configuration:\n${z.prettifyError(result.error)}`)
  return result.data
}

export function readDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(environmentSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL
}

export function readConfig(environment: NodeJS.ProcessEnv): ServerConfig {
  const variables = parseEnvironment(environmentSchema, environment)
  return {
    databaseUrl: variables.DATABASE_URL,
    host: variables.HOST,
    port: variables.PORT,
    publicUrl: variables.PUBLIC_URL,
    appReturnUrls: variables.APP_RETURN_URLS,
    hashKey: variables.HASH_KEY,
    trustedProxies: variables.TRUSTED_PROXIES,
    logLevel: variables.LOG_LEVEL,
    providers: {
      google: {
        issuer: variables.GOOGLE_ISSUER,
        clientId: variables.GOOGLE_CLIENT_ID,
        clientSecret: variables.GOOGLE_CLIENT_SECRET,
      },
      apple: {
        issuer: variables.APPLE_ISSUER,
        clientId: variables.APPLE_CLIENT_ID,
        teamId: variables.APPLE_TEAM_ID,
        keyId: variables.APPLE_KEY_ID,
        privateKey: variables.APPLE_PRIVATE_KEY,
      },
    },
    rateLimits: {
      requestsPerMinute: variables.REQUESTS_PER_MINUTE,
      signInRequestsPerMinute: variables.SIGN_IN_REQUESTS_PER_MINUTE,
      publishesPerHour: variables.PUBLISHES_PER_HOUR,
      reportsPerHour: variables.REPORTS_PER_HOUR,
    },
  }
}
