import { groupByKey } from "../group-by"
import type { EdictRow } from "../sources/edict"

/** Applies usual-senses.tsv: そば in a song is 側 (near), and not 蕎麦 (buckwheat). */
export function applyUsualSenses(
  edictRows: readonly EdictRow[],
  tsvRows: readonly string[][]
): void {
  const words = new Set(tsvRows.map(([word]) => word))
  const rowsByReading = groupByKey(
    edictRows.filter(({ reading }) => words.has(reading)),
    ({ reading }) => reading
  )
  for (const [word = "", headword, senseStart = ""] of tsvRows) {
    const isUsualSense = ({ text }: { text: string }): boolean => text.startsWith(senseStart)
    const row = rowsByReading
      .get(word)
      ?.find((row) => row.headword === headword && row.senses.some(isUsualSense))
    if (!row)
      throw new Error(`usual-senses.tsv: EDICT has no ${headword} [${word}] "${senseStart}"`)
    row.senses.unshift(...row.senses.splice(row.senses.findIndex(isUsualSense), 1))
    row.isUsualForReading = true
  }
}
