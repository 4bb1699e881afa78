/** "ID3" */
const TAG_IDENTIFIER = 0x494433
/** "MLLT" */
const MLLT_FRAME_IDENTIFIER = 0x4d4c4c54
const TAG_HEADER_SIZE_BYTES = 10
const ID3_FRAME_HEADER_SIZE_BYTES = 10
const MLLT_HEADER_SIZE_BYTES = 10
const OFFSET_DELTA_SIZE_BYTES = 4
const TIME_DELTA_SIZE_BYTES = 2
const REFERENCE_SIZE_BYTES = OFFSET_DELTA_SIZE_BYTES + TIME_DELTA_SIZE_BYTES

/** A frame boundary, measured from the start of the first audio frame. */
export interface SeekPoint {
  offset: number
  timeMs: number
}

// A synchsafe integer has seven bits in each of its four bytes.
function decodeSynchsafe(bits: number): number {
  return (
    (bits & 0x7f) | ((bits >> 1) & 0x3f80) | ((bits >> 2) & 0x1fc000) | ((bits >> 3) & 0xfe00000)
  )
}

function encodeSynchsafe(size: number): number {
  return (
    (size & 0x7f) | ((size & 0x3f80) << 1) | ((size & 0x1fc000) << 2) | ((size & 0xfe00000) << 3)
  )
}

/** Returns the size of the ID3v2 tag at `offset`, with its header, or null if none starts there. */
export function getId3TagSizeBytes(view: DataView, offset: number): number | null {
  if (offset + TAG_HEADER_SIZE_BYTES > view.byteLength) return null
  if (view.getUint32(offset) >>> 8 !== TAG_IDENTIFIER) return null
  const majorVersion = view.getUint8(offset + 3)
  const sizeBits = view.getUint32(offset + 6)
  if (majorVersion < 2 || majorVersion > 4 || (sizeBits & 0x80808080) !== 0) return null
  return TAG_HEADER_SIZE_BYTES + decodeSynchsafe(sizeBits)
}

/** Encodes an ID3v2.3 tag with one MPEG location lookup table. `points` omits the origin. */
export function encodeMlltTag(points: readonly SeekPoint[], framesPerPoint: number): Uint8Array {
  const bodySizeBytes = MLLT_HEADER_SIZE_BYTES + points.length * REFERENCE_SIZE_BYTES
  const bodyOffset = TAG_HEADER_SIZE_BYTES + ID3_FRAME_HEADER_SIZE_BYTES
  const buffer = new ArrayBuffer(bodyOffset + bodySizeBytes)

  const tagHeader = new DataView(buffer)
  tagHeader.setUint32(0, (TAG_IDENTIFIER << 8) | 3)
  tagHeader.setUint32(6, encodeSynchsafe(ID3_FRAME_HEADER_SIZE_BYTES + bodySizeBytes))

  const frameHeader = new DataView(buffer, TAG_HEADER_SIZE_BYTES)
  frameHeader.setUint32(0, MLLT_FRAME_IDENTIFIER)
  frameHeader.setUint32(4, bodySizeBytes)

  // The nominal distances at bytes 2..7 stay 0, so each deviation holds the whole delta.
  const body = new DataView(buffer, bodyOffset)
  body.setUint16(0, framesPerPoint)
  body.setUint8(8, OFFSET_DELTA_SIZE_BYTES * 8)
  body.setUint8(9, TIME_DELTA_SIZE_BYTES * 8)

  let previousPoint: SeekPoint = { offset: 0, timeMs: 0 }
  let referenceOffset = MLLT_HEADER_SIZE_BYTES
  for (const point of points) {
    // Rounding absolute times, not deltas, keeps the error from accumulating.
    const deltaMs = Math.round(point.timeMs) - Math.round(previousPoint.timeMs)
    body.setUint32(referenceOffset, point.offset - previousPoint.offset)
    body.setUint16(referenceOffset + OFFSET_DELTA_SIZE_BYTES, deltaMs)
    previousPoint = point
    referenceOffset += REFERENCE_SIZE_BYTES
  }
  return new Uint8Array(buffer)
}
