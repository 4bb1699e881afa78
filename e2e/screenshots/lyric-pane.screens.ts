import { openTab, pauseAt, pickFiles, playTrack, pressButton } from "../support/app"
import { addMusic, getFixturePath } from "../support/library"
import { defineScreens } from "./capture"

const LYRIC_TEXTS = {
  "four-voices": `[00:02.00]v1: <00:02.00>Paper <00:03.00>lanterns <00:04.00>glow<00:05.00>
[00:05.00]v2: <00:05.00>Down <00:06.00>the <00:07.00>river<00:08.00>
[00:08.00]v3: <00:08.00>Carry <00:08.50>me <00:09.00>home<00:12.20>
[00:10.00]v4: <00:10.00>Wherever <00:11.00>the <00:11.50>water <00:12.50>goes<00:14.00>
[bg: <00:11.00>far <00:11.70>away<00:12.60>]
[00:15.00]v1: <00:15.00>Until <00:16.00>morning<00:17.00>`,
  "line-timed": `[00:02.00]Paper lanterns on the water
[00:06.00]Carry every word we never said
[00:10.00]And if the morning finds us far beyond the harbor lights
[00:16.00]We’ll sing it again`,
  untimed:
    "Paper lanterns on the water\nCarry every word we never said\nAnd if the morning finds us\nWe’ll sing it again",
  "long-japanese": `[00:02.00]遠い街の灯り
[00:08.00]<00:08.00>東京<00:09.00>の<00:09.30>片隅<00:10.20>で、<00:10.60>忘れかけていた<00:11.60>「約束」<00:12.40>を<00:13.00>もう一度<00:14.00>抱きしめた<00:16.00>
[00:08.00]In a corner of Tokyo, I held once more the promise that I had nearly forgotten
[00:17.00]明日へ`,
  "right-to-left": `[00:04.00]<00:04.00>في <00:05.00>هدوء <00:06.00>الليل<00:08.00>
[00:10.00]<00:10.00>القمر <00:11.50>يغني <00:12.40>فوق <00:13.00>البحر<00:14.00>`,
}

defineScreens(
  "lyric pane",
  async ({ page, capture, strings }) => {
    await addMusic(page, ["white-cover.mp3", "long.mp3"].map(getFixturePath))
    await playTrack(page, "Long Track")
    await pauseAt(page, 12_000)
    await capture("player-no-lyrics")

    for (const [name, text] of Object.entries(LYRIC_TEXTS)) {
      await pressButton(page, strings.nowPlaying.menu)
      const importRow = page
        .getByRole("dialog")
        .last()
        .getByRole("button", { name: strings.common.importLyrics })
      await pickFiles(page, () => importRow.click(), {
        name: "song.lrc",
        mimeType: "text/plain",
        buffer: Buffer.from(text),
      })
      await page.getByRole("status").waitFor()
      await page.getByRole("status").waitFor({ state: "detached" })
      await capture(`player-${name}`)
    }

    await openTab(page, "library")
    await page.getByTestId("track-row").filter({ hasText: "0:30" }).click()
    await capture("player-white-cover")
  },
  ["light", "small"]
)

defineScreens("large lyrics", async ({ page, capture, strings }) => {
  await openTab(page, "settings")
  await pressButton(page, new RegExp(strings.settings.lyricSize))
  await page.getByRole("radio", { name: strings.settings.options.large }).click()
  await playTrack(page)
  await pauseAt(page, 46_800)
  await capture("player-large")
  await pauseAt(page, 63_000)
  await capture("player-interlude")
})

defineScreens("error screen", async ({ page, capture }) => {
  await page.addInitScript(() => {
    // React logs the error that the boundary catches.
    console.error = () => {}
    Storage.prototype.getItem = (key) => {
      if (key.startsWith("track:")) throw new Error("database is locked")
      return null
    }
  })
  await page.reload()
  await page.getByText("database is locked").waitFor()
  await capture("app-error")
})
