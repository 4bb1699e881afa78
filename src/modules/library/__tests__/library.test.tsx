import { fireEvent, screen, within } from "@testing-library/react-native"

import { usePlaybackStore } from "@/modules/playback/store"
import { useSettingsStore } from "@/modules/settings-store/store"

import sampleMetadata from "../../../../assets/sample/metadata.json"
import { layOutLibrary } from "../../../../dev/testing/library"
import {
  advanceTime,
  createPhoneServices,
  launchApp,
  press,
} from "../../../../dev/testing/render-app"
import { seedTrack } from "../../../../dev/testing/seed"
import { readFixture } from "../add-music/__tests__/audio-files"

const SAMPLE_TITLE = sampleMetadata.title

async function launchLibrary(services = createPhoneServices()) {
  await launchApp(services)
  await layOutLibrary()
  return services
}

async function launchFilledLibrary() {
  const services = createPhoneServices()
  const addedAt = "2020-01-01T00:00:00.000Z"
  await seedTrack(services, "kite", {
    addedAt,
    title: "Kite",
    artist: "Ren",
    lyricText: "[00:01.00]la",
  })
  await seedTrack(services, "rain", { addedAt, title: "Rain", artist: "Aoi" })
  await seedTrack(services, "sora", { addedAt, title: "ソラ", artist: "Aoi" })
  return launchLibrary(services)
}

function getRow(title) {
  return screen.getAllByTestId("track-row").find((row) => within(row).queryByText(title))
}

async function fireRowEvent(title, eventName, event) {
  await fireEvent(getRow(title), eventName, event)
  await advanceTime(500)
}

async function addMusic(services, files) {
  services.filePicker.nextFiles = files
  await press("Add music")
  await advanceTime(200)
}

function typeQuery(query) {
  return fireEvent.changeText(screen.getByPlaceholderText("Title, artist or album"), query)
}

describe("adding music", () => {
  it('acceptance 2: a picked MP3 appears with "none" lyrics and plays', async () => {
    const services = await launchLibrary()
    expect(screen.queryByRole("button", { name: "Shuffle" })).toBeNull()

    await addMusic(services, [readFixture("long.mp3")])
    expect(getRow("Long Track")).toHaveTextContent("Long TrackFixture Artist·1:00none")
    await fireRowEvent("Long Track", "press")

    expect(screen.getByText("This song has no lyrics yet")).toBeVisible()
    expect(usePlaybackStore.getState().clockAnchor.isAdvancing).toBe(true)
  })

  it("names each bad file in one summary", async () => {
    const badFiles = [
      { name: "empty.mp3", content: "" },
      { name: "notes.mp3", content: "notes" },
    ]

    await addMusic(await launchLibrary(), [readFixture("tagged.m4a"), ...badFiles])
    await advanceTime(500)

    for (const text of [
      "2 files couldn’t be added",
      "1 song added",
      "empty.mp3",
      "This isn’t an audio file.",
    ])
      expect(screen.getByText(text)).toBeOnTheScreen()
  })

  it("shows progress and cancels", async () => {
    const services = await launchLibrary()
    const { computeDigest } = services.fileStore
    services.fileStore.computeDigest = (uri) =>
      new Promise((resolve) => setTimeout(() => resolve(computeDigest(uri)), 1000))
    await addMusic(services, ["tagged.mp3", "tagged.m4a", "tagged.flac"].map(readFixture))
    await advanceTime(1000)
    expect(screen.getByText("Adding 2 of 3")).toBeOnTheScreen()

    await press("Cancel")
    await advanceTime(1000)

    expect(screen.queryByRole("progressbar", { name: "Add music" })).toBeNull()
    expect(screen.getByText("2 songs")).toBeOnTheScreen()
  })
})

