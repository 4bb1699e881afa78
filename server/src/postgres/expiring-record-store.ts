import { eq, lte, sql } from "drizzle-orm"

import type { ExpiringRecordStore } from "../store"
import type { Database } from "./database"
import { rateLimitCounters, sessions, signInAttempts } from "./schema"

export async function deleteExpiredRecords(database: Database): Promise<void> {
  for (const table of [rateLimitCounters, sessions, signInAttempts]) {
    await database.delete(table).where(lte(table.expiresAt, new Date()))
  }
}

export function createExpiringRecordStore(database: Database): ExpiringRecordStore {
  const { requestCount, expiresAt: windowEnd } = rateLimitCounters
  const isWindowExpired = lte(windowEnd, sql.placeholder("now"))
  const incrementQuery = database
    .insert(rateLimitCounters)
    .values({
      keyHash: sql.placeholder("keyHash"),
      requestCount: 1,
      expiresAt: sql.placeholder("expiresAt"),
    })
    .onConflictDoUpdate({
      target: rateLimitCounters.keyHash,
      set: {
        requestCount: sql`case when ${isWindowExpired} then 1 else ${requestCount} + 1 end`,
        expiresAt: sql`case when ${isWindowExpired} then excluded.expires_at else ${windowEnd} end`,
      },
    })
    .returning({ requestCount, expiresAt: windowEnd })
    .prepare("increment_rate_limit_counter")

  return {
    async saveSignInAttempt(keyHash, attempt, expiresAt) {
      await database.insert(signInAttempts).values({ keyHash, attempt, expiresAt })
    },

    async consumeSignInAttempt(keyHash) {
      const [row] = await database
        .delete(signInAttempts)
        .where(eq(signInAttempts.keyHash, keyHash))
        .returning()
      return row && row.expiresAt > new Date() ? row.attempt : undefined
    },

    async incrementRateLimitCounter(keyHash, windowMs) {
      const now = new Date()
      const expiresAt = new Date(now.getTime() + windowMs)
      const [counter] = await incrementQuery.execute({ keyHash, now, expiresAt })
      if (!counter) throw new Error("The upsert into rate_limit_counters returned no row")
      return counter
    },
  }
}
