import { act, fireEvent, screen } from "@testing-library/react-native"

import { readLyric } from "@/modules/lyrics/repository"
import { getTrack } from "@/modules/tracks/store"

import {
  launchSignedIn,
  layOutLists,
  listResultTitles,
  openResult,
  pressAndLayOut,
  searchFor,
} from "../../../../dev/testing/online-app"
import { launchApp, press } from "../../../../dev/testing/render-app"
import { seedTrack } from "../../../../dev/testing/seed"
import { publishSongs } from "../../../../dev/testing/test-api"

it("lists the likely track first, and adds the lyrics to it as an online version", async () => {
  const { services } = await launchSignedIn("/search", async (app) => {
    await seedTrack(app.services, "other", { title: "Another Song" })
    await seedTrack(app.services, "match", { title: "Sample", artist: "A" })
  })
  await openResult("Sample")
  await pressAndLayOut("Apply to track")

  await fireEvent.press(screen.getAllByTestId("track-picker-row")[0])
  await layOutLists()

  const lyric = await readLyric(services.storage, "match", getTrack("match").activeLyricId)
  expect(lyric).toMatchObject({ source: "online", remoteId: "r1", timing: "word" })
})

it("previews a favorite that was never opened, after an offline restart", async () => {
  const { services } = await launchSignedIn()
  await searchFor("Sample")
  await press(/^Favorite Sample/, "switch")
  await act(() => services.network.setOnline(false))
  await launchApp(services, "/search")

  await openResult("Sample")

  expect(screen.getByText("Count to four and take a breath")).toBeOnTheScreen()
})

it("explains, without Retry, that a result has been unpublished", async () => {
  const { api } = await launchSignedIn()
  const authorClient = api.createClient("Ben")
  const [{ remoteId }] = publishSongs(authorClient, 1)
  await searchFor("Song 1")
  authorClient("DELETE", `/lyrics/${remoteId}`)

  await pressAndLayOut(/^Song 1/)

  expect(screen.getByText("These lyrics are no longer shared.")).toBeOnTheScreen()
  expect(screen.queryByRole("button", { name: "Retry" })).toBeNull()
})

it("sends a report with its reason and comment", async () => {
  const { services } = await launchSignedIn()
  await openResult("Sample")
  await press("More actions")
  await press("Report lyrics")
  const handleRequest = jest.spyOn(services.network, "handleRequest")

  await press("Spam", "radio")
  await fireEvent.changeText(screen.getByLabelText("Details (optional)"), "An advert")
  await press("Send report")

  expect(JSON.parse(handleRequest.mock.lastCall[1].body)).toEqual({
    reason: "spam",
    comment: "An advert",
  })
  expect(screen.getByText(/Report sent/)).toBeOnTheScreen()
})

it("hides an author until they are unhidden in Settings", async () => {
  await launchSignedIn()
  await openResult("Sample")

  await press("More actions")
  await pressAndLayOut(/^Hide @mika/)
  expect(screen.getByText("No shared lyrics found")).toBeOnTheScreen()
  await press("Settings", "tab")
  await press(/^Hidden authors/)
  await press("Unhide @mika")
  await pressAndLayOut("Search", "tab")

  expect(listResultTitles()).toEqual(["Sample"])
})

it("unpublishes a lyric from Mine", async () => {
  await launchSignedIn("/search", async ({ api }) => void publishSongs(api.createClient("Aoi"), 1))
  await pressAndLayOut("Mine", "radio")
  await pressAndLayOut(/^Song 1/)

  await press("More actions")
  await press("Unpublish")
  await pressAndLayOut("Unpublish")

  expect(screen.getByText("Nothing published yet")).toBeOnTheScreen()
})
