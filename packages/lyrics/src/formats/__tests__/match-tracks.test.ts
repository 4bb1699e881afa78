import { expect, it } from "vitest"

import { matchLyricFilesToTracks } from "../index"

const tracks = [
  { id: "kite", originalFileName: "02 Paper Kite.mp3", title: "Paper Kite", artist: "Mika" },
  { id: "sky-mika", originalFileName: "01.flac", title: "ソラ", artist: "Mika" },
  { id: "sky-ren", originalFileName: "01.m4a", title: "ソラ", artist: "Ren" },
  { id: "wind", originalFileName: "かぜ.mp3", title: "Wind", artist: "" },
]

it.each([
  ["the file name before the tags", { fileName: "02 Paper Kite.lrc", title: "Wind" }, "kite"],
  ["a file name in another case and spacing", { fileName: "02_paper_kite.LRC.txt" }, "kite"],
  ["a decomposed file name", { fileName: "かぜ.ttml".normalize("NFD") }, "wind"],
  ["the title and artist", { fileName: "x.lrc", title: "ｿﾗ", artist: "REN" }, "sky-ren"],
  [
    "the tags when the file name is ambiguous",
    { fileName: "01.lrc", title: "そら", artist: "Mika" },
    "sky-mika",
  ],
  ["a unique title without an artist", { fileName: "x.lrc", title: "paper kite" }, "kite"],
  ["a track without an artist", { fileName: "x.lrc", title: "Wind", artist: "Ren" }, "wind"],
  ["an exported file name", { fileName: "Ren - ソラ.lrc" }, "sky-ren"],
])("matches by %s", (_name, file, expectedId) => {
  expect(matchLyricFilesToTracks([file], tracks)).toMatchObject([{ id: expectedId }])
})

it.each([
  ["an ambiguous file name", { fileName: "01.lrc" }],
  ["an ambiguous title", { fileName: "x.lrc", title: "ソラ" }],
  ["another artist's song", { fileName: "Paper Kite.lrc", title: "Paper Kite", artist: "Ren" }],
  ["empty names", { fileName: ".lrc", title: "", artist: "" }],
])("does not match %s", (_name, file) => {
  expect(matchLyricFilesToTracks([file], tracks)).toEqual([null])
})
