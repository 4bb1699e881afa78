import type { Network } from "@/services/network"

export interface FakeNetwork extends Network {
  /** Answers the requests that are sent while online. By default, no server is reachable. */
  handleRequest: Network["fetch"]
  setOnline(isOnline: boolean): void
}

function rejectRequest(url: string): Promise<never> {
  return Promise.reject(new TypeError(`cannot connect to ${url}`))
}

export function createFakeNetwork(): FakeNetwork {
  const listeners = new Set<(isOnline: boolean) => void>()
  let isOnline = true

  const network: FakeNetwork = {
    handleRequest: rejectRequest,
    fetch: (url, init) => (isOnline ? network.handleRequest(url, init) : rejectRequest(url)),
    subscribe(listener) {
      listeners.add(listener)
      listener(isOnline)
      return () => listeners.delete(listener)
    },
    setOnline(value) {
      isOnline = value
      listeners.forEach((listener) => listener(isOnline))
    },
  }
  return network
}
