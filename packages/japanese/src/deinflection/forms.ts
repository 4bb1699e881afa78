import type { ConjugationClass, VerbStems } from "./conjugations"
import type { Inflection } from "./inflection"

/**
 * An inflection, its spellings after a stem, and the class in which the result conjugates further.
 * 書かない conjugates as an adjective, so it can become 書かなかった.
 */
export type Form = [inflection: Inflection, suffixes: string[], resultClass?: ConjugationClass]

/** Of two forms with one spelling, the earlier is shown: ください is an imperative, not a stem. */
export const VERB_FORMS: Record<keyof VerbStems, Form[]> = {
  imperative: [["imperative", [""]]],
  negative: [
    ["negative", ["ない"], "adj-i"],
    ["naide", ["ないで"]],
    ["obligation", ["なきゃ", "なくちゃ"]],
    ["casual-negative", ["ねえ", "ねぇ", "ねー", "へん"]],
  ],
  literaryNegative: [
    ["zu", ["ず", "ずに"]],
    ["nu", ["ぬ"]],
    ["casual-negative", ["ん"]],
    ["neba", ["ねば"]],
    ["zaru", ["ざる"]],
  ],
  continuative: [
    ["stem", [""]],
    ["polite", ["ます"], "masu"],
    ["tai", ["たい"], "adj-i"],
    ["polite-imperative", ["なさい"]],
    ["sou", ["そう"], "adj-na"],
    ["nagara", ["ながら"]],
    ["tsutsu", ["つつ"]],
    ["sugiru", ["すぎる", "過ぎる"], "v1"],
    ["emphatic-negative", ["やしない", "はしない", "もしない"], "adj-i"],
    ["literary-past", ["し"]],
  ],
  euphonic: [
    ["past", ["た"]],
    ["te-form", ["て"]],
    ["tara-conditional", ["たら", "たらば"]],
    ["tari", ["たり"]],
    ["concessive", ["ても", "たって"]],
    ["te-wa", ["ては", "ちゃ"]],
    ["progressive", ["ている", "てる"], "v1"],
    // 何してんの
    ["progressive", ["てん"]],
    ["te-iku", ["ていく", "てゆく", "て行く", "てく"], "v5k-s"],
    ["te-kuru", ["てくる", "て来る"], "vk"],
    ["te-shimau", ["てしまう", "ちゃう", "ちまう"], "v5u"],
    ["te-oku", ["ておく", "とく"], "v5k"],
    ["te-aru", ["てある"], "v5r-i"],
    ["te-miru", ["てみる"], "v1"],
  ],
  terminal: [["negative-volitional", ["まい"]]],
  conditional: [["ba-conditional", [""]]],
  volitional: [["volitional", [""]]],
  potential: [["potential", ["る"], "v1"]],
  passive: [["passive", ["る"], "v1"]],
  potentialOrPassive: [["potential-or-passive", ["る"], "v1"]],
  causative: [
    ["causative", ["せる"], "v1"],
    // The short causative: 泣かす.
    ["causative", ["す"], "v5s"],
  ],
}

/** Suffixes that replace the final い of an adjective. */
export const I_ADJECTIVE_FORMS: Form[] = [
  ["negative", ["くない", "くはない", "くもない"], "adj-i"],
  ["past", ["かった"]],
  ["te-form", ["くて", "くって"]],
  ["adverbial", ["く"]],
  ["polite", ["いです"]],
  ["ba-conditional", ["ければ", "けりゃ"]],
  ["tara-conditional", ["かったら"]],
  ["tari", ["かったり"]],
  ["concessive", ["くても", "くたって"]],
  ["te-wa", ["くては", "くちゃ"]],
  ["conjectural", ["かろう"]],
  ["zu", ["からず"]],
  ["literary-attributive", ["き"]],
  ["sa", ["さ"]],
  ["sou", ["そう"], "adj-na"],
  ["sugiru", ["すぎる", "過ぎる"], "v1"],
  ["garu", ["がる"], "v5r"],
]

/** Forms of the copula だ, which also follow a na-adjective. */
export const COPULA_FORMS: Form[] = [
  ["negative", ["じゃない", "ではない", "でない"], "adj-i"],
  ["past", ["だった"]],
  ["te-form", ["で"]],
  ["polite", ["です"], "masu"],
  ["attributive", ["な"]],
  ["nara-conditional", ["なら", "ならば"]],
  ["tara-conditional", ["だったら"]],
  ["tari", ["だったり"]],
  ["conjectural", ["だろう", "だろ"]],
]

export const NA_ADJECTIVE_FORMS: Form[] = [
  ...COPULA_FORMS,
  ["adverbial", ["に"]],
  ["sa", ["さ"]],
  ["sou", ["そう"], "adj-na"],
  ["sugiru", ["すぎる", "過ぎる"], "v1"],
]

/** Suffixes that replace the final す of both ます and です. */
export const POLITE_FORMS: Form[] = [
  ["past", ["した"]],
  ["te-form", ["して"]],
  ["tara-conditional", ["したら"]],
]
