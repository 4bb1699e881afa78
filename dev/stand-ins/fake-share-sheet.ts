import type { ShareSheet } from "@/services/share-sheet"

export interface FakeShareSheet extends ShareSheet {
  /** `content` is the file decoded as UTF-8. */
  sharedFiles: { name: string; content: string }[]
}

export function createFakeShareSheet(): FakeShareSheet {
  const sharedFiles: FakeShareSheet["sharedFiles"] = []
  return {
    sharedFiles,
    async shareFile(name, chunks) {
      const decoder = new TextDecoder()
      let content = ""
      for await (const chunk of chunks) content += decoder.decode(chunk, { stream: true })
      sharedFiles.push({ name, content })
    },
  }
}
