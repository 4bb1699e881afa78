import type { FastifyInstance } from "fastify"

import type { Store } from "../store"
import { getAccountId } from "./sessions"

export function registerAccountRoutes(app: FastifyInstance, store: Store): void {
  app.delete("/me/data", async (request, reply) => {
    await store.deleteAccount(getAccountId(request))
    return reply.status(204).send()
  })
}
