/** Writes the sample song's lyrics and metadata from score.ts. See docs/sample-song.md. */
import { writeFileSync } from "node:fs"
import { createAlrc } from "./lyrics"
import { METADATA } from "./score"

writeFileSync("assets/sample/lyrics.alrc", createAlrc())
writeFileSync("assets/sample/metadata.json", `${JSON.stringify(METADATA, null, 2)}\n`)
