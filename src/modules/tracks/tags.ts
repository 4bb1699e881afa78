export const MAX_TAG_LENGTH = 300

// oxlint-disable-next-line no-control-regex -- tags can contain NUL separators and line breaks
const CONTROL_RUN_PATTERN = /[\x00-\x1f\x7f-\x9f]+/g
const TRAILING_HIGH_SURROGATE_PATTERN = /[\ud800-\udbff]$/
const FILE_EXTENSION_PATTERN = /\.[a-z][a-z0-9]{1,3}$/i

/** Returns one trimmed line in NFC, of at most `MAX_TAG_LENGTH` characters. */
export function normalizeTagText(text: string): string {
  return text
    .slice(0, MAX_TAG_LENGTH)
    .replace(TRAILING_HIGH_SURROGATE_PATTERN, "")
    .replace(CONTROL_RUN_PATTERN, " ")
    .normalize()
    .trim()
}

/** Returns the title of a track whose audio file has no title tag. */
export function getFallbackTitle(fileName: string): string {
  return normalizeTagText(fileName.replace(FILE_EXTENSION_PATTERN, "")) || fileName
}
