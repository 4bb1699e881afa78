import { expect, it } from "vitest"
import { articulatePhrase } from "../articulation"
import { SAMPLES_PER_MS } from "../dsp"
import { singPhrase } from "../singer"
import { SUNG_LINES } from "../timeline"
import { VOCAL_PARTS } from "../vocals"

it.each([
  ["は", ["わ"]],
  ["へ", ["え"]],
  ["車掌", ["しゃ", "しょ", "お"]],
  ["切符", ["きっ", "ぷ"]],
])("pronounces %s as %j", (text, expectedKana) => {
  const { moras } = SUNG_LINES.flatMap((line) => line.words).find((word) => word.text === text)

  expect(moras.map((mora) => mora.kana)).toEqual(expectedKana)
})

it("holds several lead notes for over a second", () => {
  const moras = VOCAL_PARTS.lead.flatMap((phrase) => phrase.moras)

  expect(moras.filter((mora) => mora.endMs - mora.startMs > 1000).length).toBeGreaterThan(2)
})

it("has no note so short that its keyframes are out of order", () => {
  for (const { moras } of Object.values(VOCAL_PARTS).flat()) {
    const timesMs = articulatePhrase(moras).keyframes.map((keyframe) => keyframe.timeMs)

    expect(timesMs).toEqual(timesMs.toSorted((a, b) => a - b))
  }
})

it.each(["か", "さ", "た", "は"])("starts the vowel of %s within 10 ms of the note", (kana) => {
  const blockMs = 5
  const blockSize = blockMs * SAMPLES_PER_MS
  const powerByBlock = new Float64Array(100)

  singPhrase(
    [{ kana, pitch: 69, startMs: 200, endMs: 400 }],
    VOCAL_PARTS.lead[0].singer,
    (sampleIndex, value) => {
      powerByBlock[Math.floor(sampleIndex / blockSize)] += value ** 2 / blockSize
    }
  )

  const onsetMs = powerByBlock.findIndex((power) => power > 0.4) * blockMs
  expect(Math.abs(onsetMs - 200)).toBeLessThanOrEqual(10)
})
