import { createContext } from "react"

import { useRequiredContext } from "@/lib/use-required-context"

import type { Player } from "./player"

export const PlayerContext = createContext<Player | null>(null)

export function usePlayer(): Player {
  return useRequiredContext(PlayerContext, "PlayerContext")
}
