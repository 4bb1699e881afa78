import type { ByteSource } from "@utaori/japanese"
import { type ComponentType, createContext } from "react"

import { useRequiredContext } from "@/lib/use-required-context"

import type { Equalizer } from "../../modules/equalizer/types"
import type { AudioEngine } from "./audio-engine"
import type { RequestAuthorization } from "./authorization"
import type { BundledAssetName } from "./bundled-assets"
import type { FilePicker } from "./file-picker"
import type { FileStore } from "./file-store"
import type { KeyValueStorage } from "./key-value-storage"
import type { Network } from "./network"
import type { SecureStore } from "./secure-store"
import type { ServerConfig } from "./server-config"
import type { ShareSheet } from "./share-sheet"
import type { WebPageProps } from "./web-page"

/** Everything that the app needs from the device. The entry point supplies it. */
export interface Services {
  /** Decides which audio formats play, and how picked files are stored. */
  platform: "ios" | "android"
  storage: KeyValueStorage
  secureStore: SecureStore
  network: Network
  /** Null in a build without a server. */
  serverConfig: ServerConfig | null
  requestAuthorization: RequestAuthorization
  fileStore: FileStore
  filePicker: FilePicker
  shareSheet: ShareSheet
  audioEngine: AudioEngine
  equalizer: Equalizer
  WebPage: ComponentType<WebPageProps>
  /** Resolves to a URI that `fileStore` can read. */
  getAssetUri: (name: BundledAssetName) => Promise<string>
  /** Opens an asset for synchronous reads by byte range. Garbage collection closes it. */
  openAsset: (name: BundledAssetName) => Promise<ByteSource>
  /** Resolves to two prominent colors of the image. */
  getImageColors: (imageUri: string) => Promise<[string, string]>
  /** Resolves to the peak amplitude, in 0..255, of each interval of an audio file. */
  decodePeaks: (fileUri: string, peaksPerSecond: number) => Promise<Uint8Array>
}

export const ServicesContext = createContext<Services | null>(null)

export function useServices(): Services {
  return useRequiredContext(ServicesContext, "ServicesContext")
}
