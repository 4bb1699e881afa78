import { screen } from "@testing-library/react-native"

import { writeSetting } from "@/modules/settings-store/repository"

import {
  advanceTime,
  createPhoneServices,
  launchPlayer,
  layOutLyricPanes,
  press,
} from "../../../../dev/testing/render-app"
import { getLyricTexts, launchSong } from "./helpers"

it("acceptance 9: the Japanese UI has the romaji toggle only with Advanced Settings on", async () => {
  const services = createPhoneServices()
  await writeSetting(services.storage, "uiLanguage", "ja")
  await launchSong({ services })
  expect(screen.getByRole("switch", { name: "ふりがな" })).toBeChecked()
  expect(screen.queryByRole("switch", { name: "ローマ字" })).toBeNull()
  expect(getLyricTexts("kaerenai")).toEqual([])

  await press("設定", "tab")
  await press(/^詳細設定/, "switch")
  await press("再生中", "tab")

  expect(screen.getByRole("switch", { name: "ローマ字" })).toBeChecked()
  expect(getLyricTexts("kaerenai")).not.toEqual([])
})

it("shows generated readings on untimed lyrics, and says that they are generated", async () => {
  await launchSong({ lyricText: "まだ帰れない" })

  expect(getLyricTexts("かえ")).toHaveLength(1)
  expect(getLyricTexts("kaerenai")).toHaveLength(1)
  expect(await screen.findByText("Auto-generated readings")).toBeVisible()
})

it("has no caption when every reading is authored", async () => {
  await launchSong({ lyricText: "[00:01.00]宇宙へ\n@Ruby1=宇宙,そら" })
  await advanceTime(100)

  expect(getLyricTexts("そら")).toHaveLength(1)
  expect(screen.queryByText("Auto-generated readings")).toBeNull()
})

it("hides furigana with its toggle and keeps romaji", async () => {
  await launchSong({ lyricText: "[00:01.00]まだ帰れない" })

  await press("Furigana", "switch")

  expect(getLyricTexts("かえ")).toEqual([])
  expect(getLyricTexts("kaerenai")).toHaveLength(1)
})

it("offers neither toggles nor the hint for other languages", async () => {
  await launchSong({ lyricText: "[00:01.00]red kite" })

  expect(getLyricTexts("kite")).toHaveLength(1)
  expect(screen.queryByRole("switch", { name: /Furigana|Romaji/ })).toBeNull()
  expect(screen.queryByText("Tap a word to look it up")).toBeNull()
})

it("does not show a dismissed hint after a restart", async () => {
  const services = await launchSong()
  await press("Dismiss tip")

  await launchPlayer(services, ["song"])

  expect(screen.queryByText("Tap a word to look it up")).toBeNull()
})

it("plays without readings while the lexicon is missing, and recovers on Retry", async () => {
  const services = createPhoneServices()
  const openAsset = jest.spyOn(services, "openAsset")
  openAsset.mockRejectedValueOnce(new Error("no such file"))
  await launchSong({ services })
  await press("Play")
  expect(screen.getByText("Readings couldn’t be loaded")).toBeVisible()
  expect(getLyricTexts("帰")).not.toEqual([])

  await press("Retry")
  await layOutLyricPanes()

  expect(getLyricTexts("かえ")).not.toEqual([])
  expect(services.audioEngine.playlist.isPlaying).toBe(true)
})

it("shows the lyrics and an error when a line reaches a damaged part of the lexicon", async () => {
  const services = createPhoneServices()
  const { openAsset } = services
  services.openAsset = async (name) => {
    const source = await openAsset(name)
    // The header is read as soon as this resolves, and the lines in a later task.
    setTimeout(() => (source.readBytes = (_, length) => new Uint8Array(length)))
    return source
  }

  await launchSong({ services })

  expect(await screen.findByText("Readings couldn’t be loaded")).toBeVisible()
  expect(getLyricTexts("帰")).not.toEqual([])
})
