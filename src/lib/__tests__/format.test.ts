import { expect, it } from "vitest"

import { formatDuration } from "../format"

it.each([
  [-20, "0:00"],
  [59_999, "0:59"],
  [222_000, "3:42"],
  [3_605_000, "1:00:05"],
])("formats %i ms as %s", (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected)
})
