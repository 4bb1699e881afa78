import { createInterface } from "node:readline"

import { INFLECTION_LABELS, PART_OF_SPEECH_LABELS } from "../src"
import { openGeneratedDictionary } from "./open-assets"

const dictionary = openGeneratedDictionary()

for await (const word of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
  const matches = dictionary.lookUpWord(word).map((match) => ({
    surface: match.surface,
    baseForm: match.baseForm,
    reading: match.reading,
    pos: match.partsOfSpeech.map((partOfSpeech) => PART_OF_SPEECH_LABELS[partOfSpeech].en),
    inflections: match.inflections.map((inflection) => INFLECTION_LABELS[inflection].en),
    senses: match.senses,
  }))
  console.log(JSON.stringify({ matches }))
}
