import { once } from "node:events"
import { createServer } from "node:http"
import type { AddressInfo } from "node:net"
import sirv from "sirv"

import { spawnExpo } from "./expo-cli"

export interface PreviewServer {
  url: string
  stop: () => void
}

async function buildPreview(): Promise<void> {
  const expoProcess = spawnExpo(["export", "--platform", "web", "./dev"], {
    stdio: ["ignore", "ignore", "inherit"],
  })
  const [exitCode] = await once(expoProcess, "exit")
  if (exitCode !== 0) throw new Error(`expo export failed with exit code ${exitCode}`)
}

/** Serves a production build of the preview. `REUSE_PREVIEW_BUILD=1` skips the build. */
export async function startPreviewServer(): Promise<PreviewServer> {
  if (!process.env.REUSE_PREVIEW_BUILD) await buildPreview()
  const server = createServer(sirv("dev/dist", { single: true })).listen(0, "127.0.0.1")
  await once(server, "listening")
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => server.close().closeAllConnections(),
  }
}
