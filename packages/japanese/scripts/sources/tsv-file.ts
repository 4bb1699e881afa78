import { readFileSync } from "node:fs"

/** Returns the columns of each row of a UTF-8 file, without blank rows and `#` comments. */
export function readTsvRows(path: string): string[][] {
  return readFileSync(path, "utf8")
    .trim()
    .split(/\r?\n/)
    .filter((row) => row !== "" && !row.startsWith("#"))
    .map((row) => row.split("\t"))
}
