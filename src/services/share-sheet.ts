import { File, Paths } from "expo-file-system"
import { shareAsync } from "expo-sharing"

import { appendBytes } from "./expo-file-store"

export interface ShareSheet {
  /**
   * Offers a file that consists of `chunks`. `fileName` must contain no path separator. Resolves
   * when the sheet closes; neither platform reports whether the user chose a destination.
   */
  shareFile(
    fileName: string,
    chunks: Iterable<Uint8Array> | AsyncIterable<Uint8Array>
  ): Promise<void>
}

export const expoShareSheet: ShareSheet = {
  async shareFile(fileName, chunks) {
    // The file stays in the cache, because an Android app can read it after the sheet has closed.
    const directoryUri = Paths.join(Paths.cache, "shared")
    // Paths.join leaves "[", "]" and "^" unescaped, and java.net.URI rejects them.
    const file = new File(`${directoryUri}/${encodeURIComponent(fileName)}`)
    file.create({ intermediates: true, overwrite: true })
    try {
      for await (const chunk of chunks) await appendBytes(file, chunk)
    } catch (error) {
      file.delete()
      throw error
    }
    // No mimeType: iOS would append that type's extension, as in "song.lrc.txt".
    await shareAsync(file.uri)
  },
}
