import { normalizeSearchText, splitSearchTerms } from "@utaori/japanese/search-text"
import type { LyricTiming } from "@utaori/lyrics"

import type { Settings } from "@/modules/settings-store/schema"
import type { Track } from "@/modules/tracks/schema"

export type LibrarySort = Settings["librarySort"]

export interface TrackFilter {
  query: string
  timing: LyricTiming | "all"
}

export const EMPTY_FILTER: TrackFilter = { query: "", timing: "all" }

const LATIN_ACCENT_PATTERN = /[\u0300-\u036f]/g
const NUMBER_PATTERN = /\d+/g
const MISSING_VALUE_KEY = "\uffff"
/** Subtracting a time from this gives a key of constant length that sorts newest first. */
const MAX_TIME_MS = 8.64e15

/** Tracks are immutable, so a key stays valid for as long as its track object exists. */
function memoizeByTrack(createKey: (track: Track) => string): (track: Track) => string {
  const keysByTrack = new WeakMap<Track, string>()
  return (track) => {
    let key = keysByTrack.get(track)
    if (key === undefined) {
      key = createKey(track)
      keysByTrack.set(track, key)
    }
    return key
  }
}

function padNumber(digits: string): string {
  return digits.padStart(8, "0")
}

/**
 * Returns a key whose code unit order ignores case, width, kana type and accents, and puts "2"
 * before "10". Intl.Collator would make a native call for every comparison on Hermes.
 */
function createTextKey(text: string | null): string {
  if (!text) return MISSING_VALUE_KEY
  return normalizeSearchText(text.normalize("NFD").replace(LATIN_ACCENT_PATTERN, "")).replace(
    NUMBER_PATTERN,
    padNumber
  )
}

function createPositionKey({ discNumber = 1, trackNumber }: Track): string {
  if (trackNumber === null) return MISSING_VALUE_KEY
  return padNumber(String(discNumber)) + padNumber(String(trackNumber))
}

const getSearchText = memoizeByTrack((track) =>
  normalizeSearchText(`${track.title}\n${track.artist}\n${track.album ?? ""}`)
)
const getTitleKey = memoizeByTrack((track) => `${createTextKey(track.title)}\0${track.id}`)
const getAlbumKey = memoizeByTrack((track) => {
  const positionKey = track.album === null ? "" : createPositionKey(track)
  return `${createTextKey(track.album)}\0${positionKey}\0${getTitleKey(track)}`
})

/** Each key ends with the track's id, so that no two are equal. */
const SORT_KEY_GETTERS: Record<LibrarySort, (track: Track) => string> = {
  // The tracks of one import have the same addedAt, and then play in album order.
  addedAt: memoizeByTrack(
    (track) => `${MAX_TIME_MS - Date.parse(track.addedAt)}${getAlbumKey(track)}`
  ),
  title: getTitleKey,
  artist: memoizeByTrack((track) => `${createTextKey(track.artist)}\0${getAlbumKey(track)}`),
  album: getAlbumKey,
}

/** A track without the sorted field comes last. */
export function sortTracks(tracks: Iterable<Track>, sort: LibrarySort): Track[] {
  const getKey = SORT_KEY_GETTERS[sort]
  return Array.from(tracks, (track) => ({ track, key: getKey(track) }))
    .sort((first, second) => (first.key < second.key ? -1 : 1))
    .map(({ track }) => track)
}

/** Keeps the tracks with the given timing whose title, artist or album contains every term. */
export function filterTracks(tracks: readonly Track[], { query, timing }: TrackFilter): Track[] {
  const terms = splitSearchTerms(query)
  return tracks.filter(
    (track) =>
      (timing === "all" || track.lyricTiming === timing) &&
      terms.every((term) => getSearchText(track).includes(term))
  )
}
