import { API_ERROR_STATUSES, type ApiErrorCode, type ErrorResponse } from "@utaori/api-contract"
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify"
import { z } from "zod"

import { AccountDeletedError } from "../store"

export class ApiError extends Error {
  override readonly name = "ApiError"
  readonly code: ApiErrorCode

  constructor(code: ApiErrorCode, message: string, options?: ErrorOptions) {
    super(message, options)
    this.code = code
  }
}

export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input)
  if (!result.success) throw new ApiError("invalid_request", z.prettifyError(result.error))
  return result.data
}

function convertToApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error
  if (error.statusCode === 413) return new ApiError("payload_too_large", error.message)
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new ApiError("invalid_request", error.message)
  }
  if (error instanceof AccountDeletedError) {
    return new ApiError("unauthorized", "The account has been deleted")
  }
  return new ApiError("internal_error", "Internal server error")
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message } = convertToApiError(error)
  const status = API_ERROR_STATUSES[code]
  if (status >= 500) request.log.error({ err: error }, "request failed")
  reply.status(status).send({ error: { code, message } } satisfies ErrorResponse)
}
