import type { Page } from "@playwright/test"
import { readFile } from "node:fs/promises"

export function createTextFile(name: string, text: string) {
  return { name, mimeType: "application/octet-stream", buffer: Buffer.from(text) }
}

/** Runs `shareFile`, and returns the file that the preview downloads in place of a share sheet. */
export async function receiveSharedFile(page: Page, shareFile: () => Promise<void>) {
  const [download] = await Promise.all([page.waitForEvent("download"), shareFile()])
  return { name: download.suggestedFilename(), text: await readFile(await download.path(), "utf8") }
}
