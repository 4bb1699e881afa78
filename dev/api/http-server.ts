import { once } from "node:events"
import { createServer, type Server } from "node:http"
import type { AddressInfo } from "node:net"

interface HttpServer {
  server: Server
  url: string
  stop: () => Promise<void>
}

/** Listens without a request handler, so that the handler can be configured with the final URL. */
export async function startHttpServer(host: string, port: number): Promise<HttpServer> {
  const server = createServer().listen(port, host)
  await once(server, "listening")
  return {
    server,
    url: `http://${host}:${(server.address() as AddressInfo).port}`,
    async stop() {
      server.close()
      server.closeAllConnections()
      await once(server, "close")
    },
  }
}
