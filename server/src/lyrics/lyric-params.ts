import type { FastifyRequest } from "fastify"
import { z } from "zod"

import { ApiError, parseInput } from "../http/errors"
import { parseRemoteId } from "./remote-id"

const lyricParamsSchema = z.object({ id: z.string() })

export function createLyricNotFoundError(): ApiError {
  return new ApiError("not_found", "No lyric has this id")
}

/** Returns the lyric id in the route's `:id` parameter. */
export function getLyricId(request: FastifyRequest): number {
  const lyricId = parseRemoteId(parseInput(lyricParamsSchema, request.params).id)
  if (lyricId === undefined) throw createLyricNotFoundError()
  return lyricId
}
