// MPEG audio Layer III frame headers, as big-endian 32-bit integers.

const SYNC_AND_LAYER_MASK = 0xffe60000 | 0
const LAYER_3_SYNC = 0xffe20000 | 0
/** Sync word, version, layer and sample rate: the bits that all frames of a stream share. */
const STREAM_MASK = 0xfffe0c00 | 0
const MPEG_1_BITRATES_KBPS = [0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320]
const MPEG_2_BITRATES_KBPS = [0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160]
/** Indexed by the version bits: MPEG-2.5, reserved, MPEG-2, MPEG-1. */
const SAMPLE_RATES_HZ = [[11025, 12000, 8000], [], [22050, 24000, 16000], [44100, 48000, 32000]]

export const FRAME_HEADER_SIZE_BYTES = 4
export const MAX_FRAME_SIZE_BYTES = 1441

export interface FrameHeader {
  sizeBytes: number
  durationMs: number
  bitrateKbps: number
  sideInfoSizeBytes: number
  streamBits: number
}

/** Returns null unless a Layer III header starts at `offset`. Free-format frames have no size. */
export function parseFrameHeader(view: DataView, offset: number): FrameHeader | null {
  if (offset + FRAME_HEADER_SIZE_BYTES > view.byteLength) return null
  const bits = view.getInt32(offset)
  if ((bits & SYNC_AND_LAYER_MASK) !== LAYER_3_SYNC) return null

  const version = (bits >> 19) & 3
  const isMpeg1 = version === 3
  const bitrateKbps = (isMpeg1 ? MPEG_1_BITRATES_KBPS : MPEG_2_BITRATES_KBPS)[(bits >> 12) & 15]
  const sampleRateHz = SAMPLE_RATES_HZ[version]?.[(bits >> 10) & 3]
  if (!bitrateKbps || !sampleRateHz) return null

  const sampleCount = isMpeg1 ? 1152 : 576
  const paddingBytes = (bits >> 9) & 1
  const isMono = ((bits >> 6) & 3) === 3
  return {
    sizeBytes: Math.floor((sampleCount * bitrateKbps * 125) / sampleRateHz) + paddingBytes,
    durationMs: (sampleCount * 1000) / sampleRateHz,
    bitrateKbps,
    sideInfoSizeBytes: getSideInfoSizeBytes(isMpeg1, isMono),
    streamBits: bits & STREAM_MASK,
  }
}

function getSideInfoSizeBytes(isMpeg1: boolean, isMono: boolean): number {
  if (isMpeg1) return isMono ? 17 : 32
  return isMono ? 9 : 17
}
