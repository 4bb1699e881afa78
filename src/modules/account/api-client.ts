import type { ServerConfig } from "@/services/server-config"
import type { Services } from "@/services/services"

import { getStatusReason, RequestError } from "./request-error"

const REQUEST_TIMEOUT_MS = 10_000

export interface ApiRequest {
  method: "GET" | "POST" | "PUT" | "DELETE"
  /** Percent-encoded, with its query string. */
  path: string
  body?: object
}

export function getServerConfig({ serverConfig }: Services): ServerConfig {
  if (!serverConfig) throw new Error("serverConfig is null, since EXPO_PUBLIC_API_URL is unset")
  return serverConfig
}

async function fetchText(
  services: Services,
  url: string,
  init: RequestInit
): Promise<{ status: number; text: string }> {
  try {
    const response = await services.network.fetch(url, init)
    return { status: response.status, text: await response.text() }
  } catch (cause) {
    throw new RequestError("unreachable", `${init.method} ${url} failed`, { cause })
  }
}

/** Resolves to the response body, or rejects with a `RequestError`. The timeout covers the body. */
export async function sendRequest(
  services: Services,
  { method, path, body }: ApiRequest,
  token?: string
): Promise<string> {
  const url = getServerConfig(services).apiUrl + path
  const headers = {
    ...(token !== undefined && { authorization: `Bearer ${token}` }),
    ...(body && { "content-type": "application/json" }),
  }
  const controller = new AbortController()
  const init = { method, headers, body: JSON.stringify(body), signal: controller.signal }

  // The timeout rejects by itself, so it does not depend on how fetch aborts a stalled body.
  const timeout = new Promise<never>((_resolve, reject) =>
    controller.signal.addEventListener("abort", () =>
      reject(new RequestError("timeout", `${method} ${url} exceeded ${REQUEST_TIMEOUT_MS} ms`))
    )
  )
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS)
  try {
    const { status, text } = await Promise.race([timeout, fetchText(services, url, init)])
    if (status < 300) return text
    throw new RequestError(getStatusReason(status), `${method} ${url} returned status ${status}`)
  } finally {
    clearTimeout(timer)
  }
}
