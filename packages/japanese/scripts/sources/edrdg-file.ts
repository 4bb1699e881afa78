import { readFileSync } from "node:fs"
import { join } from "node:path"
import { gunzipSync } from "node:zlib"

import { DATA_DIRECTORY } from "../paths"

/** Returns the records of a gzipped EUC-JP file in `data/`, without its copyright line. */
export function readEdrdgLines(fileName: string): string[] {
  const bytes = gunzipSync(readFileSync(join(DATA_DIRECTORY, fileName)))
  return new TextDecoder("euc-jp", { fatal: true }).decode(bytes).trimEnd().split("\n").slice(1)
}
