/** A time tag and the text between it and the next tag. */
export interface Segment {
  text: string
  startMs: number
  /** The second time of `[00:01.00-00:03.00]`. */
  endMs: number | null
}

export interface TaggedRow {
  leadingText: string
  segments: Segment[]
  /** The opening bracket of each segment's tag, such as `[<<<`. */
  brackets: string
}

// Each part starts with its most usual form, which Hermes matches much faster than a repetition.
export const TIME_TAG_PATTERN = new RegExp(
  [
    /([[<])(\d\d|\s*\d{1,5})/,
    // A dot needs a second dot and at most three digits before it: `1.5` and `2020.1.2` are text.
    /(?::|\s*[:：]\s*|(?<!\d{4})\.(?=\d\d?\.\d))/,
    // The seconds, or the minutes and seconds after hours, and then an optional end time.
    /(\d\d\.\d\d|\d\d\.\d\d\d|\d\d?(?::\d\d?[.,]\d+|[.,:：]\d*)?\s*(?:-\s*[\d:.,]+\s*)?)[\]>]/,
  ]
    .map((part) => part.source)
    .join(""),
  "g"
)
/** The three groups of `TIME_TAG_PATTERN` and the text after the tag. */
const PART_COUNT_PER_TAG = 4
const FIELD_SEPARATOR_PATTERN = /[.,:：]/

/** Reads a tag with hours, an end time, or a fraction after a colon or a comma. */
function createIrregularSegment(firstField: number, otherFields: string, text: string): Segment {
  const [start = "", end] = otherFields.split("-")
  const fields = start.trim().split(FIELD_SEPARATOR_PATTERN)
  // Hours need four fields, because `00:04:50` is 4.5 seconds.
  const minutes = fields.length === 3 ? firstField * 60 + Number(fields.shift()) : firstField
  return {
    text,
    startMs: minutes * 60_000 + Math.round(Number(fields.join(".")) * 1000),
    endMs: end ? (splitAtTimeTags(`[${end}]`).segments[0]?.startMs ?? null) : null,
  }
}

export function splitAtTimeTags(row: string): TaggedRow {
  // On Hermes, one `split` is three times as fast as a loop over `exec`.
  const parts = row.split(TIME_TAG_PATTERN)
  const segments: Segment[] = []
  let brackets = ""
  for (let index = 1; index < parts.length; index += PART_COUNT_PER_TAG) {
    const minutes = +(parts[index + 1] ?? "")
    const seconds = parts[index + 2] ?? ""
    const text = parts[index + 3] ?? ""
    const startMs = minutes * 60_000 + Math.round(+seconds * 1000)
    const isRegular = startMs >= 0
    segments.push(
      isRegular ? { text, startMs, endMs: null } : createIrregularSegment(minutes, seconds, text)
    )
    brackets += parts[index]
  }
  return { leadingText: parts[0] ?? "", segments, brackets }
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
