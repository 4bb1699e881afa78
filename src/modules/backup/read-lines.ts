import type { FileReader } from "@/services/file-store"

/** Larger than any stored record, so that a valid line always fits in one read. */
const READ_LENGTH_BYTES = 2 * 1024 * 1024
const LINE_FEED = 0x0a

/** Yields the lines of a UTF-8 file that are not blank. A line above 2 MB is yielded in parts. */
export async function* readLines(reader: FileReader): AsyncGenerator<string, undefined> {
  const decoder = new TextDecoder()
  let offset = 0
  while (offset < reader.sizeBytes) {
    const bytes = await reader.readBytes(offset, READ_LENGTH_BYTES)
    const isLastRead = bytes.length < READ_LENGTH_BYTES
    // The next read starts at the line that this one cut.
    const length = isLastRead ? bytes.length : bytes.lastIndexOf(LINE_FEED) + 1 || bytes.length
    const lines = decoder.decode(bytes.subarray(0, length)).split("\n")
    yield* lines.filter((line) => line.trim() !== "")
    if (isLastRead) return
    offset += length
  }
}
