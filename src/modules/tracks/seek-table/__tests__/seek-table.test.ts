import { createHash } from "node:crypto"
import { readFileSync } from "node:fs"
import { parseBuffer } from "music-metadata"
import { describe, expect, it, vi } from "vitest"

import { createSeekTableTag } from ".."
import { getMaxSeekErrorMs, readReferencePoints, type ReferencePoint } from "./mllt-reader"

/** The table stores whole milliseconds, so a point per frame is exact to rounding. */
const MAX_ERROR_MS = 1
const FRAME_DURATION_MS = 1152 / 44.1

interface Mp3File {
  bytes: Buffer
  packets: ReferencePoint[]
}

function readFixture(name: string): Mp3File {
  const rows = readFileSync(new URL(`./fixtures/${name}.csv`, import.meta.url), "utf8")
    .trim()
    .split("\n")
  return {
    bytes: readFileSync(new URL(`./fixtures/${name}.mp3`, import.meta.url)),
    packets: rows.map((row) => {
      const [seconds, offset] = row.split(",").map(Number)
      return { offset, timeMs: seconds * 1000 }
    }),
  }
}

function insertBytes({ bytes, packets }: Mp3File, offset: number, insertion: Buffer): Mp3File {
  return {
    bytes: Buffer.concat([bytes.subarray(0, offset), insertion, bytes.subarray(offset)]),
    packets: packets.map((packet) =>
      packet.offset < offset ? packet : { ...packet, offset: packet.offset + insertion.length }
    ),
  }
}

function createLongFile(repeatCount: number): Mp3File {
  const { bytes, packets } = readFixture("vbr-without-xing")
  const copies = Array.from({ length: repeatCount }, () => bytes)
  return {
    bytes: Buffer.concat(copies),
    packets: copies.flatMap((_, copyIndex) =>
      packets.map(({ offset, timeMs }) => ({
        offset: offset + copyIndex * bytes.length,
        timeMs: timeMs + copyIndex * packets.length * FRAME_DURATION_MS,
      }))
    ),
  }
}

function createNoise(sizeBytes: number) {
  return createHash("shake128", { outputLength: sizeBytes }).digest()
}

/** A 2 MiB ID3v2.3 tag whose picture data contains valid MP3 frames. */
function createCoverTag() {
  const body = Buffer.alloc(2 ** 21, readFixture("cbr").bytes)
  body.write("APIC\0\0\0\0\0\0\0image/png\0\x03\0", "latin1")
  body.writeUInt32BE(body.length - 10, 4)
  return Buffer.concat([Buffer.from("ID3\x03\0\0\x01\0\0\0"), body])
}

function createReader(bytes: Uint8Array) {
  return {
    sizeBytes: bytes.length,
    readBytes: async (offset: number, length: number) => bytes.subarray(offset, offset + length),
  }
}

function createTag(bytes: Uint8Array) {
  return createSeekTableTag(createReader(bytes))
}

async function measureSeekErrorMs({ bytes, packets }: Mp3File) {
  return getMaxSeekErrorMs(await createTag(bytes), packets)
}

const vbrFile = readFixture("vbr-mpeg1")
const cbrFile = readFixture("cbr")

describe("the seek table matches ffprobe's packets", () => {
  it.each(["vbr-mpeg1", "vbr-mpeg1-mono", "vbr-mpeg2", "vbr-mpeg2.5-mono", "vbr-without-xing"])(
    "in %s",
    async (name) => {
      expect(await measureSeekErrorMs(readFixture(name))).toBeLessThan(MAX_ERROR_MS)
    }
  )

  const middleOffset = vbrFile.packets[70].offset
  const falseHeader = Buffer.from([0, 0xff, 0xfb, 0x90, 0, 0, 0])

  it.each([
    { name: "an ID3v2 cover", offset: 0, insertion: createCoverTag() },
    {
      name: "two ID3v2 tags",
      offset: 0,
      insertion: Buffer.concat([createCoverTag(), createCoverTag()]),
    },
    { name: "leading padding", offset: 0, insertion: Buffer.alloc(5000) },
    { name: "junk between frames", offset: middleOffset, insertion: createNoise(100_000) },
    {
      name: "junk after the Xing frame",
      offset: vbrFile.packets[0].offset,
      insertion: Buffer.alloc(3000),
    },
    { name: "junk with a sync word", offset: middleOffset, insertion: falseHeader },
  ])("with $name", async ({ offset, insertion }) => {
    expect(await measureSeekErrorMs(insertBytes(vbrFile, offset, insertion))).toBeLessThan(
      MAX_ERROR_MS
    )
  })

  it("in a constant-bitrate file with junk between frames", async () => {
    const file = insertBytes(cbrFile, cbrFile.packets[70].offset, Buffer.alloc(4000))

    expect(await measureSeekErrorMs(file)).toBeLessThan(MAX_ERROR_MS)
  })

  it("in a constant-bitrate file whose Xing frame declares a variable bitrate", async () => {
    const file = readFixture("cbr")
    file.bytes.write("Xing", file.bytes.indexOf("Info"))

    expect(await measureSeekErrorMs(file)).toBeLessThan(MAX_ERROR_MS)
  })

  it("with a VBRI frame", async () => {
    const file = readFixture("vbr-mpeg1")
    file.bytes.write("VBRI", file.bytes.indexOf("Xing"))

    expect(await measureSeekErrorMs(file)).toBeLessThan(MAX_ERROR_MS)
  })

  it("across the chunk boundaries of a 20-minute file", async () => {
    expect(await measureSeekErrorMs(createLongFile(300))).toBeLessThan(MAX_ERROR_MS)
  })

  it(
    "within 30 ms in a 3-hour file, with a point per two frames",
    { timeout: 30_000 },
    async () => {
      const { bytes, packets } = createLongFile(2700)

      const tag = await createTag(bytes)

      expect(readReferencePoints(tag, 0).length).toBe(packets.length / 2 + 1)
      expect(getMaxSeekErrorMs(tag, packets)).toBeLessThan(30)
    }
  )
})

