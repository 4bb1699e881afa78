import { deviceNetwork, type Network } from "@/services/network"
import { readServerConfig, type ServerConfig } from "@/services/server-config"

const EVENT_NAMES = ["online", "offline"]

/** NetInfo's web build listens to `navigator.connection` instead of these events. */
export const browserNetwork: Network = {
  fetch: deviceNetwork.fetch,
  subscribe(listener) {
    const reportState = (): void => listener(navigator.onLine)
    reportState()
    EVENT_NAMES.forEach((name) => addEventListener(name, reportState))
    return () => EVENT_NAMES.forEach((name) => removeEventListener(name, reportState))
  },
}

/** A built preview has no API address in its bundle. preview-server.ts adds it to the page. */
export function getPreviewServerConfig(): ServerConfig | null {
  const metaTag = document.querySelector<HTMLMetaElement>('meta[name="api-url"]')
  const apiUrl = metaTag?.content ?? readServerConfig()?.apiUrl
  return apiUrl ? { apiUrl, authReturnUrl: `${location.origin}/sign-in` } : null
}
