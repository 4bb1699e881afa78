import type { LyricDocument } from "@utaori/lyrics"
import { exportAlrc } from "@utaori/lyrics/formats"
import { METADATA } from "./score"
import { SUNG_LINES } from "./timeline"

function createLyricDocument(): LyricDocument {
  return {
    title: METADATA.title,
    artist: METADATA.artist,
    album: METADATA.album,
    language: "ja",
    lines: SUNG_LINES.map((line) => ({
      text: line.words.map((word) => word.text).join(""),
      startMs: line.startMs,
      endMs: line.endMs,
      voice: line.voice,
      isBackground: line.isBackground,
      translation: line.translation,
      words: line.words.map(({ text, reading, startMs, endMs }) => ({
        text,
        reading,
        startMs,
        endMs,
      })),
    })),
  }
}

/** Adds `li.duration` to the exported file, since a `LyricDocument` has no duration. */
export function createAlrc(): string {
  const file: { li: object } = JSON.parse(exportAlrc(createLyricDocument()))
  return `${JSON.stringify({ ...file, li: { ...file.li, duration: METADATA.durationMs } }, null, 2)}\n`
}
