import fc from "fast-check"
import { expect, it } from "vitest"

import {
  applyClockSample,
  createClockAnchor,
  createStoppedAnchor,
  getClockPositionMs,
} from "../clock"

function createSample(receivedAtMs, positionMs, rate = 1) {
  return { receivedAtMs, positionMs, rate, isAdvancing: true }
}

function applySamples(firstSample, ...samples) {
  return samples.reduce(applyClockSample, createClockAnchor(firstSample))
}

it("extrapolates at the playback rate", () => {
  expect(getClockPositionMs(applySamples(createSample(0, 1000, 1.5)), 200)).toBe(1300)
})

it("does not advance while stopped", () => {
  expect(getClockPositionMs(createStoppedAnchor(1000), 5000)).toBe(1000)
})

it("converges on a corrected position", () => {
  const anchor = applySamples(createSample(0, 0), createSample(200, 160))

  expect(getClockPositionMs(anchor, 300)).toBe(260)
})

it("never moves backwards under small corrections", () => {
  const errorsArbitrary = fc.array(fc.integer({ min: -70, max: 70 }), { minLength: 20 })
  const property = fc.property(errorsArbitrary, fc.constantFrom(0.5, 1, 2), (errorsMs, rate) => {
    let anchor = applySamples(createSample(0, 0, rate))
    const positionsMs = errorsMs.flatMap((errorMs, index) => {
      const nowMs = (index + 1) * 200
      anchor = applyClockSample(anchor, createSample(nowMs, nowMs * rate + errorMs, rate))
      return [0, 16, 100, 199].map((elapsedMs) => getClockPositionMs(anchor, nowMs + elapsedMs))
    })

    expect(positionsMs).toEqual(positionsMs.toSorted((first, second) => first - second))
  })
  fc.assert(property, { seed: 1 })
})

it("jumps to a distant position", () => {
  const anchor = applySamples(createSample(0, 30_000), createSample(2000, 0))

  expect(getClockPositionMs(anchor, 2000)).toBe(0)
})

it("ignores one delayed status in steady playback", () => {
  const anchor = applySamples(createSample(0, 0), createSample(2300, 2000))

  expect(getClockPositionMs(anchor, 2400)).toBe(2400)
})

it("accepts a lag that two statuses report", () => {
  const anchor = applySamples(
    createSample(0, 0),
    createSample(2300, 2000),
    createSample(2500, 2200)
  )

  expect(getClockPositionMs(anchor, 2600)).toBe(2300)
})
