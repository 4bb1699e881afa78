import { randomBytes } from "node:crypto"
import pg from "pg"

const DEFAULT_DATABASE_URL = "postgres://postgres@localhost:5432/postgres"
const CONNECTION_TIMEOUT_MS = 10_000

export interface TemporaryDatabase {
  url: string
  drop: () => Promise<void>
}

interface DatabaseLocale {
  encoding?: "UTF8" | "LATIN1"
  ctype?: "C" | "C.UTF-8"
}

async function executeStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  })
  await client.connect().catch((cause: unknown) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} as ${client.user}. ` +
        "Start it, or set DATABASE_URL to a server on which that role may create databases.",
      { cause }
    )
  })
  try {
    await client.query(statement)
  } finally {
    await client.end()
  }
}

/** Creates an empty database on the PostgreSQL server that `DATABASE_URL` names. */
export async function createTemporaryDatabase({
  encoding = "UTF8",
  ctype = "C",
}: DatabaseLocale = {}): Promise<TemporaryDatabase> {
  const serverUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL
  const name = `utaori_temporary_${randomBytes(8).toString("hex")}`
  // template0 and the C locale allow any encoding, whatever the defaults of the cluster are.
  await executeStatement(
    serverUrl,
    `create database ${name} template template0 encoding '${encoding}' lc_collate 'C' lc_ctype '${ctype}'`
  )
  const url = new URL(serverUrl)
  url.pathname = `/${name}`
  return {
    url: url.href,
    drop: () => executeStatement(serverUrl, `drop database if exists ${name} with (force)`),
  }
}
