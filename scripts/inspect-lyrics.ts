import { getLyricTiming, MAX_LYRIC_FILE_BYTES } from "@utaori/lyrics"
import {
  exportAlrc,
  exportLrc,
  type LyricParseResult,
  parseLyricFile,
} from "@utaori/lyrics/formats"
import { createReadStream } from "node:fs"
import { resolve } from "node:path"
import { buffer } from "node:stream/consumers"
import { parseArgs } from "node:util"

type UnreadableFile = { ok: false; error: { code: "unreadable_file"; message: string } }

async function readLyricFile(path: string): Promise<LyricParseResult | UnreadableFile> {
  // npm runs a script in the package's directory, and INIT_CWD is where the user ran npm.
  const absolutePath = resolve(process.env.INIT_CWD ?? "", path)
  // `end` is inclusive, so one byte more than the limit is read, which is enough to refuse the file.
  return buffer(createReadStream(absolutePath, { end: MAX_LYRIC_FILE_BYTES })).then(
    (bytes) => parseLyricFile(bytes),
    (error: Error) => ({ ok: false, error: { code: "unreadable_file", message: error.message } })
  )
}

function formatReport({ format, document, warnings }: LyricParseResult & { ok: true }): string {
  const { language, title = null, artist = null, album } = document
  const lines = document.lines.map((line, index) => ({
    index,
    ...line,
    words: line.words.map((word, wordIndex) => ({ index: wordIndex, ...word })),
  }))
  const timing = getLyricTiming(lines)
  return JSON.stringify({ format, timing, language, title, artist, album, lines, warnings })
}

async function printFiles(paths: string[], exportFormat: string | undefined): Promise<void> {
  for (const path of paths) {
    const result = await readLyricFile(path)
    if (!result.ok) {
      console.log(JSON.stringify({ error: result.error }))
      process.exitCode = 1
    } else if (exportFormat === "lrc") {
      process.stdout.write(exportLrc(result.document, { timing: "word" }))
    } else if (exportFormat === "alrc") {
      process.stdout.write(exportAlrc(result.document))
    } else {
      console.log(formatReport(result))
    }
  }
}

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { export: { type: "string" } },
})
if (positionals.length > 0 && [undefined, "lrc", "alrc"].includes(values.export)) {
  void printFiles(positionals, values.export)
} else {
  console.error("Usage: npm run -s inspect:lyrics -- [--export lrc|alrc] FILE...")
  process.exitCode = 2
}
