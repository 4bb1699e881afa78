// Reads the source maps of `npm run build`, and fails if a phone bundle contains a file of dev/.

import { readFileSync, statSync } from "node:fs"

interface PlatformOutput {
  bundle: string
  assets: { path: string }[]
}

function readJson<Value>(path: string): Value {
  return JSON.parse(readFileSync(`dist/${path}`, "utf8"))
}

function formatTotalSize(paths: string[]): string {
  const sizeBytes = [...new Set(paths)].reduce(
    (total, path) => total + statSync(`dist/${path}`).size,
    0
  )
  return `${(sizeBytes / 1e6).toFixed(1)} MB`
}

const { fileMetadata } = readJson<{ fileMetadata: Record<"ios" | "android", PlatformOutput> }>(
  "metadata.json"
)

for (const platform of ["ios", "android"] as const) {
  const { bundle, assets } = fileMetadata[platform]
  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`)
  if (!sources.includes("/src/register-app.tsx")) {
    throw new Error(`the ${platform} source map must list /src/register-app.tsx`)
  }
  const devSources = sources.filter((source) => source.startsWith("/dev/"))
  if (devSources.length > 0)
    throw new Error(`the ${platform} bundle contains ${devSources.join(", ")}`)

  const assetSize = formatTotalSize(assets.map((asset) => asset.path))
  console.log(
    `${platform}: no file of dev/, bundle ${formatTotalSize([bundle])}, assets ${assetSize}`
  )
}
