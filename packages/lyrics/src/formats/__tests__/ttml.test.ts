import { expect, it } from "vitest"

import { createLine, createWord, parseDocument } from "./helpers"

function parseBody(body, head = "") {
  return parseDocument(
    `<?xml version="1.0"?><tt><head><metadata>${head}</metadata></head><body>${body}</body></tt>`
  )
}

function createSpan(text, begin, end) {
  return `<span begin="${begin}" end="${end}">${text}</span>`
}

it.each([
  ["12.3", 12_300],
  ["12.3s", 12_300],
  ["1500ms", 1500],
  ["1:02.345", 62_345],
  ["1:00:02.345", 3_602_345],
  ["soon", null],
])("reads the time %s", (time, expectedMs) => {
  expect(parseBody(`<p begin="${time}">red</p>`).lines).toEqual([createLine("red", expectedMs)])
})

it("matches local names under any prefix", () => {
  const { lines } = parseDocument('<t:tt><t:body><t:p begin="1" dur="2">red</t:p></t:body></t:tt>')

  expect(lines).toEqual([createLine("red", 1000, { endMs: 3000 })])
})

it("gives agents voices in order of first use, also when inherited", () => {
  const { lines } = parseBody('<div ttm:agent="v2"><p>a</p><p ttm:agent="v1">b</p><p>c</p></div>')

  expect(lines.map((line) => line.voice)).toEqual([1, 2, 1])
})

it("makes a background span a line of its own, without its parentheses", () => {
  const translation = '<span ttm:role="x-translation">ああ</span>'
  const background = `<span ttm:role="x-bg">${createSpan("(oh)", 2, 3)}${translation}</span>`

  expect(parseBody(`<p>${createSpan("red", 1, 2)} ${background}</p>`).lines).toMatchObject([
    { text: "red", startMs: 1000 },
    { text: "oh", startMs: 2000, isBackground: true, translation: "ああ" },
  ])
})

it("reads translations and word romaji from the head", () => {
  const head = `<iTunesMetadata>
    <translation><text for="L1">kite <span ttm:role="x-bg">(sky)</span></text></translation>
    <transliteration><text for="L1">${createSpan("tako", 1, 2)}</text></transliteration>
  </iTunesMetadata>`
  const body = `<p itunes:key="L1">${createSpan("凧", 1, 2)}<span ttm:role="x-bg">空</span></p>`

  expect(parseBody(body, head).lines).toMatchObject([
    { text: "凧", translation: "kite", romaji: "tako", words: [{ romaji: "tako" }] },
    { text: "空", translation: "sky", startMs: 1000 },
  ])
})

it("reads a ruby whose times are on its syllables", () => {
  const syllables = `<span tts:ruby="text" begin="1" end="2">た</span><span tts:ruby="text" begin="2" end="3">こ</span>`
  const ruby = `<span tts:ruby="base">凧</span><span tts:ruby="textContainer">${syllables}</span>`

  expect(parseBody(`<p><span tts:ruby="container">${ruby}</span>が</p>`).lines[0].words).toEqual([
    createWord("凧", 1000, 3000, { reading: "たこ" }),
    createWord("が"),
  ])
})

it("keeps the text outside timed spans", () => {
  const { lines } = parseBody(
    `<p>oh ${createSpan("red", 1, 2)},<br/>${createSpan("kite", 2, 3)}!</p>`
  )

  expect(lines[0].words.map((word) => word.text)).toEqual(["oh ", "red, ", "kite!"])
})

it.each([
  ["red", "kite", "red kite"],
  ["赤", "い", "赤い"],
])("reads the indentation between %s and %s", (first, second, expectedText) => {
  const body = `<p>\n  ${createSpan(first, 1, 2)}\n  ${createSpan(second, 2, 3)}\n</p>`

  expect(parseBody(body).lines[0].text).toBe(expectedText)
})

it("reads entities, CDATA and a bare ampersand", () => {
  expect(parseBody("<p>a &amp; b & c<![CDATA[ & <d>]]></p>").lines[0].text).toBe("a & b & c & <d>")
})

it("reads the title and artist", () => {
  const head = '<ttm:title>Kite</ttm:title><amll:meta key="artists" value="A"/>'

  expect(parseBody("<p>red</p>", head)).toMatchObject({ title: "Kite", artist: "A" })
})
