import { fileURLToPath } from "node:url"
import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres"
import { migrate } from "drizzle-orm/node-postgres/migrator"
import pg from "pg"

export type Database = NodePgDatabase & { $client: pg.Pool }

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL("../../migrations", import.meta.url))
const MIGRATION_LOCK_ID = 1
const CONNECTION_TIMEOUT_MS = 5000
const STATEMENT_TIMEOUT_MS = 8000

/**
 * An `error` event without a listener would end the process. No handling is needed: a running query
 * rejects with the same error, and the pool discards the connection.
 */
function ignoreConnectionError(): void {}

/** Connects on first use. Close it with `database.$client.end()`. */
export function openDatabase(databaseUrl: string): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    keepAlive: true,
  })
  pool.on("error", ignoreConnectionError)
  pool.on("connect", (client) => client.on("error", ignoreConnectionError))
  return drizzle(pool)
}

/** Applies pending migrations. An advisory lock serializes processes that start together. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  })
  await client.connect()
  try {
    const { rows } = await client.query<{ server_encoding: string }>("show server_encoding")
    const encoding = rows[0]?.server_encoding
    if (encoding !== "UTF8") {
      throw new Error(`The database encoding must be UTF8, received ${encoding}`)
    }
    await client.query("select pg_advisory_lock($1)", [MIGRATION_LOCK_ID])
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY })
  } finally {
    await client.end()
  }
}
