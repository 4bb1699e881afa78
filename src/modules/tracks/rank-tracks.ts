import { normalizeSearchText } from "@utaori/japanese/search-text"

import type { Track } from "./schema"

export interface TrackCandidate {
  track: Track
  /** Normalized title, artist, album and file name. It starts with the title. */
  searchText: string
  isLikelyMatch: boolean
}

const SEPARATOR_PATTERN = /[\s_\-‐-―.,:!?'’"“”()[\]・、。「」『』【】~〜]+/g
const LATIN_TEXT_PATTERN = /^[ -~]*$/

/** The spaces around every word let `includes` match whole words. */
function createMatchKey(normalizedText: string): string {
  return ` ${normalizedText} `.replace(SEPARATOR_PATTERN, " ")
}

function containsKey(outerKey: string, innerKey: string): boolean {
  // Japanese has no spaces between words. "Go" must not match "Gold", and 空 not every 空 compound.
  const isWholeWordOnly = LATIN_TEXT_PATTERN.test(innerKey) || innerKey.trim().length < 2
  return outerKey.includes(isWholeWordOnly ? innerKey : innerKey.trim())
}

/** Returns 2 for equal keys, 1 if one contains the other, and otherwise 0. */
function getSimilarity(firstKey: string, secondKey: string): number {
  if (firstKey === " " || secondKey === " ") return 0
  if (firstKey === secondKey) return 2
  return containsKey(firstKey, secondKey) || containsKey(secondKey, firstKey) ? 1 : 0
}

/** Orders `tracks` by similarity to `title`, then to `artist`, then by their own titles. */
export function rankTracks(
  tracks: Iterable<Track>,
  title: string,
  artist: string
): TrackCandidate[] {
  const titleKey = createMatchKey(normalizeSearchText(title))
  const artistKey = createMatchKey(normalizeSearchText(artist))

  const candidates = Array.from(tracks, (track) => {
    const searchText = normalizeSearchText(
      [track.title, track.artist, track.album, track.originalFileName].join("\0")
    )
    const [trackTitle = "", trackArtist = ""] = searchText.split("\0")
    const titleSimilarity = getSimilarity(createMatchKey(trackTitle), titleKey)
    const artistSimilarity = getSimilarity(createMatchKey(trackArtist), artistKey)
    const isLikelyMatch = titleSimilarity > 0
    return { track, searchText, isLikelyMatch, titleSimilarity, artistSimilarity }
  })
  return candidates.sort(
    (first, second) =>
      second.titleSimilarity - first.titleSimilarity ||
      second.artistSimilarity - first.artistSimilarity ||
      (first.searchText < second.searchText ? -1 : 1)
  )
}
