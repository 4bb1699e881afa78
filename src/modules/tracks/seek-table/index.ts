import { type ByteReader, type FrameListener, scanFrames } from "./frame-scanner"
import { encodeMlltTag, type SeekPoint } from "./id3-tag"

/** Media3 keeps 24 bytes per point. This allows a point per frame for 1.9 hours at 44.1 kHz. */
const MAX_POINT_COUNT = 2 ** 18
/** Frame padding moves an offset by under one byte, which is 1 ms at the lowest bitrate. */
const MAX_CONSTANT_BITRATE_ERROR_MS = 2

/**
 * Returns an ID3 tag with an `MLLT` seek table, to be written before the file's unchanged bytes.
 * Without it, Android seeks in a variable-bitrate MP3 by a 100-entry table or by the first frame's
 * bitrate. Returns null if the file is not an MP3, or if its bitrate already gives exact offsets.
 * `onFrame` lets the caller use the same scan.
 */
export async function createSeekTableTag(
  reader: ByteReader,
  onFrame?: FrameListener
): Promise<Uint8Array | null> {
  let points: SeekPoint[] = []
  let framesPerPoint = 1
  let frameCount = 0
  let firstFrameOffset = 0
  let firstBitrateKbps = 0
  let isConstantBitrate = true
  const endPoint: SeekPoint = { offset: 0, timeMs: 0 }

  const marker = await scanFrames(reader, (fileOffset, header) => {
    onFrame?.(fileOffset, header)
    if (frameCount === 0) {
      firstFrameOffset = fileOffset
      firstBitrateKbps = header.bitrateKbps
    }
    const offset = fileOffset - firstFrameOffset
    const timeMs = endPoint.timeMs
    if (Math.abs((offset * 8) / firstBitrateKbps - timeMs) > MAX_CONSTANT_BITRATE_ERROR_MS) {
      isConstantBitrate = false
    }

    if (frameCount > 0 && frameCount % framesPerPoint === 0) points.push({ offset, timeMs })
    if (points.length === MAX_POINT_COUNT) {
      points = points.filter((_, index) => index % 2 === 1)
      framesPerPoint *= 2
    }

    frameCount++
    endPoint.offset = offset + header.sizeBytes
    endPoint.timeMs = timeMs + header.durationMs
  })

  // Media3 uses the coarse table of a Xing or VBRI frame even when the bitrate is constant.
  const hasCoarseTable = marker === "Xing" || marker === "VBRI"
  if (frameCount === 0 || (isConstantBitrate && !hasCoarseTable)) return null
  // Media3 takes the track's duration from the last point.
  return encodeMlltTag([...points, endPoint], framesPerPoint)
}
