import { readFile } from "node:fs/promises"
import { createNewLyric, type Store } from "@utaori/server"

const HANDLES = ["mika", "ren", "sora", "hana", "theo", "yuki", "nao", "iris", "kei"]

/** The first lyric becomes the fixed record `r1`. */
const SEED_LYRICS = [
  ["sample", "Sample", "A", "mika", 3],
  ["yuunagi-densha", "夕凪電車", "ミナトラジオ", "ren", 9],
  ["sora", "空", "青葉ひより", "sora", 7],
  ["hoshikuzu-post", "星屑ポスト", "ミナトラジオ", "hana", 6],
  ["amayadori", "雨宿り", "小夜と灯", "mika", 5],
  ["lemon-soda-no-gogo", "レモンソーダの午後", "青葉ひより", "yuki", 2],
  ["hatsuyuki", "初雪", "北窓合唱団", "nao", 4],
  ["kamihikouki-to-sora", "紙飛行機と空", "小夜と灯", "kei", 8],
  ["paper-lanterns", "Paper Lanterns", "The Harbor Lights", "theo", 8],
  ["two-clocks", "Two Clocks", "June & Alder", "iris", 6],
  ["night-bus-home", "Night Bus Home", "The Harbor Lights", "theo", 1],
  ["kitchen-radio", "Kitchen Radio", "Marlowe Finch", "hana", 0],
] as const

async function findOrCreateAccountId(store: Store, handle: string): Promise<string> {
  const account = await store.findOrCreateAccount(`seed:${handle}`, handle)
  if (!account) throw new Error(`Another account has the seed handle ${handle}`)
  return account.id
}

/** Idempotent, because each store operation that it uses is. */
export async function seedStore(store: Store): Promise<void> {
  for (const [fileName, title, artist, authorHandle, favoriteCount] of SEED_LYRICS) {
    const content = await readFile(new URL(`./lyrics/${fileName}.lrc`, import.meta.url), "utf8")
    const authorId = await findOrCreateAccountId(store, authorHandle)
    const { lyric } = await store.findOrCreateLyric(
      createNewLyric(authorId, { title, artist, content })
    )
    for (const handle of HANDLES.slice(0, favoriteCount)) {
      await store.setFavorite(await findOrCreateAccountId(store, handle), lyric.id, true)
    }
  }
}
