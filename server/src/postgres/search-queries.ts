import { type SQL, sql } from "drizzle-orm"

import type { MatchTier } from "../lyrics/search"
import type { PageRequest, SearchSortKey } from "../store"

interface TierRequest extends PageRequest<SearchSortKey> {
  tiers: readonly MatchTier[]
  tier: MatchTier
}

function buildMatchCondition({ keys, substrings }: MatchTier): SQL {
  const conditions = [
    // Unlike LIKE, strpos has no wildcard or escape characters.
    ...substrings.map((substring) => sql`strpos(search_text, ${substring}) > 0`),
    sql`search_keys @> ${sql.param(keys)}::integer[]`,
  ]
  return sql.join(conditions, sql` and `)
}

/** Evaluates to the index of the first tier that a lyric matches, or to null. */
function buildTierIndex(tiers: readonly MatchTier[]): SQL {
  const branches = tiers.map(
    (tier, tierIndex) => sql`when ${buildMatchCondition(tier)} then ${tierIndex}::integer`
  )
  return sql`case ${sql.join(branches, sql` `)} end`
}

function buildLessPopularCondition([, favoriteCount, lyricId]: SearchSortKey): SQL {
  return sql`(favorite_count, id) < (${favoriteCount}, ${lyricId})`
}

function buildPopularLyrics(rowCount: number, after?: SearchSortKey): SQL {
  return sql`(
    select id, favorite_count, search_text, search_keys
    from lyrics
    where ${after ? buildLessPopularCondition(after) : sql`true`}
    order by favorite_count desc, id desc
    limit ${rowCount}
  ) as popular_lyrics`
}

/** Selects the `tier_index` of the `matchCount` best matches in the `rowCount` most favorited lyrics. */
export function buildSampleQuery(
  tiers: readonly MatchTier[],
  rowCount: number,
  matchCount: number
): SQL {
  return sql`
    select ${buildTierIndex(tiers)} as tier_index
    from ${buildPopularLyrics(rowCount)}
    order by tier_index nulls last
    limit ${matchCount}`
}

/** Selects matches whose first tier is `tier`, by reading at most `rowCount` lyrics in result order. */
export function buildScanQuery({ tiers, tier, after, limit }: TierRequest, rowCount: number): SQL {
  const tierIndex = tiers.indexOf(tier)
  return sql`
    select id as lyric_id, ${tierIndex}::integer as tier_index
    from ${buildPopularLyrics(rowCount, after?.[0] === tierIndex ? after : undefined)}
    where ${buildTierIndex(tiers)} = ${tierIndex}
    order by favorite_count desc, id desc
    limit ${limit}`
}

/** Selects matches of `tier` and of better tiers, by sorting all that the GIN index finds. */
export function buildIndexQuery({ tiers, tier, after, limit }: TierRequest): SQL {
  const isAfterCursor = after
    ? sql`tier_index > ${after[0]} or tier_index = ${after[0]} and ${buildLessPopularCondition(after)}`
    : sql`true`
  // Implied by isAfterCursor, but lets the planner skip the earlier pages of a common term.
  const isInRange =
    after?.[0] === tiers.indexOf(tier) ? buildLessPopularCondition(after) : sql`true`
  // MATERIALIZED keeps the planner from choosing an unbounded scan in result order.
  return sql`
    with candidates as materialized (
      select id, favorite_count, ${buildTierIndex(tiers)} as tier_index
      from lyrics
      where ${buildMatchCondition(tier)} and ${isInRange}
    )
    select id as lyric_id, tier_index
    from candidates
    where ${isAfterCursor}
    order by tier_index, favorite_count desc, id desc
    limit ${limit}`
}
