import { pageQuerySchema } from "@utaori/api-contract"
import type { FastifyInstance } from "fastify"

import { getAccountId } from "../auth/sessions"
import { parseInput } from "../http/errors"
import type { Store } from "../store"
import { createLyricNotFoundError, getLyricId } from "./lyric-params"
import { loadPage, sequenceSortKeySchema } from "./pagination"

export function registerFavoriteRoutes(app: FastifyInstance, store: Store): void {
  app.get("/me/favorites", async (request) =>
    loadPage(parseInput(pageQuerySchema, request.query), sequenceSortKeySchema, (page) =>
      store.listFavorites(getAccountId(request), page)
    )
  )

  app.put("/favorites/:id", async (request, reply) => {
    const isFound = await store.setFavorite(getAccountId(request), getLyricId(request), true)
    if (!isFound) throw createLyricNotFoundError()
    return reply.status(204).send()
  })

  // Succeeds for an unpublished lyric too, so that the app can remove a cached favorite.
  app.delete("/favorites/:id", async (request, reply) => {
    await store.setFavorite(getAccountId(request), getLyricId(request), false)
    return reply.status(204).send()
  })
}
