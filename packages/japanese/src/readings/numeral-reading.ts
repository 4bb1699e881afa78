import { semiVoiceInitialKana, voiceInitialKana } from "../text/kana"
import type { Counter } from "./counters"

const KANJI_DIGITS = "〇一二三四五六七八九"
const SMALL_UNITS = ["", "十", "百", "千"]
const LARGE_UNITS = ["", "万", "億", "兆"]

const DIGIT_READINGS: Record<string, string> = {
  〇: "ぜろ",
  一: "いち",
  二: "に",
  三: "さん",
  四: "よん",
  五: "ご",
  六: "ろく",
  七: "なな",
  八: "はち",
  九: "きゅう",
  零: "れい",
  何: "なん",
  数: "すう",
  幾: "いく",
}

// A unit changes the digit before it as a counter does: 三百 is さんびゃく and 八千 is はっせん.
const UNITS: Record<string, Counter> = {
  十: { reading: "じゅう" },
  百: { reading: "ひゃく", isVoicedAfterN: true },
  千: { reading: "せん", isVoicedAfterN: true },
  万: { reading: "まん" },
  億: { reading: "おく" },
  兆: { reading: "ちょう" },
  点: { reading: "てん", irregularEndings: { 〇: "れいてん" } },
}

function spellDigits(digits: string): string {
  return digits.replace(/\d/g, (digit) => KANJI_DIGITS.charAt(Number(digit)))
}

function spellInteger(digits: string): string {
  if (digits.startsWith("0") || digits.length > SMALL_UNITS.length * LARGE_UNITS.length) {
    return spellDigits(digits)
  }
  let numeral = ""
  let group = ""
  for (let index = 0; index < digits.length; index++) {
    const digit = digits.charAt(index)
    const exponent = digits.length - 1 - index
    const smallUnit = SMALL_UNITS[exponent % 4]!
    if (digit !== "0") group += (digit === "1" && smallUnit ? "" : spellDigits(digit)) + smallUnit
    if (smallUnit === "" && group !== "") {
      numeral += group + LARGE_UNITS[exponent / 4]
      group = ""
    }
  }
  return numeral
}

/** 1,200 becomes 千二百, 3万 becomes 三万, 0.5 becomes 〇点五 and 二〇〇一 becomes 二千一. */
export function convertToKanjiNumeral(numeral: string): string {
  return numeral
    .replace(/,/g, "")
    .replace(/[〇一二三四五六七八九]{4}/, (year) =>
      Array.from(year, (digit) => KANJI_DIGITS.indexOf(digit)).join("")
    )
    .replace(/\.(\d+)/, (_, fraction: string) => `点${spellDigits(fraction)}`)
    .replace(/\d+/g, spellInteger)
}

/** 一, 八 and 十 end in っ before k, s, t, h and p; 六 and 百 only before k, h and p. */
function isGeminated(lastCharacter: string, counterReading: string): boolean {
  if (/^(?:[かきくけこはひへほぱぴぷぺぽ]|ふ(?![ぁぃぇぉ]))/.test(counterReading)) {
    return "一六八十百".includes(lastCharacter)
  }
  return /^[さしすせそたちつてと]/.test(counterReading) && "一八十".includes(lastCharacter)
}

/** Appends `counter` to `parts`, the readings of a numeral that ends in `lastCharacter`. */
function appendCounter(parts: string[], lastCharacter: string, counter: Counter): void {
  const lastPart = parts.pop()
  const irregularEnding = counter.irregularEndings?.[lastCharacter]
  if (lastPart === undefined) {
    parts.push(counter.reading)
  } else if (irregularEnding) {
    parts.push(irregularEnding)
  } else if (isGeminated(lastCharacter, counter.reading)) {
    parts.push(`${lastPart.slice(0, -1)}っ`, semiVoiceInitialKana(counter.reading))
  } else if (!lastPart.endsWith("ん")) {
    parts.push(lastPart, counter.reading)
  } else if (counter.isVoicedAfterN) {
    // よん replaced an older し, so it voices nothing: 四本 is よんほん.
    parts.push(
      lastPart,
      lastCharacter === "四" ? counter.reading : voiceInitialKana(counter.reading)
    )
  } else {
    parts.push(lastPart, semiVoiceInitialKana(counter.reading))
  }
}

/** Returns the hiragana of `numeral`, in digits or kanji, together with its counter. */
export function getNumeralReading(numeral: string, counter?: Counter): string {
  const kanjiNumeral = convertToKanjiNumeral(numeral)
  const irregularReading = counter?.irregularReadings?.[kanjiNumeral]
  if (irregularReading) return irregularReading

  const parts: string[] = []
  let lastCharacter = ""
  for (const character of kanjiNumeral) {
    const unit = UNITS[character]
    if (unit) appendCounter(parts, lastCharacter, unit)
    else parts.push(DIGIT_READINGS[character]!)
    lastCharacter = character
  }
  if (counter) appendCounter(parts, lastCharacter, counter)
  return parts.join("")
}