describe("queue", () => {
  it("is the filtered list", async () => {
    await launchFilledLibrary()
    await typeQuery("AOI")

    await fireRowEvent("ソラ", "press")

    expect(usePlaybackStore.getState()).toMatchObject({
      queueTrackIds: ["rain", "sora"],
      currentTrackId: "sora",
    })
  })

  it("follows the sort order, which survives a restart", async () => {
    const services = await launchFilledLibrary()
    await press("Sort by: Date added")
    await press("Artist", "radio")

    await launchLibrary(services)
    await fireRowEvent("Kite", "press")

    expect(usePlaybackStore.getState().queueTrackIds).toEqual(["rain", "sora", "kite", "sample"])
  })

  it("is shuffled from the tracks with the chosen badge", async () => {
    await launchFilledLibrary()
    await press("Filter by lyrics: All songs")
    await press("No timed lyrics", "radio")

    await press("Shuffle")

    expect(usePlaybackStore.getState()).toMatchObject({
      queueTrackIds: ["rain", "sora"],
      isPlaying: true,
    })
    expect(useSettingsStore.getState().isShuffleEnabled).toBe(true)
  })
})

it("clears a filter that matches nothing", async () => {
  await launchFilledLibrary()
  await typeQuery("missing")

  await press("Clear filters")

  expect(screen.getByText("4 songs")).toBeOnTheScreen()
})

describe("editing", () => {
  async function typeTitle(currentTitle, title) {
    await press(`More options for ${currentTitle}`)
    await press("Edit title and artist")
    await fireEvent.changeText(screen.getByLabelText("Title"), title)
  }

  it("saves the title and artist", async () => {
    const services = await launchFilledLibrary()
    await typeTitle("Kite", " Red Kite ")
    await fireEvent.changeText(screen.getByLabelText("Artist"), "Mika")

    await press("Save")
    await launchLibrary(services)

    expect(getRow("Red Kite")).toHaveTextContent(/^Red KiteMika/)
  })

  it("requires a title", async () => {
    await launchFilledLibrary()

    await typeTitle("Kite", " ")

    expect(screen.getByText("Enter a title.")).toBeOnTheScreen()
    expect(screen.getByRole("button", { name: "Save" })).toBeDisabled()
  })

  it("keeps the typed text when the save fails", async () => {
    const services = await launchFilledLibrary()
    await typeTitle("Kite", "Red Kite")
    jest.spyOn(services.storage, "setItem").mockRejectedValue(new Error("disk is full"))

    await press("Save")

    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen()
    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Red Kite")
  })

  it("offers a reset of the sample instead of its deletion", async () => {
    await launchLibrary()
    await typeTitle(SAMPLE_TITLE, "Renamed")
    await press("Save")

    await press("More options for Renamed")
    expect(screen.queryByRole("button", { name: "Delete" })).toBeNull()
    await press("Reset sample")
    await press("Reset")

    expect(getRow(SAMPLE_TITLE)).toBeOnTheScreen()
  })
})

describe("deleting", () => {
  it("keeps the track if the user cancels", async () => {
    await launchFilledLibrary()
    await press("More options for Kite")
    await press("Delete")

    await press("Cancel")

    expect(screen.getByText("4 songs")).toBeOnTheScreen()
  })

  it("has a screen reader action in place of the swipe", async () => {
    await launchFilledLibrary()

    await fireRowEvent("Kite", "accessibilityAction", { nativeEvent: { actionName: "delete" } })
    await press("Delete")

    expect(screen.getByText("3 songs")).toBeOnTheScreen()
  })

  it("deletes every selected track except the sample", async () => {
    await launchFilledLibrary()
    await fireRowEvent("Kite", "longPress")
    await press("Select all", "switch")
    expect(screen.getByText("3 selected")).toBeOnTheScreen()

    await press("Delete selected songs")
    await press("Delete")

    expect(screen.getByText("Bring your own music")).toBeOnTheScreen()
    expect(getRow(SAMPLE_TITLE)).toBeEnabled()
  })
})

it("offers to relink a track whose file has gone, and keeps its lyrics", async () => {
  const services = await launchFilledLibrary()
  await services.fileStore.deleteFile("audio/kite.mp3")
  await fireRowEvent("Kite", "press")
  expect(getRow("Kite")).toHaveTextContent(/unavailable$/)

  services.filePicker.nextFiles = [readFixture("long.mp3")]
  await press("Relink audio file")
  await advanceTime(200)

  expect(getRow("Kite")).toHaveTextContent(/1:00line$/)
})
