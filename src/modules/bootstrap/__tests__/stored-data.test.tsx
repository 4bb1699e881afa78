import { useAccountStore } from "@/modules/account/store"
import { readDraft } from "@/modules/editor/draft/repository"
import { readLyric } from "@/modules/lyrics/repository"
import { usePlaybackStore } from "@/modules/playback/store"
import { useSettingsStore } from "@/modules/settings-store/store"
import { openFavoriteCache } from "@/modules/shared-lyrics/favorite-cache"
import { useSharedLyricsStore } from "@/modules/shared-lyrics/store"
import { getTrack } from "@/modules/tracks/store"

import { createPhoneServices } from "../../../../dev/testing/render-app"
import { startApp } from "../start-app"
// Phones hold data in this format. Never edit the fixture; add one for a new format version.
import records from "./fixtures/storage-version-1.json"

describe("data stored in format version 1", () => {
  let services
  let app

  beforeEach(async () => {
    jest.useFakeTimers()
    jest.spyOn(globalThis, "fetch").mockRejectedValue(new TypeError("Network request failed"))
    services = createPhoneServices()
    for (const [key, record] of Object.entries(records))
      await services.storage.setItem(key, JSON.stringify(record))
    await services.secureStore.setItem("session-token", "token")
    await services.fileStore.writeFile(records["track:kite"].data.fileUri, new Uint8Array(1))
    app = await startApp(services)
    await jest.advanceTimersByTimeAsync(1000)
  })

  afterEach(() => app.stop())

  it("opens the track", () => {
    expect(getTrack("kite")).toEqual(records["track:kite"].data)
  })

  it("opens the lyric", async () => {
    expect(await readLyric(services.storage, "kite", "first")).toEqual(
      records["track-data:kite:lyric:first"].data
    )
  })

  it("opens the draft with its journal applied", async () => {
    expect(await readDraft(services.storage, "kite")).toMatchObject({
      lines: [{ text: "red kite", startMs: 4000 }],
    })
  })

  it("opens every setting", () => {
    const settings = Object.keys(records)
      .filter((key) => key.startsWith("setting:"))
      .map((key) => records[key].data)

    expect(useSettingsStore.getState()).toMatchObject(Object.assign({}, ...settings))
  })

  it("opens the queue and position", () => {
    expect(usePlaybackStore.getState()).toMatchObject({
      queueTrackIds: ["sample", "kite"],
      currentTrackId: "kite",
      clockAnchor: { positionMs: 42_000 },
    })
  })

  it("opens the session", () => {
    expect(useAccountStore.getState().session).toEqual({ ...records.account.data, token: "token" })
  })

  it("opens the cached favorites and hidden authors", () => {
    expect(useSharedLyricsStore.getState()).toMatchObject({
      cachedFavorites: records["favorite-cache:anon1:list"].data,
      hiddenHandles: ["theo"],
    })
  })

  it("opens a favorite's cached file", async () => {
    expect(await openFavoriteCache(services.storage, "anon1").readFile("r1")).toBe(
      records["favorite-cache:anon1:file:r1"].data
    )
  })
})
