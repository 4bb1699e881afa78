import {
  type AppConfig,
  createApp,
  createPostgresStore,
  migrateDatabase,
  openDatabase,
} from "@utaori/server"

import { DEV_CONFIG } from "./dev-config"
import { registerFaultInjection } from "./faults"
import { startHttpServer } from "./http-server"
import { createInMemoryStore } from "./in-memory/in-memory-store"
import { seedStore } from "./seed/seed-store"
import { createTestProviders, type TestProviders } from "./test-provider/test-providers"
import { TEST_RETURN_URL } from "./test-provider/test-sign-in"

const CORS_HEADERS = new Headers({
  "access-control-allow-origin": "*",
  "access-control-allow-methods": "GET, POST, PUT, DELETE",
  "access-control-allow-headers": "authorization, content-type",
  "access-control-expose-headers": "retry-after",
})

export interface DevApiOptions {
  /** The address to listen on, which is also the host of `url`: loopback, or a LAN address. */
  host: string
  /** 0 selects a free port. */
  port: number
  /** The `redirect_uri` values that the app may use, compared exactly. */
  appReturnUrls: readonly string[]
  /** Selects PostgreSQL, which is then migrated and seeded, instead of the in-memory store. */
  databaseUrl?: string
  configOverrides?: Partial<AppConfig>
}

export interface DevApi {
  url: string
  kind: "postgres" | "in-memory"
  providers: TestProviders
  stop: () => Promise<void>
}

/** Serves the production routes, the test providers and fault injection on one port. */
export async function startDevApi(options: DevApiOptions): Promise<DevApi> {
  const { databaseUrl } = options
  if (databaseUrl) await migrateDatabase(databaseUrl)
  const database = databaseUrl ? openDatabase(databaseUrl) : undefined
  const store = database ? createPostgresStore(database) : createInMemoryStore()
  await seedStore(store)

  const { server, url, stop } = await startHttpServer(options.host, options.port)
  const providers = createTestProviders(url, url)
  const config: AppConfig = {
    ...DEV_CONFIG,
    publicUrl: url,
    appReturnUrls: [...options.appReturnUrls, TEST_RETURN_URL],
    providers: providers.configs,
    ...options.configOverrides,
  }
  const app = await createApp(config, store)
  registerFaultInjection(app)
  await app.ready()

  server.on("request", (request, response) => {
    if (providers.handleRequest(request, response)) return
    // The browser preview has another origin. A phone needs no CORS, so the server itself has none.
    response.setHeaders(CORS_HEADERS)
    if (request.method === "OPTIONS") response.writeHead(204).end()
    else app.routing(request, response)
  })

  return {
    url,
    kind: database ? "postgres" : "in-memory",
    providers,
    async stop() {
      await stop()
      await app.close()
      await database?.$client.end()
    },
  }
}
