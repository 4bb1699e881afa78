import { act, fireEvent, screen } from "@testing-library/react-native"

import { hideAuthor } from "@/modules/shared-lyrics/hidden-authors"
import { getTrack } from "@/modules/tracks/store"

import {
  getSearchInput,
  launchSignedIn,
  layOutLists,
  listResultTitles,
  pressAndLayOut,
  searchFor,
} from "../../../../dev/testing/online-app"
import { advanceTime, launchApp, launchPlayer, press } from "../../../../dev/testing/render-app"
import { seedTrack } from "../../../../dev/testing/seed"
import { publishSongs } from "../../../../dev/testing/test-api"

async function addSampleFavorite() {
  await searchFor("sample")
  await press("Favorite Sample, 3 favorites", "switch")
}

describe("favorites", () => {
  it("acceptance 11: a favorite is listed from the cache while offline", async () => {
    const { services } = await launchSignedIn()
    await addSampleFavorite()

    await act(() => services.network.setOnline(false))
    await launchApp(services, "/search")
    await layOutLists()

    expect(screen.getByText(/You’re offline/)).toBeOnTheScreen()
    expect(listResultTitles()).toEqual(["Sample"])
  })

  it("rolls a failed favorite back, and retries it from the toast", async () => {
    const { api } = await launchSignedIn()
    api.setFault({ kind: "internal_error", method: "PUT", count: 1 })

    await addSampleFavorite()
    expect(screen.getByRole("switch", { name: "Favorite Sample, 3 favorites" })).not.toBeChecked()
    await press("Retry")

    expect(screen.getByRole("switch", { name: "Favorite Sample, 4 favorites" })).toBeChecked()
  })
})

describe("failures", () => {
  it("offers Retry after 10 s without a response", async () => {
    const { api } = await launchSignedIn()
    const releaseResponses = api.delayResponses("GET /lyrics")
    await searchFor("clocks")

    await advanceTime(10_000)
    expect(screen.getByText("The server took too long to answer.")).toBeOnTheScreen()
    releaseResponses()
    await pressAndLayOut("Retry")

    expect(listResultTitles()).toEqual(["Two Clocks"])
  })

  it("lists the cached favorites beside Retry after a 5xx", async () => {
    const { api } = await launchSignedIn()
    await addSampleFavorite()
    api.setFault({ kind: "unavailable" })

    await searchFor("a")

    expect(screen.getByRole("button", { name: "Retry" })).toBeOnTheScreen()
    expect(listResultTitles()).toEqual(["Sample"])
  })
})

describe("requests", () => {
  it("sends one search for a burst of keystrokes", async () => {
    const { api } = await launchSignedIn()
    api.requestLines.length = 0

    await fireEvent.changeText(getSearchInput(), "tw")
    await advanceTime(100)
    await searchFor("two")

    expect(api.requestLines).toEqual(["GET /lyrics?q=two"])
  })

  it("pages past results that are all by a hidden author", async () => {
    await launchSignedIn("/search", async ({ api, services, session }) => {
      publishSongs(api.createClient("Chika"), 1)
      const [{ authorHandle }] = publishSongs(api.createClient("Ben"), 45)
      await hideAuthor(services, session, authorHandle)
    })

    await searchFor("bulk")
    await layOutLists()

    expect(listResultTitles()).toEqual(["Song 1"])
  })
})

describe("Find online", () => {
  async function findLyricsOnline() {
    const { services } = await launchSignedIn()
    await seedTrack(services, "kite", { title: "Two Clocks", artist: "Unknown Band" })
    await launchPlayer(services, ["kite"])
    await pressAndLayOut("Find online")
    return services
  }

  it("prefills the query every time", async () => {
    await findLyricsOnline()
    await searchFor("something else")

    await press("Now Playing", "tab")
    await press("Find online")

    expect(getSearchInput()).toHaveDisplayValue("Two Clocks Unknown Band")
  })

  it("offers a search by title alone when nothing matches", async () => {
    await findLyricsOnline()

    await press("Search by title only")
    await advanceTime(300)
    await layOutLists()

    expect(listResultTitles()).toEqual(["Two Clocks"])
  })

  it("imports a file for the track when nothing matches", async () => {
    const services = await findLyricsOnline()
    services.filePicker.nextFiles = [{ name: "kite.lrc", content: "[00:01.00]red kite" }]

    await press("Import lyrics")

    expect(getTrack("kite").lyricTiming).toBe("line")
  })
})

it("asks for a track before Type lyrics when nothing matches a typed query", async () => {
  await launchSignedIn("/search", ({ services }) => seedTrack(services, "kite"))
  await searchFor("kite")

  await pressAndLayOut("Type lyrics")
  await press(/Title kite/)

  expect(await screen.findByRole("button", { name: "Start timing" })).toBeOnTheScreen()
})
