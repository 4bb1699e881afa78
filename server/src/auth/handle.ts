import { randomInt } from "node:crypto"

const ADJECTIVES =
  "amber azure brisk calm coral early gentle golden indigo jade lunar mellow misty quiet silver sunny"
const NOUNS =
  "ballad bell canon cedar chord comet finch flute harp heron koto lark maple piano tempo waltz"

function pickRandomWord(wordList: string): string | undefined {
  const words = wordList.split(" ")
  return words[randomInt(words.length)]
}

/** Returns one of 23 million handles, such as "misty-koto-48213", unrelated to the identity. */
export function generateHandle(): string {
  return [pickRandomWord(ADJECTIVES), pickRandomWord(NOUNS), randomInt(10_000, 100_000)].join("-")
}
