import {
  type Account,
  AccountDeletedError,
  type ListedLyric,
  type LyricListStore,
  type LyricStore,
  type LyricSummary,
  type MatchTier,
  type NewLyric,
  type PageRequest,
  type SearchSortKey,
  type SequenceSortKey,
} from "@utaori/server"

interface LyricRecord extends NewLyric {
  id: number
  authorHandle: string
  /** The sequence number of each favorite, by account id. */
  favorites: Map<string, number>
}

interface InMemoryLyricStore extends LyricStore, LyricListStore {
  deleteAccountRecords: (accountId: string) => void
}

function createSummary(record: LyricRecord, accountId: string): LyricSummary {
  const { id, title, artist, timing, authorHandle, favorites } = record
  const isFavorite = favorites.has(accountId)
  return { id, title, artist, timing, authorHandle, favoriteCount: favorites.size, isFavorite }
}

function matchesTier(record: LyricRecord, { keys, substrings }: MatchTier): boolean {
  return (
    keys.every((key) => record.searchKeys.includes(key)) &&
    substrings.every((substring) => record.searchText.includes(substring))
  )
}

function compareSearchKeys(first: SearchSortKey, second: SearchSortKey): number {
  return first[0] - second[0] || second[1] - first[1] || second[2] - first[2]
}

function compareSequenceKeys(first: SequenceSortKey, second: SequenceSortKey): number {
  return second[0] - first[0]
}

export function createInMemoryLyricStore(
  accounts: ReadonlyMap<string, Account>
): InMemoryLyricStore {
  const records = new Map<number, LyricRecord>()
  let lastLyricId = 0
  let lastFavoriteNumber = 0

  /** Lists the records for which `getSortKey` returns a key. */
  function listRecords<SortKey>(
    accountId: string,
    { after, limit }: PageRequest<SortKey>,
    compareKeys: (first: SortKey, second: SortKey) => number,
    getSortKey: (record: LyricRecord) => NoInfer<SortKey> | undefined
  ): ListedLyric<SortKey>[] {
    return [...records.values()]
      .flatMap((record) => {
        const sortKey = getSortKey(record)
        return sortKey ? [{ lyric: createSummary(record, accountId), sortKey }] : []
      })
      .filter((row) => !after || compareKeys(row.sortKey, after) > 0)
      .sort((first, second) => compareKeys(first.sortKey, second.sortKey))
      .slice(0, limit)
  }

  function getAccount(accountId: string): Account {
    const account = accounts.get(accountId)
    if (!account) throw new AccountDeletedError()
    return account
  }

  return {
    async searchLyrics(accountId, tiers, page) {
      return listRecords(accountId, page, compareSearchKeys, (record) => {
        const tierIndex = tiers.findIndex((tier) => matchesTier(record, tier))
        return tierIndex >= 0 ? [tierIndex, record.favorites.size, record.id] : undefined
      })
    },

    async listFavorites(accountId, page) {
      return listRecords(accountId, page, compareSequenceKeys, (record) => {
        const sequenceNumber = record.favorites.get(accountId)
        return sequenceNumber ? [sequenceNumber] : undefined
      })
    },

    async listPublishedLyrics(accountId, page) {
      return listRecords(accountId, page, compareSequenceKeys, (record) =>
        record.authorId === accountId ? [record.id] : undefined
      )
    },

    async findOrCreateLyric(newLyric) {
      const { authorId, publishHash } = newLyric
      const existingRecord = [...records.values()].find(
        (record) => record.authorId === authorId && record.publishHash === publishHash
      )
      const record = existingRecord ?? {
        ...newLyric,
        authorHandle: getAccount(authorId).handle,
        id: ++lastLyricId,
        favorites: new Map(),
      }
      records.set(record.id, record)
      return { lyric: createSummary(record, authorId), isCreated: !existingRecord }
    },

    async findLyricContent(lyricId) {
      return records.get(lyricId)?.content
    },

    async findLyricAuthorId(lyricId) {
      return records.get(lyricId)?.authorId
    },

    async deleteLyric(lyricId) {
      return records.delete(lyricId)
    },

    async setFavorite(accountId, lyricId, isFavorite) {
      const { id } = getAccount(accountId)
      const favorites = records.get(lyricId)?.favorites
      if (!favorites) return false
      if (!isFavorite) favorites.delete(id)
      else if (!favorites.has(id)) favorites.set(id, ++lastFavoriteNumber)
      return true
    },

    // Only the operator script reads reports, and it needs PostgreSQL.
    async saveReport(_accountId, lyricId) {
      return records.has(lyricId)
    },

    deleteAccountRecords(accountId) {
      for (const record of records.values()) {
        record.favorites.delete(accountId)
        if (record.authorId === accountId) records.delete(record.id)
      }
    },
  }
}
