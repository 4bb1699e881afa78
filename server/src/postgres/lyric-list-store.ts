import { and, desc, eq, lt } from "drizzle-orm"

import type { LyricListStore } from "../store"
import type { Database } from "./database"
import { searchLyrics } from "./lyric-search"
import { getSummarySelection } from "./lyric-summary"
import { accounts, favorites, lyrics } from "./schema"

export function createLyricListStore(database: Database): LyricListStore {
  return {
    searchLyrics: (accountId, tiers, page) => searchLyrics(database, accountId, tiers, page),

    async listFavorites(accountId, { after, limit }) {
      const rows = await database
        .select({ ...getSummarySelection(accountId), sequenceNumber: favorites.sequenceNumber })
        .from(favorites)
        .innerJoin(lyrics, eq(lyrics.id, favorites.lyricId))
        .innerJoin(accounts, eq(accounts.id, lyrics.authorId))
        .where(
          and(eq(favorites.accountId, accountId), after && lt(favorites.sequenceNumber, after[0]))
        )
        .orderBy(desc(favorites.sequenceNumber))
        .limit(limit)
      return rows.map(({ sequenceNumber, ...lyric }) => ({ lyric, sortKey: [sequenceNumber] }))
    },

    async listPublishedLyrics(accountId, { after, limit }) {
      const rows = await database
        .select(getSummarySelection(accountId))
        .from(lyrics)
        .innerJoin(accounts, eq(accounts.id, lyrics.authorId))
        .where(and(eq(lyrics.authorId, accountId), after && lt(lyrics.id, after[0])))
        .orderBy(desc(lyrics.id))
        .limit(limit)
      return rows.map((lyric) => ({ lyric, sortKey: [lyric.id] }))
    },
  }
}
