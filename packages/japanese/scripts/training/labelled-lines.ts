import { readTsvRows } from "../sources/tsv-file"

export interface LabelledLine {
  text: string
  /** Hiragana for the whole of `text`. */
  reading: string
}

/** Accuracy is measured on this many first rows of the corpus, and training skips them. */
export const TEST_ROW_COUNT = 1500

/** Reads a UTF-8 file with a text, a tab and its reading on each row. */
export function readLabelledLines(tsvPath: string | undefined): LabelledLine[] {
  if (!tsvPath) throw new TypeError("the first argument must be the path of a TSV file")
  return readTsvRows(tsvPath).map(([text, reading], rowIndex) => {
    if (text && reading) return { text, reading }
    throw new SyntaxError(`row ${rowIndex + 1} of ${tsvPath} must be a text, a tab and a reading`)
  })
}
