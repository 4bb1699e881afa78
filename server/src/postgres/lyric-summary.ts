import { type SQL, sql } from "drizzle-orm"

import { accounts, favorites, lyrics } from "./schema"

const summaryColumns = {
  id: lyrics.id,
  title: lyrics.title,
  artist: lyrics.artist,
  timing: lyrics.timing,
  authorHandle: accounts.handle,
  favoriteCount: lyrics.favoriteCount,
}

/** Returns the selection of a `LyricSummary`, for a query that joins `lyrics` to its author. */
export function getSummarySelection(
  accountId: string
): typeof summaryColumns & { isFavorite: SQL<boolean> } {
  return {
    ...summaryColumns,
    isFavorite: sql<boolean>`exists (
      select from ${favorites}
      where ${favorites.lyricId} = ${lyrics.id} and ${favorites.accountId} = ${accountId}
    )`,
  }
}
