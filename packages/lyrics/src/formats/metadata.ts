import type { LyricMetadata } from "./result"

const FIELD_BY_KEY = new Map<string, keyof LyricMetadata>([
  ["ti", "title"],
  ["title", "title"],
  ["name", "title"],
  ["musicname", "title"],
  ["ar", "artist"],
  ["artist", "artist"],
  ["artists", "artist"],
  ["al", "album"],
  ["album", "album"],
])

export function isMetadataFieldKey(key: string): boolean {
  return FIELD_BY_KEY.has(key.toLowerCase())
}

/** Stores `value` when `key` is any format's name for a field. The first value of a field wins. */
export function setMetadataField(metadata: LyricMetadata, key: string, value: string): void {
  const field = FIELD_BY_KEY.get(key.toLowerCase())
  if (field && value !== "") metadata[field] ??= value
}
