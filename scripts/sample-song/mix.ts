import { spawnSync } from "node:child_process"
import { join } from "node:path"
import type { INSTRUMENT_PARTS } from "./arrangement"
import { createReverbResponse, SAMPLE_RATE_HZ } from "./dsp"
import { METADATA, TEMPO_BPM } from "./score"
import type { VOCAL_PARTS } from "./vocals"

type StemName = keyof typeof VOCAL_PARTS | keyof typeof INSTRUMENT_PARTS

interface ChannelStrip {
  /** The stem's integrated loudness before mastering. */
  loudnessLufs: number
  reverbLevel: number
  /** An ffmpeg filter chain. */
  filters: string
}

const CHANNEL_STRIPS: Record<StemName, ChannelStrip> = {
  lead: { loudnessLufs: -19.3, reverbLevel: 0.34, filters: "highpass=70,treble=g=4:f=7500" },
  harmony: { loudnessLufs: -23.5, reverbLevel: 0.55, filters: "highpass=120" },
  double: { loudnessLufs: -29, reverbLevel: 0.55, filters: "highpass=120" },
  piano: { loudnessLufs: -26, reverbLevel: 0.35, filters: "highpass=70,treble=g=4" },
  guitar: {
    loudnessLufs: -31,
    reverbLevel: 0.25,
    filters: "highpass=180,stereotools=balance_out=0.4",
  },
  strings: {
    loudnessLufs: -30.5,
    reverbLevel: 0.6,
    filters: "highpass=160,stereotools=balance_out=-0.2",
  },
  bass: { loudnessLufs: -29, reverbLevel: 0, filters: "highpass=35" },
  drums: { loudnessLufs: -28.5, reverbLevel: 0.12, filters: "treble=g=2" },
  celesta: { loudnessLufs: -25, reverbLevel: 0.6, filters: "highpass=300" },
  flute: { loudnessLufs: -23, reverbLevel: 0.5, filters: "highpass=200" },
}

const MASTER_LOUDNESS_LUFS = -15
const RAW_FORMAT = ["-f", "f32le", "-ar", String(SAMPLE_RATE_HZ), "-ac", "2"]

/** Returns ffmpeg's log, which is where its analysis filters report. */
function runFfmpeg(args: string[], input?: Float32Array): string {
  const { error, status, stderr } = spawnSync(
    "ffmpeg",
    ["-hide_banner", "-nostats", "-y", ...args],
    { input }
  )
  if (error) throw error
  if (status !== 0) throw new Error(`ffmpeg exited with status ${status}:\n${stderr}`)
  return stderr.toString()
}

function createLoudnessFilter(path: string, targetLufs: number): string {
  const log = runFfmpeg(["-i", path, "-af", "ebur128=framelog=verbose", "-f", "null", "-"])
  const measuredLufs = Number(/I:\s+(\S+) LUFS/.exec(log)?.[1])
  return `volume=${targetLufs - measuredLufs}dB`
}

function processStem(stemDirectory: string, name: string, strip: ChannelStrip): string {
  const basePath = join(stemDirectory, name)
  const dottedEighthMs = 45_000 / TEMPO_BPM
  runFfmpeg(
    [
      [...RAW_FORMAT, "-i", `${basePath}.raw`],
      [...RAW_FORMAT, "-i", "-"],
      ["-filter_complex", `[0]${strip.filters}[dry];[dry][1]afir=gtype=none`],
      ["-c:a", "pcm_f32le", `${basePath}-reverb.wav`],
    ].flat(),
    createReverbResponse(strip.reverbLevel, dottedEighthMs)
  )
  const loudnessFilter = createLoudnessFilter(`${basePath}-reverb.wav`, strip.loudnessLufs)
  runFfmpeg([
    "-i",
    `${basePath}-reverb.wav`,
    "-af",
    loudnessFilter,
    "-c:a",
    "pcm_f32le",
    `${basePath}.wav`,
  ])
  return `${basePath}.wav`
}

/** Mixes the `<stem name>.raw` files of `stemDirectory` into a tagged constant-bitrate MP3. */
export function mixSong(stemDirectory: string, coverPath: string, outputPath: string): void {
  const stemPaths = Object.entries(CHANNEL_STRIPS).map(([name, strip]) =>
    processStem(stemDirectory, name, strip)
  )
  const mixPath = join(stemDirectory, "mix.wav")
  runFfmpeg(
    [
      stemPaths.flatMap((path) => ["-i", path]),
      ["-filter_complex", `amix=inputs=${stemPaths.length}:normalize=0`],
      ["-c:a", "pcm_f32le", mixPath],
    ].flat()
  )

  const durationSeconds = METADATA.durationMs / 1000
  const masterFilters = [
    createLoudnessFilter(mixPath, MASTER_LOUDNESS_LUFS),
    // latency=1 removes the limiter's look-ahead delay, which would offset every lyric time.
    "alimiter=limit=0.8:level=0:latency=1",
    `atrim=end=${durationSeconds}`,
    `afade=t=out:st=${durationSeconds - 2}:d=2`,
  ]
  runFfmpeg(
    [
      ["-i", mixPath, "-i", coverPath, "-map", "0", "-map", "1"],
      ["-af", masterFilters.join(","), "-ar", "44100", "-c:a", "libmp3lame", "-b:a", "112k"],
      ["-vf", "scale=400:400", "-c:v", "mjpeg", "-q:v", "5", "-pix_fmt", "yuvj420p"],
      ["-id3v2_version", "3", "-metadata:s:v", "comment=Cover (front)"],
      (["title", "artist", "album"] as const).flatMap((key) => [
        "-metadata",
        `${key}=${METADATA[key]}`,
      ]),
      outputPath,
    ].flat()
  )
}
