import { readFileSync, statSync } from "node:fs"
import { parseLyricText } from "@utaori/lyrics/formats"
import { parseFile } from "music-metadata"
import { describe, expect, it } from "vitest"
import { createAlrc } from "../lyrics"
import { METADATA } from "../score"

const SONG_PATH = "assets/sample/song.mp3"
const alrcText = readFileSync("assets/sample/lyrics.alrc", "utf8")
const result = parseLyricText(alrcText)
if (!result.ok) throw new Error(result.error.message)

const { durationMs, ...tags } = METADATA
const { lines } = result.document
const leadLines = lines.filter((line) => !line.isBackground)
const words = lines.flatMap((line) => line.words)

describe("lyrics.alrc", () => {
  it("equals what the score yields (update it with npm run render:lyrics)", () => {
    expect(JSON.parse(alrcText)).toEqual(JSON.parse(createAlrc()))
  })

  it("imports as Japanese ALRC with its tags and no warnings", () => {
    expect(result).toMatchObject({
      format: "alrc",
      warnings: [],
      document: { ...tags, language: "ja" },
    })
  })

  it("states the duration", () => {
    expect(JSON.parse(alrcText).li.duration).toBe(durationMs)
  })

  it("starts after a 6 s intro and ends before the audio", () => {
    expect(lines[0].startMs).toBe(6000)
    expect(Math.max(...lines.map((line) => line.endMs))).toBeLessThan(durationMs)
  })

  it("covers each line with consecutive timed words", () => {
    for (const line of lines) {
      expect([...line.words.map((word) => word.startMs), line.endMs]).toEqual([
        line.startMs,
        ...line.words.map((word) => word.endMs),
      ])
    }
  })

  it("uses all four voices", () => {
    expect(new Set(leadLines.map((line) => line.voice))).toEqual(new Set([1, 2, 3, 4]))
  })

  it.each([1, 2])("gives voice %i over a third of the lead lines", (voice) => {
    expect(leadLines.filter((line) => line.voice === voice).length).toBeGreaterThan(
      leadLines.length / 3
    )
  })

  it("has a background line that starts during a lead line", () => {
    const { startMs } = lines.find((line) => line.isBackground)

    expect(leadLines.filter((line) => line.startMs < startMs && startMs < line.endMs)).toHaveLength(
      1
    )
  })

  it("has one interlude of over 5 s", () => {
    const gapsMs = lines.slice(1).map((line, index) => line.startMs - lines[index].endMs)

    expect(gapsMs.filter((gapMs) => gapMs > 5000)).toHaveLength(1)
  })

  it("repeats a line", () => {
    expect(new Set(leadLines.map((line) => line.text)).size).toBeLessThan(leadLines.length)
  })

  it("translates every line into English", () => {
    for (const line of lines) expect(line.translation).toMatch(/^[A-Z][A-Za-z ,']+$/)
  })

  it("has 帰れない as one word of the first line", () => {
    expect(lines[0].words).toContainEqual(
      expect.objectContaining({ text: "帰れない", reading: "かえれない" })
    )
  })

  it.each([
    ["a particle", "は"],
    ["an honorific", "さん"],
    ["a counter", "二枚"],
  ])("has %s, %s, as a word", (_kind, text) => {
    expect(words.map((word) => word.text)).toContain(text)
  })

  it("has an authored reading on exactly the words with kanji", () => {
    expect(words.filter((word) => word.reading && !word.isReadingGenerated)).toEqual(
      words.filter((word) => /\p{Script=Han}/u.test(word.text))
    )
  })
})

describe("metadata.json", () => {
  it("equals the score's metadata", () => {
    expect(JSON.parse(readFileSync("assets/sample/metadata.json", "utf8"))).toEqual(METADATA)
  })
})

describe("song.mp3", async () => {
  const { common, format } = await parseFile(SONG_PATH)

  it("has the score's tags", () => {
    expect(common).toMatchObject(tags)
  })

  it("has the score's duration, apart from encoder padding", () => {
    expect(Math.abs(format.duration * 1000 - durationMs)).toBeLessThan(100)
  })

  it("lasts 60 to 90 s", () => {
    expect(format.duration).toBeGreaterThan(60)
    expect(format.duration).toBeLessThan(90)
  })

  it("has a constant bitrate", () => {
    expect(format.codecProfile).toBe("CBR")
  })

  it("is at most 1.2 MB", () => {
    expect(statSync(SONG_PATH).size).toBeLessThanOrEqual(1_200_000)
  })
})
