import { eq } from "drizzle-orm"
import { drizzle, type NodePgQueryResultHKT } from "drizzle-orm/node-postgres"
import type { LockStrength, PgDatabase } from "drizzle-orm/pg-core"

import { AccountDeletedError } from "../store"
import type { Database } from "./database"
import { accounts } from "./schema"

/** A database or a transaction. */
export type QueryRunner = PgDatabase<NodePgQueryResultHKT>

/**
 * Runs `write` in a transaction that first locks the account's row. Writers lock in one order,
 * which prevents deadlocks: the account, then lyrics by ascending id, then favorites and reports.
 */
export async function runAccountTransaction<Result>(
  database: Database,
  accountId: string,
  lockStrength: LockStrength,
  write: (transaction: QueryRunner) => Promise<Result>
): Promise<Result> {
  // Given a pool, Drizzle never releases a connection on which BEGIN fails.
  const client = await database.$client.connect()
  try {
    return await drizzle(client).transaction(async (transaction) => {
      const [account] = await transaction
        .select({ id: accounts.id })
        .from(accounts)
        .where(eq(accounts.id, accountId))
        .for(lockStrength)
      if (!account) throw new AccountDeletedError()
      return write(transaction)
    })
  } finally {
    client.release()
  }
}
