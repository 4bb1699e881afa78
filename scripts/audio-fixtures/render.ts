/** Renders the audio files that the importer's and the browser's tests use. See docs/sample-song.md. */
import { execFileSync } from "node:child_process"
import { mkdirSync, readFileSync, writeFileSync } from "node:fs"
import { extname, join } from "node:path"
import NodeID3 from "node-id3"

interface Fixture {
  durationSeconds?: number
  tags?: Record<string, string>
  coverColor?: string
  /** ID3 frames that ffmpeg cannot write. */
  id3Frames?: NodeID3.Tags
}

const OUTPUT_DIRECTORY = "dev/testing/fixtures/audio"
const COVER_SIZE_PX = 32

const ENCODER_OPTIONS: Record<string, string> = {
  ".mp3": "-ar 16000 -c:a libmp3lame -b:a 8k -reservoir 0 -id3v2_version 3",
  ".m4a": "-ar 16000 -c:a aac -b:a 8k",
  ".flac": "-ar 8000 -compression_level 8",
  ".ogg": "-ar 8000 -c:a libvorbis -q:a 0",
  ".wav": "-ar 8000 -c:a pcm_u8",
}

const LRC = [
  "[00:00.20]<00:00.20>Red <00:00.60>kite<00:01.00>",
  "[00:01.00]<00:01.00>Blue <00:01.40>sky<00:01.80>",
].join("\n")

function createTags(title: string, extraTags: Record<string, string> = {}): Record<string, string> {
  return { title, artist: "Fixture Artist", album: "Fixture Album", ...extraTags }
}

function renderCover(color: string): Buffer {
  const source = `color=${color}:size=${COVER_SIZE_PX}x${COVER_SIZE_PX},format=rgb24`
  return execFileSync(
    "ffmpeg",
    `-v error -f lavfi -i ${source} -frames 1 -c png -f image2pipe -`.split(" ")
  )
}

/** Ogg stores a cover as a base64 FLAC picture block (RFC 9639, section 8.8). */
function encodePictureBlock(png: Buffer): string {
  const encodeIntegers = (...values: number[]): Buffer =>
    Buffer.from(Uint32Array.from(values).buffer).swap32()
  const mimeType = Buffer.from("image/png")
  const frontCoverType = 3
  const bitsPerPixel = 24
  return Buffer.concat([
    encodeIntegers(frontCoverType, mimeType.length),
    mimeType,
    encodeIntegers(0, COVER_SIZE_PX, COVER_SIZE_PX, bitsPerPixel, 0, png.length),
    png,
  ]).toString("base64")
}

const FIXTURES: Record<string, Fixture> = {
  "tagged.mp3": { tags: createTags("Tagged MP3", { track: "1" }), coverColor: "crimson" },
  "tagged.m4a": { tags: createTags("Tagged M4A", { track: "2" }), coverColor: "darkorange" },
  "tagged.flac": { tags: createTags("Tagged FLAC", { track: "3" }), coverColor: "seagreen" },
  "tagged.ogg": {
    tags: createTags("Tagged Ogg", {
      track: "4",
      METADATA_BLOCK_PICTURE: encodePictureBlock(renderCover("indigo")),
    }),
  },
  "tagged.wav": { tags: createTags("Tagged WAV", { track: "5" }) },
  "untagged.mp3": {},
  "long.mp3": { durationSeconds: 60, tags: createTags("Long Track") },
  "white-cover.mp3": {
    durationSeconds: 30,
    coverColor: "white",
    tags: createTags(
      "A Very Long Title That Does Not Fit on One Line (Extended Anniversary Remaster)",
      {
        artist: "The International Philharmonic Orchestra of Very Long Names and Their Guests",
      }
    ),
  },
  "uslt.mp3": {
    tags: createTags("USLT Lyrics"),
    id3Frames: { unsynchronisedLyrics: { language: "eng", text: LRC } },
  },
  "txxx-uslt.mp3": { tags: createTags("TXXX Lyrics", { lyrics: LRC }) },
  "sylt.mp3": {
    tags: createTags("SYLT Lyrics"),
    id3Frames: {
      synchronisedLyrics: [
        {
          language: "eng",
          timeStampFormat: NodeID3.TagConstants.TimeStampFormat.MILLISECONDS,
          contentType: NodeID3.TagConstants.SynchronisedLyrics.ContentType.LYRICS,
          synchronisedText: [
            { text: "Red ", timeStamp: 200 },
            { text: "kite", timeStamp: 600 },
            { text: "\nBlue ", timeStamp: 1000 },
            { text: "sky", timeStamp: 1400 },
          ],
        },
      ],
    },
  },
  "lyrics.flac": { tags: createTags("FLAC Lyrics", { LYRICS: LRC }) },
  "lyrics.m4a": { tags: createTags("M4A Lyrics", { lyrics: LRC }) },
}

function renderFixture(fileName: string, fixture: Fixture): void {
  const { durationSeconds = 2, tags, coverColor, id3Frames } = fixture
  const path = join(OUTPUT_DIRECTORY, fileName)
  const options = [
    `-v error -y -f lavfi -i sine=frequency=440:duration=${durationSeconds}`,
    coverColor ? "-i - -map 0 -map 1 -c:v copy -disposition:v attached_pic" : [],
    ENCODER_OPTIONS[extname(fileName)]!,
    tags ? [] : "-id3v2_version 0",
    "-bitexact -metadata_header_padding 0",
  ]
  const tagArguments = Object.entries(tags ?? {}).flatMap(([key, value]) => [
    "-metadata",
    `${key}=${value}`,
  ])
  execFileSync(
    "ffmpeg",
    [
      ...options.flat().join(" ").split(" "),
      ...tagArguments,
      "-metadata:s:v",
      "comment=Cover (front)",
      path,
    ],
    { input: coverColor && renderCover(coverColor) }
  )
  if (id3Frames) writeFileSync(path, NodeID3.update(id3Frames, readFileSync(path)))
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true })
for (const [fileName, fixture] of Object.entries(FIXTURES)) renderFixture(fileName, fixture)
