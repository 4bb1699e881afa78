import {
  MAX_PUBLISH_SIZE_BYTES,
  pageQuerySchema,
  publishRequestSchema,
  reportRequestSchema,
  searchQuerySchema,
} from "@utaori/api-contract"
import type { FastifyContextConfig, FastifyInstance } from "fastify"

import { getAccountId } from "../auth/sessions"
import type { AppConfig } from "../config"
import { ApiError, parseInput } from "../http/errors"
import type { Store } from "../store"
import { createLyricNotFoundError, getLyricId } from "./lyric-params"
import { createNewLyric } from "./new-lyric"
import {
  createSharedLyricRef,
  loadPage,
  searchSortKeySchema,
  sequenceSortKeySchema,
} from "./pagination"
import { createMatchTiers } from "./search"

// JSON can encode one byte of the file as a six-byte \u escape. The rest is for title and artist.
const PUBLISH_BODY_LIMIT_BYTES = 6 * MAX_PUBLISH_SIZE_BYTES + 4096

function createHourlyLimit(groupId: string, max: number): FastifyContextConfig {
  return { rateLimit: { groupId, max, timeWindow: "1 hour" } }
}

export function registerLyricRoutes(app: FastifyInstance, config: AppConfig, store: Store): void {
  const publishOptions = {
    bodyLimit: PUBLISH_BODY_LIMIT_BYTES,
    config: createHourlyLimit(":publish", config.rateLimits.publishesPerHour),
  }
  const reportOptions = { config: createHourlyLimit(":report", config.rateLimits.reportsPerHour) }

  app.get("/lyrics", async (request) => {
    const query = parseInput(searchQuerySchema, request.query)
    return loadPage(query, searchSortKeySchema, (page) =>
      store.searchLyrics(getAccountId(request), createMatchTiers(query.q), page)
    )
  })

  app.get("/me/lyrics", async (request) =>
    loadPage(parseInput(pageQuerySchema, request.query), sequenceSortKeySchema, (page) =>
      store.listPublishedLyrics(getAccountId(request), page)
    )
  )

  app.get("/lyrics/:id/file", async (request, reply) => {
    const content = await store.findLyricContent(getLyricId(request))
    if (!content) throw createLyricNotFoundError()
    return reply.type("text/plain; charset=utf-8").send(content)
  })

  app.post("/lyrics", publishOptions, async (request, reply) => {
    const body = parseInput(publishRequestSchema, request.body)
    const newLyric = createNewLyric(getAccountId(request), body)
    const { lyric, isCreated } = await store.findOrCreateLyric(newLyric)
    return reply.status(isCreated ? 201 : 200).send(createSharedLyricRef(lyric))
  })

  app.delete("/lyrics/:id", async (request, reply) => {
    const lyricId = getLyricId(request)
    const authorId = await store.findLyricAuthorId(lyricId)
    if (!authorId) throw createLyricNotFoundError()
    if (authorId !== getAccountId(request)) {
      throw new ApiError("forbidden", "The lyric belongs to another account")
    }
    await store.deleteLyric(lyricId)
    return reply.status(204).send()
  })

  app.post("/lyrics/:id/reports", reportOptions, async (request, reply) => {
    const report = parseInput(reportRequestSchema, request.body)
    const isFound = await store.saveReport(getAccountId(request), getLyricId(request), report)
    if (!isFound) throw createLyricNotFoundError()
    return reply.status(204).send()
  })
}
