import { addEventListener, configure } from "@react-native-community/netinfo"

export interface Network {
  fetch(url: string, init: RequestInit): Promise<Pick<Response, "status" | "text">>
  /** Reports the current state and each change. Returns a function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void
}

export const deviceNetwork: Network = {
  fetch: (url, init) => fetch(url, init),
  subscribe(listener) {
    // By default, NetInfo polls a Google server to test reachability.
    configure({ reachabilityShouldRun: () => false })
    return addEventListener(({ isConnected }) => listener(isConnected !== false))
  },
}
