import { crc32 } from "node:zlib"
import { splitSearchTerms } from "@utaori/japanese/search-text"

/** The searchable form of a lyric's title and artist. */
export interface SearchFields {
  /** The normalized words of title and artist, each preceded by a space. */
  searchText: string
  /** Index keys: the 1- and 2-grams of `searchText`, and a hash of each exactly matching query. */
  searchKeys: number[]
}

/** A lyric matches when `searchKeys` has all `keys` and `searchText` contains all `substrings`. */
export interface MatchTier {
  keys: number[]
  substrings: string[]
}

function removeDuplicates<Item>(items: Item[]): Item[] {
  return [...new Set(items)]
}

function getUnigramKeys(text: string): number[] {
  return Array.from({ length: text.length }, (_, index) => text.charCodeAt(index))
}

/** Packs each pair of UTF-16 code units into an int32, which compares faster than text. */
function getBigramKeys(text: string): number[] {
  return Array.from(
    { length: text.length - 1 },
    (_, index) => (text.charCodeAt(index) << 16) | text.charCodeAt(index + 1)
  )
}

/** A hash collision can only raise the rank of a lyric that contains every term anyway. */
function getExactMatchKey(terms: readonly string[]): number {
  return crc32(terms.join(" ")) | 0
}

function createSubstringTier(substrings: string[]): MatchTier {
  const keys = substrings.flatMap((substring) =>
    substring.length === 1 ? getUnigramKeys(substring) : getBigramKeys(substring)
  )
  return { keys: removeDuplicates(keys), substrings }
}

export function createSearchFields(title: string, artist: string): SearchFields {
  const titleTerms = splitSearchTerms(title)
  const artistTerms = splitSearchTerms(artist)
  const allTerms = [...titleTerms, ...artistTerms]
  const exactQueries = [titleTerms, artistTerms, allTerms, [...artistTerms, ...titleTerms]]
  const searchText = ` ${allTerms.join(" ")}`
  return {
    searchText,
    searchKeys: removeDuplicates([
      ...exactQueries.map(getExactMatchKey),
      ...getUnigramKeys(allTerms.join("")),
      ...getBigramKeys(searchText),
    ]),
  }
}

/**
 * Returns the tiers of `query`, best first: it equals the title, the artist or both; every term
 * starts a word; every term occurs. A lyric that matches a tier matches all later ones. An empty
 * query has one tier, which matches every lyric.
 */
export function createMatchTiers(query: string): MatchTier[] {
  const terms = splitSearchTerms(query)
  if (terms.length === 0) return [createSubstringTier([])]
  const distinctTerms = removeDuplicates(terms)
  const wordStarts = distinctTerms.map((term) => ` ${term}`)
  return [
    { keys: [getExactMatchKey(terms)], substrings: wordStarts },
    createSubstringTier(wordStarts),
    createSubstringTier(distinctTerms),
  ]
}
