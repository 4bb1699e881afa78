import { expect } from "vitest"

import { readProjectFile } from "../../../../dev/testing/test-services"
import { createLyricApi } from "../api"
import { isTooLargeToPublish, publishLyric, unpublishLyric } from "../publishing"
import { parseSharedFile } from "../shared-file"
import { flushTasks, it, listFavoriteIds } from "./signed-in-test"

const FIELDS = { title: "100% R&B + #1?", artist: "ミナト/ラジオ" }
const { document: SAMPLE_DOCUMENT } = parseSharedFile(
  new TextDecoder().decode(readProjectFile("assets/sample/lyrics.alrc"))
)

async function publishSample({ services, session }) {
  await publishLyric(services, session, { ...SAMPLE_DOCUMENT, album: "Private" }, FIELDS)
  return createLyricApi(services, session).listPublishedLyrics()
}

it("uploads every line, and no metadata but the confirmed title and artist", async ({ app }) => {
  const [{ remoteId }] = await publishSample(app)

  const content = await createLyricApi(app.services, app.session).downloadFile(remoteId)

  const { language, lines } = SAMPLE_DOCUMENT
  expect(parseSharedFile(content).document).toEqual({ ...FIELDS, language, lines })
})

it("finds a title that contains URL syntax", async ({ app }) => {
  await publishSample(app)

  const page = await createLyricApi(app.services, app.session).searchLyrics(FIELDS.title, null)

  expect(page.items).toMatchObject([FIELDS])
})

it("creates no duplicate when a publish is retried", async ({ app }) => {
  await publishSample(app)

  expect(await publishSample(app)).toHaveLength(1)
})

it("measures the size limit in bytes, not characters", () => {
  const createDocument = (character) =>
    parseSharedFile(
      `[00:01.00]${character.repeat(1000)}\n${`${character.repeat(1000)}\n`.repeat(200)}`
    ).document

  expect(isTooLargeToPublish(createDocument("a"))).toBe(false)
  expect(isTooLargeToPublish(createDocument("あ"))).toBe(true)
})

it("removes an unpublished lyric from the favorites", async ({ app }) => {
  const [lyric] = await publishSample(app)
  await app.setFavorite(true, lyric)

  await unpublishLyric(app.services, app.session, lyric.remoteId)
  await flushTasks()

  expect(listFavoriteIds()).toEqual([])
})

it("treats a repeated unpublish as a success", async ({ app }) => {
  const [{ remoteId }] = await publishSample(app)
  await unpublishLyric(app.services, app.session, remoteId)

  await expect(unpublishLyric(app.services, app.session, remoteId)).resolves.toBeUndefined()
})
