import fc from "fast-check"
import { expect, it } from "vitest"

import * as edit from ".."
import { VOICES } from "../../model"
import { getWordRanges, setReading } from "../../readings"
import { lyricLineSchema } from "../../schema"
import { createLines, tokenize } from "./helpers"

const PROPERTY_OPTIONS = { seed: 20_270_109, numRuns: 250 }
const TIMEOUT_MS = 60_000

const SONGS = [
  "red kite\n[bg: oh oh]\n今夜はまだ帰れない\nred kite",
  "[00:01.00]red kite\n[00:03.00]\n[00:04.00]v2: 「今夜」君と\n[00:08.00]red kite\n@Ruby1=今夜,こよい",
  `[00:00.50]<00:01.00>red <00:05.00>kite<00:06.00>
[00:02.00][bg: <00:02.00>oh <00:07.00>oh]
[00:04.00]<00:04.00>今<00:04.50>夜<00:05.00>、<00:06.00>君<00:06.50> <00:07.00>と
[00:09.00]<00:09.00>red <00:10.00>kite`,
]

function replaceTarget({ lineIndex }, line) {
  return edit.replaceLine(lineIndex, line)
}

/** Each returns a splice, or nothing if the operation is refused. */
const OPERATIONS = {
  stampWord: ({ lines, tag, timeMs }) => edit.stampWord(lines, tag, timeMs).splice,
  stampLine: ({ lines, tag, timeMs }) => edit.stampLine(lines, tag.lineIndex, timeMs).splice,
  reuseTiming({ lines, tag, timeMs }) {
    const source = edit.findTimingSource(lines, tag.lineIndex)
    return source && edit.reuseTiming(lines, tag.lineIndex, source, timeMs).splice
  },
  setEnd: ({ line, tag, timeMs }) =>
    replaceTarget(tag, edit.setWordEnd(line, tag.wordIndex, timeMs)),
  clearEnd: ({ line, tag }) => replaceTarget(tag, edit.setWordEnd(line, tag.wordIndex, null)),
  nudgeStart: ({ lines, tag, deltaMs }) => edit.nudgeTag(lines, tag, "word", deltaMs),
  nudgeEnd: ({ lines, tag, deltaMs }) =>
    edit.nudgeTag(lines, { ...tag, edge: "end" }, "word", deltaMs),
  nudgeLine: ({ lines, tag, deltaMs }) =>
    edit.nudgeTag(lines, { ...tag, wordIndex: 0 }, "line", deltaMs),
  shiftAll: ({ lines, deltaMs }) => edit.shiftAllTags(lines, deltaMs),
  splitUnit({ line, tag }) {
    const offsets = edit.getCharacterOffsets(line.words[tag.wordIndex].text).slice(0, 1)
    return replaceTarget(tag, edit.splitUnit(line, tag.wordIndex, offsets))
  },
  splitAll: ({ lines }) => edit.replaceAllLines(lines, edit.splitIntoCharacters),
  mergeUnits: ({ line, tag }) => replaceTarget(tag, edit.mergeUnits(line, tag.wordIndex, tokenize)),
  replaceText: ({ line, tag, text }) =>
    replaceTarget(tag, edit.replaceLineText(line, text, tokenize)),
  setReading({ line, tag }) {
    const { startOffset, endOffset } = getWordRanges(line.words)[tag.wordIndex]
    return replaceTarget(tag, setReading(line, { startOffset, endOffset, reading: "そら" }))
  },
  setVoice: ({ line, tag, voice }) => replaceTarget(tag, { ...line, voice }),
  toggleBackground: ({ line, tag }) =>
    replaceTarget(tag, { ...line, isBackground: !line.isBackground }),
  clearTiming: ({ line, tag }) => replaceTarget(tag, edit.clearLineTiming(line)),
  addLine: ({ tag, text, voice }) => ({
    startIndex: tag.lineIndex,
    deleteCount: 0,
    lines: [edit.createLine(text, voice, tokenize)],
  }),
  deleteLine: ({ lines, tag }) =>
    lines.length > 1 && { startIndex: tag.lineIndex, deleteCount: 1, lines: [] },
}

