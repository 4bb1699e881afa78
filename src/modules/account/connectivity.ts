import { onlineManager } from "@tanstack/react-query"
import { useSyncExternalStore } from "react"

import type { Services } from "@/services/services"

/** Feeds the device's network state to TanStack Query, which owns it from then on. */
export function trackConnectivity({ network }: Services): void {
  onlineManager.setEventListener(network.subscribe)
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline())
}
