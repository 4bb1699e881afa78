import { create } from "zustand"

import type { Session } from "./schema"

interface AccountState {
  session: Session | null
  /** True if the last session ended because the server refused its token. */
  hasSessionExpired: boolean
}

export const useAccountStore = create<AccountState>(() => ({
  session: null,
  hasSessionExpired: false,
}))

export function useSession(): Session | null {
  return useAccountStore((state) => state.session)
}

/** Asynchronous work checks this before it changes state, since the user may have signed out. */
export function isCurrentSession(session: Session): boolean {
  return useAccountStore.getState().session === session
}
