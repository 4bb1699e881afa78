import { expect, it } from "vitest"

import { getExportFileName } from "../index"

it.each([
  [{ title: "紙の凧", artist: "港" }, "港 - 紙の凧.lrc"],
  [{ title: "Why? #1", artist: "AC/DC" }, "AC DC - Why 1.lrc"],
  [{ title: "../../kite" }, "kite.lrc"],
  [{ title: "a\u0000b\nc\u202ed\ud800" }, "a b c d.lrc"],
  [{ title: "CON" }, "_CON.lrc"],
  [{ title: "...", artist: "" }, "lyrics.lrc"],
  [{}, "lyrics.lrc"],
])("names %j as %s", (metadata, expected) => {
  expect(getExportFileName(metadata, "lrc")).toBe(expected)
})

it("cuts a long name between code points, within 255 bytes", () => {
  const fileName = getExportFileName({ title: "𠮟".repeat(300) }, "alrc")

  expect(fileName).toMatch(/^𠮟+\.alrc$/u)
  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255)
})