describe("the tag", () => {
  it("is an ID3v2.3 tag with an MLLT frame, after which the audio still parses", async () => {
    const expectedMetadata = await parseBuffer(vbrFile.bytes, "audio/mpeg")
    const tag = Buffer.from(await createTag(vbrFile.bytes))

    const { format } = await parseBuffer(Buffer.concat([tag, vbrFile.bytes]), "audio/mpeg")

    expect(format.duration).toBe(expectedMetadata.format.duration)
    expect(tag.toString("latin1", 0, 6)).toBe("ID3\x03\0\0")
    expect([tag.toString("latin1", 10, 14), tag.readUInt32BE(14)]).toEqual([
      "MLLT",
      tag.length - 20,
    ])
  })

  it("declares its size as a synchsafe integer", async () => {
    const tag = await createTag(createLongFile(100).bytes)

    expect(tag.subarray(6, 10).reduce((size, byte) => size * 128 + byte, 0)).toBe(tag.length - 10)
  })

  it("ends at the end of the audio, which gives the duration", async () => {
    const { bytes, packets } = vbrFile

    expect(readReferencePoints(await createTag(bytes), packets[0].offset).at(-1)).toEqual({
      offset: bytes.length,
      timeMs: Math.round(packets.length * FRAME_DURATION_MS),
    })
  })

  it("omits a truncated last frame", async () => {
    const { bytes, packets } = vbrFile

    const points = readReferencePoints(await createTag(bytes.subarray(0, -10)), packets[0].offset)

    expect(points.at(-1).offset).toBe(packets.at(-1).offset)
  })

  it.each([
    { name: "ID3v1", identifier: "TAG", sizeBytes: 125 },
    { name: "APEv2", identifier: "APETAGEX", sizeBytes: 300_000 },
  ])("ignores a trailing $name tag", async ({ identifier, sizeBytes }) => {
    const bytes = Buffer.concat([vbrFile.bytes, Buffer.from(identifier), createNoise(sizeBytes)])

    expect(await createTag(bytes)).toEqual(await createTag(vbrFile.bytes))
  })
})

describe("no tag is created", () => {
  it.each([
    { name: "a constant bitrate", bytes: cbrFile.bytes },
    {
      name: "a constant bitrate after a cover",
      bytes: insertBytes(cbrFile, 0, createCoverTag()).bytes,
    },
    { name: "an empty file", bytes: Buffer.alloc(0) },
    { name: "a truncated ID3v2 tag", bytes: createCoverTag().subarray(0, 50_000) },
    { name: "random bytes", bytes: createNoise(300_000) },
  ])("for $name", async ({ bytes }) => {
    expect(await createTag(bytes)).toBeNull()
  })

  it.each(["RIFF", "fLaC", "OggS", "\0\0\0\nftyp"])(
    "for MP3 frames inside a container that starts with %j",
    async (signature) => {
      expect(await createTag(Buffer.concat([Buffer.from(signature), vbrFile.bytes]))).toBeNull()
    }
  )
})

describe("reading", () => {
  it("requests under 1 MiB at a time", async () => {
    const reader = createReader(createLongFile(300).bytes)
    const readBytes = vi.spyOn(reader, "readBytes")

    await createSeekTableTag(reader)

    expect(Math.max(...readBytes.mock.calls.map(([, length]) => length))).toBeLessThan(2 ** 20)
  })

  it("stops after one chunk of a file without frames", async () => {
    const reader = createReader(Buffer.alloc(10_000_000))
    const readBytes = vi.spyOn(reader, "readBytes")

    await createSeekTableTag(reader)

    expect(readBytes).toHaveBeenCalledOnce()
  })

  it("rejects when the file is shorter than sizeBytes", async () => {
    const reader = { ...createReader(Buffer.alloc(0)), sizeBytes: 100 }

    await expect(createSeekTableTag(reader)).rejects.toThrow("readBytes(0, 100) returned 0 bytes")
  })
})
