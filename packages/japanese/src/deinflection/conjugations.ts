/**
 * How a word conjugates. The names are EDICT's tags, and "masu" is the polite ending. "vs" is a
 * noun that takes する.
 */
export type ConjugationClass =
  | `v5${"u" | "u-s" | "k" | "k-s" | "g" | "s" | "t" | "n" | "b" | "m" | "r" | "r-i" | "aru"}`
  | "v1"
  | "v1-s"
  | "vk"
  | "vs"
  | "vs-i"
  | "vs-s"
  | "vz"
  | "adj-i"
  | "adj-ix"
  | "adj-na"
  | "cop"
  | "masu"

/** What replaces a verb's ending in each stem. The examples are for 書く. */
export interface VerbStems {
  /** 書か(ない) */
  negative: string[]
  /** 書か(ず). It differs from `negative` for する (せず) and ある (あらず). */
  literaryNegative: string[]
  /** 書き(ます) */
  continuative: string[]
  /** 書い(て) */
  euphonic: string[]
  /** 書く(まい) */
  terminal: string[]
  /** 書けば and its contraction 書きゃ */
  conditional: string[]
  imperative: string[]
  volitional: string[]
  /** 書け(る) */
  potential: string[]
  /** 書かれ(る) */
  passive: string[]
  /** 食べられ(る), where one form has both meanings */
  potentialOrPassive: string[]
  /** 書か(せる) */
  causative: string[]
}

export interface VerbConjugation {
  conjugationClass: ConjugationClass
  ending: string
  stems: VerbStems
}

/** A godan verb moves its last kana through the five vowels of `kanaRow`. */
function createGodan(
  conjugationClass: ConjugationClass,
  kanaRow: string,
  euphonicStem: string,
  irregularStems: Partial<VerbStems> = {}
): VerbConjugation {
  const [aKana = "", iKana = "", uKana = "", eKana = "", oKana = ""] = kanaRow
  const stems = {
    negative: [aKana],
    literaryNegative: [aKana],
    continuative: [iKana],
    euphonic: [euphonicStem],
    terminal: [uKana],
    conditional: [`${eKana}ば`, `${iKana}ゃ`],
    imperative: [eKana],
    volitional: [`${oKana}う`, oKana],
    potential: [eKana],
    passive: [`${aKana}れ`],
    potentialOrPassive: [],
    causative: [aKana],
  }
  return { conjugationClass, ending: uKana, stems: { ...stems, ...irregularStems } }
}

/** An ichidan verb has one stem. The irregular verbs are listed by where they differ from it. */
function createIchidan(
  conjugationClass: ConjugationClass,
  ending: string,
  stem: string,
  irregularStems: Partial<VerbStems> = {}
): VerbConjugation {
  const conditionalStem = ending.slice(0, -1)
  const stems = {
    negative: [stem],
    literaryNegative: [stem],
    continuative: [stem],
    euphonic: [stem],
    terminal: [ending, stem],
    conditional: [`${conditionalStem}れば`, `${conditionalStem}りゃ`],
    imperative: [`${stem}ろ`, `${stem}よ`],
    volitional: [`${stem}よう`],
    // Speech drops ら from the potential only: 見れる.
    potential: [`${stem}れ`],
    passive: [],
    potentialOrPassive: [`${stem}られ`],
    causative: [`${stem}さ`],
  }
  return { conjugationClass, ending, stems: { ...stems, ...irregularStems } }
}

const SURU_STEMS: Partial<VerbStems> = {
  literaryNegative: ["せ"],
  terminal: ["する", "す", "し"],
  imperative: ["しろ", "せよ"],
  potential: [],
  passive: ["され"],
  potentialOrPassive: [],
  causative: ["さ"],
}

export const VERB_CONJUGATIONS: VerbConjugation[] = [
  createGodan("v5u", "わいうえお", "っ"),
  // 問う gives 問うた.
  createGodan("v5u-s", "わいうえお", "う"),
  createGodan("v5k", "かきくけこ", "い"),
  // 行く gives 行った.
  createGodan("v5k-s", "かきくけこ", "っ"),
  createGodan("v5g", "がぎぐげご", "い"),
  createGodan("v5s", "さしすせそ", "し"),
  createGodan("v5t", "たちつてと", "っ"),
  createGodan("v5n", "なにぬねの", "ん"),
  createGodan("v5b", "ばびぶべぼ", "ん"),
  createGodan("v5m", "まみむめも", "ん"),
  // Speech turns 分からない into 分かんない.
  createGodan("v5r", "らりるれろ", "っ", { negative: ["ら", "ん"] }),
  // The negative of ある is the adjective ない.
  createGodan("v5r-i", "らりるれろ", "っ", { negative: [] }),
  // くださる gives くださいます and ください.
  createGodan("v5aru", "らりるれろ", "っ", { continuative: ["い", "り"], imperative: ["い"] }),
  createIchidan("v1", "る", ""),
  // The imperative of くれる is くれ.
  createIchidan("v1-s", "る", "", { imperative: [""] }),
  createIchidan("vk", "来る", "来", { imperative: ["来い"] }),
  createIchidan("vk", "くる", "こ", {
    continuative: ["き"],
    euphonic: ["き"],
    imperative: ["こい"],
  }),
  createIchidan("vs-i", "する", "し", SURU_STEMS),
  // 愛する borrows forms from the godan verb 愛す: 愛さない, 愛せる, 愛そう.
  createIchidan("vs-s", "する", "し", {
    ...SURU_STEMS,
    negative: ["さ", "し"],
    literaryNegative: ["さ", "せ"],
    imperative: ["しろ", "せよ", "せ"],
    volitional: ["しよう", "そう"],
    potential: ["せ"],
  }),
  createIchidan("vz", "ずる", "じ", {
    literaryNegative: ["ぜ", "じ"],
    imperative: ["じろ", "ぜよ"],
  }),
]
