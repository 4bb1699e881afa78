import {
  type LyricPage,
  lyricPageSchema,
  MAX_PAGE_SIZE,
  type PublishRequest,
  type ReportRequest,
  type SharedLyricRef,
} from "@utaori/api-contract"
import { uniqBy } from "es-toolkit/array"

import type { Session } from "@/modules/account/schema"
import { sendAuthorizedRequest } from "@/modules/account/session"
import type { Services } from "@/services/services"

/** The lyric endpoints, for one session. A `cursor` of null selects the first page. */
interface LyricApi {
  searchLyrics(query: string, cursor: string | null): Promise<LyricPage>
  listFavorites(): Promise<SharedLyricRef[]>
  listPublishedLyrics(): Promise<SharedLyricRef[]>
  downloadFile(remoteId: string): Promise<string>
  setFavorite(remoteId: string, isFavorite: boolean): Promise<unknown>
  publishLyric(request: PublishRequest): Promise<unknown>
  unpublishLyric(remoteId: string): Promise<unknown>
  reportLyric(remoteId: string, request: ReportRequest): Promise<unknown>
}

function getLyricPath(remoteId: string): string {
  return `/lyrics/${encodeURIComponent(remoteId)}`
}

export function createLyricApi(services: Services, session: Session): LyricApi {
  const sendRequest = sendAuthorizedRequest.bind(null, services, session)

  async function fetchPage(
    path: string,
    parameters: Record<string, string>,
    cursor: string | null
  ): Promise<LyricPage> {
    const query = new URLSearchParams({ ...parameters, ...(cursor !== null && { cursor }) })
    const text = await sendRequest({ method: "GET", path: `${path}?${query.toString()}` })
    return lyricPageSchema.parse(JSON.parse(text))
  }

  async function fetchAllPages(path: string): Promise<SharedLyricRef[]> {
    const lyrics: SharedLyricRef[] = []
    let cursor: string | null = null
    do {
      const page: LyricPage = await fetchPage(path, { limit: String(MAX_PAGE_SIZE) }, cursor)
      lyrics.push(...page.items)
      cursor = page.nextCursor
    } while (cursor !== null)
    return uniqBy(lyrics, (lyric) => lyric.remoteId)
  }

  return {
    searchLyrics: (query, cursor) => fetchPage("/lyrics", { q: query }, cursor),
    listFavorites: () => fetchAllPages("/me/favorites"),
    listPublishedLyrics: () => fetchAllPages("/me/lyrics"),
    downloadFile: (remoteId) =>
      sendRequest({ method: "GET", path: `${getLyricPath(remoteId)}/file` }),
    setFavorite: (remoteId, isFavorite) =>
      sendRequest({
        method: isFavorite ? "PUT" : "DELETE",
        path: `/favorites/${encodeURIComponent(remoteId)}`,
      }),
    publishLyric: (body) => sendRequest({ method: "POST", path: "/lyrics", body }),
    unpublishLyric: (remoteId) => sendRequest({ method: "DELETE", path: getLyricPath(remoteId) }),
    reportLyric: (remoteId, body) =>
      sendRequest({ method: "POST", path: `${getLyricPath(remoteId)}/reports`, body }),
  }
}
