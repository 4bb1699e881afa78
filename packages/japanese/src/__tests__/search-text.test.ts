import { describe, expect, it } from "vitest"

import { normalizeSearchText, splitSearchTerms } from "../search-text"

describe("normalizeSearchText", () => {
  it.each([
    ["letter case", "Paper KITE", "paper kite"],
    ["full-width letters", "Ｋｉｔｅ", "kite"],
    ["katakana", "ソラ", "そら"],
    ["half-width katakana", "ｶﾞﾗｽ", "がらす"],
  ])("folds %s", (_name, text, expected) => {
    expect(normalizeSearchText(text)).toBe(expected)
  })
})

describe("splitSearchTerms", () => {
  it("splits at ASCII and ideographic spaces", () => {
    expect(splitSearchTerms(" Red　ソラ kite")).toEqual(["red", "そら", "kite"])
  })

  it("returns no terms for a blank query", () => {
    expect(splitSearchTerms("  ")).toEqual([])
  })
})
