import { MAX_QUERY_LENGTH, type SharedLyricRef } from "@utaori/api-contract"
import { normalizeSearchText, splitSearchTerms } from "@utaori/japanese/search-text"

/** An annotation such as "(Remastered 2011)" or "【MV】", or a trailing "feat." credit. */
const ANNOTATION_PATTERN = /[(（[【][^)）\]】]*[)）\]】]|\s(?:feat|ft)\..*/gi

function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, " ").trim()
}

/** Joins tag values into a query. A result must contain every term, so annotations are left out. */
export function createTagQuery(...tagValues: string[]): string {
  const phrases = tagValues.map((value) => value.replace(ANNOTATION_PATTERN, " ").trim() || value)
  return collapseWhitespace(phrases.join(" ")).slice(0, MAX_QUERY_LENGTH)
}

/** Matches `query` on the device, by the rule that the server uses. */
export function filterLyrics(lyrics: readonly SharedLyricRef[], query: string): SharedLyricRef[] {
  const terms = splitSearchTerms(query)
  return lyrics.filter(({ title, artist }) => {
    const searchText = normalizeSearchText(`${title} ${artist}`)
    return terms.every((term) => searchText.includes(term))
  })
}
