import { and, desc, eq, lt, sql } from "drizzle-orm"

import type { ListedLyric, LyricListStore, SearchSortKey } from "../store"
import type { Database } from "./database"
import { getSummarySelection } from "./lyric-summary"
import { accounts, favorites, lyrics } from "./schema"
import { buildTierQuery } from "./tier-query"

export function createLyricListStore(database: Database): LyricListStore {
  return {
    async searchLyrics(accountId, tiers, { after, limit }) {
      const cursor = after && { tierIndex: after[0], favoriteCount: after[1], lyricId: after[2] }
      const rows: ListedLyric<SearchSortKey>[] = []
      for (const [tierIndex, tier] of tiers.entries()) {
        if (cursor && tierIndex < cursor.tierIndex) continue
        const tierQuery = buildTierQuery({
          tier,
          betterTiers: tiers.slice(0, tierIndex),
          after: tierIndex === cursor?.tierIndex ? cursor : undefined,
          limit: limit - rows.length,
        })
        const tierLyrics = await database
          .select(getSummarySelection(accountId))
          .from(lyrics)
          .innerJoin(accounts, eq(accounts.id, lyrics.authorId))
          .where(sql`${lyrics.id} = any(array(${tierQuery}))`)
          .orderBy(desc(lyrics.favoriteCount), desc(lyrics.id))
        for (const lyric of tierLyrics) {
          rows.push({ lyric, sortKey: [tierIndex, lyric.favoriteCount, lyric.id] })
        }
        if (rows.length === limit) break
      }
      return rows
    },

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
