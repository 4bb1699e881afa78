import {
  FRAME_HEADER_SIZE_BYTES,
  type FrameHeader,
  MAX_FRAME_SIZE_BYTES,
  parseFrameHeader,
} from "./frame-header"
import { getId3TagSizeBytes } from "./id3-tag"

// The table must count the frames that the player counts, so these two limits are Media3's.
const SYNC_FRAME_COUNT = 4
const MAX_JUNK_SIZE_BYTES = 128 * 1024

const CHUNK_SIZE_BYTES = 512 * 1024
const LOOKAHEAD_SIZE_BYTES = SYNC_FRAME_COUNT * MAX_FRAME_SIZE_BYTES + FRAME_HEADER_SIZE_BYTES
const VBRI_MARKER_OFFSET = 36
/** WAV, AIFF, CAF, FLAC, Ogg, Matroska and MP4, whose payload can hold or resemble MP3 frames. */
const CONTAINER_SIGNATURE = /^(RIFF|RF64|FORM|caff|fLaC|OggS|.E\xdf\xa3|.{4}(ftyp|moov|mdat))/s

export interface ByteReader {
  sizeBytes: number
  readBytes(offset: number, length: number): Promise<Uint8Array>
}

export type FrameListener = (offset: number, header: FrameHeader) => void

/** The marker of a leading frame that holds encoder metadata instead of audio. */
type MetadataMarker = "Xing" | "Info" | "VBRI"

function readLatin1(bytes: Uint8Array, offset: number, length: number): string {
  return String.fromCharCode(...bytes.subarray(offset, offset + length))
}

function findMetadataMarker(frame: Uint8Array, header: FrameHeader): MetadataMarker | null {
  const marker = readLatin1(frame, FRAME_HEADER_SIZE_BYTES + header.sideInfoSizeBytes, 4)
  if (marker === "Xing" || marker === "Info") return marker
  return readLatin1(frame, VBRI_MARKER_OFFSET, 4) === "VBRI" ? "VBRI" : null
}

/** Junk can contain a sync word, so a stream starts only at consecutive matching headers. */
function isStreamStart(view: DataView, offset: number, firstHeader: FrameHeader): boolean {
  let nextOffset = offset + firstHeader.sizeBytes
  for (let frameCount = 1; frameCount < SYNC_FRAME_COUNT; frameCount++) {
    if (nextOffset === view.byteLength) return true
    const header = parseFrameHeader(view, nextOffset)
    if (header?.streamBits !== firstHeader.streamBits) return false
    nextOffset += header.sizeBytes
  }
  return true
}

async function readChunk(reader: ByteReader, offset: number): Promise<Uint8Array> {
  const length = Math.min(CHUNK_SIZE_BYTES + LOOKAHEAD_SIZE_BYTES, reader.sizeBytes - offset)
  const chunk = await reader.readBytes(offset, length)
  if (chunk.length !== length) {
    throw new Error(`readBytes(${offset}, ${length}) returned ${chunk.length} bytes`)
  }
  return chunk
}

/**
 * Calls `onFrame` with the file offset of each complete audio frame, skipping tags, junk and the
 * metadata frame, whose marker it returns. A file that is not an MP3 has no frames.
 */
export async function scanFrames(
  reader: ByteReader,
  onFrame: FrameListener
): Promise<MetadataMarker | null> {
  let marker: MetadataMarker | null = null
  let isFirstFrame = true
  let streamBits: number | null = null
  let junkSizeBytes = 0

  for (let chunkOffset = 0; chunkOffset < reader.sizeBytes;) {
    const chunk = await readChunk(reader, chunkOffset)
    const view = new DataView(chunk.buffer, chunk.byteOffset, chunk.length)
    const endIndex = Math.min(chunk.length, CHUNK_SIZE_BYTES)
    let index = 0

    while (index < endIndex) {
      const header = parseFrameHeader(view, index)
      if (header && (header.streamBits === streamBits || isStreamStart(view, index, header))) {
        const frameEndIndex = index + header.sizeBytes
        if (frameEndIndex > chunk.length) return marker
        if (isFirstFrame) marker = findMetadataMarker(chunk.subarray(index, frameEndIndex), header)
        if (!isFirstFrame || marker === null) onFrame(chunkOffset + index, header)
        isFirstFrame = false
        streamBits = header.streamBits
        junkSizeBytes = 0
        index = frameEndIndex
        continue
      }

      streamBits = null
      const tagSizeBytes = getId3TagSizeBytes(view, index)
      if (tagSizeBytes !== null) {
        index += tagSizeBytes
        continue
      }

      const isPayloadStart = isFirstFrame && junkSizeBytes === 0
      if (isPayloadStart && CONTAINER_SIGNATURE.test(readLatin1(chunk, index, 8))) return null
      if (junkSizeBytes === MAX_JUNK_SIZE_BYTES) return marker
      junkSizeBytes++
      index++
    }
    chunkOffset += index
  }
  return marker
}
