export const MAX_LYRIC_FILE_BYTES = 2 * 1024 * 1024

export const MAX_LYRIC_LINE_COUNT = 10_000

/** In UTF-16 code units of a line's text. Time tags do not count. */
export const MAX_LYRIC_LINE_LENGTH = 2000
