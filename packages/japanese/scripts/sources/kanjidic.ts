import { convertToHiragana } from "../../src/text/kana"
import { readEdrdgLines } from "./edrdg-file"

export interface KanjidicRow {
  kanji: string
  /** The school year that teaches the kanji, 9 or 10 for name kanji, and otherwise Infinity. */
  grade: number
  /** Hiragana. */
  onReadings: string[]
  /** 継 has the stem つ with the okurigana ぐ. */
  kunReadings: { stem: string; okurigana: string }[]
}

function parseKanjidicRow(line: string): KanjidicRow {
  // Readings after the field T1 or T2 occur only in names.
  const [kanji = "", ...fields] = line
    .split(/ T[12] | \{/)[0]!
    .replaceAll("-", "")
    .split(" ")
  return {
    kanji,
    grade: Number(/ G(\d+) /.exec(line)?.[1] ?? Infinity),
    onReadings: fields.filter((field) => /^[ァ-ヶ]/.test(field)).map(convertToHiragana),
    kunReadings: fields
      .filter((field) => /^[ぁ-ゖ]/.test(field))
      .map((field) => {
        const [stem = "", okurigana = ""] = field.split(".")
        return { stem, okurigana }
      }),
  }
}

export function readKanjidic(): KanjidicRow[] {
  return readEdrdgLines("kanjidic.gz").map(parseKanjidicRow)
}
