import { JapaneseAssetError } from "@utaori/japanese"

/**
 * Returns undefined if `read` reaches a damaged byte range. Thrown during render, the error would
 * unmount the app and stop playback.
 */
export function catchAssetError<Result>(read: () => Result): Result | undefined {
  try {
    return read()
  } catch (error) {
    if (error instanceof JapaneseAssetError) return undefined
    throw error
  }
}
