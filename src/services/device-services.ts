import AsyncStorage from "@react-native-async-storage/async-storage"
import { Platform } from "react-native"

import { createNativeEqualizer } from "../../modules/equalizer"
import { decodePeaks } from "../../modules/waveform-decoder"
import { expoAudioEngine } from "./audio-engine"
import { requestAuthorization } from "./authorization"
import { getAssetUri } from "./bundled-assets"
import { expoFileStore } from "./expo-file-store"
import { expoFilePicker } from "./file-picker"
import { getImageColors } from "./image-colors"
import { openAsset } from "./open-asset"
import { deviceNetwork } from "./network"
import { expoSecureStore } from "./secure-store"
import { readServerConfig } from "./server-config"
import type { Services } from "./services"
import { expoShareSheet } from "./share-sheet"
import { NativeWebPage } from "./web-page"

export function createDeviceServices(): Services {
  return {
    platform: Platform.OS === "ios" ? "ios" : "android",
    storage: AsyncStorage,
    secureStore: expoSecureStore,
    network: deviceNetwork,
    serverConfig: readServerConfig(),
    requestAuthorization,
    fileStore: expoFileStore,
    filePicker: expoFilePicker,
    shareSheet: expoShareSheet,
    audioEngine: expoAudioEngine,
    equalizer: createNativeEqualizer(),
    WebPage: NativeWebPage,
    getAssetUri,
    openAsset,
    getImageColors,
    decodePeaks,
  }
}
