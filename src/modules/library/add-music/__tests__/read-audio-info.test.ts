import Encoding from "encoding-japanese"
import { describe, expect, it, vi } from "vitest"

import { readLyric } from "@/modules/lyrics/repository"

import { readProjectFile } from "../../../../../dev/testing/test-services"
import {
  addFile,
  createTaggedMp3,
  joinBytes,
  listStoredPaths,
  readFixture,
  readSeekTableFixture,
  readStoredFile,
} from "./audio-files"

// The in-memory file store computes digests in JavaScript, which takes seconds for a large file.
vi.setConfig({ testTimeout: 60_000 })

function truncateFile({ name, content }, sizeBytes = content.length >> 1) {
  return { name, content: content.slice(0, sizeBytes) }
}

describe("tags", () => {
  it.each([
    ["tagged.mp3", "Tagged MP3", 1],
    ["tagged.m4a", "Tagged M4A", 2],
    ["tagged.flac", "Tagged FLAC", 3],
    ["tagged.ogg", "Tagged Ogg", 4],
    ["tagged.wav", "Tagged WAV", 5],
  ])("reads the tags and duration of %s", async (fileName, title, trackNumber) => {
    const { track } = await addFile(readFixture(fileName), "android")

    expect(track).toMatchObject({
      title,
      trackNumber,
      artist: "Fixture Artist",
      album: "Fixture Album",
    })
    expect(Math.abs(track.durationMs - 2000)).toBeLessThan(100)
  })

  it.each(["tagged.mp3", "tagged.m4a", "tagged.flac", "tagged.ogg"])(
    "stores the cover of %s",
    async (fileName) => {
      const { services, track } = await addFile(readFixture(fileName), "android")

      expect(readStoredFile(services, track.coverUri).slice(0, 4)).toEqual(joinBytes("\x89PNG"))
    }
  )

  it("reads a file that has only an ID3v1 tag", async () => {
    const fields = ["Déjà Vu", "Björk", "Live"].map((text) => text.padEnd(30, "\0"))
    const tag = joinBytes("TAG", ...fields, "1999", new Uint8Array(29), [7, 13])
    const content = joinBytes(readFixture("untagged.mp3").content, tag)

    const { track } = await addFile({ name: "old.mp3", content })

    expect(track).toMatchObject({
      title: "Déjà Vu",
      artist: "Björk",
      album: "Live",
      trackNumber: 7,
    })
  })

  it.each([
    ["SJIS", "星のかけら"],
    ["SJIS", "糸"],
    ["SJIS", "星空列車 (Live)"],
    ["SJIS", "ソラ"],
    ["UTF8", "星のかけら"],
  ])("decodes %s text %s in a Latin-1 frame", async (encoding, title) => {
    const bytes = Encoding.convert(title, { from: "UNICODE", to: encoding, type: "array" })

    const { track } = await addFile(createTaggedMp3({ TIT2: joinBytes("\0", bytes) }))

    expect(track.title).toBe(title)
  })

  it("keeps a slash in an artist's name", async () => {
    const { track } = await addFile(createTaggedMp3({ TPE1: "\0AC/DC" }))

    expect(track.artist).toBe("AC/DC")
  })

  it.each([
    ["untagged.mp3", "untagged"],
    ["01. Intro v1.2.MP3", "01. Intro v1.2"],
    ["Symphony No.5", "Symphony No.5"],
    ["../100% #1? {{count}}.mp3", "../100% #1? {{count}}"],
    ["か\u3099んは\u3099れ 🎵.mp3", "がんばれ 🎵"],
    ["two\nlines.mp3", "two lines"],
    [".mp3", ".mp3"],
  ])("titles the untagged file %j as %j", async (name, title) => {
    const { track } = await addFile({ ...readFixture("untagged.mp3"), name })

    expect(track).toMatchObject({ title, artist: "", coverUri: null, originalFileName: name })
    expect(track.fileUri).toMatch(/^audio\/[a-z0-9.]+\.mp3$/)
  })

  it("stores a 12 MB cover", async () => {
    const cover = joinBytes("\xff\xd8\xff\xe0", new Uint8Array(12 * 1024 ** 2))
    const file = createTaggedMp3({ APIC: joinBytes("\0image/jpeg\0\x03\0", cover) })

    const { services, track } = await addFile(file)

    expect(readStoredFile(services, track.coverUri).length).toBe(cover.length)
  })

  it("adds an MP3 without its tag if the tag is above the parser's memory limit", async () => {
    const file = createTaggedMp3({ TIT2: "\0Huge", APIC: new Uint8Array(65 * 1024 ** 2) })

    const { track } = await addFile(file)

    expect(track).toMatchObject({ title: "song", coverUri: null })
  })
})

