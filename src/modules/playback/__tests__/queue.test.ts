import { expect, it } from "vitest"

import { PlayQueue } from "../queue"

function createQueue({ missingIds = [], isShuffled = false } = {}) {
  const queue = new PlayQueue((id) => (missingIds.includes(id) ? undefined : { id }))
  queue.reset(["a", "b", "c", "d"], "c", isShuffled)
  return queue
}

function getNextIds(queue, options) {
  return queue
    .getAdjacentTracks("c", 1, { count: 5, isWrapping: false, ...options })
    .map((track) => track.id)
}

it("ends at the last track", () => {
  expect(getNextIds(createQueue())).toEqual(["d"])
})

it("repeats the order when wrapping", () => {
  expect(getNextIds(createQueue(), { isWrapping: true })).toEqual(["d", "a", "b", "c", "d"])
})

it("skips a missing track", () => {
  expect(createQueue({ missingIds: ["b"] }).getNearestTrack("c", -1)).toEqual({ id: "a" })
})

it("terminates when no track is playable", () => {
  expect(
    getNextIds(createQueue({ missingIds: ["a", "b", "c", "d"] }), { isWrapping: true })
  ).toEqual([])
})

it("plays every other track once after the current one when shuffled", () => {
  expect(getNextIds(createQueue({ isShuffled: true })).toSorted()).toEqual(["a", "b", "d"])
})
