const KATAKANA_PATTERN = /[ァ-ヶ]/g
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60
const UNVOICED_KANA = "かきくけこさしすせそたちつてとはひふへほ"
const VOICED_KANA = "がぎぐげござじずぜぞだぢづでどばびぶべぼ"
const H_ROW_KANA = "はひふへほ"
const P_ROW_KANA = "ぱぴぷぺぽ"
const KANA_BY_SOUND: Record<string, string> = { は: "わ", へ: "え", を: "お", ぢ: "じ", づ: "ず" }

/** Unlike wanakana's `toHiragana`, keeps the length of `text`, its Latin letters and its ー. */
export function convertToHiragana(text: string): string {
  // A replacement with a callback is slow even when nothing matches.
  if (text.search(KATAKANA_PATTERN) < 0) return text
  return text.replace(KATAKANA_PATTERN, (katakana) =>
    String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET)
  )
}

/** Returns hiragana in which きみは equals きみわ, since authors may spell a reading by sound. */
export function foldKanaBySound(text: string): string {
  return convertToHiragana(text).replace(/[はへをぢづ]/g, (kana) => KANA_BY_SOUND[kana]!)
}

function replaceInitialKana(reading: string, sourceKana: string, targetKana: string): string {
  const index = reading === "" ? -1 : sourceKana.indexOf(reading.charAt(0))
  return index < 0 ? reading : targetKana.charAt(index) + reading.slice(1)
}

/** Applies rendaku: そら becomes ぞら, as in 星空. */
export function voiceInitialKana(reading: string): string {
  return replaceInitialKana(reading, UNVOICED_KANA, VOICED_KANA)
}

/** Turns an initial h into p: ひき becomes ぴき, as in 一匹. */
export function semiVoiceInitialKana(reading: string): string {
  return replaceInitialKana(reading, H_ROW_KANA, P_ROW_KANA)
}
