import { openGeneratedAnalyzer } from "../../../scripts/open-assets"
import { formatLineRomaji } from "../romaji"

export const analyzer = openGeneratedAnalyzer()

/** Writes generated furigana as 帰(かえ), authored furigana as 帰[かえ], and | between tokens. */
export function annotateLine(text, authoredReadings) {
  const insertions = new Map()
  for (const { furigana, endOffset } of analyzer.analyzeLine(text, authoredReadings)) {
    for (const range of furigana) {
      insertions.set(
        range.endOffset,
        range.isGenerated ? `(${range.reading})` : `[${range.reading}]`
      )
    }
    if (endOffset < text.length) insertions.set(endOffset, `${insertions.get(endOffset) ?? ""}|`)
  }
  return text
    .split("")
    .map((unit, index) => unit + (insertions.get(index + 1) ?? ""))
    .join("")
}

export function getLineRomaji(text, authoredReadings) {
  return formatLineRomaji(analyzer.analyzeLine(text, authoredReadings))
}

export function getLineReading(text) {
  return analyzer
    .analyzeLine(text)
    .map(({ reading }) => reading)
    .join("")
}
