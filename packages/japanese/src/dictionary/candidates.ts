import { type Deinflection, deinflectWord } from "../deinflection/deinflect"
import { convertToHiragana } from "../text/kana"
import { containsKanji } from "../text/script"
import type { EntryStore, IndexedEntry } from "./entry-store"

/** An entry that explains all of `surface`, directly or through inflections. */
export interface Candidate extends IndexedEntry, Deinflection {
  surface: string
}

/** Returns each entry once, with the shortest chain of inflections that leads to `surface`. */
export function findCandidates(store: EntryStore, surface: string): Candidate[] {
  const entriesByKey = new Map<string, IndexedEntry[]>()
  const candidatesById = new Map<number, Candidate>()
  for (const deinflection of deinflectWord(convertToHiragana(surface))) {
    const { baseForm, conjugationClass } = deinflection
    const indexedEntries = entriesByKey.get(baseForm) ?? store.findEntries(baseForm)
    entriesByKey.set(baseForm, indexedEntries)
    for (const { entry, rarity } of indexedEntries) {
      if (candidatesById.has(entry.id)) continue
      if (conjugationClass !== null && !entry.pos.includes(conjugationClass)) continue
      candidatesById.set(entry.id, { ...deinflection, surface, entry, rarity })
    }
  }
  return [...candidatesById.values()]
}

/**
 * Returns the hiragana of the candidate's surface if its base form is read `baseReading`:
 * 抱いて with いだく gives いだいて. Null when a surface in kana spells another reading.
 */
export function inflectReading(candidate: Candidate, baseReading: string): string | null {
  const { baseForm, conjugationClass, inflections } = candidate
  const surface = convertToHiragana(candidate.surface)
  const baseKana = convertToHiragana(baseReading)
  if (!containsKanji(baseForm)) return baseForm === baseKana ? surface : null

  let stemLength = 0
  while (stemLength < baseForm.length && baseForm[stemLength] === surface[stemLength]) stemLength++
  if (!baseKana.endsWith(baseForm.slice(stemLength))) return null
  const stemKana = baseKana.slice(0, baseKana.length - (baseForm.length - stemLength))
  const ending = surface.slice(stemLength).replace("行", "い").replace("過", "す")
  if (containsKanji(ending)) return null
  if (conjugationClass !== "vk" || !baseForm.endsWith("来る")) return stemKana + ending

  // 来 is the one kanji whose reading changes with the form: 来ない, 来ます, 来れば.
  const readings = ["こ", "き", "く"].map((kana) => stemKana.slice(0, -1) + kana + ending)
  const isSameForm = (deinflection: Deinflection): boolean =>
    deinflection.conjugationClass === "vk" &&
    deinflection.baseForm === baseKana &&
    deinflection.inflections.join() === inflections.join()
  return readings.find((reading) => deinflectWord(reading).some(isSameForm)) ?? null
}
