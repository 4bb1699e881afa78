import { and, eq, gt, inArray, sql } from "drizzle-orm"
import { unionAll } from "drizzle-orm/pg-core"

import type { AccountStore } from "../store"
import { type QueryRunner, runAccountTransaction } from "./account-transaction"
import type { Database } from "./database"
import { accounts, favorites, lyrics, reports, sessions } from "./schema"

/** Locks every lyric that the account has published, favorited or reported. */
async function lockRelatedLyrics(transaction: QueryRunner, accountId: string): Promise<void> {
  const lyricIds = unionAll(
    transaction.select({ id: lyrics.id }).from(lyrics).where(eq(lyrics.authorId, accountId)),
    transaction
      .select({ id: favorites.lyricId })
      .from(favorites)
      .where(eq(favorites.accountId, accountId)),
    transaction
      .select({ id: reports.lyricId })
      .from(reports)
      .where(eq(reports.reporterId, accountId))
  )
  await transaction
    .select({ id: lyrics.id })
    .from(lyrics)
    .where(inArray(lyrics.id, lyricIds))
    .orderBy(lyrics.id)
    .for("update")
}

export function createAccountStore(database: Database): AccountStore {
  const sessionQuery = database
    .select({ accountId: sessions.accountId })
    .from(sessions)
    .where(
      and(
        eq(sessions.tokenHash, sql.placeholder("tokenHash")),
        gt(sessions.expiresAt, sql.placeholder("now"))
      )
    )
    .prepare("find_session")

  return {
    async findOrCreateAccount(subjectHash, handle) {
      await database.insert(accounts).values({ subjectHash, handle }).onConflictDoNothing()
      const [account] = await database
        .select({ id: accounts.id, handle: accounts.handle })
        .from(accounts)
        .where(eq(accounts.subjectHash, subjectHash))
      return account
    },

    async deleteAccount(accountId) {
      await runAccountTransaction(database, accountId, "update", async (transaction) => {
        await lockRelatedLyrics(transaction, accountId)
        await transaction
          .update(lyrics)
          .set({ favoriteCount: sql`${lyrics.favoriteCount} - 1` })
          .from(favorites)
          .where(and(eq(favorites.lyricId, lyrics.id), eq(favorites.accountId, accountId)))
        // Foreign keys cascade to favorites, lyrics, reports and sessions.
        await transaction.delete(accounts).where(eq(accounts.id, accountId))
      })
    },

    async createSession(accountId, tokenHash, expiresAt) {
      await runAccountTransaction(database, accountId, "key share", (transaction) =>
        transaction.insert(sessions).values({ accountId, tokenHash, expiresAt })
      )
    },

    async findSessionAccountId(tokenHash) {
      const [session] = await sessionQuery.execute({ tokenHash, now: new Date() })
      return session?.accountId
    },
  }
}