const stepsArbitrary = fc.array(
  fc.record({
    name: fc.oneof(
      { arbitrary: fc.constantFrom(...Object.keys(OPERATIONS)), weight: 3 },
      { arbitrary: fc.constantFrom("stampWord", "stampWord", "undo", "redo"), weight: 2 }
    ),
    lineIndex: fc.nat(20),
    wordIndex: fc.nat(20),
    timeMs: fc.nat(12_000),
    deltaMs: fc.constantFrom(-3000, -10, 10, 3000),
    voice: fc.constantFrom(...VOICES),
    text: fc
      .array(fc.constantFrom("red ", "kite ", "oh ", "今夜", "君", "っ", "、", "「", "♪ "), {
        minLength: 1,
        maxLength: 6,
      })
      .map((parts) => parts.join("").trim()),
  }),
  { maxLength: 50, size: "max" }
)

function applyStep(history, step) {
  if (step.name === "undo") return edit.undoEdit(history)
  if (step.name === "redo") return edit.redoEdit(history)
  const { lines } = history
  const lineIndex = step.lineIndex % lines.length
  const line = lines[lineIndex]
  const tag = { lineIndex, wordIndex: step.wordIndex % line.words.length, edge: "start" }
  const splice = OPERATIONS[step.name]({ ...step, lines, line, tag })
  return splice ? edit.applyEdit(history, splice, tag) : history
}

/** Calls `checkHistories` with the history before and after each step of a random sequence. */
function assertForAllSequences(checkHistories) {
  const property = fc.property(fc.constantFrom(...SONGS), stepsArbitrary, (song, steps) => {
    const histories = [edit.createHistory(createLines(song), null)]
    for (const step of steps) histories.push(applyStep(histories.at(-1), step))
    checkHistories(histories, song)
  })
  fc.assert(property, PROPERTY_OPTIONS)
}

function isAscending(timesMs) {
  return [0, ...timesMs]
    .filter((timeMs) => timeMs !== null)
    .every((timeMs, index, setTimesMs) => timeMs >= (setTimesMs[index - 1] ?? 0))
}

function isValidLine(line) {
  const { startMs, endMs, words } = line
  return (
    lyricLineSchema.safeParse(line).success &&
    words.length > 0 &&
    isAscending([startMs, endMs]) &&
    isAscending([startMs, ...words.flatMap((word) => [word.startMs, word.endMs])]) &&
    words.every((word) => (word.startMs === null ? word.endMs === null : startMs !== null))
  )
}

function undoAll(history) {
  return history.undoStack ? undoAll(edit.undoEdit(history)) : history
}

function redoAll(history) {
  return history.redoStack ? redoAll(edit.redoEdit(history)) : history
}

it("keeps tags ordered after any sequence of operations", { timeout: TIMEOUT_MS }, () => {
  assertForAllSequences((histories) => {
    for (const { lines } of histories) {
      expect(lines.filter((line) => !isValidLine(line))).toEqual([])
      expect(lines.map((line) => line.startMs)).toSatisfy(isAscending)
    }
  })
})

it("restores the start when everything is undone", { timeout: TIMEOUT_MS }, () => {
  assertForAllSequences((histories, song) => {
    expect(undoAll(histories.at(-1))).toMatchObject({ context: null })
    expect(undoAll(histories.at(-1)).lines).toEqual(createLines(song))
  })
})

it("restores the end when everything is redone", { timeout: TIMEOUT_MS }, () => {
  assertForAllSequences((histories) => {
    expect(redoAll(undoAll(histories.at(-1))).lines).toEqual(redoAll(histories.at(-1)).lines)
  })
})

it("never makes punctuation a unit of its own", { timeout: TIMEOUT_MS }, () => {
  assertForAllSequences((histories) => {
    const words = histories
      .at(-1)
      .lines.flatMap((line) => (line.words.length > 1 ? line.words : []))
    expect(words.filter((word) => !/\p{L}/u.test(word.text))).toEqual([])
  })
})
