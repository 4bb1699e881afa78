import AsyncStorage from "@react-native-async-storage/async-storage"

import { requestAuthorization } from "@/services/authorization"
import { getAssetUri } from "@/services/bundled-assets"
import { expoFilePicker } from "@/services/file-picker"
import { getImageColors } from "@/services/image-colors"
import type { Services } from "@/services/services"

import { createFakeEqualizer } from "../stand-ins/fake-equalizer"
import { createBrowserAssetOpener } from "./browser-assets"
import { browserAudioEngine } from "./browser-audio-engine"
import { createBrowserFileStore } from "./browser-file-store"
import { browserNetwork, getPreviewServerConfig } from "./browser-network"
import { browserShareSheet } from "./browser-share-sheet"
import { decodePeaksInBrowser } from "./browser-waveform"
import { BrowserWebPage } from "./browser-web-page"

export async function createPreviewServices(): Promise<Services> {
  return {
    // Chromium plays the same formats as Android, and its picker makes no copies either.
    platform: "android",
    storage: AsyncStorage,
    secureStore: AsyncStorage,
    network: browserNetwork,
    serverConfig: getPreviewServerConfig(),
    requestAuthorization,
    fileStore: await createBrowserFileStore(),
    shareSheet: browserShareSheet,
    // By default the browser's picker reads every file into a base64 string.
    filePicker: { pickFiles: (options) => expoFilePicker.pickFiles({ ...options, base64: false }) },
    audioEngine: browserAudioEngine,
    equalizer: createFakeEqualizer(),
    WebPage: BrowserWebPage,
    getAssetUri,
    openAsset: createBrowserAssetOpener(),
    getImageColors,
    decodePeaks: decodePeaksInBrowser,
  }
}
