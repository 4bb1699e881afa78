import { describe, expect, it } from "vitest"

import { parseEdictRow } from "../sources/edict"

describe("parseEdictRow", () => {
  it("splits numbered senses, each with its parts of speech", () => {
    expect(
      parseEdictRow("凧 [たこ] /(n,vs) (1) kite/flyer/(ctr) (2) counter for kites/(P)/")
    ).toMatchObject({
      headword: "凧",
      reading: "たこ",
      isCommon: true,
      senses: [
        { text: "kite; flyer", posTags: ["n", "vs"] },
        { text: "counter for kites", posTags: ["ctr"] },
      ],
    })
  })

  it.each([
    ["keeps parentheses that are part of a gloss", "(n) (from) memory", "(from) memory"],
    ["spells out usage tags", "(n) (col) (ksb:) kite", "kite (colloquial, Kansai dialect)"],
    ["removes spelling tags", "(iK) (n) (uk) kite", "kite"],
    ["removes the source of a loanword", "(n) kite (wasei: sky (high) toy)", "kite"],
  ])("%s", (_, field, expected) => {
    expect(parseEdictRow(`カイト /${field}/`).senses[0].text).toBe(expected)
  })

  it("rejects a line in another format", () => {
    expect(() => parseEdictRow("<entry>")).toThrow("must be an EDICT row")
  })
})
