import type { ShareSheet } from "@/services/share-sheet"

/** Downloads the file. */
export const browserShareSheet: ShareSheet = {
  async shareFile(fileName, chunks) {
    const parts: BlobPart[] = []
    for await (const chunk of chunks) parts.push(chunk.slice())
    const link = document.createElement("a")
    link.href = URL.createObjectURL(new Blob(parts, { type: "application/octet-stream" }))
    link.download = fileName
    link.click()
  },
}
