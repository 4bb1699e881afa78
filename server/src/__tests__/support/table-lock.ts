import { expect, vi } from "vitest"

/** Blocks every query on `tableName` until `release`, which keeps a request in flight. */
export async function lockTable(database, tableName) {
  const client = await database.$client.connect()
  await client.query(`begin; lock table ${tableName}`)
  return {
    /** Resolves to the process id of the backend whose query is blocked. */
    waitForBlockedQuery: () =>
      vi.waitFor(async () => {
        const { rows } = await client.query(
          "select pid from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))"
        )
        expect(rows).toHaveLength(1)
        return rows[0].pid
      }, 10_000),
    async release() {
      await client.query("rollback")
      client.release()
    },
  }
}
