import type { FastifyLoggerOptions } from "fastify"

function getRootCause(error: Error): Error {
  return error.cause instanceof Error ? getRootCause(error.cause) : error
}

/** Each serializer lists the fields to log, so that no token, code, claim or address is logged. */
export const logSerializers: FastifyLoggerOptions["serializers"] = {
  // The URL holds authorization codes and search text; the route pattern does not.
  req: (request) => ({ method: request.method, route: request.routeOptions.url }),
  // Drizzle's wrapper has the query parameters in its message, and the errors of jose and
  // openid-client have token claims in their properties.
  err: (error) => {
    const cause = getRootCause(error)
    return {
      type: cause.name,
      code: "code" in cause ? cause.code : undefined,
      message: cause.message,
      stack: cause.stack ?? "",
    }
  },
}
