import { desc, eq, type SQL, sql } from "drizzle-orm"

import type { MatchTier } from "../lyrics/search"
import type { ListedLyric, PageRequest, SearchSortKey } from "../store"
import type { Database } from "./database"
import { getSummarySelection } from "./lyric-summary"
import { accounts, lyrics } from "./schema"
import { buildIndexQuery, buildSampleQuery, buildScanQuery } from "./search-queries"

const SAMPLE_ROW_COUNT = 300
const MIN_COMMON_MATCH_COUNT = 2
const MAX_SCANNED_ROWS_PER_RESULT = 300

/** Returns the index of the first tier that is common in a sample, or `tiers.length` if none is. */
async function findFirstCommonTier(
  database: Database,
  tiers: readonly MatchTier[]
): Promise<number> {
  const { rows } = await database.execute<{ tier_index: number | null }>(
    buildSampleQuery(tiers, SAMPLE_ROW_COUNT, MIN_COMMON_MATCH_COUNT)
  )
  return rows[MIN_COMMON_MATCH_COUNT - 1]?.tier_index ?? tiers.length
}

async function loadMatches(
  database: Database,
  accountId: string,
  matchQuery: SQL
): Promise<ListedLyric<SearchSortKey>[]> {
  const rows = await database
    .select({ ...getSummarySelection(accountId), tierIndex: sql<number>`tier_index` })
    .from(lyrics)
    .innerJoin(sql`(${matchQuery}) as matches`, eq(lyrics.id, sql`matches.lyric_id`))
    .innerJoin(accounts, eq(accounts.id, lyrics.authorId))
    .orderBy(sql`tier_index`, desc(lyrics.favoriteCount), desc(lyrics.id))
  return rows.map(({ tierIndex, ...lyric }) => ({
    lyric,
    sortKey: [tierIndex, lyric.favoriteCount, lyric.id],
  }))
}

/**
 * A common term is fastest to find by scanning lyrics in result order, and a rare one through the
 * GIN index. The planner cannot estimate a substring's frequency, and a wrong choice reads most of
 * the table, so a sample decides. The scan is bounded and falls back to the index, so the sample
 * affects only the speed, never the result.
 */
export async function searchLyrics(
  database: Database,
  accountId: string,
  tiers: readonly MatchTier[],
  page: PageRequest<SearchSortKey>
): Promise<ListedLyric<SearchSortKey>[]> {
  const firstCommonTierIndex = await findFirstCommonTier(database, tiers)
  // The index query of the last rare tier returns the matches of all better tiers too.
  const startTierIndex = Math.max(firstCommonTierIndex - 1, page.after?.[0] ?? 0)
  const rows: ListedLyric<SearchSortKey>[] = []

  for (const [tierIndex, tier] of tiers.entries()) {
    const limit = page.limit - rows.length
    if (tierIndex < startTierIndex || limit === 0) continue
    const request = { tiers, tier, limit, after: rows.at(-1)?.sortKey ?? page.after }
    let matches: ListedLyric<SearchSortKey>[] = []
    if (tierIndex >= firstCommonTierIndex) {
      const scanQuery = buildScanQuery(request, limit * MAX_SCANNED_ROWS_PER_RESULT)
      matches = await loadMatches(database, accountId, scanQuery)
    }
    if (matches.length < limit)
      matches = await loadMatches(database, accountId, buildIndexQuery(request))
    rows.push(...matches)
  }
  return rows
}
