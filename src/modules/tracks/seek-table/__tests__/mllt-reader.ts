export interface ReferencePoint {
  offset: number
  timeMs: number
}

/**
 * Reads an MLLT frame by the rules of Media3 1.9.1: the first point is the first audio frame at
 * time 0, and each later one adds the nominal distance and its deviation.
 */
export function readReferencePoints(tag: Uint8Array, firstFrameOffset: number) {
  const body = Buffer.from(tag.subarray(20))
  const offsetSizeBytes = body[8] / 8
  const timeSizeBytes = body[9] / 8
  const points: ReferencePoint[] = [{ offset: firstFrameOffset, timeMs: 0 }]
  for (let index = 10; index < body.length; index += offsetSizeBytes + timeSizeBytes) {
    const { offset, timeMs } = points[points.length - 1]
    points.push({
      offset: offset + body.readUIntBE(2, 3) + body.readUIntBE(index, offsetSizeBytes),
      timeMs:
        timeMs + body.readUIntBE(5, 3) + body.readUIntBE(index + offsetSizeBytes, timeSizeBytes),
    })
  }
  return points
}

/**
 * After a seek, Media3 stamps the frame that it lands on with the time interpolated at the frame's
 * offset. Returns the largest error of that time over `packets`.
 */
export function getMaxSeekErrorMs(tag: Uint8Array, packets: ReferencePoint[]) {
  const points = readReferencePoints(tag, packets[0].offset)
  let maxErrorMs = 0
  let pointIndex = 0
  for (const packet of packets) {
    while (points[pointIndex + 1].offset <= packet.offset) pointIndex++
    const [start, end] = points.slice(pointIndex, pointIndex + 2)
    const fraction = (packet.offset - start.offset) / (end.offset - start.offset)
    const timeMs = start.timeMs + Math.floor(fraction * (end.timeMs - start.timeMs))
    maxErrorMs = Math.max(maxErrorMs, Math.abs(timeMs - packet.timeMs))
  }
  return maxErrorMs
}
