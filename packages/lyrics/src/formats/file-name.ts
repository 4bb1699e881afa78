import type { LyricMetadata } from "./result"

// Path separators, characters that Windows and URIs reserve, and control and bidirectional marks.
const UNSAFE_CHARACTER_PATTERN = /[\\/:*?"<>|#%\p{Control}\p{Bidi_Control}\p{Surrogate}]/gu
const WINDOWS_DEVICE_PATTERN = /^(?:con|prn|aux|nul|com\d|lpt\d) *(?:\.|$)/i

/** At 4 bytes a code point, the name and its extension fit the usual limit of 255 bytes. */
const MAX_STEM_CODE_POINT_COUNT = 60

/** Returns "Artist - Title.lrc" in a form that iOS, Android, macOS and Windows all accept. */
export function getExportFileName(
  { title, artist }: LyricMetadata,
  format: "lrc" | "alrc"
): string {
  const name = [artist, title]
    .map((part = "") => part.replace(UNSAFE_CHARACTER_PATTERN, " ").trim())
    .filter(Boolean)
    .join(" - ")
    .replace(/\s+/g, " ")
    .replace(/^[. ]+/, "")
  const stem = [...name]

    .slice(0, MAX_STEM_CODE_POINT_COUNT)
    .join("")
    .replace(/[. ]+$/, "")
  return `${WINDOWS_DEVICE_PATTERN.test(stem) ? "_" : ""}${stem || "lyrics"}.${format}`
}
