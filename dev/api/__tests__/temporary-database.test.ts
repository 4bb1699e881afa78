import { migrateDatabase } from "@utaori/server"
import { afterEach, expect, it, onTestFinished, vi } from "vitest"

import { startHttpServer } from "../http-server"
import { createTemporaryDatabase } from "../temporary-database"

afterEach(() => {
  vi.unstubAllEnvs()
})

it("drops the database", async () => {
  const database = await createTemporaryDatabase()

  await database.drop()

  await expect(migrateDatabase(database.url)).rejects.toThrow("does not exist")
})

it("names the address and the setting when PostgreSQL does not answer", async () => {
  const { server, url, stop } = await startHttpServer("127.0.0.1", 0)
  onTestFinished(stop)
  server.on("connection", (socket) => socket.destroy())
  const { host } = new URL(url)
  vi.stubEnv("DATABASE_URL", `postgres://tester:password@${host}/postgres`)

  await expect(createTemporaryDatabase()).rejects.toThrow(
    `Cannot connect to PostgreSQL at ${host} as tester. Start it, or set DATABASE_URL`
  )
})