describe("content detection", () => {
  it.each([
    ["tagged.m4a", "song.mp3", ".m4a"],
    ["tagged.mp3", "song.m4a", ".mp3"],
    ["tagged.flac", "song", ".flac"],
  ])("stores %s, named %s, as %s", async (fixtureName, name, expectedExtension) => {
    const { track } = await addFile({ ...readFixture(fixtureName), name })

    expect(track.fileUri.slice(track.fileUri.lastIndexOf("."))).toBe(expectedExtension)
  })

  it("measures a variable-bitrate MP3 the same with and without its header", async () => {
    const withHeader = await addFile(readSeekTableFixture("vbr-mpeg1.mp3"))
    const withoutHeader = await addFile(readSeekTableFixture("vbr-without-xing.mp3"))

    // ffprobe lists 155 frames of 1,152 samples at 44.1 kHz for both.
    expect([withHeader.track.durationMs, withoutHeader.track.durationMs]).toEqual([4049, 4049])
  })

  it("gives a truncated MP3 the duration of the audio that is left", async () => {
    const { track } = await addFile(truncateFile(readFixture("long.mp3")))

    expect(Math.round(track.durationMs / 1000)).toBe(30)
  })

  it("adds an MP3 that starts in the middle of a frame", async () => {
    const { track } = await addFile({
      name: "a",
      content: readFixture("long.mp3").content.slice(10_001),
    })

    expect(Math.round(track.durationMs / 1000)).toBe(50)
  })

  it.each([
    ["an empty file", "empty_file", { content: "" }],
    ["a text file", "not_audio", { content: "[00:01.00]Red kite\n".repeat(100) }],
    ["an image", "not_audio", { content: readProjectFile("assets/sample/cover.jpg") }],
    ["a truncated M4A", "damaged_file", truncateFile(readFixture("tagged.m4a"))],
    ["an MP3 cut inside its tag", "damaged_file", truncateFile(readFixture("tagged.mp3"), 60)],
    ["Ogg on iOS", "unsupported_format", readFixture("tagged.ogg")],
  ])("refuses %s as %s", async (_description, code, { content }) => {
    const { services, summary } = await addFile({ name: "song.mp3", content })

    expect(summary.failures).toEqual([{ fileName: "song.mp3", code }])
    expect(listStoredPaths(services)).toEqual([])
  })
})

describe("embedded lyrics", () => {
  async function readWordStarts(file) {
    const { services, track } = await addFile(file)
    const lyric = await readLyric(services.storage, track.id, track.activeLyricId)
    return lyric.lines.map((line) => [line.text, ...line.words.map((word) => word.startMs)])
  }

  it.each(["uslt.mp3", "txxx-uslt.mp3", "sylt.mp3", "lyrics.flac", "lyrics.m4a"])(
    "attaches the lyrics of %s",
    async (fileName) => {
      expect(await readWordStarts(readFixture(fileName))).toEqual([
        ["Red kite", 200, 600],
        ["Blue sky", 1000, 1400],
      ])
    }
  )

  it("converts SYLT times that are in MPEG frames", async () => {
    const body = joinBytes(
      "\0eng\x01\x01\0",
      "Red \0",
      [0, 0, 0, 10],
      "kite\0",
      [0, 0, 0, 20],
      "\nSky\0",
      [0, 0, 0, 30]
    )

    const [firstLine] = await readWordStarts(createTaggedMp3({ SYLT: body }))

    expect(firstLine).toEqual(["Red kite", 360, 720])
  })

  it("prefers timed lyrics to plain text", async () => {
    const file = createTaggedMp3({ USLT: "\0eng\0Red kite", TXXX: "\0LYRICS\0[00:01.00]Red kite" })

    expect((await addFile(file)).track.lyricTiming).toBe("line")
  })

  it("takes missing tags from the lyrics", async () => {
    const file = createTaggedMp3({ USLT: "\0eng\0[ti:Kite]\n[ar:Mika]\n[00:01.00]Red kite" })

    expect((await addFile(file)).track).toMatchObject({ title: "Kite", artist: "Mika" })
  })

  it.each([
    ["blank", " \n"],
    ["damaged", '{"l": ['],
    ["above the line limit", "la\n".repeat(10_001)],
    ["above the record limit", `${"la ".repeat(60)}\n`.repeat(9000)],
  ])("adds the audio without lyrics that are %s", async (_description, text) => {
    const { track } = await addFile(createTaggedMp3({ USLT: `\0eng\0${text}` }))

    expect(track).toMatchObject({ activeLyricId: null, lyricTiming: "none" })
  })
})
