import { createInterface } from "node:readline"

import { formatLineRomaji } from "../src"
import { openGeneratedAnalyzer } from "./open-assets"

const analyzer = openGeneratedAnalyzer()

for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
  const lineTokens = analyzer.analyzeLine(line)
  const tokens = lineTokens.map(({ surface, reading, romaji }) => ({ surface, reading, romaji }))
  console.log(JSON.stringify({ romaji: formatLineRomaji(lineTokens), tokens }))
}
