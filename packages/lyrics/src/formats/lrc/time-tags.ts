export interface TimeTag {
  timeMs: number
  /** The second time of `[00:01.00-00:03.00]`. */
  endMs: number | null
  isSquare: boolean
  /** The text between this tag and the next. */
  text: string
}

export interface TaggedRow {
  leadingText: string
  tags: TimeTag[]
}

const MINUTES_PATTERN = /^(\d{1,5})[:：](\d{1,2})(?:[.,:：](\d{0,9}))?$/
const DOTTED_PATTERN = /^(\d{1,3})\.(\d{1,2})\.(\d{1,3})$/
const HOURS_PATTERN = /^(\d{1,2}):(\d{1,2}:\d{1,2}[.,]\d{1,9})$/
const WHITESPACE_PATTERN = /\s+/g

/** Matches every time tag, and some bracketed text that `parseTagContent` then rejects. */
const TAG_CANDIDATE_PATTERN = /<[\d:.,：\s-]{3,40}>|\[[\d:.,：\s-]{3,40}\]/g

function parseTime(text: string): number | null {
  const match = MINUTES_PATTERN.exec(text) ?? DOTTED_PATTERN.exec(text)
  if (match) {
    return Number(match[1]) * 60_000 + Math.round(Number(`${match[2]}.${match[3] ?? 0}`) * 1000)
  }
  const [, hours, minutesAndSeconds] = HOURS_PATTERN.exec(text) ?? []
  return minutesAndSeconds ? Number(hours) * 3_600_000 + (parseTime(minutesAndSeconds) ?? 0) : null
}

function parseTag(source: string): TimeTag | null {
  const [start = "", end] = source.slice(1, -1).replace(WHITESPACE_PATTERN, "").split("-")
  const timeMs = parseTime(start)
  if (timeMs === null) return null
  return { timeMs, endMs: end ? parseTime(end) : null, isSquare: source[0] === "[", text: "" }
}

export function splitAtTimeTags(row: string): TaggedRow {
  const taggedRow: TaggedRow = { leadingText: row, tags: [] }
  let previousTag: TimeTag | undefined
  let textIndex = 0
  for (const match of row.matchAll(TAG_CANDIDATE_PATTERN)) {
    const tag = parseTag(match[0])
    if (!tag) continue
    const text = row.slice(textIndex, match.index)
    if (previousTag) previousTag.text = text
    else taggedRow.leadingText = text
    taggedRow.tags.push(tag)
    previousTag = tag
    textIndex = match.index + match[0].length
  }
  if (previousTag) previousTag.text = row.slice(textIndex)
  return taggedRow
}

/** Gives each time tag in `text` full-width brackets, so that it is read as text. */
export function escapeTimeTags(text: string): string {
  return text.replace(TAG_CANDIDATE_PATTERN, (source) => {
    const tag = parseTag(source)
    if (!tag) return source
    return tag.isSquare ? `［${source.slice(1, -1)}］` : `＜${source.slice(1, -1)}＞`
  })
}

/** Rounds to the 10 ms resolution of a tag. */
export function roundTime(timeMs: number): number {
  return Math.round(timeMs / 10) * 10
}

function padToTwoDigits(value: number): string {
  return value < 10 ? `0${value}` : `${value}`
}

/** Returns `mm:ss.xx`. Rounding carries, so 59,996 ms is `01:00.00`. */
export function formatTime(timeMs: number): string {
  const roundedMs = roundTime(timeMs)
  const minutes = padToTwoDigits(Math.floor(roundedMs / 60_000))
  const seconds = padToTwoDigits(Math.floor(roundedMs / 1000) % 60)
  return `${minutes}:${seconds}.${padToTwoDigits((roundedMs % 1000) / 10)}`
}
