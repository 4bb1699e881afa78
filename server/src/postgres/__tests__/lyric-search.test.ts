import fc from "fast-check"
import { beforeAll, expect, it } from "vitest"

import { signInNewAccount } from "../../__tests__/support/api-client"
import { setUpApi } from "../../__tests__/support/test-api"
import { createSearchFields } from "../../lyrics/search"
import { lyrics } from "../schema"

// The skewed alphabet yields common terms, which the bounded scan finds, and rare ones, which need
// the index.
const wordArbitrary = fc.string({
  unit: fc.constantFrom(..."aaaaaaaabbbb空空の%"),
  minLength: 1,
  maxLength: 4,
})
const phraseArbitrary = fc
  .array(wordArbitrary, { minLength: 1, maxLength: 2 })
  .map((words) => words.join(" "))
const lyricArbitrary = fc.record({
  title: phraseArbitrary,
  artist: wordArbitrary,
  favoriteCount: fc.nat(20),
})

const api = setUpApi("postgres")
let client, rows

function getRank({ title, artist }, query) {
  if ([title, artist, `${title} ${artist}`, `${artist} ${title}`].includes(query)) return 0
  const words = `${title} ${artist}`.split(" ")
  return query.split(" ").every((term) => words.some((word) => word.startsWith(term))) ? 1 : 2
}

function getExpectedIds(query) {
  return rows
    .filter((row) => query.split(" ").every((term) => `${row.title} ${row.artist}`.includes(term)))
    .sort(
      (first, second) =>
        getRank(first, query) - getRank(second, query) ||
        second.favoriteCount - first.favoriteCount ||
        second.id - first.id
    )
    .map((row) => `r${row.id}`)
}

beforeAll(async () => {
  client = await signInNewAccount(api.url)
  const values = fc.sample(lyricArbitrary, { numRuns: 3000, seed: 1 }).map((lyric, index) => ({
    ...lyric,
    ...createSearchFields(lyric.title, lyric.artist),
    authorId: client.anonId,
    timing: "line",
    publishHash: String(index),
  }))
  await api.database.delete(lyrics)
  rows = await api.database.insert(lyrics).values(values).returning()
})

it("returns the same first three pages as sorting every match", async () => {
  const property = fc.asyncProperty(
    phraseArbitrary,
    fc.integer({ min: 1, max: 20 }),
    async (q, limit) => {
      const ids = []
      let cursor = ""
      for (let pageIndex = 0; pageIndex < 3 && cursor !== null; pageIndex++) {
        const page = await client.fetchPage("/lyrics", { q, limit, cursor })
        ids.push(...page.items.map((item) => item.remoteId))
        cursor = page.nextCursor
      }

      expect(ids).toEqual(getExpectedIds(q).slice(0, 3 * limit))
    }
  )

  await fc.assert(property)
})
