import { type SQL, sql } from "drizzle-orm"

import type { MatchTier } from "../lyrics/search"

/** The number of popular lyrics that are scanned for each requested result. */
const SCANNED_ROWS_PER_RESULT = 100

interface TierQuery {
  tier: MatchTier
  /** A lyric that matches one of these has been listed already. */
  betterTiers: readonly MatchTier[]
  after?: { favoriteCount: number; lyricId: number }
  limit: number
}

function buildMatchCondition({ keys, substrings }: MatchTier): SQL {
  const conditions = [
    // Unlike LIKE, strpos has no wildcard or escape characters.
    ...substrings.map((substring) => sql`strpos(search_text, ${substring}) > 0`),
    sql`search_keys @> ${sql.param(keys)}::integer[]`,
  ]
  return sql`(${sql.join(conditions, sql` and `)})`
}

/**
 * Builds a query for the ids of the `limit` most favorited lyrics of one tier.
 *
 * A common term is fastest to find by scanning lyrics in result order, and a rare one through the
 * GIN index. The planner cannot tell them apart, and a wrong choice reads most of the table. So the
 * query scans a bounded number of rows first, and uses the index only if they do not fill the page.
 * MATERIALIZED keeps the planner from replacing the index lookup with an unbounded ordered scan.
 */
export function buildTierQuery({ tier, betterTiers, after, limit }: TierQuery): SQL {
  const isAfterCursor = after
    ? sql`(favorite_count, id) < (${after.favoriteCount}, ${after.lyricId})`
    : sql`true`
  const isInTier = sql.join([tier, ...betterTiers].map(buildMatchCondition), sql` and not `)
  return sql`
    with scanned_matches as materialized (
      select id
      from (
        select id, favorite_count, search_text, search_keys
        from lyrics
        where ${isAfterCursor}
        order by favorite_count desc, id desc
        limit ${limit * SCANNED_ROWS_PER_RESULT}
      ) as popular_lyrics
      where ${isInTier}
      order by favorite_count desc, id desc
      limit ${limit}
    ), indexed_matches as materialized (
      select id, favorite_count
      from lyrics
      where (select count(*) from scanned_matches) < ${limit} and ${isInTier}
    )
    select id from scanned_matches
    union (
      select id
      from indexed_matches
      where ${isAfterCursor}
      order by favorite_count desc, id desc
      limit ${limit}
    )`
}
