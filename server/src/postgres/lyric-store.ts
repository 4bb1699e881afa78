import { and, eq, sql } from "drizzle-orm"

import type { LyricStore } from "../store"
import { type QueryRunner, runAccountTransaction } from "./account-transaction"
import type { Database } from "./database"
import { getSummarySelection } from "./lyric-summary"
import { accounts, favorites, lyricFiles, lyrics, reports } from "./schema"

export function createLyricStore(database: Database): LyricStore {
  /** Runs `write` with the account and the lyric locked, and returns whether the lyric exists. */
  function runLyricTransaction(
    accountId: string,
    lyricId: number,
    write: (transaction: QueryRunner) => Promise<unknown>
  ): Promise<boolean> {
    return runAccountTransaction(database, accountId, "key share", async (transaction) => {
      const [lyric] = await transaction
        .select({ id: lyrics.id })
        .from(lyrics)
        .where(eq(lyrics.id, lyricId))
        .for("no key update")
      if (lyric) await write(transaction)
      return lyric !== undefined
    })
  }

  return {
    findOrCreateLyric({ content, ...fields }) {
      const { authorId, publishHash } = fields
      return runAccountTransaction(database, authorId, "key share", async (transaction) => {
        const [insertedRow] = await transaction
          .insert(lyrics)
          .values(fields)
          .onConflictDoNothing()
          .returning({ lyricId: lyrics.id })
        if (insertedRow) await transaction.insert(lyricFiles).values({ ...insertedRow, content })
        const [lyric] = await transaction
          .select(getSummarySelection(authorId))
          .from(lyrics)
          .innerJoin(accounts, eq(accounts.id, lyrics.authorId))
          .where(and(eq(lyrics.authorId, authorId), eq(lyrics.publishHash, publishHash)))
        if (!lyric) throw new Error("The conflicting lyric was deleted during the publish")
        return { lyric, isCreated: insertedRow !== undefined }
      })
    },

    async findLyricContent(lyricId) {
      const [file] = await database.select().from(lyricFiles).where(eq(lyricFiles.lyricId, lyricId))
      return file?.content
    },

    async findLyricAuthorId(lyricId) {
      const [lyric] = await database
        .select({ authorId: lyrics.authorId })
        .from(lyrics)
        .where(eq(lyrics.id, lyricId))
      return lyric?.authorId
    },

    async deleteLyric(lyricId) {
      const { rowCount } = await database.delete(lyrics).where(eq(lyrics.id, lyricId))
      return rowCount === 1
    },

    setFavorite(accountId, lyricId, isFavorite) {
      return runLyricTransaction(accountId, lyricId, async (transaction) => {
        const { rowCount } = isFavorite
          ? await transaction.insert(favorites).values({ accountId, lyricId }).onConflictDoNothing()
          : await transaction
              .delete(favorites)
              .where(and(eq(favorites.accountId, accountId), eq(favorites.lyricId, lyricId)))
        if (rowCount === 0) return
        await transaction
          .update(lyrics)
          .set({ favoriteCount: sql`${lyrics.favoriteCount} + ${isFavorite ? 1 : -1}` })
          .where(eq(lyrics.id, lyricId))
      })
    },

    saveReport(reporterId, lyricId, { reason, comment = "" }) {
      const fields = { reason, comment, reportedAt: new Date() }
      return runLyricTransaction(reporterId, lyricId, (transaction) =>
        transaction
          .insert(reports)
          .values({ lyricId, reporterId, ...fields })
          .onConflictDoUpdate({ target: [reports.lyricId, reports.reporterId], set: fields })
      )
    },
  }
}
