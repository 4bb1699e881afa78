import { describe, expect, it } from "vitest"

import { createTrack } from "../../../../dev/testing/seed"
import { filterTracks, sortTracks } from "../track-list"

describe("sortTracks", () => {
  /** Ids descend, so that they cannot produce the expected order as a tie-break. */
  function assertOrder(sort, fieldsInOrder) {
    const expectedTracks = fieldsInOrder.map((fields, index) =>
      createTrack(`${99 - index}`, fields)
    )
    expect(sortTracks([...expectedTracks].reverse(), sort)).toEqual(expectedTracks)
  }

  it.each([
    ["case and width", ["apple", "Ｂanana", "cherry", "Date"]],
    ["accents", ["Echo", "Élan", "Ever"]],
    ["kana type", ["アメ", "かさ", "ｿﾗ", "ゆき"]],
    ["the length of numbers", ["Part 2", "Part 10", "Part 100"]],
  ])("sorts titles regardless of %s", (_description, titles) => {
    assertOrder(
      "title",
      titles.map((title) => ({ title }))
    )
  })

  it("sorts by album, disc and track number, with missing values last", () => {
    assertOrder("album", [
      { album: "Blue", trackNumber: 2 },
      { album: "Blue", discNumber: 1, trackNumber: 10 },
      { album: "Blue", discNumber: 2, trackNumber: 1 },
      { album: "Blue", trackNumber: null },
      { album: "Blue Sky", trackNumber: 1 },
      { album: null },
    ])
  })

  it("sorts by artist and then by album, with unknown artists last", () => {
    assertOrder("artist", [
      { artist: "Aoi", album: "Blue" },
      { artist: "aoi", album: "Red" },
      { artist: "空" },
      { artist: "" },
    ])
  })

  it("sorts the newest import first, in album order", () => {
    assertOrder("addedAt", [
      { addedAt: "2027-02-01T00:00:00.000Z", album: "Red", trackNumber: 1 },
      { addedAt: "2027-02-01T00:00:00.000Z", album: "Red", trackNumber: 2 },
      { addedAt: "2027-01-01T00:00:00.000Z", album: "Blue" },
    ])
  })
})

describe("filterTracks", () => {
  const tracks = [
    createTrack("sora", { title: "ソラのうた", artist: "Aoi", lyricTiming: "word" }),
    createTrack("kite", {
      title: "Red Kite (Live)",
      artist: "Aoi",
      album: "Harbor",
      lyricTiming: "line",
    }),
    createTrack("rain", { title: "Rain", artist: "Ren" }),
  ]

  it.each([
    ["そら", "all", ["sora"]],
    ["ｿﾗ", "all", ["sora"]],
    ["ＫＩＴＥ", "all", ["kite"]],
    ["aoi　harbor", "all", ["kite"]],
    ["(live", "all", ["kite"]],
    [".*", "all", []],
    ["  ", "all", ["sora", "kite", "rain"]],
    ["", "none", ["rain"]],
    ["aoi", "word", ["sora"]],
  ])("matches query %j with timing %s", (query, timing, expectedIds) => {
    expect(filterTracks(tracks, { query, timing }).map((track) => track.id)).toEqual(expectedIds)
  })
})
