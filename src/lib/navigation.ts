import { router } from "expo-router"

/** For a track without lyrics, the editor starts by asking for the text. */
export function openEditor(trackId: string): void {
  router.push({ pathname: "/editor", params: { trackId } })
}

/** Opens the Search tab with a query for the track. */
export function openOnlineSearch(trackId: string): void {
  router.navigate({ pathname: "/search", params: { trackId } })
}
