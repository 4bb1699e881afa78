export type AudioErrorCode =
  | "empty_file"
  | "file_too_large"
  | "no_space"
  | "not_audio"
  | "damaged_file"
  | "unsupported_format"
  | "read_failed"
  | "write_failed"

export class AudioImportError extends Error {
  readonly code: AudioErrorCode

  constructor(code: AudioErrorCode, message: string) {
    super(message)
    this.code = code
  }
}

/** Every step that reads a file throws `AudioImportError`, so any other error is from a write. */
export function getAudioErrorCode(error: unknown): AudioErrorCode {
  return error instanceof AudioImportError ? error.code : "write_failed"
}
