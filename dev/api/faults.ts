import { once } from "node:events"
import { ApiError, parseInput } from "@utaori/server"
import type { FastifyInstance, FastifyRequest } from "fastify"
import { z } from "zod"

const FAULT_PATH = "/dev/fault"

const faultSchema = z.object({
  /** 401, 413, 429, 500, 503, or no response until the client disconnects. */
  kind: z.enum([
    "unauthorized",
    "payload_too_large",
    "rate_limited",
    "internal_error",
    "unavailable",
    "timeout",
  ]),
  method: z.string().optional(),
  pathPrefix: z.string().default("/"),
  /** The number of requests that fail. Without it, they fail until the fault is deleted. */
  count: z.int().positive().default(Infinity),
})

type Fault = z.infer<typeof faultSchema>

function isAffected({ method, url }: FastifyRequest, fault: Fault): boolean {
  if (url === FAULT_PATH || fault.count === 0) return false
  return url.startsWith(fault.pathPrefix) && (!fault.method || fault.method === method)
}

/** Adds `PUT /dev/fault`, which makes later requests fail, and `DELETE /dev/fault`. */
export function registerFaultInjection(app: FastifyInstance): void {
  const options = { config: { rateLimit: false } } as const
  let activeFault: Fault | undefined

  app.put(FAULT_PATH, options, async (request, reply) => {
    activeFault = parseInput(faultSchema, request.body)
    return reply.status(204).send()
  })

  app.delete(FAULT_PATH, options, async (_request, reply) => {
    activeFault = undefined
    return reply.status(204).send()
  })

  app.addHook("preHandler", async (request, reply) => {
    if (!activeFault || !isAffected(request, activeFault)) return
    const { kind } = activeFault
    activeFault.count--
    if (kind !== "timeout") throw new ApiError(kind, `Injected by ${FAULT_PATH}`)
    reply.hijack()
    await once(reply.raw, "close")
  })
}
