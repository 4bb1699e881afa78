import type { LyricPage, SharedLyricRef } from "@utaori/api-contract"
import { z } from "zod"

import { ApiError } from "../http/errors"
import type {
  ListedLyric,
  LyricSummary,
  PageRequest,
  SearchSortKey,
  SequenceSortKey,
} from "../store"
import { formatRemoteId } from "./remote-id"

const CURSOR_SEPARATOR = "."

export const searchSortKeySchema: z.ZodType<SearchSortKey> = z.tuple([
  z.int32().nonnegative(),
  z.int32().nonnegative(),
  z.int().positive(),
])
export const sequenceSortKeySchema: z.ZodType<SequenceSortKey> = z.tuple([z.int().positive()])

export function createSharedLyricRef({ id, ...fields }: LyricSummary): SharedLyricRef {
  return { remoteId: formatRemoteId(id), ...fields }
}

function parseCursor<SortKey>(sortKeySchema: z.ZodType<SortKey>, cursor: string): SortKey {
  const result = sortKeySchema.safeParse(cursor.split(CURSOR_SEPARATOR).map(Number))
  if (result.success) return result.data
  throw new ApiError("invalid_request", "cursor is not a nextCursor of this endpoint")
}

export async function loadPage<SortKey extends number[]>(
  { cursor, limit }: { cursor?: string; limit: number },
  sortKeySchema: z.ZodType<SortKey>,
  loadRows: (page: PageRequest<SortKey>) => Promise<ListedLyric<SortKey>[]>
): Promise<LyricPage> {
  const after = cursor ? parseCursor(sortKeySchema, cursor) : undefined
  // The additional row shows whether a next page exists.
  const rows = await loadRows({ after, limit: limit + 1 })
  const cursorRow = rows.length > limit ? rows[limit - 1] : undefined
  return {
    items: rows.slice(0, limit).map((row) => createSharedLyricRef(row.lyric)),
    nextCursor: cursorRow?.sortKey.join(CURSOR_SEPARATOR) ?? null,
  }
}
