import { act, fireEvent, screen } from "@testing-library/react-native"

import { showSheet } from "@/ui/sheet-store"

import { launchSignedIn } from "../../../../dev/testing/online-app"
import { createPhoneServices, launchApp, press } from "../../../../dev/testing/render-app"
import { parseSharedFile } from "../shared-file"
import { PublishSheet } from "../ui/publish-sheet"

async function showPublishSheet(lyricText = "[ti:Kite]\n[ar:Aoi]\n[00:01.00]red kite") {
  await act(() => showSheet(<PublishSheet document={parseSharedFile(lyricText).document} />))
}

async function launchWithPublishSheet() {
  const { api } = await launchSignedIn("/")
  await showPublishSheet()
  return api
}

function listPublishedTitles(api) {
  return api
    .createClient("Aoi")("GET", "/me/lyrics")
    .items.map((lyric) => lyric.title)
}

it("publishes under the confirmed title", async () => {
  const api = await launchWithPublishSheet()

  await fireEvent.changeText(screen.getByLabelText("Title"), " Red Kite ")
  await press("Publish")

  expect(screen.getByText("Lyrics published")).toBeOnTheScreen()
  expect(listPublishedTitles(api)).toEqual(["Red Kite"])
})

it("requires an artist", async () => {
  const api = await launchWithPublishSheet()

  await fireEvent.changeText(screen.getByLabelText("Artist"), "  ")
  await press("Publish")

  expect(screen.getByText("Enter the artist’s name.")).toBeOnTheScreen()
  expect(listPublishedTitles(api)).toEqual([])
})

it("retries after a server error", async () => {
  const api = await launchWithPublishSheet()
  api.setFault({ kind: "internal_error", count: 1 })

  await press("Publish")
  await press("Retry")

  expect(listPublishedTitles(api)).toEqual(["Kite"])
})

it("names the size limit after a 413", async () => {
  const api = await launchWithPublishSheet()
  api.setFault({ kind: "payload_too_large" })

  await press("Publish")

  expect(screen.getByText(/over the 512 KB limit/)).toBeOnTheScreen()
})

it("keeps the typed title when the session expires and the user signs in again", async () => {
  const api = await launchWithPublishSheet()
  await fireEvent.changeText(screen.getByLabelText("Title"), "Red Kite")
  api.setFault({ kind: "unauthorized", count: 1 })

  await press("Publish")
  await press("Sign in with Google")

  expect(screen.getByLabelText("Title")).toHaveDisplayValue("Red Kite")
})

it.each([
  ["untimed lyrics", {}, "red kite", /Time at least one line/],
  ["a file above 512 KB", {}, `[00:01.00]la\n${`${"あ".repeat(1000)}\n`.repeat(200)}`, /512 KB/],
  ["a build without a server", { serverConfig: null }, undefined, /has no server/],
])(
  "refuses %s before asking for a sign-in",
  async (_case, serviceOverrides, lyricText, expectedMessage) => {
    await launchApp({ ...createPhoneServices(), ...serviceOverrides })

    await showPublishSheet(lyricText)

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen()
    expect(screen.queryByRole("button", { name: /Sign in/ })).toBeNull()
  }
)
