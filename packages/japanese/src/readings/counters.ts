export interface Counter {
  reading: string
  /** Readings of a whole numeral with this counter: 二人 is ふたり. */
  irregularReadings?: Record<string, string>
  /** Readings of a numeral's last character with this counter: 十四人 ends in よにん. */
  irregularEndings?: Record<string, string>
  /** True when the counter is voiced after 三, 千, 万 and 何: 三匹 is さんびき. */
  isVoicedAfterN?: boolean
}

const NATIVE_NUMERALS = {
  一: "ひとつ",
  二: "ふたつ",
  三: "みっつ",
  四: "よっつ",
  五: "いつつ",
  六: "むっつ",
  七: "ななつ",
  八: "やっつ",
  九: "ここのつ",
}

const DAY_READINGS = {
  二: "ふつか",
  三: "みっか",
  五: "いつか",
  六: "むいか",
  七: "なのか",
  八: "ようか",
  九: "ここのか",
  十: "とおか",
  二十: "はつか",
  数: "すうじつ",
}

/** Native nouns count with ひと and ふた: 一粒 is ひとつぶ. */
function createNativeCounter(reading: string): Counter {
  return { reading, irregularReadings: { 一: `ひと${reading}`, 二: `ふた${reading}` } }
}

/** Extends a counter and keeps its irregular readings: 三日 is みっか, so 三日間 is みっかかん. */
function appendReading(counter: Counter, suffix: string): Counter {
  const appendToValues = (readings: Record<string, string> = {}): Record<string, string> =>
    Object.fromEntries(Object.entries(readings).map(([key, value]) => [key, value + suffix]))
  return {
    reading: counter.reading + suffix,
    irregularReadings: appendToValues(counter.irregularReadings),
    irregularEndings: appendToValues(counter.irregularEndings),
  }
}

const DAY: Counter = {
  reading: "にち",
  irregularReadings: DAY_READINGS,
  irregularEndings: { 四: "よっか", 七: "しちにち", 九: "くにち" },
}
const HOUR: Counter = {
  reading: "じ",
  irregularEndings: { 四: "よじ", 七: "しちじ", 九: "くじ", 〇: "れいじ" },
}
const YEAR: Counter = { reading: "ねん", irregularEndings: { 四: "よねん" } }
const AGE: Counter = { reading: "さい", irregularReadings: { 二十: "はたち" } }

/** Counters that are irregular, ambiguous or absent in IPADIC. Its other counters are regular. */
export const COUNTERS: Record<string, Counter> = {
  つ: { reading: "つ", irregularReadings: NATIVE_NUMERALS },
  人: {
    reading: "にん",
    irregularReadings: { 一: "ひとり", 二: "ふたり" },
    irregularEndings: { 四: "よにん" },
  },
  日: DAY,
  日間: appendReading(DAY, "かん"),
  時: HOUR,
  時間: appendReading(HOUR, "かん"),
  年: YEAR,
  年間: appendReading(YEAR, "かん"),
  年生: appendReading(YEAR, "せい"),
  月: { reading: "がつ", irregularEndings: { 四: "しがつ", 七: "しちがつ", 九: "くがつ" } },
  円: { reading: "えん", irregularEndings: { 四: "よえん" } },
  歳: AGE,
  才: AGE,
  度: { reading: "ど" },
  分: { reading: "ふん" },
  分間: { reading: "ふんかん" },
  本: { reading: "ほん", isVoicedAfterN: true },
  匹: { reading: "ひき", isVoicedAfterN: true },
  杯: { reading: "はい", isVoicedAfterN: true },
  遍: { reading: "へん", isVoicedAfterN: true },
  階: { reading: "かい", isVoicedAfterN: true },
  軒: { reading: "けん", isVoicedAfterN: true },
  足: { reading: "そく", isVoicedAfterN: true },
  歩: { reading: "ほ" },
  発: { reading: "はつ" },
  泊: { reading: "はく" },
  拍: { reading: "はく" },
  拍子: { reading: "びょうし" },
  羽: { reading: "わ", irregularEndings: { 千: "せんば" } },
  話: { reading: "わ" },
  輪: { reading: "りん" },
  滴: { reading: "てき" },
  頭: { reading: "とう" },
  通: { reading: "つう" },
  行: { reading: "ぎょう" },
  石: { reading: "こく", isVoicedAfterN: true },
  服: { reading: "ふく" },
  次元: { reading: "じげん", irregularEndings: { 四: "よじげん" } },
  センチ: { reading: "せんち" },
  頁: { reading: "ぺーじ" },
  文字: { reading: "もじ", irregularReadings: { 一: "ひともじ" } },
  光年: { reading: "こうねん" },
  等星: { reading: "とうせい" },
  ヶ月: { reading: "かげつ" },
  ヵ月: { reading: "かげつ" },
  ケ月: { reading: "かげつ" },
  カ月: { reading: "かげつ" },
  か月: { reading: "かげつ" },
  ヶ所: { reading: "かしょ" },
  か所: { reading: "かしょ" },
  ヶ国: { reading: "かこく" },
  か国: { reading: "かこく" },
  粒: createNativeCounter("つぶ"),
  晩: createNativeCounter("ばん"),
  口: createNativeCounter("くち"),
  箱: createNativeCounter("はこ"),
  組: createNativeCounter("くみ"),
  桁: createNativeCounter("けた"),
  束: createNativeCounter("たば"),
  皿: createNativeCounter("さら"),
  袋: createNativeCounter("ふくろ"),
  匙: createNativeCounter("さじ"),
  雫: createNativeCounter("しずく"),
  切れ: createNativeCounter("きれ"),
  部屋: createNativeCounter("へや"),
  欠片: createNativeCounter("かけら"),
}
