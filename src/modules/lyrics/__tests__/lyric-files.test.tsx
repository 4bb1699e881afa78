import { screen } from "@testing-library/react-native"
import { parseLyricText } from "@utaori/lyrics/formats"

import { layOutLibrary } from "../../../../dev/testing/library"
import { getWordFills } from "../../../../dev/testing/lyric-pane"
import {
  createPhoneServices,
  launchApp,
  launchPlayer,
  layOutLyricPanes,
  press,
} from "../../../../dev/testing/render-app"
import { seedTrack } from "../../../../dev/testing/seed"

const WORD_TEXT = "[00:01.00]<00:01.00>red <00:02.00>kite<00:03.00>\n[00:04.00]blue sea"
const OLD_TEXT = "[00:01.00]old words"

async function launchWithTrack(lyricText, positionMs = 0, services = createPhoneServices()) {
  await seedTrack(services, "kite", { title: "Red/Kite", artist: "Mika", lyricText })
  await launchPlayer(services, ["kite"], positionMs)
  return services
}

async function chooseMenuRow(name) {
  await press("Song menu")
  await press(name)
}

async function importFromMenu(services, content) {
  services.filePicker.nextFiles = [{ name: "kite.lrc", content }]
  await chooseMenuRow("Import lyrics")
  await layOutLyricPanes()
}

describe("import", () => {
  it("acceptance 3: a word-tagged .lrc highlights words and sets the word badge", async () => {
    const services = await launchWithTrack(undefined, 2500)
    services.filePicker.nextFiles = [{ name: "kite.lrc", content: WORD_TEXT }]

    await press("Import lyrics")
    await layOutLyricPanes()

    expect(screen.getByText("Timed by word · 2 lines")).toBeOnTheScreen()
    expect(getWordFills("red kite")).toEqual([1, expect.closeTo(0.5)])
    await launchApp(services)
    await layOutLibrary()
    expect(screen.getByRole("button", { name: /^Red\/Kite/ })).toHaveTextContent(/word/)
  })

  it("lists warnings by kind with their line numbers", async () => {
    const services = await launchWithTrack(OLD_TEXT)

    await importFromMenu(services, "[00:05.00]b\n[00:01.00]a\nla\nla la\n[05:00.00]v2: c")

    expect(screen.getByText("1 line was out of order")).toBeOnTheScreen()
    expect(screen.getByText("2 lines have no time")).toBeOnTheScreen()
    expect(screen.getByText("Lines 3–4")).toBeOnTheScreen()
    expect(screen.getByText("1 line runs past the song’s end")).toBeOnTheScreen()
    expect(screen.getByText("2 voices")).toBeOnTheScreen()
  })

  it("names the cause of a failure, and keeps the current lyrics", async () => {
    const services = await launchWithTrack(OLD_TEXT)

    await importFromMenu(services, "")

    expect(screen.getByText("The file is empty.")).toBeOnTheScreen()
    expect(screen.getByLabelText("old words")).toBeOnTheScreen()
  })

  it("shows no message when the picker is cancelled", async () => {
    await launchWithTrack(OLD_TEXT)

    await chooseMenuRow("Import lyrics")

    expect(screen.queryByText(/imported/)).toBeNull()
  })
})

describe("export", () => {
  async function exportAs(formatName) {
    const services = await launchWithTrack(WORD_TEXT)
    await chooseMenuRow("Export lyrics")
    await press(formatName)
    return services.shareSheet.sharedFiles[0]
  }

  it.each([
    [/^Word timing/, "Mika - Red Kite.lrc"],
    [/^Everything/, "Mika - Red Kite.alrc"],
  ])("shares %s as a file that holds the same song", async (formatName, expectedName) => {
    const { name, content } = await exportAs(formatName)

    expect(name).toBe(expectedName)
    expect(parseLyricText(content).document).toMatchObject({
      title: "Red/Kite",
      lines: parseLyricText(WORD_TEXT).document.lines,
    })
  })

  it("leaves word tags out of a line-timed file", async () => {
    expect((await exportAs(/^Line timing/)).content).toContain("[00:01.00]red kite\n")
  })

  it("shows a failure to share", async () => {
    const services = await launchWithTrack(WORD_TEXT)
    services.shareSheet.shareFile = () => Promise.reject(new Error("disk full"))

    await chooseMenuRow("Export lyrics")
    await press(/^Everything/)

    expect(screen.getByText(/Couldn’t share the file/)).toBeOnTheScreen()
  })
})

describe("versions", () => {
  async function openTwoVersions() {
    const services = await launchWithTrack(OLD_TEXT)
    jest.setSystemTime(new Date("2030-06-15T12:00:00Z"))
    await importFromMenu(services, WORD_TEXT)
    await chooseMenuRow("Lyric versions")
  }

  it("restores an earlier version", async () => {
    await openTwoVersions()
    expect(screen.getByRole("radio", { name: /2030.*2 lines/ })).toBeChecked()

    await press(/1 line/, "radio")
    await layOutLyricPanes()

    expect(screen.getByLabelText("old words")).toBeOnTheScreen()
  })

  it("deletes the active version after a confirmation", async () => {
    await openTwoVersions()

    await press(/Delete version.*2030/)
    await press("Delete")

    expect(screen.getByRole("radio")).toHaveTextContent(/1 line/)
    expect(screen.getByRole("radio")).toBeChecked()
  })

  it("returns to the list when the deletion is cancelled", async () => {
    await openTwoVersions()

    await press(/Delete version.*2030/)
    await press("Cancel")

    expect(screen.getAllByRole("radio")).toHaveLength(2)
  })

  it("lists an unreadable version, which can be deleted", async () => {
    const services = createPhoneServices()
    await services.storage.setItem("track-data:kite:lyric:damaged", "{")
    await launchWithTrack(OLD_TEXT, 0, services)
    await chooseMenuRow("Lyric versions")

    await press("Delete unreadable version")
    await press("Delete")

    expect(await services.storage.getItem("track-data:kite:lyric:damaged")).toBeNull()
  })
})
