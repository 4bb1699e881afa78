import { type IAudioMetadata, type IOptions, parseFromTokenizer } from "music-metadata"
import {
  AbstractRandomAccessTokenizer,
  EndOfStreamError,
  type INormalizedReadChunkOptions,
  type IRandomAccessFileInfo,
  ReadAheadTokenizer,
} from "strtok3"

import type { FileReader } from "@/services/file-store"

/** Each read is a native call, so the parser's many small reads are served from windows. */
const READ_AHEAD_OPTIONS = { windowSize: 32 * 1024, maxWindowSize: 512 * 1024 }

class FileTokenizer extends AbstractRandomAccessTokenizer {
  readonly fileInfo: IRandomAccessFileInfo
  private readonly reader: FileReader

  constructor(reader: FileReader, mimeType: string | undefined) {
    super()
    this.reader = reader
    this.fileInfo = { size: reader.sizeBytes, mimeType }
  }

  protected async readAt(
    target: Uint8Array,
    { position, length, mayBeLess }: INormalizedReadChunkOptions
  ): Promise<number> {
    const bytes = await this.reader.readBytes(position, length)
    if (bytes.length < length && !mayBeLess) throw new EndOfStreamError()
    target.set(bytes)
    return bytes.length
  }
}

/** `mimeType` selects the parser only if the file starts with no known signature. */
export function parseMetadata(
  reader: FileReader,
  { mimeType, ...options }: IOptions & { mimeType?: string }
): Promise<IAudioMetadata> {
  const tokenizer = new ReadAheadTokenizer(new FileTokenizer(reader, mimeType), READ_AHEAD_OPTIONS)
  // The default separator would split "AC/DC" into two artists.
  return parseFromTokenizer(tokenizer, { id3v23Separator: "", ...options })
}
