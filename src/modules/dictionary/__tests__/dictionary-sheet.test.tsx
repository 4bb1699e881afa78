import { act, fireEvent, screen } from "@testing-library/react-native"
import { setStringAsync } from "expo-clipboard"

import { readTrackLyrics } from "@/modules/lyrics/repository"

import {
  advanceTime,
  createPhoneServices,
  launchPlayer,
  press,
} from "../../../../dev/testing/render-app"
import { getLyricTexts, launchSong, tapWord } from "./helpers"

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }))

const FIRST_SENSE = "to return; to come home; to go home; to go back"

async function selectFirstSense() {
  await tapWord("帰")
  await fireEvent(screen.getByText(FIRST_SENSE), "longPress")
}

function getTranslatedText() {
  return new URL(screen.getByTestId("web-page").props.url).searchParams.get("text")
}

async function typeReading(text) {
  await press("Correct reading")
  await fireEvent.changeText(screen.getByLabelText("Reading, in kana or romaji"), text)
}

describe("lookup", () => {
  it("acceptance 7: offline, a tap on 帰れない shows 帰る with a potential negative note", async () => {
    const services = createPhoneServices()
    services.network.setOnline(false)
    await launchSong({ services })

    await tapWord("れない")

    expect(screen.getByRole("heading", { name: "帰れない" })).toBeVisible()
    expect(screen.getByLabelText("Base form: 帰る")).toBeVisible()
    expect(screen.getByLabelText("Reading: かえる")).toBeVisible()
    expect(screen.getByLabelText("Part of speech: godan verb, intransitive")).toBeVisible()
    expect(screen.getByText("potential negative")).toBeVisible()
    expect(screen.getAllByTestId("selected-word")).toHaveLength(1)
  })

  it("ignores a tap while romaji is off", async () => {
    await launchSong()
    await press("Romaji", "switch")

    await tapWord("帰")

    expect(screen.queryByText("Base form")).toBeNull()
  })

  it("plays from the line on a double tap, without the sheet", async () => {
    const { audioEngine } = await launchSong()

    await tapWord("も", 2)

    expect(audioEngine.playlist.positionMs).toBeGreaterThan(8000)
    expect(screen.queryByText("Base form")).toBeNull()
  })

  it("says when a word has no entry", async () => {
    await launchSong()

    await tapWord("Hello")

    expect(screen.getByText("No entry found")).toBeVisible()
  })

  it("switches to another match", async () => {
    await launchSong({ lyricText: "今夜は" })
    await tapWord("は")
    expect(screen.getByLabelText("Part of speech: particle")).toBeVisible()

    await press("歯", "radio")

    expect(screen.getByLabelText("Base form: 歯")).toBeVisible()
  })

  it("keeps its word when the track changes", async () => {
    const { audioEngine } = await launchSong()
    await tapWord("帰")

    audioEngine.playlist.skipTo(1)
    await advanceTime(100)

    expect(screen.getByText("Title next")).toBeVisible()
    expect(screen.getByLabelText("Base form: 帰る")).toBeVisible()
    expect(screen.getByRole("button", { name: "Loop line" })).toBeDisabled()
  })

  it("reports a truncated dictionary, and recovers on Retry", async () => {
    const services = createPhoneServices()
    const { openAsset } = services
    let truncatedName = "generated/dictionary.jsonl"
    services.openAsset = async (name) =>
      name === truncatedName ? { ...(await openAsset(name)), sizeBytes: 10 } : openAsset(name)
    await launchSong({ services })
    await tapWord("帰")
    expect(screen.getByText("Dictionary unavailable")).toBeVisible()

    truncatedName = null
    await press("Retry")

    expect(screen.getByLabelText("Base form: 帰る")).toBeVisible()
  })
})

describe("copy and translate", () => {
  it("copies a sense after a long press", async () => {
    await launchSong()
    await selectFirstSense()

    await press("Copy")

    expect(setStringAsync).toHaveBeenLastCalledWith(FIRST_SENSE)
    expect(screen.getByText("Copied")).toBeVisible()
  })

  it("copies the line", async () => {
    await launchSong()
    await tapWord("帰")

    await press("Copy line")

    expect(setStringAsync).toHaveBeenLastCalledWith("まだ帰れない")
  })

  it("translates the selected part of a sense", async () => {
    await launchSong()
    await selectFirstSense()
    // fireEvent sends nothing to a read-only input.
    const { onSelectionChange } = screen.getByLabelText("Selected meaning").props
    await act(() => onSelectionChange({ nativeEvent: { selection: { start: 11, end: 23 } } }))

    await press("Translate on web")

    expect(getTranslatedText()).toBe("to come home")
  })

  it("waits for a network before it loads the translation", async () => {
    const { network } = await launchSong()
    await act(() => network.setOnline(false))
    await tapWord("帰")
    await press("Translate line")
    expect(screen.getByText("You’re offline")).toBeVisible()

    await act(() => network.setOnline(true))

    expect(getTranslatedText()).toBe("まだ帰れない")
  })

  it("loads a failed translation again on Retry", async () => {
    await launchSong()
    await tapWord("帰")
    await press("Translate line")
    await fireEvent(screen.getByTestId("web-page"), "error")

    await press("Retry")
    expect(screen.getByText("Opening Google Translate…")).toBeVisible()
    await fireEvent(screen.getByTestId("web-page"), "load")

    expect(screen.queryByText("Opening Google Translate…")).toBeNull()
  })
})

describe("reading correction", () => {
  it("stores another reading from the dictionary for the tapped word only", async () => {
    const services = await launchSong()
    await tapWord("明日")
    await press("Correct reading")
    await press("みょうにち", "radio")

    await press("Save")
    expect(screen.getByLabelText("Reading: みょうにち")).toBeVisible()
    await launchPlayer(services, ["song"])

    expect(getLyricTexts("myounichi")).toHaveLength(1)
  })

  it("applies a typed reading to every occurrence", async () => {
    await launchSong()
    await tapWord("明日")
    await typeReading("mirai")
    await press(/^Change everywhere/, "switch")

    await press("Save")

    expect(getLyricTexts("みらい")).toHaveLength(2)
  })

  it("adds one version for any number of corrections", async () => {
    const { storage } = await launchSong()
    await tapWord("明日")

    for (const reading of ["みらい", "あす"]) {
      await typeReading(reading)
      await press("Save")
    }

    const { lyrics } = await readTrackLyrics(storage, "song")
    expect(lyrics.map((lyric) => lyric.source).sort()).toEqual(["edited", "imported"])
  })

  it("refuses a reading that is not kana or romaji", async () => {
    await launchSong()
    await tapWord("明日")
    await typeReading("未来")

    await press("Save")

    expect(screen.getByText(/^Use kana or romaji/)).toBeOnTheScreen()
  })

  it("keeps the typed reading when it cannot be stored", async () => {
    const { storage } = await launchSong()
    await tapWord("明日")
    await typeReading("みらい")
    jest.spyOn(storage, "setItem").mockRejectedValue(new Error("disk full"))

    await press("Save")

    expect(screen.getByText(/^Couldn’t save/)).toBeVisible()
    expect(screen.getByDisplayValue("みらい")).toBeVisible()
  })
})
