import { once } from "node:events"
import { readFile } from "node:fs/promises"
import { createServer } from "node:http"
import type { AddressInfo } from "node:net"
import sirv from "sirv"

import { spawnExpo } from "./expo-cli"

export interface PreviewServer {
  url: string
  /** Applies to the pages loaded afterwards. Until it is called, the preview has no server. */
  setApiUrl: (apiUrl: string) => void
  stop: () => void
}

async function buildPreview(): Promise<void> {
  const expoProcess = spawnExpo(["export", "--platform", "web", "./dev"], {
    stdio: ["ignore", "ignore", "inherit"],
    env: { EXPO_PUBLIC_API_URL: "" },
  })
  const [exitCode] = await once(expoProcess, "exit")
  if (exitCode !== 0) throw new Error(`expo export failed with exit code ${exitCode}`)
}

/** Serves a production build of the preview. `REUSE_PREVIEW_BUILD=1` skips the build. */
export async function startPreviewServer(): Promise<PreviewServer> {
  if (!process.env.REUSE_PREVIEW_BUILD) await buildPreview()
  const serveFile = sirv("dev/dist", { extensions: [] })
  const builtHtml = await readFile("dev/dist/index.html", "utf8")
  let html = builtHtml
  const server = createServer((request, response) =>
    serveFile(request, response, () => {
      response.writeHead(200, { "content-type": "text/html; charset=utf-8" }).end(html)
    })
  ).listen(0, "127.0.0.1")
  await once(server, "listening")
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    setApiUrl(apiUrl) {
      html = builtHtml.replace("</head>", `<meta name="api-url" content="${apiUrl}"></head>`)
    },
    stop: () => server.close().closeAllConnections(),
  }
}
