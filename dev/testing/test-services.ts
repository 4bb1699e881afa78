import { readFileSync } from "node:fs"

import { createFakeAudioEngine } from "../stand-ins/fake-audio-engine"
import { createFakeEqualizer } from "../stand-ins/fake-equalizer"
import { createFakeNetwork } from "../stand-ins/fake-network"
import { createFakeShareSheet } from "../stand-ins/fake-share-sheet"
import { FakeWebPage } from "../stand-ins/fake-web-page"
import { createInMemoryFileStore } from "../stand-ins/in-memory-file-store"
import { createInMemoryStorage } from "../stand-ins/in-memory-storage"
import { openProjectAsset } from "./project-assets"

/** Reads a file by its path from the repository root. */
export function readProjectFile(path: string) {
  return new Uint8Array(readFileSync(path))
}

/** Creates the services of a phone on which the app has never run. */
export function createTestServices(platform: "ios" | "android" = "ios") {
  const fileStore = createInMemoryFileStore()

  function addExternalFile(uri: string, bytes: Uint8Array) {
    fileStore.bytesByUri.set(uri, bytes)
    return uri
  }

  let pickedFileCount = 0
  const filePicker = {
    /** What the user chooses in the next picker. Empty means that they cancel. */
    nextFiles: [] as { name: string; content: string | Uint8Array }[],
    async pickFiles() {
      return filePicker.nextFiles.splice(0).map(({ name, content }) => {
        const bytes = typeof content === "string" ? new TextEncoder().encode(content) : content
        return { name, uri: addExternalFile(`file:///picked/${pickedFileCount++}`, bytes) }
      })
    },
  }

  return {
    platform,
    storage: createInMemoryStorage(),
    secureStore: createInMemoryStorage(),
    network: createFakeNetwork(),
    serverConfig: { apiUrl: "https://api.utaori.test", authReturnUrl: "utaori://sign-in" },
    requestAuthorization: async () => null,
    fileStore,
    filePicker,
    shareSheet: createFakeShareSheet(),
    audioEngine: createFakeAudioEngine(platform),
    equalizer: createFakeEqualizer(),
    WebPage: FakeWebPage,
    getAssetUri: async (name: string) =>
      addExternalFile(`file:///bundle/${name}`, readProjectFile(`assets/${name}`)),
    openAsset: openProjectAsset,
    getImageColors: async (): Promise<[string, string]> => ["#3355cc", "#112266"],
    decodePeaks: async (): Promise<Uint8Array> => new Uint8Array(2000).fill(128),
  }
}
