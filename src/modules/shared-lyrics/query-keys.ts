import type { QueryKey } from "@tanstack/react-query"

import type { Session } from "@/modules/account/schema"

const ROOT_KEY = "shared-lyrics"

/** Every key contains `anonId`, so that no account reads another's responses. */
export const sharedLyricKeys = {
  all: [ROOT_KEY],
  searches: ({ anonId }: Session): QueryKey => [ROOT_KEY, anonId, "search"],
  search: ({ anonId }: Session, query: string): QueryKey => [ROOT_KEY, anonId, "search", query],
  favorites: ({ anonId }: Session): QueryKey => [ROOT_KEY, anonId, "favorites"],
  published: ({ anonId }: Session): QueryKey => [ROOT_KEY, anonId, "published"],
  file: ({ anonId }: Session, remoteId: string): QueryKey => [ROOT_KEY, anonId, "file", remoteId],
}
