import { expect, it } from "vitest"

import { getLyricTiming } from "../../model"
import { parseLyricFile } from "../index"
import { ENCODERS, readFixture, unwrapResult } from "./helpers"

// Invented inputs with model-labelled results.
const cases = readFixture("import-cases.jsonl")
  .trim()
  .split("\n")
  .map((row) => JSON.parse(row))

/** Keeps the keys that `expected` has, trims text, and reads an absent value as null. */
function selectExpectedKeys(actual, expected) {
  if (typeof actual === "string") return actual.trim()
  if (typeof actual !== "object" || actual === null || !expected) return actual ?? null
  if (Array.isArray(actual)) {
    return actual.map((item, index) => selectExpectedKeys(item, expected[index]))
  }
  return Object.fromEntries(
    Object.keys(expected).map((key) => [key, selectExpectedKeys(actual[key], expected[key])])
  )
}

it.each(cases)("$name", ({ input, encoding = "utf-8", expected }) => {
  const { document, warnings } = unwrapResult(parseLyricFile(ENCODERS[encoding](input)))

  const timing = getLyricTiming(document.lines)
  const actual = { ...document, timing, hasWarnings: warnings.length > 0 }
  expect(selectExpectedKeys(actual, expected)).toEqual(expected)
})
