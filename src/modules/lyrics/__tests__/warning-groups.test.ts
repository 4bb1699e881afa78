import { range } from "es-toolkit/math"
import { expect, it } from "vitest"

import { formatLineRanges, groupWarnings } from "../warning-groups"

function createWarnings(code, lineNumbers) {
  return lineNumbers.map((lineNumber) => ({ code, lineNumber }))
}

it("groups by code in order of first occurrence", () => {
  const groups = groupWarnings([
    ...createWarnings("line_untimed", [1]),
    ...createWarnings("line_reordered", [2]),
    ...createWarnings("line_untimed", [3]),
  ])

  expect(groups).toMatchObject([
    { code: "line_untimed", lineCount: 2 },
    { code: "line_reordered", lineCount: 1 },
  ])
})

it("joins consecutive lines into a range", () => {
  const [group] = groupWarnings(createWarnings("line_untimed", [3, 7, 8, 9, 12]))

  expect(formatLineRanges(group.ranges)).toBe("3, 7–9, 12")
})

it("counts the lines after the eighth range", () => {
  const [group] = groupWarnings(createWarnings("line_untimed", range(1, 200, 2)))

  expect(group.ranges).toHaveLength(8)
  expect(group).toMatchObject({ lineCount: 100, omittedLineCount: 92 })
})
