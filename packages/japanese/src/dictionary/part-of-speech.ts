import type { TokenPartOfSpeech } from "../assets/lexicon-format"

/** Plain names, by UI language. */
export const PART_OF_SPEECH_LABELS = {
  noun: { en: "noun", ja: "名詞" },
  pronoun: { en: "pronoun", ja: "代名詞" },
  "godan-verb": { en: "godan verb", ja: "五段動詞" },
  "ichidan-verb": { en: "ichidan verb", ja: "一段動詞" },
  "irregular-verb": { en: "irregular verb", ja: "不規則動詞" },
  "suru-verb": { en: "suru verb", ja: "サ変動詞" },
  "classical-verb": { en: "classical verb", ja: "文語動詞" },
  transitive: { en: "transitive", ja: "他動詞" },
  intransitive: { en: "intransitive", ja: "自動詞" },
  "i-adjective": { en: "i-adjective", ja: "形容詞" },
  "na-adjective": { en: "na-adjective", ja: "形容動詞" },
  "no-adjective": { en: "no-adjective", ja: "「の」を伴う名詞" },
  "classical-adjective": { en: "classical adjective", ja: "文語の形容詞・形容動詞" },
  adnominal: { en: "pre-noun adjective", ja: "連体詞" },
  adverb: { en: "adverb", ja: "副詞" },
  particle: { en: "particle", ja: "助詞" },
  auxiliary: { en: "auxiliary", ja: "助動詞" },
  copula: { en: "copula", ja: "断定の助動詞" },
  conjunction: { en: "conjunction", ja: "接続詞" },
  interjection: { en: "interjection", ja: "感動詞" },
  prefix: { en: "prefix", ja: "接頭辞" },
  suffix: { en: "suffix", ja: "接尾辞" },
  honorific: { en: "honorific", ja: "敬語" },
  counter: { en: "counter", ja: "助数詞" },
  numeral: { en: "number", ja: "数詞" },
  expression: { en: "expression", ja: "連語" },
} as const

export type PartOfSpeech = keyof typeof PART_OF_SPEECH_LABELS

const EDICT_TAG_PATTERNS: Record<PartOfSpeech, RegExp> = {
  noun: /^n(-adv|-t|-pr)?$/,
  pronoun: /^pn$/,
  "godan-verb": /^v5[a-z-]+$/,
  "ichidan-verb": /^(v1|v1-s|vz)$/,
  "irregular-verb": /^(vk|vs-i)$/,
  "suru-verb": /^(vs|vs-s)$/,
  "classical-verb": /^(v[24][a-z-]+|vs-c|vn|vr)$/,
  transitive: /^vt$/,
  intransitive: /^vi$/,
  "i-adjective": /^adj-ix?$/,
  "na-adjective": /^adj-na$/,
  "no-adjective": /^adj-no$/,
  "classical-adjective": /^adj-(t|ku|shiku|nari)$/,
  adnominal: /^adj-(pn|f)$/,
  adverb: /^adv(-to)?$/,
  particle: /^prt$/,
  auxiliary: /^aux(-v|-adj)?$/,
  copula: /^cop$/,
  conjunction: /^conj$/,
  interjection: /^int$/,
  prefix: /^(n-)?pref$/,
  suffix: /^(n-)?suf$/,
  honorific: /^hon$/,
  counter: /^ctr$/,
  numeral: /^num$/,
  expression: /^exp$/,
}

const ANY_TAG_PATTERN = new RegExp(
  Object.values(EDICT_TAG_PATTERNS)
    .map(({ source }) => source)
    .join("|")
)

export function isPartOfSpeechTag(edictTag: string): boolean {
  return ANY_TAG_PATTERN.test(edictTag)
}

export function findPartOfSpeech(edictTag: string): PartOfSpeech | undefined {
  return (Object.keys(EDICT_TAG_PATTERNS) as PartOfSpeech[]).find((partOfSpeech) =>
    EDICT_TAG_PATTERNS[partOfSpeech].test(edictTag)
  )
}

// IPADIC and EDICT draw the lines between nouns, adverbs and na-adjectives differently.
const NOMINAL_TAG_PATTERN = /^(n|n-adv|n-t|n-suf|pn|num|adv|adv-to|adj-(na|no|t|f)|aux)$/

const AGREEING_TAG_PATTERNS: Partial<Record<TokenPartOfSpeech, RegExp>> = {
  noun: NOMINAL_TAG_PATTERN,
  "proper-noun": NOMINAL_TAG_PATTERN,
  pronoun: /^pn$/,
  verb: /^v([1245kznr]|s-)/,
  adjective: /^adj-ix?$/,
  adverb: /^(adv|adv-to|n-adv|n-t)$/,
  adnominal: /^adj-(pn|f)$/,
  conjunction: /^conj$/,
  interjection: /^int$/,
  particle: /^prt$/,
  auxiliary: /^(aux|cop)/,
  prefix: /pref$/,
  suffix: /suf$/,
  honorific: /suf$/,
  counter: /^ctr$/,
  numeral: /^num$/,
}

/** Whether any of `edictTags` describes a word that the analyzer calls `partOfSpeech`. */
export function agreesWithToken(
  edictTags: readonly string[],
  partOfSpeech: TokenPartOfSpeech
): boolean {
  return edictTags.some((tag) => AGREEING_TAG_PATTERNS[partOfSpeech]?.test(tag))
}
