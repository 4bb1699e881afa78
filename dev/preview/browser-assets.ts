import { type BundledAssetName, getAssetUri } from "@/services/bundled-assets"
import type { Services } from "@/services/services"

const PREFETCHED_ASSET_NAMES: BundledAssetName[] = [
  "generated/lexicon.bin",
  "generated/dictionary-index.bin",
  "generated/dictionary.jsonl",
]

async function fetchAsset(name: BundledAssetName): Promise<Blob> {
  const response = await fetch(await getAssetUri(name), { cache: "no-store" })
  return response.blob()
}

/**
 * A phone has its assets without a network. To match that, the downloads start at launch, which
 * does not wait for them.
 */
export function createBrowserAssetOpener(): Services["openAsset"] {
  const prefetchesByName = new Map(
    PREFETCHED_ASSET_NAMES.map((name) => [name, fetchAsset(name).catch(() => null)])
  )

  return async (name) => {
    const blob = (await prefetchesByName.get(name)) ?? (await fetchAsset(name))
    const bytes = new Uint8Array(await blob.arrayBuffer())
    return {
      sizeBytes: bytes.length,
      readBytes: (offset, length) => bytes.subarray(offset, offset + length),
    }
  }
}
