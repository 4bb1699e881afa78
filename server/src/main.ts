import closeWithGrace from "close-with-grace"

import { createApp } from "./app"
import { readConfig } from "./config"
import { migrateDatabase, openDatabase } from "./postgres/database"
import { deleteExpiredRecords } from "./postgres/expiring-record-store"
import { createPostgresStore } from "./postgres/postgres-store"

const CLEANUP_INTERVAL_MS = 5 * 60_000
const SHUTDOWN_TIMEOUT_MS = 15_000

const config = readConfig(process.env)
await migrateDatabase(config.databaseUrl)
const database = openDatabase(config.databaseUrl)
const app = await createApp(config, createPostgresStore(database))

const cleanupTimer = setInterval(() => {
  deleteExpiredRecords(database).catch((error: unknown) => {
    app.log.error({ err: error }, "deleting expired records failed")
  })
}, CLEANUP_INTERVAL_MS)

closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: app.log }, async ({ err, signal }) => {
  if (err) app.log.error({ err }, "shutting down after an uncaught error")
  else app.log.info({ signal }, "shutting down")
  clearInterval(cleanupTimer)
  await app.close()
  await database.$client.end()
})

await app.listen({ host: config.host, port: config.port })
