import type { FastifyInstance } from "fastify"

/**
 * `app.close()` closes only idle connections. Without this, one that is serving a request would
 * delay the shutdown until its keep-alive timeout.
 */
export function registerConnectionDraining(app: FastifyInstance): void {
  let isClosing = false
  app.addHook("preClose", async () => {
    isClosing = true
  })
  app.addHook("onSend", async (_request, reply) => {
    if (isClosing) reply.header("connection", "close")
  })
}
