import { expect, it } from "vitest"

import { createTrack } from "../../../../dev/testing/seed"
import { rankTracks } from "../rank-tracks"

it("orders by title similarity, then by artist, then alphabetically", () => {
  const tracks = [
    createTrack("last", { title: "Zebra", artist: "Ren" }),
    createTrack("other", { title: "Apple", artist: "Ren" }),
    createTrack("artist", { title: "Moon", artist: "Mika" }),
    createTrack("live", { title: "Red Kite (Live)", artist: "Mika" }),
    createTrack("cover", { title: "Red Kite", artist: "Aoi" }),
    createTrack("exact", { title: "red kite", artist: "Mika" }),
  ]

  const trackIds = rankTracks(tracks, "Red Kite", "Mika").map(({ track }) => track.id)

  expect(trackIds).toEqual(["exact", "cover", "live", "artist", "other", "last"])
})

it.each([
  ["ソラ", "そら", true],
  ["星空列車", "星空列車ライブ版", true],
  ["Red Kite", "03 Mika - Red_Kite.lrc", true],
  ["Go", "Gold", false],
  ["空", "星空列車", false],
  ["Red Kite", "", false],
])("decides whether the track %j is a likely match for %j", (trackTitle, title, isExpected) => {
  const [candidate] = rankTracks([createTrack("kite", { title: trackTitle })], title, "")

  expect(candidate.isLikelyMatch).toBe(isExpected)
})
