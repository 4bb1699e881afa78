/**
 * Random access to one bundled asset. `readBytes` may return fewer bytes at the end of the file, and
 * must not overwrite bytes that it has returned.
 */
export interface ByteSource {
  sizeBytes: number
  readBytes(offset: number, length: number): Uint8Array
}

/** File names in `assets/generated/`. */
export const ASSET_FILE_NAMES = {
  lexicon: "lexicon.bin",
  dictionaryEntries: "dictionary.jsonl",
  dictionaryIndex: "dictionary-index.bin",
} as const

/** Thrown when an asset is opened, or when a later read reaches a damaged byte range. */
export class JapaneseAssetError extends Error {
  constructor(fileName: string, reason: string, options?: ErrorOptions) {
    super(`Asset ${fileName} is unusable: ${reason}`, options)
    this.name = "JapaneseAssetError"
  }
}

export interface Asset {
  fileName: string
  source: ByteSource
}

export function readByteRange(
  { fileName, source }: Asset,
  offset: number,
  length: number
): Uint8Array {
  if (length < 0 || offset + length > source.sizeBytes) {
    const reason = `${length} bytes at offset ${offset} exceed its size of ${source.sizeBytes} bytes`
    throw new JapaneseAssetError(fileName, reason)
  }
  let bytes: Uint8Array
  try {
    bytes = source.readBytes(offset, length)
  } catch (cause) {
    throw new JapaneseAssetError(fileName, `the read at offset ${offset} failed`, { cause })
  }
  if (bytes.length !== length) {
    const reason = `expected ${length} bytes at offset ${offset}, received ${bytes.length}`
    throw new JapaneseAssetError(fileName, reason)
  }
  return bytes
}

export function assertAssetSize({ fileName, source }: Asset, expectedSizeBytes: number): void {
  if (source.sizeBytes === expectedSizeBytes) return
  const reason = `expected a size of ${expectedSizeBytes} bytes, received ${source.sizeBytes}`
  throw new JapaneseAssetError(fileName, reason)
}
